import type { Shape } from '@/types/figure';

import { group, label } from '../kit/shapes';

/** The name of one of up to four things. Four start at W, and fewer at X. */
export function letter(index: number, count = 4): string {
  return (count === 4 ? 'WXYZ' : 'XYZ').charAt(index);
}

/** Lettered drawings side by side, each centered on x = 0. */
export function lineup(drawings: Shape[][], letterY: number, letterX = 0): Shape[] {
  return drawings.map((shapes, index) =>
    group([...shapes, label([letterX, letterY], letter(index, drawings.length))], {
      at: [4 + ((index + 0.5) * 272) / drawings.length, 0],
    }),
  );
}

/** Four lettered drawings, two by two, each centered on the origin. They fill a height of 170. */
export function quartet(drawings: Shape[][]): Shape[] {
  return drawings.map((shapes, index) =>
    group([...shapes, label([0, 37], letter(index))], {
      at: [index % 2 ? 210 : 70, index < 2 ? 34 : 121],
    }),
  );
}
