import { LETTER_OFFSET } from '@/content/figures/AO/connection-figure';
import { CHOICE_PANEL, type Part, PROBLEM_PANEL } from '@/content/figures/AO/geometry';
import { distance, signedAngle, trace } from '@/content/figures/AO/outline';
import { dotOf, outlineOf } from '@/content/figures/AO/parts';
import { polar } from '@/content/figures/kit/shapes';
import type { Point } from '@/types/figure';

import { boundsOf, clearance, encloses, toTenth } from '../plane';
import { firstFound, pick, type Random } from '../random';

export type Pair = [Part, Part];

const DIRECTIONS = Array.from({ length: 24 }, (_, index) => index * 15);
const PROBLEM_INSET = 54;
const MARGIN = 6;
const LETTER_ROOM = 11;
const SHAPE_GAP = 12;

const ringOf = (part: Part): Point[] => trace(outlineOf(part));

/** Puts a part at its side of the problem panel, with its letter where there is most room. */
export function inProblemPanel(part: Part, index: number): Part {
  const ring = ringOf(part);
  const crowding = (degrees: number): number => {
    const letter = polar(dotOf(part), LETTER_OFFSET, degrees);
    return toTenth(
      ring.reduce((sum, point) => sum + (LETTER_OFFSET / distance(point, letter)) ** 4, 0),
    );
  };
  return {
    ...part,
    x: index === 0 ? PROBLEM_INSET : PROBLEM_PANEL.width - PROBLEM_INSET,
    y: PROBLEM_PANEL.height / 2,
    letter: DIRECTIONS.reduce((best, degrees) =>
      crowding(degrees) < crowding(best) ? degrees : best,
    ),
  };
}

/** A narrow notch has no room for a letter. */
export function hasClearLetter(part: Part): boolean {
  const letter = polar(dotOf(part), LETTER_OFFSET, part.letter ?? 0);
  return part.spot === 'center' || clearance(ringOf(part), letter) >= LETTER_ROOM;
}

/** A line that crosses its shape, or grazes an edge, hides where it is attached. */
function leavesCleanly(part: Part, degrees: number): boolean {
  if (part.spot === 'center') return true;
  const ring = ringOf(part);
  return [6, 12, 18, 24].every((reach) => {
    const point = polar(dotOf(part), reach, degrees);
    return !encloses(ring, point) && clearance(ring, point) > reach * 0.6;
  });
}

function withDotAt(part: Part, [x, y]: Point): Part {
  const [dotX, dotY] = dotOf(part);
  return { ...part, x: x - dotX, y: y - dotY };
}

function centered(parts: Pair): Part[] | undefined {
  const { left, top, width, height } = boundsOf(parts.flatMap(ringOf));
  const [marginX, marginY] = [(CHOICE_PANEL.width - width) / 2, (CHOICE_PANEL.height - height) / 2];
  if (Math.min(marginX, marginY) < MARGIN) return undefined;
  return parts.map(({ x = 0, y = 0, ...part }) => ({
    ...part,
    x: Math.round(x - left + marginX),
    y: Math.round(y - top + marginY),
  }));
}

/** Turns both parts afresh and joins their dots, so that no two pictures share a layout. */
export function inChoicePanel(
  random: Random,
  pair: Pair,
  lineLength: number,
  turns: number[],
): Part[] | undefined {
  const turned = ({ turn = 0, ...part }: Part): Part => ({
    ...part,
    turn: signedAngle(turn + pick(random, turns)),
  });
  return firstFound(300, () => {
    const degrees = pick(random, DIRECTIONS);
    const start = withDotAt(turned(pair[0]), [0, 0]);
    const end = withDotAt(turned(pair[1]), polar([0, 0], lineLength, degrees));
    if (!leavesCleanly(start, degrees) || !leavesCleanly(end, degrees + 180)) return undefined;
    const ring = ringOf(start);
    const apart = ringOf(end).every((point) => clearance(ring, point) >= SHAPE_GAP);
    return apart ? centered([start, end]) : undefined;
  });
}
