import type { Figure, FigureSet, Point, Shape } from '@/types/figure';

import {
  altitude,
  angleMark,
  apex,
  equalTick,
  REGION,
  rightAngle,
  sideLabel,
} from '../kit/geometry';
import { figure, group, line, polar, polygon } from '../kit/shapes';

function rightTriangleAngle(): Figure {
  const left: Point = [30, 132];
  const right: Point = [250, 132];
  const top = apex(left, right, 28, 90);
  return figure(
    'A triangle with a small square in its bottom right corner. The bottom left angle is 28°, and the top angle is x°.',
    146,
    [
      polygon([left, right, top], REGION),
      rightAngle(right, 180),
      angleMark(left, -28, 0, '28°', 54),
      angleMark(top, 90, 152, 'x°', 33),
    ],
  );
}

function exteriorAngle(): Figure {
  const left: Point = [20, 126];
  const right: Point = [200, 126];
  const top = apex(left, right, 44, 58);
  return figure(
    'A triangle with a 44° angle at the bottom left and a 78° angle at the top. Its base runs on past the bottom right corner, where the outside angle is x°.',
    140,
    [
      polygon([left, right, top], REGION),
      line([right, polar(right, 64, 0)]),
      angleMark(left, -44, 0, '44°', 41),
      angleMark(top, 58, 136, '78°', 33),
      angleMark(right, -122, 0, 'x°', 32),
    ],
  );
}

function isoscelesTriangle(): Figure {
  const left: Point = [76, 164];
  const right: Point = [204, 164];
  const top = apex(left, right, 67, 67);
  return figure(
    'A triangle with a tick mark on its left side and another on its right side. The top angle, between them, is 46°. The bottom left angle is x°.',
    176,
    [
      polygon([left, right, top], REGION),
      equalTick(left, top),
      equalTick(right, top),
      angleMark(top, 67, 113, '46°', 46),
      angleMark(left, -67, 0, 'x°', 33),
    ],
  );
}

function missingLeg(): Figure {
  const corner: Point = [38, 82];
  const right: Point = [254, 82];
  const top: Point = [38, 19];
  return figure(
    'A right triangle. The sides that form the right angle are 7 and b. The side across from it is 25.',
    112,
    [
      polygon([corner, right, top], REGION),
      rightAngle(corner, -90),
      sideLabel(top, corner, '7'),
      sideLabel(corner, right, 'b'),
      sideLabel(right, top, '25'),
    ],
  );
}

function scaledTriangle(left: Point, base: number, sideText: string): Shape {
  const right = polar(left, base * 10.5, 0);
  const top = polar(left, base * 7, -65);
  return group([
    polygon([left, right, top], REGION),
    sideLabel(left, right, String(base)),
    sideLabel(top, left, sideText, 12),
  ]);
}

function similarTriangles(): Figure {
  return figure(
    'Two triangles of the same shape. The small one has a base of 6 and a left side of 4. The large one has a base of 15 and a left side of x.',
    140,
    [scaledTriangle([18, 110], 6, '4'), scaledTriangle([108, 110], 15, 'x')],
  );
}

function sharedHeight(): Figure {
  const left: Point = [63, 146];
  const foot: Point = [118, 146];
  const right: Point = [217, 146];
  const top: Point = [118, 14];
  return figure(
    'A triangle with a dashed height that cuts its base into 5 on the left and 9 on the right. The left slanted side is 13, and the right slanted side is x.',
    174,
    [
      polygon([left, right, top], REGION),
      altitude(top, foot[1]),
      sideLabel(top, left, '13', 17),
      sideLabel(left, foot, '5'),
      sideLabel(foot, right, '9'),
      sideLabel(right, top, 'x'),
    ],
  );
}

export const triangleFigures: FigureSet = {
  'right-triangle-angle': rightTriangleAngle,
  'exterior-angle': exteriorAngle,
  'isosceles-triangle': isoscelesTriangle,
  'missing-leg': missingLeg,
  'similar-triangles': similarTriangles,
  'shared-height': sharedHeight,
};
