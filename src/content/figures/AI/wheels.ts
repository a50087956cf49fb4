import type { FigureSet, Pen, Point, Shape } from '@/types/figure';

import { arrow, caption, ground, partName } from '../kit/marks';
import { circle, figure, group, label, path, rounded } from '../kit/shapes';

const GUIDE: Pen = { stroke: 'soft', weight: 1.5, dashed: true };
const AXIS: Pen = { stroke: 'warm', weight: 2 };

/** A tire seen edge on, with its center line turned away from a dashed reference line. */
function angledTire(at: Point, turn: number): Shape {
  const tire = group(
    [
      rounded([-14, -38], 28, 76, 9, { fill: 'shade' }),
      path('M-7 -33V33M7 -33V33', { stroke: 'soft', weight: 1.25 }),
      path('M0 -64V38', AXIS),
    ],
    { turn },
  );
  return group([path('M0 -64V0', GUIDE), tire], { at });
}

function edgeWornTread(): Shape {
  const groove = (x: number): string => `M${x} 14${'l5 7l-5 7'.repeat(9)}`;
  return group([
    rounded([88, 8], 104, 138, 22, { fill: 'shade' }),
    path([119, 131, 144, 156].map(groove).join(''), { weight: 3 }),
    path('M105 24V130M175 24V130', { stroke: 'soft', weight: 1, dashed: true }),
  ]);
}

export const wheelFigures: FigureSet = {
  'tire-wear': () =>
    figure(
      'The tread of a tire, seen straight on. The grooves down the middle are deep. The left and right edges are both worn smooth.',
      180,
      [
        edgeWornTread(),
        partName('Worn', [97, 76], [68, 76], 'left'),
        partName('Worn', [183, 76], [212, 76], 'right'),
        partName('Deep tread', [140, 140], [140, 158], 'below'),
      ],
    ),
  'front-wheels-from-above': () =>
    figure(
      'The two front tires of a car, seen from above. Their front edges are closer together than their rear edges.',
      158,
      [
        path('M66 88H214', { stroke: 'soft', weight: 5 }),
        angledTire([62, 88], 11),
        angledTire([218, 88], -11),
        label([140, 18], 'Front of car', { size: 13 }),
        arrow([140, 68], [140, 32], 'cool'),
        caption([140, 144], 'Seen from above'),
      ],
    ),
  'alignment-angles': () =>
    figure(
      'Three alignment angles. Camber: seen from the front, the tire leans sideways. Toe: seen from above, the tire points away from straight ahead. Caster: seen from the side, the steering axis tilts.',
      168,
      [
        angledTire([44, 74], 11),
        ground([12, 114], [76, 114]),
        angledTire([134, 74], -11),
        circle([230, 76], 37, { fill: 'shade' }),
        circle([230, 76], 21, { fill: 'paper' }),
        path('M230 10V112', GUIDE),
        path('M245 11L222 112', AXIS),
        ground([190, 114], [272, 114]),
        label([44, 138], 'Camber'),
        caption([44, 156], 'Front view'),
        label([136, 138], 'Toe'),
        caption([136, 156], 'Top view'),
        label([230, 138], 'Caster'),
        caption([230, 156], 'Side view'),
      ],
    ),
};
