import type { Paint, Point, Shape } from '@/types/figure';

import { circle, group, label, line, polar, polygon, rect } from './shapes';

export interface Gear {
  center: Point;
  teeth: number;
  /** Pitch diameter per tooth. Gears mesh only when they share it. */
  toothSize: number;
  /** The direction in which one tooth points. */
  phase: number;
}

/** One tooth's corners: along the rim in tooth spacings, and outward in tooth sizes. */
const TOOTH: Point[] = [
  [-0.31, -1.1],
  [-0.23, 0],
  [-0.11, 0.9],
  [0.11, 0.9],
  [0.23, 0],
  [0.31, -1.1],
];
const OUTLINE = 1.5;

/** A gear with one tooth pointing straight down. */
export function gearAt(center: Point, teeth: number, toothSize: number): Gear {
  return { center, teeth, toothSize, phase: 90 };
}

export function pitchRadius({ teeth, toothSize }: Gear): number {
  return (teeth * toothSize) / 2;
}

/** A gear that lies `toward` degrees from `mate`, turned so that its teeth fall in the gaps. */
export function meshedWith(mate: Gear, teeth: number, toward = 0): Gear {
  const { toothSize } = mate;
  const pastTooth = ((toward - mate.phase) * mate.teeth) / 360;
  return {
    center: polar(mate.center, ((mate.teeth + teeth) * toothSize) / 2, toward),
    teeth,
    toothSize,
    phase: toward + 180 - ((0.5 - pastTooth) * 360) / teeth,
  };
}

function toothedDisc(gear: Gear, fill: Paint): Shape {
  const { center, teeth, toothSize, phase } = gear;
  const corners = Array.from({ length: teeth }, (_, tooth) =>
    TOOTH.map(([along, out]) =>
      polar(center, pitchRadius(gear) + out * toothSize, phase + ((tooth + along) * 360) / teeth),
    ),
  );
  return polygon(corners.flat(), { fill, weight: OUTLINE });
}

/** A gear with its name, or else its shaft, at the center. */
export function spurGear(gear: Gear, fill: Paint, name?: string): Shape {
  const hub = name ? label(gear.center, name) : circle(gear.center, 4, { fill: 'paper' });
  return group([toothedDisc(gear, fill), hub]);
}

/** A ring with its teeth on the inside. */
export function ringGear(gear: Gear, rim: number): Shape {
  return group([
    circle(gear.center, pitchRadius(gear) + rim, { fill: 'coolWash', weight: OUTLINE }),
    toothedDisc(gear, 'paper'),
  ]);
}

/** A straight row of upward teeth with a gap at the origin. `teeth` is even. */
function toothRow(toothSize: number, teeth: number): Point[] {
  return Array.from({ length: teeth }, (_, tooth) =>
    TOOTH.map(([along, out]): Point => [
      (tooth - (teeth - 1) / 2 + along) * Math.PI * toothSize,
      -out * toothSize,
    ]),
  ).flat();
}

/** A toothed bar against a gear from `gearAt` that has an even number of teeth. */
export function rack(gear: Gear, teeth: number, side: 'above' | 'below'): Shape {
  const end = (teeth * Math.PI * gear.toothSize) / 2;
  const root = 1.1 * gear.toothSize;
  const outline = polygon(
    [...toothRow(gear.toothSize, teeth), [end, root], [end, 20], [-end, 20], [-end, root]],
    { fill: 'coolWash', weight: OUTLINE },
  );
  return group([group([outline], { at: [0, pitchRadius(gear)] })], {
    at: gear.center,
    turn: side === 'above' ? 180 : 0,
  });
}

/** A single-thread worm on its shaft, under a gear from `gearAt`. */
export function worm(gear: Gear, threads: number): Shape {
  const depth = 28;
  const pitch = Math.PI * gear.toothSize;
  const opposite = ([x, y]: Point): Point => [x + pitch / 2, depth - y];
  const top = toothRow(gear.toothSize, threads);
  const shaft = (threads + 5) * pitch;
  return group(
    [
      rect([-shaft / 2, depth / 2 - 5], shaft, 10, { fill: 'shade', weight: OUTLINE }),
      polygon([...top, ...top.map(opposite).reverse()], { fill: 'warmWash', weight: OUTLINE }),
      ...top.filter(([, y]) => y < 0).map((crest) => line([crest, opposite(crest)], { weight: 1 })),
    ],
    { at: polar(gear.center, pitchRadius(gear), 90) },
  );
}
