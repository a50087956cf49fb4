import type { FigureSet, Shape } from '@/types/figure';

import { cylinderCutaway } from '../kit/engine';
import { arrow, callout, caption, partName } from '../kit/marks';
import { figure, group, label, path, rect } from '../kit/shapes';

const BASELINE = 132;

function pressureBar(psi: number, index: number): Shape {
  const [x, height] = [56 + index * 56, psi * 0.55];
  return group([
    rect([x - 17, BASELINE - height], 34, height, { fill: 'coolWash' }),
    label([x, BASELINE - height - 11], String(psi)),
    label([x, BASELINE + 13], String(index + 1)),
  ]);
}

export const engineFigures: FigureSet = {
  'cylinder-marked-part': () =>
    figure(
      'A cutaway of one engine cylinder. X marks a slanted bar that runs from a pin in the piston down to an off-center pin on the rotating shaft below.',
      190,
      [cylinderCutaway(140, 'open'), callout([226, 104], [149, 121], 'X')],
    ),
  'cylinder-stroke': () =>
    figure(
      'A cutaway of one engine cylinder. Both valves are shut against their seats. An arrow shows the piston moving down, away from the valves.',
      190,
      [
        cylinderCutaway(140, 'closed'),
        partName('Valve', [120, 10], [72, 10], 'left'),
        partName('Valve', [160, 10], [208, 10], 'right'),
        arrow([200, 74], [200, 114]),
        label([212, 84], 'Piston', { anchor: 'start', size: 13 }),
        label([212, 100], 'motion', { anchor: 'start', size: 13 }),
      ],
    ),
  'cylinder-named': () =>
    figure(
      'A cutaway of one cylinder. At the top, a spark plug sits between an open intake valve and a closed exhaust valve. Below them is the piston with its rings. A connecting rod joins the piston to the crankshaft.',
      190,
      [
        cylinderCutaway(140, 'open'),
        partName('Intake valve', [120, 14], [92, 9], 'left'),
        partName('Exhaust valve', [160, 9], [182, 9], 'right'),
        partName('Spark plug', [147, 62], [204, 72], 'right'),
        partName('Rings', [116, 84], [76, 78], 'left'),
        partName('Piston', [120, 98], [76, 102], 'left'),
        partName('Connecting', [149, 121], [199, 108], 'right'),
        label([203, 123], 'rod', { anchor: 'start', size: 13 }),
        partName('Crankshaft', [127, 156], [76, 156], 'left'),
      ],
    ),
  'compression-readings': () =>
    figure(
      'A bar chart of compression in psi. Cylinder 1 reads 160, cylinder 2 reads 65, cylinder 3 reads 60 and cylinder 4 reads 155.',
      174,
      [
        caption([140, 12], 'Pressure in psi'),
        ...[160, 65, 60, 155].map(pressureBar),
        path(`M24 ${BASELINE}H256`),
        caption([140, 163], 'Cylinder'),
      ],
    ),
};
