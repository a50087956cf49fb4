import type { Lettering, Pen, Point, Shape } from '@/types/figure';

import { circle, group, label, line, rect } from './shapes';

const ORIGIN: Point = [144, 94];
const UNIT = 15;
const X_LIMIT = 7;
const Y_LIMIT = 5;
const LINE_LEFT = 30;
const LINE_LENGTH = 220;

export const GRID_LINE: Pen = { stroke: 'soft', weight: 0.5 };
export const GRAPH: Pen = { stroke: 'cool', weight: 2.5 };
export const SCALE_TEXT: Lettering = { size: 13, color: 'soft' };

/** The numbers from `from` through `to`. */
export function steps(from: number, to: number, step = 1): number[] {
  return Array.from(
    { length: Math.round((to - from) / step) + 1 },
    (_, index) => from + index * step,
  );
}

function signed(value: number): string {
  return String(value).replace('-', '−');
}

/** A plotted point. A hollow one is left out of the graph that it ends. */
export function marker(at: Point, style: 'solid' | 'hollow' = 'solid'): Shape {
  return circle(at, 4, { stroke: 'warm', fill: style === 'solid' ? 'warm' : 'paper' });
}

/** Where the coordinates (x, y) fall on `coordinatePlane`. */
export function onPlane(x: number, y: number): Point {
  return [ORIGIN[0] + x * UNIT, ORIGIN[1] - y * UNIT];
}

/** Fills a figure 190 high. Its numbers are in the margins, where no graph can cross them. */
export function coordinatePlane(): Shape {
  const upright = (x: number): Point[] => [onPlane(x, -Y_LIMIT), onPlane(x, Y_LIMIT)];
  const level = (y: number): Point[] => [onPlane(-X_LIMIT, y), onPlane(X_LIMIT, y)];
  return group([
    ...steps(-X_LIMIT, X_LIMIT).map((x) => line(upright(x), GRID_LINE)),
    ...steps(-Y_LIMIT, Y_LIMIT).map((y) => line(level(y), GRID_LINE)),
    line(upright(0)),
    line(level(0)),
    label(onPlane(X_LIMIT + 0.7, 0), 'x'),
    label(onPlane(0, Y_LIMIT + 0.8), 'y'),
    ...steps(1 - X_LIMIT, X_LIMIT - 1, 2).map((x) =>
      label(onPlane(x, -Y_LIMIT - 0.75), signed(x), SCALE_TEXT),
    ),
    ...steps(1 - Y_LIMIT, Y_LIMIT - 1, 2).map((y) =>
      label(onPlane(-X_LIMIT - 0.4, y), signed(y), { ...SCALE_TEXT, anchor: 'end' }),
    ),
  ]);
}

/** A short name on the plane, with the grid lines cleared behind it. */
export function planeLabel(x: number, y: number, text: string): Shape {
  const at = onPlane(x, y);
  const width = 12 + 5 * text.length;
  const clearing = rect([at[0] - width / 2, at[1] - 9], width, 18, {
    stroke: 'none',
    fill: 'paper',
  });
  return group([clearing, label(at, text)]);
}

interface NumberLine {
  shape: Shape;
  /** Where a value falls, `lift` above the line. */
  at: (value: number, lift?: number) => Point;
}

/** A level line with its integers numbered and each unit cut into `parts`. */
export function numberLine(y: number, min: number, max: number, parts = 1): NumberLine {
  const at = (value: number, lift = 0): Point => [
    LINE_LEFT + ((value - min) * LINE_LENGTH) / (max - min),
    y - lift,
  ];
  const ticks = steps(min, max, 1 / parts).map((value) => {
    const reach = Number.isInteger(value) ? 8 : 4;
    return line([at(value, reach), at(value, -reach)], { weight: 1.5 });
  });
  const numbers = steps(min, max).map((value) => label(at(value, -21), signed(value)));
  const axis = line(
    [
      [LINE_LEFT - 16, y],
      [LINE_LEFT + LINE_LENGTH + 16, y],
    ],
    { weight: 1.5 },
  );
  return { shape: group([axis, ...ticks, ...numbers]), at };
}
