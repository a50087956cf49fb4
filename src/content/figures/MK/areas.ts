import type { Figure, FigureSet, Point } from '@/types/figure';

import { altitude, REGION, sideLabel } from '../kit/geometry';
import { dimension, dot } from '../kit/marks';
import { circle, figure, label, line, path, polar, polygon } from '../kit/shapes';

function triangleWithHeight(): Figure {
  const left: Point = [32, 122];
  const right: Point = [248, 122];
  const top: Point = [176, 14];
  return figure(
    'A triangle with a base of 12 and a slanted left side of 10. A dashed line of length 6 drops from the top corner and meets the base at a right angle.',
    162,
    [
      polygon([left, right, top], REGION),
      altitude(top, left[1]),
      label([164, 76], '6'),
      sideLabel(top, left, '10'),
      dimension([32, 135], [248, 135], '12'),
    ],
  );
}

function trapezoid(): Figure {
  const bottomLeft: Point = [23, 102];
  const bottomRight: Point = [257, 102];
  const topRight: Point = [203, 30];
  const topLeft: Point = [77, 30];
  return figure(
    'A trapezoid with a top of 7, a bottom of 13 and a slanted right side of 5. A dashed line of length 4 drops from the top and meets the bottom at a right angle.',
    142,
    [
      polygon([bottomLeft, bottomRight, topRight, topLeft], REGION),
      altitude(topLeft, bottomLeft[1]),
      label([89, 64], '4'),
      sideLabel(topRight, topLeft, '7'),
      sideLabel(bottomRight, topRight, '5'),
      dimension([23, 115], [257, 115], '13'),
    ],
  );
}

function lShapedFloor(): Figure {
  return figure(
    'An L-shaped floor with its top right corner missing. The left wall is 8 feet, the bottom wall is 10 feet, the top wall is 4 feet, and the far right wall is 3 feet.',
    184,
    [
      path('M60 28h64v80h96v48H60Z', REGION),
      label([92, 15], '4 ft'),
      label([52, 92], '8 ft', { anchor: 'end' }),
      label([140, 170], '10 ft'),
      label([228, 132], '3 ft', { anchor: 'start' }),
    ],
  );
}

function heightAndRadius(): Figure {
  const top: Point = [40, 16];
  const center: Point = [212, 72];
  return figure(
    'A triangle whose dashed height meets its base at a right angle. Beside it is a circle with a diameter all the way across and a radius from the center to the edge.',
    148,
    [
      polygon([[12, 120], [148, 120], top], REGION),
      altitude(top, 120),
      label([46, 86], 'height', { anchor: 'start' }),
      label([80, 134], 'base'),
      circle(center, 58, REGION),
      line([polar(center, 58, 180), polar(center, 58, 0)]),
      line([center, polar(center, 58, -125)], { stroke: 'warm' }),
      dot(center),
      label([204, 44], 'radius', { anchor: 'start', color: 'warm' }),
      label([212, 87], 'diameter'),
    ],
  );
}

export const areaFigures: FigureSet = {
  'triangle-with-height': triangleWithHeight,
  trapezoid,
  'l-shaped-floor': lShapedFloor,
  'height-and-radius': heightAndRadius,
};
