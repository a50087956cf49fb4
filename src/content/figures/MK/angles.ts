import type { Figure, FigureSet, Point, Shape } from '@/types/figure';

import { angleArc, angleMark, REGION, rightAngle } from '../kit/geometry';
import { figure, group, label, line, polar, polygon } from '../kit/shapes';

function lineThrough(center: Point, reach: number, degrees: number): Shape {
  return line([polar(center, -reach, degrees), polar(center, reach, degrees)]);
}

interface Crossings {
  lines: Shape;
  upper: Point;
  lower: Point;
}

/** Two named level lines, cut by a third that climbs to the right at `degrees`. */
function transversal(degrees: number, upperName: string, lowerName: string): Crossings {
  const center: Point = [130, 88];
  const upper = polar(center, 42, -degrees);
  const lower = polar(center, -42, -degrees);
  const lines = group([
    lineThrough([132, upper[1]], 112, 0),
    lineThrough([132, lower[1]], 112, 0),
    lineThrough(center, 84, -degrees),
    label([258, upper[1]], upperName),
    label([258, lower[1]], lowerName),
  ]);
  return { lines, upper, lower };
}

function rayOnLine(): Figure {
  const corner: Point = [140, 100];
  return figure(
    'A ray rises from a point on a straight line. The angle on its left is 127°, and the angle on its right is x°.',
    116,
    [
      angleMark(corner, -180, -53, '127°'),
      angleMark(corner, -53, 0, 'x°'),
      lineThrough(corner, 116, 0),
      line([corner, polar(corner, 108, -53)]),
    ],
  );
}

function crossingLines(): Figure {
  const center: Point = [140, 76];
  return figure(
    'Two straight lines cross in an X. The angle to the left of the crossing is 64°, and the angle to the right is y°.',
    152,
    [
      angleMark(center, 148, 212, '64°', 40),
      angleMark(center, -32, 32, 'y°'),
      lineThrough(center, 118, 32),
      lineThrough(center, 118, -32),
    ],
  );
}

function parallelLines(): Figure {
  const { lines, upper, lower } = transversal(68, 'm', 'n');
  return figure(
    'A slanted line crosses level line m and, below it, level line n. The angle above m and right of the slanted line is 68°. The angle above n and left of the slanted line is x°.',
    176,
    [angleMark(upper, -68, 0, '68°', 38), angleMark(lower, -180, -68, 'x°', 32), lines],
  );
}

function sameSideAngles(): Figure {
  const { lines, upper, lower } = transversal(65, 'p', 'q');
  return figure(
    'A slanted line crosses level lines p and q. Two angles are marked between p and q, both right of the slanted line. The upper is (3x + 10)°, and the lower is (2x − 5)°.',
    176,
    [
      angleArc(upper, 0, 115),
      label([upper[0] + 18, upper[1] + 21], '(3x + 10)°', { anchor: 'start' }),
      angleArc(lower, -65, 0),
      label([lower[0] + 24, lower[1] - 16], '(2x − 5)°', { anchor: 'start' }),
      lines,
    ],
  );
}

function anglePairs(): Figure {
  const { lines, upper, lower } = transversal(60, 'm', 'n');
  const marks = [upper, lower].flatMap((corner) => [
    label(polar(corner, 30, -27), '60°', { color: 'warm' }),
    label(polar(corner, 30, 153), '60°', { color: 'warm' }),
    label(polar(corner, 21, -140), '120°', { color: 'cool' }),
    label(polar(corner, 22, 38), '120°', { color: 'cool' }),
  ]);
  return figure(
    'A slanted line crosses parallel lines m and n. At each crossing, the two narrow angles are 60° and the two wide angles are 120°.',
    176,
    [lines, ...marks],
  );
}

function quadrilateralAngles(): Figure {
  const bottomLeft: Point = [44, 152];
  const topLeft: Point = [44, 52];
  const topRight = polar(topLeft, 138, -15);
  const bottomRight = polar(topRight, 149.75, 65);
  return figure(
    'A four-sided figure. The bottom left corner has a small square. The top left angle is 105°, the top right is x°, and the bottom right is 65°.',
    166,
    [
      polygon([bottomLeft, topLeft, topRight, bottomRight], REGION),
      rightAngle(bottomLeft, -90),
      angleMark(topLeft, -15, 90, '105°', 39),
      angleMark(topRight, 65, 165, 'x°', 32),
      angleMark(bottomRight, -180, -115, '65°', 38),
    ],
  );
}

function bowTie(): Figure {
  const crossing: Point = [138, 74];
  const upperLeft = polar(crossing, 128, -158);
  const lowerLeft = polar(crossing, 117.6, 158);
  const upperRight = polar(crossing, 107.7, -22);
  const lowerRight = polar(crossing, 138, 22);
  return figure(
    'Two triangles meet tip to tip where two segments cross. The left one has outer angles of 62° at the top and 74° at the bottom. The right one has 85° at the top and x° at the bottom.',
    148,
    [
      polygon([upperLeft, lowerRight, upperRight, lowerLeft], REGION),
      angleMark(upperLeft, 22, 84, '62°'),
      angleMark(lowerLeft, -96, -22, '74°', 33),
      angleMark(upperRight, 73, 158, '85°', 33),
      angleMark(lowerRight, -158, -107, 'x°', 34),
    ],
  );
}

export const angleFigures: FigureSet = {
  'ray-on-line': rayOnLine,
  'crossing-lines': crossingLines,
  'parallel-lines': parallelLines,
  'same-side-angles': sameSideAngles,
  'angle-pairs': anglePairs,
  'quadrilateral-angles': quadrilateralAngles,
  'bow-tie': bowTie,
};
