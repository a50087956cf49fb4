import type { Outline } from '@/content/figures/AO/outline';
import { pieceName, piecePlace } from '@/content/figures/AO/piece-names';
import { spelled } from '@/content/figures/AO/words';

import type { Item } from '../item';
import { looseName, mirrorFault, wrongPieceFault } from './faults';
import { isUnlikeAll } from './likeness';
import type { PuzzlePlan } from './plan';

function idea({ twist, level, arcs }: PuzzlePlan, count: number): string {
  if (twist === 'mirror')
    return 'Pieces may turn but never flip, so check which way each one leans.';
  if (twist !== 'move') return `Count first: the answer needs exactly ${spelled(count)} pieces.`;
  if (arcs) return 'Match each piece by its curves, corners and size.';
  return level === 1
    ? 'The outlines are all alike, so hunt for one piece at a time.'
    : 'A turned piece keeps its sides, corners and size.';
}

function explanation(plan: PuzzlePlan, key: Outline[], telltales: Outline[]): string {
  const [first, second] = telltales.map(
    (piece) => `the ${looseName(piece, key)} (${piecePlace(piece)})`,
  );
  const rest = key.filter((piece) => !telltales.includes(piece)).map(pieceName);
  const filler =
    rest.length === 1 ? `remaining ${rest[0]} fills` : `other ${spelled(rest.length)} pieces fill`;
  const whole = key.map(pieceName).includes(plan.whole) ? 'figure' : plan.whole;
  return `${idea(plan, key.length)} Only one picture holds both ${first} and ${second}. The ${filler} the rest of the ${whole}.`;
}

/** The teaching for four crossed pictures, or nothing unless two nameable pieces settle the answer. */
export function puzzleText(
  plan: PuzzlePlan,
  [key = [], twisted = [], moved = [], both = []]: Outline[][],
): Pick<Item<unknown>, 'explanation' | 'notes'> | undefined {
  const first = (plan.twist === 'mirror' ? mirrorFault : wrongPieceFault)(key, twisted);
  const second = first && wrongPieceFault(key, moved);
  if (!first || !second) return undefined;
  const telltales = first.missing
    .flatMap((a) => second.missing.filter((b) => b !== a).map((b) => [a, b]))
    .find((pair) => pair.every((piece) => isUnlikeAll(piece, both)));
  const third = telltales && wrongPieceFault(key, both);
  if (!telltales || !third) return undefined;
  const [one, other] = telltales.map((piece) => `the ${looseName(piece, key)}`);
  const lacking = (names = ''): string => `Nothing here matches ${names} that you were given.`;
  const mirrored = plan.twist === 'mirror';
  return {
    explanation: explanation(plan, key, telltales),
    notes: [
      '',
      `${first.sentence} ${mirrored ? 'It fits only if flipped over, and a flip is not allowed.' : lacking(one)}`,
      `${second.sentence} ${lacking(other)}`,
      `${third.sentence} ${(mirrored && mirrorFault(key, both)?.sentence) || lacking(`${one} or ${other}`)}`,
    ],
  };
}
