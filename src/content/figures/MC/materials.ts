import type { FigureSet } from '@/types/figure';

import { crate, floor } from '../kit/loads';
import { arrow, ground } from '../kit/marks';
import { figure, label, path, rect } from '../kit/shapes';
import { letter } from './panels';

export const materialFigures: FigureSet = {
  'three-stresses': () =>
    figure(
      'Tension pulls the ends of a bar apart. Compression pushes them together. Shear slides one layer past another.',
      156,
      [
        label([8, 26], 'Tension', { anchor: 'start' }),
        rect([146, 18], 84, 16, { fill: 'shade' }),
        arrow([145, 26], [112, 26]),
        arrow([231, 26], [264, 26]),
        label([8, 72], 'Compression', { anchor: 'start' }),
        rect([160, 58], 56, 28, { fill: 'shade' }),
        arrow([122, 72], [157, 72]),
        arrow([254, 72], [219, 72]),
        label([8, 124], 'Shear', { anchor: 'start' }),
        rect([164, 108], 60, 16, { fill: 'shade' }),
        rect([152, 124], 60, 16, { fill: 'shade' }),
        arrow([126, 115], [161, 115]),
        arrow([250, 133], [215, 133]),
      ],
    ),
  'two-metal-strip': () =>
    figure(
      'A level strip is clamped to a wall at its left end. Its top layer is brass and its bottom layer is steel.',
      112,
      [
        rect([36, 46], 210, 10, { fill: 'warmWash' }),
        rect([36, 56], 210, 10, { fill: 'coolWash' }),
        ground([36, 14], [36, 100]),
        label([140, 33], 'Brass', { color: 'warm' }),
        label([140, 80], 'Steel', { color: 'cool' }),
      ],
    ),
  'concrete-beam': () =>
    figure(
      'A concrete beam rests on a post at each end and carries a load at its middle. Line X runs along the beam near its top, Y along its center, and Z near its bottom.',
      152,
      [
        floor(138),
        ...[32, 224].map((x) => rect([x, 102], 24, 36, { fill: 'coolWash' })),
        rect([32, 44], 216, 58, { fill: 'shade' }),
        crate([140, 44], 'Load', 56, 32),
        ...[54, 73, 92].flatMap((y, index) => [
          path(`M40 ${y}H242`, { stroke: 'cool', dashed: true }),
          label([262, y], letter(index, 3)),
        ]),
      ],
    ),
};
