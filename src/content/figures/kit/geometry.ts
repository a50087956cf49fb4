import type { Pen, Point, Shape } from '@/types/figure';

import { arc, group, heading, label, line, midpoint, polar } from './shapes';

const ARC_RADIUS = 18;
const SQUARE_SIDE = 11;

/** The inside of a plane figure. */
export const REGION: Pen = { fill: 'coolWash' };

/** A height, hidden edge or other line that is not part of the outline. */
export const GUIDE: Pen = { dashed: true, weight: 1.5 };

/** The top corner of a triangle with these angles at the ends of its level base. */
export function apex(left: Point, right: Point, leftAngle: number, rightAngle: number): Point {
  const sine = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
  const leftSide = ((right[0] - left[0]) * sine(rightAngle)) / sine(leftAngle + rightAngle);
  return polar(left, leftSide, -leftAngle);
}

export function angleArc(corner: Point, from: number, to: number): Shape {
  return arc(corner, ARC_RADIUS, from, to, { stroke: 'warm', weight: 1.5 });
}

/** An arc between two headings, with its text `reach` away from the corner. */
export function angleMark(
  corner: Point,
  from: number,
  to: number,
  text: string,
  reach = 36,
): Shape {
  return group([angleArc(corner, from, to), label(polar(corner, reach, (from + to) / 2), text)]);
}

/** The small square in the quarter turn that runs clockwise from the heading `from`. */
export function rightAngle(corner: Point, from: number): Shape {
  const start = polar(corner, SQUARE_SIDE, from);
  const end = polar(corner, SQUARE_SIDE, from + 90);
  return line([start, polar(start, SQUARE_SIDE, from + 90), end], { weight: 1.5 });
}

/** Text beside a side's middle, `offset` to the right of the way from `from` to `to`. */
export function sideLabel(from: Point, to: Point, text: string, offset = 14): Shape {
  return label(polar(midpoint(from, to), offset, heading(from, to) + 90), text);
}

/** The tick that marks a side as equal to another. */
export function equalTick(from: Point, to: Point): Shape {
  const across = heading(from, to) + 90;
  return line([-6, 6].map((distance) => polar(midpoint(from, to), distance, across)));
}

/** A dashed height, from `top` down to a level base. */
export function altitude(top: Point, baseY: number): Shape {
  const foot: Point = [top[0], baseY];
  return group([line([top, foot], GUIDE), rightAngle(foot, -90)]);
}
