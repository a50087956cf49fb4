import type { Point, Shape } from '@/types/figure';

import { crate } from './loads';
import { arrow } from './marks';
import { group, label, line, path, polygon, rect } from './shapes';

export const LIQUID = { stroke: 'none', fill: 'coolWash' } as const;

interface Tank {
  /** The middle of the bottom. */
  base: Point;
  width: number;
  height: number;
  depth: number;
  topWidth?: number;
}

export function tank({ base: [x, y], width, height, depth, topWidth = width }: Tank): Shape {
  const wallAt = (side: number, rise: number): Point => [
    x + (side * (width + ((topWidth - width) * rise) / height)) / 2,
    y - rise,
  ];
  const upTo = (rise: number): Point[] => [
    wallAt(-1, rise),
    wallAt(-1, 0),
    wallAt(1, 0),
    wallAt(1, rise),
  ];
  return group([
    polygon(upTo(depth), LIQUID),
    line([wallAt(-1, depth), wallAt(1, depth)], { stroke: 'cool' }),
    line(upTo(height)),
  ]);
}

interface Piston {
  width: number;
  size: string;
  force: string;
}

/** Two joined cylinders, with a push on the small piston and a load on the large one. */
export function hydraulicLift(small: Piston, large: Piston): Shape[] {
  const [smallX, largeX] = [62, 194];
  const [outerLeft, innerLeft] = [smallX - small.width / 2, smallX + small.width / 2];
  const [innerRight, outerRight] = [largeX - large.width / 2, largeX + large.width / 2];
  return [
    path(`M${outerLeft} 74V136H${outerRight}V74H${innerRight}V118H${innerLeft}V74Z`, LIQUID),
    path(`M${outerLeft} 46V136H${outerRight}V46M${innerRight} 46V118H${innerLeft}V46`),
    rect([outerLeft, 62], small.width, 12, { fill: 'shade' }),
    rect([innerRight, 62], large.width, 12, { fill: 'shade' }),
    arrow([smallX, 26], [smallX, 60]),
    label([smallX, 14], small.force, { color: 'warm' }),
    crate([largeX, 62], large.force, 56, 34),
    label([smallX, 151], small.size),
    label([largeX, 151], large.size),
  ];
}
