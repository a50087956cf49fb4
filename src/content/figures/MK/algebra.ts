import type { Figure, FigureSet, Point, Shape } from '@/types/figure';

import { REGION } from '../kit/geometry';
import { circle, figure, group, heading, label, line, polar, rect } from '../kit/shapes';

type Terms = readonly [first: string, second: string];

function branch(from: Point, to: Point, text: string): Shape {
  const degrees = heading(from, to);
  return group([line([polar(from, 16, degrees), polar(to, -15, degrees)]), label(to, text)]);
}

function primeBranch(from: Point, to: Point, text: string): Shape {
  return group([circle(to, 14, { ...REGION, stroke: 'cool' }), branch(from, to, text)]);
}

function factorTree(): Figure {
  const root: Point = [140, 18];
  const six: Point = [88, 62];
  const ten: Point = [192, 62];
  return figure(
    'A factor tree. 60 splits into 6 and 10. Then 6 splits into the primes 2 and 3, and 10 splits into the primes 2 and 5.',
    140,
    [
      label(root, '60'),
      branch(root, six, '6'),
      branch(root, ten, '10'),
      primeBranch(six, [60, 114], '2'),
      primeBranch(six, [116, 114], '3'),
      primeBranch(ten, [164, 114], '2'),
      primeBranch(ten, [220, 114], '5'),
    ],
  );
}

/** A rectangle in four parts, with one binomial along its top and another down its side. */
function binomialBox(across: Terms, down: Terms, splitX: number, splitY: number): Shape {
  const [left, top, right, bottom] = [50, 30, 240, 160];
  return group([
    rect([left, top], right - left, bottom - top, REGION),
    line([
      [splitX, top],
      [splitX, bottom],
    ]),
    line([
      [left, splitY],
      [right, splitY],
    ]),
    label([(left + splitX) / 2, top - 14], across[0]),
    label([(splitX + right) / 2, top - 14], across[1]),
    label([left - 14, (top + splitY) / 2], down[0]),
    label([left - 14, (splitY + bottom) / 2], down[1]),
  ]);
}

function fourPartRectangle(): Figure {
  return figure(
    'A rectangle cut into two columns and two rows. From left to right, the columns are 2x and 3 wide. From top to bottom, the rows are x and 4 high.',
    172,
    [binomialBox(['2x', '3'], ['x', '4'], 198, 104)],
  );
}

function areaModel(): Figure {
  return figure(
    'A rectangle x + 5 wide and x + 2 high, cut into four parts with areas x², 5x, 2x and 10. They total x² + 7x + 10.',
    190,
    [
      binomialBox(['x', '5'], ['x', '2'], 140, 120),
      label([95, 75], 'x²'),
      label([190, 75], '5x'),
      label([95, 140], '2x'),
      label([190, 140], '10'),
      label([145, 176], '(x + 5)(x + 2) = x² + 7x + 10'),
    ],
  );
}

export const algebraFigures: FigureSet = {
  'factor-tree': factorTree,
  'four-part-rectangle': fourPartRectangle,
  'area-model': areaModel,
};
