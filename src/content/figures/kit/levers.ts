import type { Paint, Point, Shape } from '@/types/figure';

import { crate, guide } from './loads';
import { arrow, dimension } from './marks';
import { circle, group, heading, label, path, polar, polygon, rect, xy } from './shapes';

const BEAM = { left: 36, length: 208, y: 62, overhang: 26 };
const DIMENSION_Y = 104;

export function bar(from: Point, to: Point, thickness = 8, fill: Paint = 'shade'): Shape {
  const across = heading(from, to) + 90;
  const corner = (end: Point, side: number): Point => polar(end, (side * thickness) / 2, across);
  return polygon([corner(from, 1), corner(to, 1), corner(to, -1), corner(from, -1)], { fill });
}

export function pin(at: Point, radius = 5): Shape {
  return circle(at, radius, { fill: 'paper' });
}

export function fulcrum(tip: Point, height = 22): Shape {
  return path(`M${xy(tip)}l${height * 0.625} ${height}h${-height * 1.25}Z`, { fill: 'coolWash' });
}

/** Things that act on a level beam, each drawn about a point on the beam's center line. */
export const onBeam = {
  pivot: (): Shape => fulcrum([0, 4]),
  load: (text: string, width?: number): Shape => crate([0, -4], text, width),
  push: (text: string): Shape =>
    group([arrow([0, -38], [0, -6]), label([0, -49], text, { color: 'warm' })]),
  lift: (text: string): Shape =>
    group([arrow([0, -5], [0, -38]), label([0, -49], text, { color: 'warm' })]),
  post: (text: string): Shape =>
    group([rect([-12, 4], 24, 28, { fill: 'coolWash' }), label([0, 18], text)]),
};

/** A part and its distance from the beam's left end. */
type Station = readonly [distance: number, part: Shape];

function scaleOf(stations: Station[]): (distance: number) => number {
  const length = Math.max(...stations.map(([distance]) => distance));
  return (distance: number): number => BEAM.left + (distance * BEAM.length) / length;
}

/** A level beam with its parts placed to scale. */
export function loadedBeam(stations: Station[]): Shape[] {
  const xOf = scaleOf(stations);
  return [
    bar([BEAM.left - BEAM.overhang, BEAM.y], [BEAM.left + BEAM.length + BEAM.overhang, BEAM.y]),
    ...stations.map(([distance, part]) => group([part], { at: [xOf(distance), BEAM.y] })),
  ];
}

/** A loaded beam with each gap labeled in feet. The gap numbered `asked` shows a question mark. */
export function measuredBeam(stations: Station[], asked?: number): Shape[] {
  const xOf = scaleOf(stations);
  const distances = stations.map(([distance]) => distance);
  const mark = (distance: number): Point => [xOf(distance), DIMENSION_Y];
  return [
    ...distances.map((distance) => guide([xOf(distance), BEAM.y], mark(distance))),
    ...distances.slice(1).map((end, gap) => {
      const start = distances[gap] ?? 0;
      return dimension(mark(start), mark(end), gap === asked ? '?' : `${end - start} ft`);
    }),
    ...loadedBeam(stations),
  ];
}
