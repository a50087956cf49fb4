import type { Figure, FigureSet, Point, Shape } from '@/types/figure';

import { marker, numberLine } from '../kit/grid';
import { arrow } from '../kit/marks';
import { figure, group, heading, label, line, polar, polygon } from '../kit/shapes';

/** Drawn much heavier than the number line, so that it does not rely on color. */
function solutionRay(from: Point, to: Point): Shape {
  const back = heading(to, from);
  return group([
    line([from, polar(to, 8, back)], { stroke: 'warm', weight: 4.5 }),
    polygon([to, polar(to, 12, back - 28), polar(to, 12, back + 28)], {
      stroke: 'warm',
      fill: 'warm',
    }),
  ]);
}

function pointBetweenIntegers(): Figure {
  const { shape, at } = numberLine(42, -3, 0, 4);
  return figure(
    'A number line from −3 to 0, with each unit cut into four equal spaces. Point P is on the first small mark to the right of −2.',
    80,
    [shape, marker(at(-1.75)), label(at(-1.75, 20), 'P')],
  );
}

function rayOnNumberLine(): Figure {
  const { shape, at } = numberLine(26, -5, 2);
  return figure(
    'A number line from −5 to 2. A heavy arrow starts at a solid dot on −2 and points left.',
    64,
    [shape, solutionRay(at(-2), at(-5.7)), marker(at(-2))],
  );
}

function addingOnNumberLine(): Figure {
  const { shape, at } = numberLine(58, -4, 4);
  return figure(
    'On a number line, adding 5 to −3 moves five units to the right and ends at 2.',
    96,
    [
      shape,
      label(at(-0.5, 40), '−3 + 5 = 2'),
      arrow(at(-3, 21), at(2, 21)),
      marker(at(-3)),
      marker(at(2)),
    ],
  );
}

function inequalityGraphs(): Figure {
  const upper = numberLine(40, -3, 3);
  const lower = numberLine(120, -3, 3);
  return figure(
    'Two number lines. For x ≥ −1, an arrow points right from a solid dot on −1. For x < 2, an arrow points left from a hollow dot on 2.',
    156,
    [
      label(upper.at(0, 24), 'x ≥ −1'),
      upper.shape,
      solutionRay(upper.at(-1), upper.at(3.6)),
      marker(upper.at(-1)),
      label(lower.at(0, 24), 'x < 2'),
      lower.shape,
      solutionRay(lower.at(2), lower.at(-3.6)),
      marker(lower.at(2), 'hollow'),
    ],
  );
}

export const numberLineFigures: FigureSet = {
  'point-between-integers': pointBetweenIntegers,
  'ray-on-number-line': rayOnNumberLine,
  'adding-on-number-line': addingOnNumberLine,
  'inequality-graphs': inequalityGraphs,
};
