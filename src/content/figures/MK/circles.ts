import type { Figure, FigureSet, Point } from '@/types/figure';

import { angleMark, GUIDE, REGION, sideLabel } from '../kit/geometry';
import { dimension, dot } from '../kit/marks';
import { circle, ellipse, figure, label, line, path, polar, rect, xy } from '../kit/shapes';

const CENTER: Point = [140, 82];
const RADIUS = 70;
const HEIGHT = 164;

function onRim(degrees: number): Point {
  return polar(CENTER, RADIUS, degrees);
}

function segmentInCircle(): Figure {
  const ends = [onRim(190), onRim(-50)];
  return figure(
    'A circle with center O. A straight segment joins points P and Q, which both lie on the circle. It does not pass through O.',
    HEIGHT,
    [
      circle(CENTER, RADIUS),
      line(ends, { stroke: 'cool', weight: 2.5 }),
      ...[...ends, CENTER].map((point) => dot(point)),
      label(polar(CENTER, RADIUS + 14, 190), 'P'),
      label(polar(CENTER, RADIUS + 15, -50), 'Q'),
      label(polar(CENTER, 16, 60), 'O'),
    ],
  );
}

function circleWithDiameter(): Figure {
  return figure(
    'A circle with a segment that runs from edge to edge through its center. The whole segment is 18 long.',
    HEIGHT,
    [
      circle(CENTER, RADIUS, REGION),
      line([onRim(180), onRim(0)]),
      dot(CENTER),
      sideLabel(onRim(0), onRim(180), '18', 15),
    ],
  );
}

function shadedSector(): Figure {
  const sector = `M${xy(CENTER)}L${xy(onRim(-120))}A${RADIUS} ${RADIUS} 0 0 1 ${xy(onRim(0))}Z`;
  return figure(
    'A circle of radius 12. One slice is shaded, and its angle at the center is 120°.',
    HEIGHT,
    [
      circle(CENTER, RADIUS),
      path(sector, REGION),
      angleMark(CENTER, -120, 0, '120°'),
      dot(CENTER),
      sideLabel(CENTER, onRim(0), '12'),
    ],
  );
}

function circleInSquare(): Figure {
  return figure(
    'A circle fits exactly inside a square with sides of 10. The four corners, inside the square but outside the circle, are shaded.',
    180,
    [
      rect([CENTER[0] - RADIUS, CENTER[1] - RADIUS], 2 * RADIUS, 2 * RADIUS, REGION),
      circle(CENTER, RADIUS, { fill: 'paper' }),
      label(polar(CENTER, RADIUS + 15, 90), '10'),
      label(polar(CENTER, RADIUS + 17, 0), '10'),
    ],
  );
}

function cylinder(): Figure {
  const top: Point = [134, 36];
  return figure(
    'An upright cylinder 7 high. On its top, a segment from the center to the edge is 3 long.',
    188,
    [
      path('M83 36v119a51 23 0 0 0 102 0V36', REGION),
      path('M83 155a51 23 0 0 1 102 0', GUIDE),
      ellipse(top, 51, 23, REGION),
      line([top, polar(top, 51, 0)], { weight: 1.5 }),
      dot(top),
      label([153, 27], '3'),
      dimension([200, 155], [200, 36], '7'),
    ],
  );
}

function archedWindow(): Figure {
  return figure(
    'A window made of a rectangle 6 feet wide and 5 feet tall, with a half circle across its whole top. A dashed line shows where the two parts meet.',
    186,
    [
      path('M86 156V66a54 54 0 0 1 108 0v90Z', REGION),
      path('M86 66h108', GUIDE),
      label([140, 171], '6 ft'),
      dimension([208, 156], [208, 66], '5 ft', 20),
    ],
  );
}

export const circleFigures: FigureSet = {
  'segment-in-circle': segmentInCircle,
  'circle-with-diameter': circleWithDiameter,
  'shaded-sector': shadedSector,
  'circle-in-square': circleInSquare,
  cylinder,
  'arched-window': archedWindow,
};
