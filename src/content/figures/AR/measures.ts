import type { FigureSet, Ink, Point, Shape } from '@/types/figure';

import { arrow, dimension, dot } from '../kit/marks';
import { figure, group, label, rect } from '../kit/shapes';

const FOOT = 36;

/** An arrow as long as its speed. A negative velocity points left. */
function traveler([x, y]: Point, velocity: number, color: Ink): Shape {
  return group([
    dot([x, y], color),
    arrow([x, y], [x + velocity * 2, y], color),
    label([x + velocity, y - 14], `${Math.abs(velocity)} mph`, { color }),
  ]);
}

function squareYard([left, top]: Point): Shape[] {
  return [0, 1, 2].flatMap((row) =>
    [0, 1, 2].flatMap((column) => {
      const [x, y] = [left + column * FOOT, top + row * FOOT];
      return [
        rect([x, y], FOOT, FOOT, { fill: 'coolWash' }),
        label([x + FOOT / 2, y + FOOT / 2], String(row * 3 + column + 1)),
      ];
    }),
  );
}

export const measureFigures: FigureSet = {
  'combined-speeds': () =>
    figure(
      'Travelers at 50 and 30 miles per hour close the gap at 80 miles per hour when they head toward each other, and at 20 when the faster one chases the slower.',
      156,
      [
        traveler([24, 30], 50, 'warm'),
        traveler([256, 30], -30, 'cool'),
        label([140, 54], 'Meeting: gap closes at 80 mph'),
        traveler([24, 114], 50, 'warm'),
        traveler([196, 114], 30, 'cool'),
        label([140, 138], 'Chasing: gap closes at 20 mph'),
      ],
    ),
  'square-yard': () =>
    figure(
      'A square that is 1 yard, or 3 feet, on each side is divided into three rows of three square feet, nine in all.',
      176,
      [
        dimension([86, 26], [194, 26], '3 feet', -13),
        ...squareYard([86, 38]),
        dimension([206, 38], [206, 146], '3 feet', -27),
        label([140, 163], '1 square yard is 9 square feet'),
      ],
    ),
};
