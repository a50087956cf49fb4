import type { FigureSet, Point, Shape } from '@/types/figure';

import { LOOP_HEIGHT, transformer } from '../kit/circuits';
import { dot } from '../kit/marks';
import { circle, ellipse, figure, group, label, path, rect } from '../kit/shapes';

type Pole = 'N' | 'S';

function barMagnet([x, y]: Point, poles: [Pole, Pole]): Shape {
  return group(
    poles.flatMap((pole, index) => [
      rect([x + index * 42, y], 42, 28, { fill: pole === 'N' ? 'warmWash' : 'coolWash' }),
      label([x + 16 + index * 52, y + 14], pole, { size: 16 }),
    ]),
  );
}

export const magnetismFigures: FigureSet = {
  'magnet-pairs': () =>
    figure(
      'Two pairs of bar magnets lie end to end. In pair 1, a south pole faces a south pole. In pair 2, a south pole faces a north pole.',
      124,
      [
        label([32, 32], 'Pair 1'),
        barMagnet([68, 18], ['N', 'S']),
        barMagnet([180, 18], ['S', 'N']),
        label([32, 92], 'Pair 2'),
        barMagnet([68, 78], ['N', 'S']),
        barMagnet([180, 78], ['N', 'S']),
      ],
    ),
  'transformer-turns': () =>
    figure(
      'A 120-volt AC source feeds a transformer coil of 800 turns. The output coil has 200 turns.',
      LOOP_HEIGHT,
      [
        group(
          [
            transformer(8, 2, '120 V', 'Output'),
            label([92, 26], '800 turns'),
            label([192, 26], '200 turns'),
          ],
          { at: [10, 0] },
        ),
      ],
    ),
  'magnet-and-coil': () =>
    figure(
      'A bar magnet lines up with the open end of a coil wound on a hollow tube. The two ends of the coil go to a meter. There is no battery.',
      168,
      [
        barMagnet([16, 40], ['S', 'N']),
        path('M136 32H252a8 22 0 0 1 0 44H136Z', { fill: 'shade', weight: 1.5 }),
        ellipse([136, 54], 8, 22, { fill: 'paper', weight: 1.5 }),
        ...[158, 174, 190, 206].map((x) =>
          path(`M${x} 31c7 -14 7 60 14 46`, { stroke: 'warm', weight: 2.5 }),
        ),
        path('M156 77V126H170M222 31c6 -10 10 10 10 46V126H218', { stroke: 'warm', weight: 2.5 }),
        circle([194, 126], 24, { fill: 'coolWash' }),
        label([194, 113], '0', { size: 13 }),
        path('M194 142V123M180 122l3 4M208 122l-3 4', { weight: 1.5 }),
        dot([194, 142]),
        label([194, 14], 'Coil'),
        label([146, 126], 'Meter', { anchor: 'end' }),
      ],
    ),
  'step-up-transformer': () =>
    figure(
      'A transformer with 10 volts AC on a primary of 50 turns and 20 volts on a secondary of 100 turns.',
      172,
      [
        transformer(4, 8, '10 V', '20 V'),
        label([92, 26], 'Primary', { color: 'cool' }),
        label([192, 26], 'Secondary', { color: 'cool' }),
        label([92, 158], '50 turns'),
        label([192, 158], '100 turns'),
      ],
    ),
};
