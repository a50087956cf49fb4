import type { Pen, Shape } from '@/types/figure';

import { circle, group, path, polar, polygon, rect, xy } from './shapes';
import { DETAIL, EDGED, GRIP, HOLE, STEEL, repeat, teeth } from './tools';

const RECESS: Pen = { fill: 'soft', weight: 1.5 };

export type Drive = 'phillips' | 'square' | 'hex' | 'star';

/** A screw head from above, centered on the origin. */
export function screwHead(drive: Drive): Shape[] {
  const corners = [0, 60, 120, 180, 240, 300];
  const at = (radius: number, degrees: number): string => xy(polar([0, 0], radius, degrees));
  const lobes = corners.map(
    (angle) => `Q${at(17, angle)} ${at(13, angle + 10)}Q${at(7, angle + 30)} ${at(13, angle + 50)}`,
  );
  const recesses: Record<Drive, Shape> = {
    phillips: path(
      'M-2.5-16h5v10l3.5 3.5h10v5h-10l-3.5 3.5v10h-5v-10l-3.5-3.5h-10v-5h10l3.5-3.5Z',
      RECESS,
    ),
    square: rect([-9, -9], 18, 18, RECESS),
    hex: polygon(
      corners.map((angle) => polar([0, 0], 14, angle)),
      RECESS,
    ),
    star: path(`M${at(13, -10)}${lobes.join('')}Z`, RECESS),
  };
  return [circle([0, 0], 27, STEEL), recesses[drive]];
}

/** A shank that hangs from the origin, threaded from `start` down to `end`, then tapering to `tip`. */
function shank(radius: number, start: number, end: number, pitch: number, tip = 0): Shape {
  const turns = Math.round((end - start) / pitch);
  return group([
    path(
      `M${-radius} 0H${radius}${teeth([radius, start], [radius - 1, end], turns, -2.6)}` +
        `L0 ${end + tip}${teeth([1 - radius, end], [-radius, start], turns, -2.6)}Z`,
      EDGED,
    ),
    repeat(turns, (index) =>
      path(`M${1 - radius} ${start + (index + 1) * pitch}l${2 * radius} ${-pitch / 2}`, {
        ...DETAIL,
        weight: 1,
      }),
    ),
  ]);
}

export function carriageBolt(): Shape[] {
  return [
    shank(8, 36, 96, 5),
    rect([-9.5, 0], 19, 12, EDGED),
    path('M3 0V12', { weight: 1.1 }),
    path('M-21 0V-2C-13-15 13-15 21-2V0Z', EDGED),
  ];
}

export function lagScrew(): Shape[] {
  return [
    shank(6, 28, 84, 8, 13),
    path('M-15 0V-10L-12-12H12L15-10V0Z', EDGED),
    path('M-7-11V0M7-11V0', DETAIL),
  ];
}

export function woodScrew(): Shape[] {
  return [shank(4.5, 22, 71, 7, 14), path('M-15-12H-2V-7H2V-12H15L4.5 1H-4.5Z', EDGED)];
}

export function machineScrew(): Shape[] {
  return [shank(5, 2, 74, 4), path('M-13 0Q-12-11-2-12V-6H2V-12Q12-11 13 0Z', EDGED)];
}

/** A castle nut from the side, on an upright stud whose cross hole shows in the middle slot. */
export function castleNut(): Shape[] {
  return [
    group([shank(22, 2, 122, 6)], { at: [0, -56] }),
    path('M-38-6V-36H-31V-14H-22V-36H-8V-18A8 8 0 0 0 8-18V-36H22V-14H31V-36H38V-6Z', GRIP),
    circle([0, -22], 5.5, { ...HOLE, weight: 2 }),
    path('M-40-6H40L48 0V30L40 36H-40L-48 30V0Z', GRIP),
    path(
      'M-24 1V29M24 1V29M-48 1Q-36-8-24 1Q0-10 24 1Q36-8 48 1M-48 29Q-36 38-24 29Q0 40 24 29Q36 38 48 29',
      { weight: 1.4 },
    ),
  ];
}
