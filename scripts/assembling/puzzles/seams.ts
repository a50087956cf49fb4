/** Chooses seams that leave pieces which are easy to read on a phone. */
import {
  anglesOf,
  distance,
  edgesOf,
  meanOf,
  type Outline,
  place,
  pointAlong,
  trace,
} from '@/content/figures/AO/outline';
import { pieceName } from '@/content/figures/AO/piece-names';
import type { Point } from '@/types/figure';

import { areaOf } from '../plane';
import { pick, type Random } from '../random';
import { type Seam, simplified, split } from './split';

const MOST_SIDES = 5;
const SMALLEST_AREA = 520;
const SHORTEST_EDGE = 19;
const SHARPEST_ANGLE = 29;
/** A corner any nearer to a straight line would be missed, and the sides miscounted. */
const FAINTEST_CORNER = 28;
const THINNEST = 11;
const BENDS = [90, -90, 90, -90, 120, -120, 180, -180];

function isLegible(outline: Outline): boolean {
  const piece = simplified(outline);
  if (piece.length > MOST_SIDES && pieceName(piece) !== 'L shape') return false;
  const crisp = anglesOf(piece).every((angle) => {
    const kink = Math.abs(angle - 180);
    return kink < 2 || (kink >= FAINTEST_CORNER && kink <= 180 - SHARPEST_ANGLE);
  });
  if (!crisp || edgesOf(piece).some(({ from, to }) => distance(from, to) < SHORTEST_EDGE))
    return false;
  const ring = trace(piece, 5);
  return areaOf(ring) >= SMALLEST_AREA && !isPinched(ring);
}

/** Whether two points that are far apart along the border come close across the piece. */
function isPinched(ring: Point[]): boolean {
  const apart = 10;
  return ring.some((point, index) =>
    ring
      .slice(index + apart, ring.length + index - apart)
      .some((other) => distance(point, other) < THINNEST),
  );
}

/** Corners, midpoints and thirds: the points that the eye can place. */
function anchorsOf(piece: Outline): Point[] {
  return edgesOf(piece).flatMap((edge) => {
    const thirds = distance(edge.from, edge.to) > 66 ? [1 / 3, 2 / 3] : [];
    return [0, 0, 1 / 2, 1 / 2, ...thirds].map((share) => pointAlong(edge, share));
  });
}

function anySeam(random: Random, anchors: Point[], arcs: boolean): Seam {
  const [from, to] = [pick(random, anchors), pick(random, anchors)];
  const kind = pick(
    random,
    arcs ? ['straight', 'arc', 'arc', 'arc'] : ['straight', 'straight', 'elbow'],
  );
  const elbow: Point = random() < 0.5 ? [0, 0] : [from[0], to[1]];
  return [
    { at: from, bend: kind === 'arc' ? pick(random, BENDS) : 0 },
    ...(kind === 'elbow' ? [{ at: elbow, bend: 0 }] : []),
    { at: to, bend: 0 },
  ];
}

/** The pieces after one more cut, or nothing if the seam fits no piece or leaves a sliver. */
export function cut(pieces: Outline[], seam: Seam): Outline[] | undefined {
  for (const piece of pieces) {
    const halves = split(piece, seam);
    if (halves?.every(isLegible)) return [...pieces.filter((other) => other !== piece), ...halves];
  }
  return undefined;
}

export function findSeams(random: Random, piece: Outline, arcs: boolean): Seam[] {
  const anchors = anchorsOf(piece);
  return Array.from({ length: 120 }, () => anySeam(random, anchors, arcs)).filter((seam) =>
    cut([piece], seam),
  );
}

/** The seam's reflection in an upright, level or diagonal axis of the piece. */
export function mirroredSeam(piece: Outline, seam: Seam): Seam | undefined {
  const [x, y] = meanOf(trace(simplified(piece)));
  const centered = place(seam, { x: -x, y: -y });
  return [0, 90, 180, 270]
    .map((turn) => place(centered, { x, y, turn, flip: true }))
    .find((mirrored) => cut([piece], mirrored));
}
