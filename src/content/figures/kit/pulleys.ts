import type { Paint, Point, Shape } from '@/types/figure';

import { bar } from './levers';
import { CEILING, hangingLoad, upright } from './loads';
import { arrow, dot } from './marks';
import { arc, circle, group, heading, label, line, polar } from './shapes';

/** A wheel on a rope's way. The rope bends clockwise around it unless `counter` is set. */
export interface Wheel {
  center: Point;
  radius: number;
  counter?: boolean;
}

interface Run {
  from: Point;
  to: Point;
  degrees: number;
}

const ROPE = { stroke: 'cool', weight: 2.5 } as const;
const TACKLE = { upper: 40, lower: 102, yoke: 128 };

export function ropeEnd(center: Point): Wheel {
  return { center, radius: 0 };
}

const signedRadius = ({ radius, counter }: Wheel): number => (counter ? -radius : radius);

function tangent(start: Wheel, end: Wheel): Run {
  const [first, second] = [signedRadius(start), signedRadius(end)];
  const distance = Math.hypot(end.center[0] - start.center[0], end.center[1] - start.center[1]);
  const degrees =
    heading(start.center, end.center) + (Math.asin((first - second) / distance) * 180) / Math.PI;
  return {
    from: polar(start.center, first, degrees - 90),
    to: polar(end.center, second, degrees - 90),
    degrees,
  };
}

function wrap({ center, radius, counter }: Wheel, arriving: Run, leaving: Run): Shape {
  const way = counter ? -1 : 1;
  const start = arriving.degrees - way * 90;
  const bend = (way * (leaving.degrees - arriving.degrees) + 720) % 360;
  return arc(center, radius, start, start + way * bend, ROPE);
}

/** A rope that meets and leaves each wheel on a tangent. A pulled one ends in an arrow. */
export function rope(way: Wheel[], end: 'tied' | 'pulled' = 'tied'): Shape {
  return group(
    way.flatMap((wheel, index) => {
      const [before, after] = [way[index - 1], way[index + 1]];
      if (!before) return [];
      const run = tangent(before, wheel);
      const straight = line([run.from, run.to], ROPE);
      if (after) return [straight, wrap(wheel, run, tangent(wheel, after))];
      return end === 'pulled'
        ? [straight, arrow(run.to, polar(run.to, 22, run.degrees))]
        : [straight];
    }),
  );
}

export function belt(wheels: Wheel[]): Shape {
  return rope([...wheels, ...wheels.slice(0, 2)]);
}

/** A wheel with its name, or else its axle, at the center. */
export function sheave({ center, radius }: Wheel, name?: string, fill: Paint = 'shade'): Shape {
  return group([
    circle(center, radius - 1, { fill, weight: 1.5 }),
    name ? label(center, name) : dot(center),
  ]);
}

/** A wheel with a strap from its axle to the height of whatever it holds or hangs from. */
export function pulley(wheel: Wheel, strapTo = CEILING): Shape {
  const [x, y] = wheel.center;
  return group([sheave(wheel), upright(x, y, strapTo, { weight: 3 })]);
}

interface Tackle {
  left: number;
  /** How many strands hold the load: two or more. */
  strands: number;
  pull: 'up' | 'down';
  load: string;
  radius?: number;
}

/** A block and tackle with its wheels spread side by side, so that every strand can be counted. */
export function tackle({ left, strands, pull, load, radius = 16 }: Tackle): Shape {
  const right = left + (strands - 1) * 2 * radius;
  const wheels = Array.from(
    { length: pull === 'up' ? strands - 1 : strands },
    (_, index): Wheel => {
      const counter = (strands - index) % 2 === 0;
      return {
        center: [left + (2 * index + 1) * radius, counter ? TACKLE.lower : TACKLE.upper],
        radius,
        counter,
      };
    },
  );
  const tied: Point = [left, strands % 2 ? TACKLE.yoke - 3 : CEILING];
  const free: Point = pull === 'up' ? [right, 56] : [right + 3 * radius, 86];
  return group([
    ...wheels.map((wheel) => pulley(wheel, wheel.counter ? TACKLE.yoke : CEILING)),
    rope([ropeEnd(tied), ...wheels, ropeEnd(free)], 'pulled'),
    hangingLoad([(left + right) / 2, TACKLE.yoke], load),
    ...(strands > 2 ? [bar([left - 6, TACKLE.yoke], [right + 6, TACKLE.yoke], 6)] : []),
    dot(tied, 'cool'),
  ]);
}
