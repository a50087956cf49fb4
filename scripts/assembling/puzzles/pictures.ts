/** Cuts one figure four ways, by crossing two changes to its seams. */
import { type Outline, readOutline } from '@/content/figures/AO/outline';

import type { Crossed } from '../item';
import { pick, type Random } from '../random';
import { type PuzzlePlan, type Twist, WHOLES } from './plan';
import { cut, findSeams, mirroredSeam } from './seams';
import type { Seam } from './split';

/** A part of the figure that all four pictures share, and the ways to cut it further. */
export interface Region {
  piece: Outline;
  seams: Seam[];
}

/** The seams that one change draws in the key, and in the wrong pictures. */
type Change = [right: Seam[], wrong: Seam[]];

/** The key gets three pieces at level 1, four at level 2 and five at level 3. */
export function tryRegions(
  random: Random,
  { level, whole, twist, arcs }: PuzzlePlan,
): Region[] | undefined {
  let pieces: Outline[] | undefined = [readOutline(WHOLES[whole])];
  while (pieces && pieces.length < level + Number(twist === 'add')) {
    const seam: Seam | undefined = findSeams(random, pick(random, pieces), arcs)[0];
    pieces = seam && cut(pieces, seam);
  }
  return pieces?.map((piece) => ({ piece, seams: findSeams(random, piece, arcs) }));
}

function changeIn(random: Random, { piece, seams }: Region, twist: Twist): Change | undefined {
  if (seams.length === 0) return undefined;
  const seam = pick(random, seams);
  if (twist === 'add') return [[], [seam]];
  if (twist === 'omit') return [[seam], []];
  const other = twist === 'mirror' ? mirroredSeam(piece, seam) : pick(random, seams);
  return other && [[seam], [other]];
}

function cutAll(pieces: Outline[], seams: Seam[]): Outline[] | undefined {
  return seams.reduce<Outline[] | undefined>((rest, seam) => rest && cut(rest, seam), pieces);
}

export function tryPictures(
  random: Random,
  plan: PuzzlePlan,
  regions: Region[],
): Crossed<Outline[]> | undefined {
  const twist = changeIn(random, pick(random, regions), plan.twist);
  const move = changeIn(random, pick(random, regions), 'move');
  if (!twist || !move) return undefined;
  const shared = regions.map(({ piece }) => piece);
  const [plain, twisted] = twist.map((seams) => cutAll(shared, seams));
  if (!plain || !twisted) return undefined;
  const [neither, first, second, both] = move.flatMap((seams) => [
    cutAll(plain, seams),
    cutAll(twisted, seams),
  ]);
  return neither && first && second && both && [neither, first, second, both];
}
