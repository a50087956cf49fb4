import type { FigureSet, Shape } from '@/types/figure';

import { arrow, callout, partName } from '../kit/marks';
import { figure, group, label, path, rect, rounded } from '../kit/shapes';
import { tube } from './tube';

function exhaustSystem(): Shape {
  return group([
    tube(
      'M20 54Q20 74 38 74H56Q74 74 74 54M38 54V74M56 54V74M47 74V84Q47 100 63 100H244Q254 100 259 107',
      'warmWash',
      7,
    ),
    rounded([6, 12], 82, 44, 5, { fill: 'shade' }),
    label([47, 34], 'Engine', { size: 13 }),
    path('M88 95L99 87H129L140 95V105L129 113H99L88 105Z', { fill: 'shade' }),
    path('M102 94H126M102 100H126M102 106H126', { stroke: 'soft', weight: 1.25 }),
    rounded([168, 81], 62, 38, 9, { fill: 'shade' }),
    path('M177 82V118M221 82V118', { stroke: 'soft', weight: 1.25 }),
    arrow([265, 115], [276, 130]),
  ]);
}

export const exhaustFigures: FigureSet = {
  'exhaust-numbered': () =>
    figure(
      'An exhaust system. Part 1 is four short pipes that leave the engine and join. Part 2 is a small tapered chamber just after them. Part 3 is a larger chamber near the rear. Part 4 is the last length of pipe.',
      160,
      [
        exhaustSystem(),
        callout([18, 112], [28, 72], '1'),
        callout([114, 144], [114, 110], '2'),
        callout([199, 144], [199, 108], '3'),
        callout([250, 62], [245, 100], '4'),
      ],
    ),
  'exhaust-named': () =>
    figure(
      'Exhaust leaves the engine through the manifold, passes an oxygen sensor, then flows through the catalytic converter, the muffler and the tailpipe.',
      158,
      [
        exhaustSystem(),
        rect([75, 85], 6, 10, { fill: 'soft', weight: 1.5 }),
        partName('Manifold', [29, 72], [33, 116], 'below'),
        partName('Oxygen sensor', [79, 85], [106, 52], 'right'),
        partName('Catalytic converter', [114, 110], [114, 136], 'below'),
        partName('Muffler', [204, 108], [204, 136], 'below'),
        partName('Tailpipe', [247, 100], [250, 76], 'above'),
      ],
    ),
};
