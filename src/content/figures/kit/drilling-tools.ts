import type { Shape } from '@/types/figure';

import { circle, group, path, polar, rect, rounded } from './shapes';
import { DETAIL, EDGED, GRIP, HOLE, STEEL, repeat, teeth } from './tools';

/** Each bit hangs point down from the origin and is about 120 long. */
export function twistBit(): Shape[] {
  return [
    path('M-6 0H6V116L0 120L-6 116Z', EDGED),
    repeat(4, (index) =>
      path(`M6 ${36 + index * 18}c-2 8-10 10-12 17v8c2-7 10-9 12-17Z`, { fill: 'soft', weight: 1 }),
    ),
  ];
}

export function spadeBit(): Shape[] {
  return [
    path('M-3.5 0H3.5V58C4 70 15 70 15 80V106H4L0 121L-4 106H-15V80C-15 70-4 70-3.5 58Z', EDGED),
    path('M-3 18H3M0 1V18', DETAIL),
    circle([0, 86], 2.5, HOLE),
  ];
}

export function handTap(): Shape[] {
  const pen = { ...EDGED, weight: 1 };
  return [
    rect([-4.5, 0], 9, 13, pen),
    path(
      `M-6.5 13H6.5${teeth([6.5, 54], [6.5, 102], 12, -2.6)}${teeth([6.5, 102], [5, 118], 4, -1.5)}` +
        `L4 120H-4${teeth([-5, 118], [-6.5, 102], 4, -1.5)}${teeth([-6.5, 102], [-6.5, 54], 12, -2.6)}Z`,
      pen,
    ),
    repeat(15, (index) => path(`M-6 ${58.4 + index * 4}l12-0.8`, { weight: 0.7 })),
    path('M-2.6 120V54Q0 42 2.6 54V120Z', { fill: 'soft', weight: 0.8 }),
    path('M1 0V13', { weight: 0.7 }),
  ];
}

/** A round die, face on, centered on the origin. */
export function threadingDie(): Shape[] {
  const opening = (stroke: 'ink' | 'none'): Shape => {
    const pen = { ...HOLE, stroke, weight: 3 };
    return group([
      circle([0, 0], 8, pen),
      repeat(4, (index) => circle(polar([0, 0], 12, 45 + index * 90), 5.5, pen)),
    ]);
  };
  return [circle([0, 0], 26, STEEL), circle([0, 0], 22.5, DETAIL), opening('ink'), opening('none')];
}

export function holeSaw(): Shape[] {
  const slot = rounded([-4, -17], 8, 34, 4, HOLE);
  return [
    group(twistBit(), { at: [0, 50], scale: 0.85 }),
    rect([-6, 0], 12, 36, STEEL),
    path('M-2 1V34M2 1V34', { ...DETAIL, weight: 1 }),
    rounded([-16, 34], 32, 16, 2, STEEL),
    path('M-7 35V49M7 35V49', DETAIL),
    path(`M-44 58Q-44 50-36 50H36Q44 50 44 58${teeth([44, 112], [-44, 112], 12, 7, 0.9)}Z`, {
      ...GRIP,
      weight: 1.75,
    }),
    group([slot], { at: [-22, 80], turn: 22 }),
    group([slot], { at: [22, 80], turn: 22 }),
  ];
}
