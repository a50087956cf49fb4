import type { Figure, FigureSet, Point, Shape } from '@/types/figure';

import { coordinatePlane, GRAPH, marker, onPlane, planeLabel } from '../kit/grid';
import { arrow } from '../kit/marks';
import { figure, line, polygon } from '../kit/shapes';

function graph(description: string, shapes: Shape[], points: Point[]): Figure {
  return figure(description, 190, [
    coordinatePlane(),
    ...shapes,
    ...points.map((point) => marker(point)),
  ]);
}

function plottedPoint(): Figure {
  return graph(
    'A coordinate grid. Point P is three squares above the x-axis and four squares to the left of the y-axis.',
    [planeLabel(-5, 4, 'P')],
    [onPlane(-4, 3)],
  );
}

function fallingLine(): Figure {
  return graph(
    'A coordinate grid with a straight line through marked points at (−3, 3) and (3, −1).',
    [line([onPlane(-6, 5), onPlane(7, -11 / 3)], GRAPH)],
    [onPlane(-3, 3), onPlane(3, -1)],
  );
}

function risingLine(): Figure {
  return graph(
    'A coordinate grid with a straight line through marked points at (0, −3) and (2, 1).',
    [line([onPlane(-1, -5), onPlane(4, 5)], GRAPH)],
    [onPlane(0, -3), onPlane(2, 1)],
  );
}

function twoPoints(): Figure {
  const ends = [onPlane(-3, -2), onPlane(5, 4)];
  return graph(
    'A coordinate grid with a segment from point R at (−3, −2) to point S at (5, 4).',
    [planeLabel(-4, -3, 'R'), planeLabel(6, 3, 'S'), line(ends, GRAPH)],
    ends,
  );
}

function triangleOnGrid(): Figure {
  const corners = [onPlane(-3, -3), onPlane(5, -3), onPlane(2, 4)];
  return graph(
    'A coordinate grid with a triangle whose corners are at (−3, −3), (5, −3) and (2, 4).',
    [polygon(corners, GRAPH)],
    corners,
  );
}

function quadrants(): Figure {
  return graph(
    'A coordinate grid with Quadrant I at the upper right, II at the upper left, III at the lower left and IV at the lower right. Arrows lead 3 right and 2 up from the origin to the point (3, 2).',
    [
      planeLabel(6, 4, 'I'),
      planeLabel(-6, 4, 'II'),
      planeLabel(-6, -4, 'III'),
      planeLabel(6, -4, 'IV'),
      planeLabel(3, 3.1, '(3, 2)'),
      arrow(onPlane(0, 0), onPlane(3, 0), 'cool'),
      arrow(onPlane(3, 0), onPlane(3, 1.6), 'cool'),
    ],
    [onPlane(3, 2)],
  );
}

export const coordinateFigures: FigureSet = {
  'plotted-point': plottedPoint,
  'falling-line': fallingLine,
  'rising-line': risingLine,
  'two-points': twoPoints,
  'triangle-on-grid': triangleOnGrid,
  quadrants,
};
