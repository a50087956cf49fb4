import type { Ink, Point, Shape } from '@/types/figure';

import { arc, circle, group, heading, label, line, midpoint, polar, polygon } from './shapes';

const HEAD_LENGTH = 9;

export function dot(at: Point, color: Ink = 'ink'): Shape {
  return circle(at, 2.5, { stroke: color, fill: color });
}

function arrowhead(tip: Point, degrees: number, color: Ink): Shape {
  const barbs = [degrees + 156, degrees - 156].map((angle) => polar(tip, HEAD_LENGTH, angle));
  return polygon([tip, ...barbs], { stroke: color, fill: color, weight: 1 });
}

export function arrow(from: Point, to: Point, color: Ink = 'warm'): Shape {
  const degrees = heading(from, to);
  return group([
    line([from, polar(to, -HEAD_LENGTH / 2, degrees)], { stroke: color, weight: 2.5 }),
    arrowhead(to, degrees, color),
  ]);
}

/** A curved arrow that shows rotation: clockwise when `to` is the larger angle. */
export function turnArrow(center: Point, radius: number, from: number, to: number): Shape {
  const end = polar(center, radius, to);
  const degrees = to + Math.sign(to - from) * 95;
  return group([
    arc(center, radius, from, to, { stroke: 'warm', weight: 2.5 }),
    arrowhead(polar(end, HEAD_LENGTH - 2, degrees), degrees, 'warm'),
  ]);
}

/** A measured span. Its text sits `offset` to the right of the way from `from` to `to`. */
export function dimension(from: Point, to: Point, text: string, offset = 13): Shape {
  const across = heading(from, to) + 90;
  const pen = { stroke: 'soft', weight: 1.5 } as const;
  return group([
    line([from, to], pen),
    ...[from, to].map((end) => line([polar(end, 4, across), polar(end, -4, across)], pen)),
    label(polar(midpoint(from, to), offset, across), text),
  ]);
}

/** A numbered disc with a leader to the part that it names. */
export function callout(at: Point, part: Point, text: string): Shape {
  return group([
    line([at, part], { stroke: 'cool', weight: 1.5 }),
    dot(part, 'cool'),
    circle(at, 11, { stroke: 'cool', fill: 'paper' }),
    label(at, text, { color: 'cool' }),
  ]);
}

/** Fixed ground, wall or ceiling, hatched to the right of the way from `from` to `to`. */
export function ground(from: Point, to: Point): Shape {
  const degrees = heading(from, to);
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const hatches = Array.from({ length: Math.floor(length / 9) }, (_, index) => {
    const root = polar(from, (index + 1) * 9 - 1, degrees);
    return line([root, polar(root, 9, degrees + 135)], { stroke: 'soft', weight: 1.25 });
  });
  return group([...hatches, line([from, to])]);
}

export function caption(at: Point, text: string): Shape {
  return label(at, text, { size: 13 });
}

type Side = 'left' | 'right' | 'above' | 'below';

const NAME_OFFSETS: Record<Side, Point> = {
  left: [-4, 0],
  right: [4, 0],
  above: [0, -10],
  below: [0, 10],
};

/** A leader from a part to `end`, with the part's name on the given side of that end. */
export function partName(name: string, part: Point, end: Point, side: Side): Shape {
  const [dx, dy] = NAME_OFFSETS[side];
  const edge = dx < 0 ? 'end' : 'start';
  return group([
    line([part, end], { stroke: 'cool', weight: 1.5 }),
    dot(part, 'cool'),
    label([end[0] + dx, end[1] + dy], name, { anchor: dx === 0 ? 'middle' : edge, size: 13 }),
  ]);
}
