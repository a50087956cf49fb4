import type { Figure, FigureSet, Point } from '@/types/figure';

import { crate, floor } from '../kit/loads';
import { arrow, dot, turnArrow } from '../kit/marks';
import { arc, circle, figure, label, line, path, polar } from '../kit/shapes';
import { letter } from './panels';

function beadOnWire(): Figure {
  const points: Point[] = [
    [84, 104],
    [140, 68],
    [200, 146],
    [262, 96],
  ];
  return figure(
    'A bead starts at the highest point of a bent wire. It passes W in a shallow dip, X on a hilltop, Y in a deep dip, and Z on a final rise.',
    172,
    [
      floor(158),
      path(
        'M14 22C44 44 54 104 84 104C110 104 114 68 140 68C168 68 170 146 200 146C230 146 236 96 262 96h8',
        { weight: 3 },
      ),
      circle([30, 39], 8, { fill: 'warmWash' }),
      label([44, 28], 'Start', { anchor: 'start' }),
      ...points.flatMap(([x, y], index) => [
        circle([x, y], 4, { stroke: 'cool', fill: 'cool' }),
        label([x, y - 18], letter(index)),
      ]),
    ],
  );
}

function whirledBall(): Figure {
  const hand: Point = [116, 128];
  const ball = polar(hand, 52, -90);
  return figure(
    'From above, a ball on a string circles clockwise and is now at the top of the picture. Path W points directly away from the center, X slants outward and to the right, Y runs straight to the right, and Z curves on around to the right.',
    188,
    [
      circle(hand, 52, { stroke: 'soft', weight: 1.25, dashed: true }),
      arc(hand, 52, 165, 215, { stroke: 'cool', weight: 2.5 }),
      arrow(polar(hand, 52, 215), polar(hand, 52, 227), 'cool'),
      line([hand, ball]),
      dot(hand),
      arrow(ball, [116, 26]),
      arrow(ball, [170, 34]),
      arrow(ball, [212, 76]),
      turnArrow([116, 176], 100, -90, -36),
      circle(ball, 8, { fill: 'coolWash' }),
      label([116, 14], 'W'),
      label([181, 26], 'X'),
      label([225, 76], 'Y'),
      label([209, 136], 'Z'),
      label([8, 14], 'Top view', { anchor: 'start', color: 'soft' }),
    ],
  );
}

export const forceFigures: FigureSet = {
  'bead-on-wire': beadOnWire,
  'whirled-ball': whirledBall,
  'forces-on-crate': () =>
    figure(
      'Four balanced forces on a crate: weight down, the floor’s support up, a pull to the right, and friction to the left along the floor.',
      160,
      [
        floor(100, 30, 250),
        crate([140, 100], '', 64, 44),
        arrow([140, 56], [140, 24], 'cool'),
        label([140, 13], 'Support from floor', { color: 'cool' }),
        arrow([140, 100], [140, 132], 'cool'),
        label([140, 145], 'Weight', { color: 'cool' }),
        arrow([173, 76], [232, 76]),
        label([204, 60], 'Pull', { color: 'warm' }),
        arrow([107, 93], [48, 93]),
        label([74, 77], 'Friction', { color: 'warm' }),
      ],
    ),
  'three-pulls': () =>
    figure(
      'A cart is pulled to the left with 50 pounds, and to the right by two ropes with 45 pounds and 25 pounds.',
      124,
      [
        floor(110),
        crate([140, 96], '', 70, 66),
        ...[120, 160].map((x) => circle([x, 101], 8, { fill: 'shade' })),
        arrow([104, 62], [24, 62]),
        label([66, 47], '50 lb'),
        arrow([176, 44], [248, 44]),
        label([210, 29], '45 lb'),
        arrow([176, 82], [216, 82]),
        label([202, 67], '25 lb'),
      ],
    ),
  'square-pulls': () =>
    figure(
      'From above, one rope pulls a crate due east with 80 pounds and another pulls it due south with 80 pounds.',
      160,
      [
        crate([130, 72], '', 44, 44),
        arrow([153, 50], [228, 50]),
        label([190, 35], '80 lb'),
        arrow([130, 73], [130, 148]),
        label([156, 108], '80 lb'),
        path('M48 96v36M30 114h36', { stroke: 'soft', weight: 1.5 }),
        ...['E', 'S', 'W', 'N'].map((point, index) =>
          label(polar([48, 114], 29, index * 90), point, { color: 'soft' }),
        ),
        label([8, 14], 'Top view', { anchor: 'start', color: 'soft' }),
      ],
    ),
};
