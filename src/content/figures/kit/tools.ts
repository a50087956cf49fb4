import type { Pen, Point, Shape } from '@/types/figure';

import { group, heading, label, path, polar, rounded, xy } from './shapes';

export const STEEL: Pen = { fill: 'shade' };
export const WOOD: Pen = { fill: 'warmWash' };
export const GRIP: Pen = { fill: 'coolWash' };
export const HOLE: Pen = { fill: 'paper', weight: 1.5 };
export const DETAIL: Pen = { stroke: 'soft', weight: 1.25 };

/** Steel with a thin outline, so that teeth and threads stay sharp. */
export const EDGED: Pen = { fill: 'shade', weight: 1.4 };

export function repeat(count: number, draw: (index: number) => Shape): Shape {
  return group(Array.from({ length: count }, (_, index) => draw(index)));
}

/** Path data that continues an outline with teeth, pointing to the right of the way it runs. */
export function teeth(from: Point, to: Point, count: number, depth: number, lean = 0.5): string {
  const along = heading(from, to);
  const pitch = Math.hypot(to[0] - from[0], to[1] - from[1]) / count;
  const points = Array.from({ length: count }, (_, index) => [
    polar(from, index * pitch, along),
    polar(polar(from, (index + lean) * pitch, along), depth, along + 90),
  ]);
  return `L${[...points.flat(), to].map(xy).join('L')}`;
}

/** A ridged thumb nut on a level screw, seen from the side. */
export function thumbNut([x, y]: Point, width: number, height: number): Shape {
  const ridges = Math.round(height / 4.5);
  return group([
    rounded([x, y], width, height, 2.5, STEEL),
    repeat(ridges - 1, (index) =>
      path(`M${x + 2} ${y + ((index + 1) * height) / ridges}h${width - 4}`, DETAIL),
    ),
  ]);
}

/** The number by which the choices name one of several drawings. */
export function numeral(at: Point, index: number): Shape {
  return label(at, String(index + 1), { color: 'cool', size: 16 });
}
