/** The generator's measure of how alike two pieces look. The check has a measure of its own. */
import { meanOf, type Outline, place, trace } from '@/content/figures/AO/outline';
import type { Point } from '@/types/figure';

import { reversed } from './split';

const SAMPLES = 96;
const SAME = 1.6;
const PLAINLY_DIFFERENT = 5;

const sampled = new WeakMap<Outline, Point[]>();

/** Evenly spaced border points, measured from their middle. */
function samplesOf(piece: Outline): Point[] {
  const known = sampled.get(piece);
  if (known) return known;
  const ring = trace(piece, 0.4);
  const [middleX, middleY] = meanOf(ring);
  const samples = Array.from({ length: SAMPLES }, (_, index): Point => {
    const [x, y] = ring[Math.floor((index * ring.length) / SAMPLES)] ?? [0, 0];
    return [x - middleX, y - middleY];
  });
  sampled.set(piece, samples);
  return samples;
}

/** The Procrustes distance: the typical gap between the two borders after the best turn. */
function gapBetween(a: Outline, b: Outline): number {
  const [ours, theirs] = [samplesOf(a), samplesOf(b)];
  const spread = [...ours, ...theirs].reduce((sum, [x, y]) => sum + x * x + y * y, 0);
  const agreements = ours.map((_, shift) => {
    let [along, across] = [0, 0];
    ours.forEach(([x, y], index) => {
      const [otherX, otherY] = theirs[(index + shift) % SAMPLES] ?? [0, 0];
      along += x * otherX + y * otherY;
      across += x * otherY - y * otherX;
    });
    return Math.hypot(along, across);
  });
  return Math.sqrt(Math.max(0, spread - 2 * Math.max(...agreements)) / SAMPLES);
}

export const mirrorOf = (piece: Outline): Outline => reversed(place(piece, { flip: true }));

export const isSame = (a: Outline, b: Outline): boolean => gapBetween(a, b) < SAME;

export function isUnlikeAll(piece: Outline, others: Outline[]): boolean {
  return others.every((other) => gapBetween(piece, other) >= PLAINLY_DIFFERENT);
}

/** The pieces that look like none of the others, even when flipped. */
export function strangers(pieces: Outline[], others: Outline[]): Outline[] {
  return pieces.filter(
    (piece) => isUnlikeAll(piece, others) && isUnlikeAll(mirrorOf(piece), others),
  );
}
