/** Lays the loose pieces out in the problem panel. */
import { PROBLEM_PANEL } from '@/content/figures/AO/geometry';
import { type Outline, place, trace } from '@/content/figures/AO/outline';
import type { Point } from '@/types/figure';

import { boundsOf } from '../plane';
import { firstFound, pick, type Random, shuffled } from '../random';

const MARGIN = 6;
const GAP = 10;

/** How far right a piece must slide to be clear of the points already taken. */
function slideToClear(piece: Outline, taken: Point[]): number {
  let slide = 0;
  for (const [x, y] of trace(piece)) {
    for (const [takenX, takenY] of taken) {
      const rise = Math.abs(y - takenY);
      if (rise < GAP) slide = Math.max(slide, takenX - x + Math.sqrt(GAP ** 2 - rise ** 2));
    }
  }
  return slide;
}

/** One row, which zigzags when it has five pieces to hold. */
function inRow(pieces: Outline[]): Outline[] | undefined {
  const row: Outline[] = [];
  const taken: Point[] = [];
  for (const [index, piece] of pieces.entries()) {
    const { left, top, height } = boundsOf(trace(piece));
    const headroom = PROBLEM_PANEL.height - 2 * MARGIN - height;
    if (headroom < 0) return undefined;
    const drop = pieces.length < 5 ? 0.5 : 0.15 + 0.7 * (index % 2);
    const atLeft = place(piece, { x: MARGIN - left, y: MARGIN - top + headroom * drop });
    const placed = place(atLeft, { x: slideToClear(atLeft, taken) });
    row.push(placed);
    taken.push(...trace(placed));
  }
  const spare = PROBLEM_PANEL.width - 2 * MARGIN - boundsOf(taken).width;
  if (spare < 0) return undefined;
  return row.map((piece, index) => place(piece, { x: (spare * (index + 1)) / (row.length + 1) }));
}

export function scatter(random: Random, pieces: Outline[], turns: number[]): Outline[] | undefined {
  return firstFound(60, () =>
    inRow(shuffled(random, pieces).map((piece) => place(piece, { turn: pick(random, turns) }))),
  );
}
