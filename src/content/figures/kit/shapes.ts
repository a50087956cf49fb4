import type { Figure, Lettering, Pen, Point, Shape } from '@/types/figure';

/** One unit is about one point on a 320-point phone, so 14-unit labels stay readable there. */
const FIGURE_WIDTH = 280;

export function figure(description: string, height: number, shapes: Shape[]): Figure {
  return { description, width: FIGURE_WIDTH, height, shapes };
}

/** A point as path data. */
export function xy([x, y]: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Angles are in degrees, clockwise from three o'clock, because y grows downward. */
export function polar([x, y]: Point, distance: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}

export function heading(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function midpoint(from: Point, to: Point): Point {
  return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
}

export function path(d: string, pen?: Pen): Shape {
  return { kind: 'path', d, ...pen };
}

export function line(points: readonly Point[], pen?: Pen): Shape {
  return path(`M${points.map(xy).join('L')}`, pen);
}

export function polygon(points: readonly Point[], pen?: Pen): Shape {
  return path(`M${points.map(xy).join('L')}Z`, pen);
}

export function rect([x, y]: Point, width: number, height: number, pen?: Pen): Shape {
  return path(`M${xy([x, y])}h${width}v${height}h${-width}Z`, pen);
}

export function rounded([x, y]: Point, width: number, height: number, r: number, pen?: Pen): Shape {
  const corner = `a${r} ${r} 0 0 1 `;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return path(
    `M${x + r} ${y}h${across}${corner}${r} ${r}v${down}${corner}${-r} ${r}` +
      `h${-across}${corner}${-r} ${-r}v${-down}${corner}${r} ${-r}Z`,
    pen,
  );
}

export function ellipse([x, y]: Point, rx: number, ry: number, pen?: Pen): Shape {
  const half = `A${rx} ${ry} 0 0 1 `;
  return path(`M${xy([x - rx, y])}${half}${xy([x + rx, y])}${half}${xy([x - rx, y])}Z`, pen);
}

export function circle(center: Point, radius: number, pen?: Pen): Shape {
  return ellipse(center, radius, radius, pen);
}

/** Runs clockwise when `to` is the larger angle. */
export function arc(center: Point, radius: number, from: number, to: number, pen?: Pen): Shape {
  const flags = `${Number(Math.abs(to - from) > 180)} ${Number(to > from)}`;
  const [start, end] = [polar(center, radius, from), polar(center, radius, to)];
  return path(`M${xy(start)}A${radius} ${radius} 0 ${flags} ${xy(end)}`, pen);
}

/** `at` is the vertical middle of the text. */
export function label(at: Point, text: string, lettering?: Lettering): Shape {
  return { kind: 'label', at, text, ...lettering };
}

interface Placement {
  at?: Point;
  turn?: number;
  scale?: number;
}

/** Scales and turns shapes about the origin, then moves the origin to `at`. */
export function group(
  shapes: Shape[],
  { at = [0, 0], turn = 0, scale = 1 }: Placement = {},
): Shape {
  return {
    kind: 'group',
    transform: `translate(${xy(at)}) rotate(${turn}) scale(${scale})`,
    shapes,
  };
}
