import type { FigureSet, Point, Shape } from '@/types/figure';

import { callout } from '../kit/marks';
import { figure, group, label, path, rect } from '../kit/shapes';

/** A 15-ampere US receptacle, ground hole down. */
function outlet(at: Point): Shape {
  return group(
    [
      rect([-56, -62], 112, 124, { fill: 'shade' }),
      path('M-26 -38H26A46 46 0 0 1 26 38H-26A46 46 0 0 1 -26 -38Z', { fill: 'paper' }),
      rect([-20, -25], 5, 28, { fill: 'ink' }),
      rect([15, -20], 5, 18, { fill: 'ink' }),
      path('M-7 28V20a7 7 0 0 1 14 0V28Z', { fill: 'ink' }),
    ],
    { at },
  );
}

export const wiringFigures: FigureSet = {
  'outlet-face': () =>
    figure(
      'A household outlet with two upright slots and a rounded hole below them. X marks the longer of the two slots.',
      144,
      [outlet([140, 72]), callout([52, 61], [116, 61], 'X')],
    ),
  'outlet-wires': () =>
    figure(
      'A household outlet. The longer slot is neutral, with a white wire. The shorter slot is hot, with a black wire. The rounded hole is ground, with a green or bare wire.',
      186,
      [
        outlet([140, 70]),
        path('M70 59H116M164 59H214M140 102V144', { stroke: 'cool', weight: 1.5 }),
        label([40, 59], 'Neutral'),
        label([40, 76], 'white', { size: 13, color: 'soft' }),
        label([236, 59], 'Hot'),
        label([236, 76], 'black', { size: 13, color: 'soft' }),
        label([140, 155], 'Ground'),
        label([140, 172], 'green or bare', { size: 13, color: 'soft' }),
      ],
    ),
};
