/** Finds what is wrong in a puzzle's picture, where that can be seen and put into plain words. */
import { distance, type Outline, trace } from '@/content/figures/AO/outline';
import { pieceName, piecePlace } from '@/content/figures/AO/piece-names';
import { capitalized, spelled, withArticle } from '@/content/figures/AO/words';

import { areaOf } from '../plane';
import { isSame, isUnlikeAll, mirrorOf, strangers } from './likeness';

interface Fault {
  sentence: string;
  /** Loose pieces that the picture plainly lacks. */
  missing: Outline[];
}

/** How many times greater a measure must be before a note may point to it. */
const PLAIN_RATIO = 1.3;

const size = (piece: Outline): number => areaOf(trace(piece));

function slimness(piece: Outline): number {
  const ring = trace(piece, 8);
  return Math.max(...ring.flatMap((a) => ring.map((b) => distance(a, b)))) ** 2 / size(piece);
}

const isLarger = (a: Outline, b: Outline): boolean => size(a) > size(b) * PLAIN_RATIO;
const isSlimmer = (a: Outline, b: Outline): boolean => slimness(a) > slimness(b) * PLAIN_RATIO;

function namesakes(piece: Outline, pieces: Outline[]): Outline[] {
  return pieces.filter((other) => other !== piece && pieceName(other) === pieceName(piece));
}

function plainestFirst(pieces: Outline[]): Outline[] {
  return [...pieces].sort((a, b) => pieceName(a).length - pieceName(b).length);
}

/** A name that fits only this loose piece, such as "smaller triangle". */
export function looseName(piece: Outline, loose: Outline[]): string | undefined {
  const rivals = namesakes(piece, loose);
  const ending = rivals.length === 1 ? 'er' : 'est';
  if (rivals.length === 0) return pieceName(piece);
  if (rivals.every((rival) => isLarger(piece, rival))) return `larg${ending} ${pieceName(piece)}`;
  if (rivals.every((rival) => isLarger(rival, piece))) return `small${ending} ${pieceName(piece)}`;
  return undefined;
}

function straySentence(stray: Outline, loose: Outline[]): string | undefined {
  const [name, where] = [pieceName(stray), piecePlace(stray)];
  const rivals = namesakes(stray, loose);
  if (rivals.length === 0)
    return `${capitalized(where)} is ${withArticle(name)}, and no loose piece has that shape.`;
  const contrasts: Record<string, boolean> = {
    larger: rivals.every((rival) => isLarger(stray, rival)),
    smaller: rivals.every((rival) => isLarger(rival, stray)),
    slimmer: rivals.every((rival) => isSlimmer(stray, rival)),
    stubbier: rivals.every((rival) => isSlimmer(rival, stray)),
  };
  const contrast = Object.keys(contrasts).find((word) => contrasts[word]);
  const compared = rivals.length === 1 ? 'the loose one' : 'the loose ones';
  return contrast && `The ${name} ${where} is ${contrast} than ${compared}.`;
}

/** A picture that holds a piece which was not given, and lacks one that was. */
export function wrongPieceFault(loose: Outline[], shown: Outline[]): Fault | undefined {
  const missing = plainestFirst(strangers(loose, shown)).filter((piece) => looseName(piece, loose));
  if (missing.length === 0) return undefined;
  const [stray] = plainestFirst(strangers(shown, loose)).flatMap(
    (piece) => straySentence(piece, loose) ?? [],
  );
  if (!stray) return undefined;
  const count =
    shown.length === loose.length
      ? ''
      : `This picture has ${spelled(shown.length)} pieces instead of ${spelled(loose.length)}. `;
  return { missing, sentence: count + stray };
}

/** A picture that the loose pieces would make if some of them were flipped over. */
export function mirrorFault(loose: Outline[], shown: Outline[]): Fault | undefined {
  for (const piece of plainestFirst(loose)) {
    const [name, mirror] = [looseName(piece, loose), mirrorOf(piece)];
    const flipped = shown.find((other) => isSame(mirror, other));
    if (name && flipped && isUnlikeAll(piece, shown) && isUnlikeAll(flipped, loose)) {
      return {
        missing: [piece],
        sentence: `The ${pieceName(flipped)} ${piecePlace(flipped)} is a mirror image of the ${name} that you were given.`,
      };
    }
  }
  return undefined;
}
