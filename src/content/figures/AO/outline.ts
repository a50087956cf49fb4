import type { Paint, Point, Shape } from '@/types/figure';

import { heading, path, polar, xy } from '../kit/shapes';
import type { Pose } from './geometry';

export interface Corner {
  at: Point;
  bend: number;
}

export type Outline = Corner[];

export interface Edge {
  from: Point;
  to: Point;
  bend: number;
}

const halfSine = (degrees: number): number => Math.sin((degrees * Math.PI) / 360);

export const distance = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** The same direction, from −180 to 180 degrees. */
export const signedAngle = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

export function readOutline(text: string): Outline {
  return text.split(' ').map((corner) => {
    const [x = 0, y = 0, bend = 0] = corner.split(',').map(Number);
    return { at: [x, y], bend };
  });
}

export function placePoint(point: Point, { x = 0, y = 0, turn = 0, flip }: Pose): Point {
  const degrees = heading([0, 0], point);
  return polar([x, y], Math.hypot(...point), turn + (flip ? 180 - degrees : degrees));
}

export function place(outline: Outline, pose: Pose): Outline {
  return outline.map(({ at, bend }) => ({
    at: placePoint(at, pose),
    bend: pose.flip ? -bend : bend,
  }));
}

export function edgesOf(outline: Outline): Edge[] {
  return outline.map(({ at, bend }, index) => ({
    from: at,
    to: outline[(index + 1) % outline.length]?.at ?? at,
    bend,
  }));
}

export function pointAlong({ from, to, bend }: Edge, share: number): Point {
  const reach = bend === 0 ? share : halfSine(bend * share) / halfSine(bend);
  return polar(from, distance(from, to) * reach, heading(from, to) - (bend * (1 - share)) / 2);
}

export function radiusOf({ from, to, bend }: Edge): number {
  return distance(from, to) / Math.abs(2 * halfSine(bend));
}

/** The inside angle at each corner. */
export function anglesOf(outline: Outline): number[] {
  return edgesOf(outline).map((edge, index, edges) => {
    const before = edges.at(index - 1) ?? edge;
    const arriving = heading(before.from, before.to) + before.bend / 2;
    const leaving = heading(edge.from, edge.to) - edge.bend / 2;
    return 180 - signedAngle(leaving - arriving);
  });
}

/** Points around the outline, about `step` apart. */
export function trace(outline: Outline, step = 3): Point[] {
  return edgesOf(outline).flatMap((edge) => {
    const { from, to, bend } = edge;
    const length =
      bend === 0 ? distance(from, to) : (radiusOf(edge) * Math.abs(bend) * Math.PI) / 180;
    const count = Math.max(1, Math.round(length / step));
    return Array.from({ length: count }, (_, index) => pointAlong(edge, index / count));
  });
}

export function meanOf(points: Point[]): Point {
  const total = points.reduce(([sumX, sumY], [x, y]) => [sumX + x, sumY + y]);
  return [total[0] / points.length, total[1] / points.length];
}

export function drawOutline(outline: Outline, fill: Paint = 'coolWash'): Shape {
  const steps = edgesOf(outline).map((edge, index) => {
    const { from, to, bend } = edge;
    const start = index === 0 ? `M${xy(from)}` : '';
    if (bend === 0) return `${start}L${xy(to)}`;
    const radius = radiusOf(edge).toFixed(3);
    const flags = `${Number(Math.abs(bend) > 180)} ${Number(bend > 0)}`;
    return `${start}A${radius} ${radius} 0 ${flags} ${xy(to)}`;
  });
  return path(`${steps.join('')}Z`, { fill });
}
