import { CHOICE_PANEL, type Puzzle } from '@/content/figures/AO/geometry';
import { type Outline, place } from '@/content/figures/AO/outline';
import { pieceName, piecePlace } from '@/content/figures/AO/piece-names';

import { type Item, TURNS } from '../item';
import { toTenth } from '../plane';
import { firstFound, type Random } from '../random';
import { scatter } from './layout';
import { strangers } from './likeness';
import { type Region, tryPictures, tryRegions } from './pictures';
import type { PuzzlePlan } from './plan';
import { simplified } from './split';
import { puzzleText } from './text';

const isCurved = (piece: Outline): boolean => piece.some(({ bend }) => bend !== 0);
const spoken = (piece: Outline): string => `${pieceName(piece)} ${piecePlace(piece)}`;

function inChoicePanel(piece: Outline): Outline {
  return place(simplified(piece), { x: CHOICE_PANEL.width / 2, y: CHOICE_PANEL.height / 2 });
}

function written(piece: Outline): string {
  return piece
    .map(({ at, bend }) => (bend === 0 ? at : [...at, bend]).map(toTenth).join(','))
    .join(' ');
}

/** A note must be able to point at each piece, and most pieces should have everyday names. */
function isTidy(pieces: Outline[], { arcs }: PuzzlePlan): boolean {
  const nameless = pieces.filter(
    (piece) => piece.length > 3 && pieceName(piece).includes('-sided'),
  );
  return (
    nameless.length <= (pieces.length === 3 || pieces.some(isCurved) ? 2 : 1) &&
    new Set(pieces.map(spoken)).size === pieces.length &&
    (!arcs || pieces.some(isCurved))
  );
}

/** Two pictures made of the same pieces would both have to be wrong, which is a clue. */
function areDistinct(pictures: Outline[][], { twist }: PuzzlePlan): boolean {
  const descriptions = pictures.map((pieces) => pieces.map(spoken).sort().join());
  if (new Set(descriptions).size < pictures.length) return false;
  const twins = pictures.flatMap((pieces, index) =>
    pictures.slice(0, index).filter((earlier) => strangers(pieces, earlier).length === 0),
  );
  return twins.length === (twist === 'mirror' ? 2 : 0);
}

function tryCuts(random: Random, plan: PuzzlePlan, regions: Region[]): Item<Puzzle> | undefined {
  const pictures = tryPictures(random, plan, regions)?.map((pieces) => pieces.map(inChoicePanel));
  if (!pictures?.every((pieces) => isTidy(pieces, plan))) return undefined;
  const text = puzzleText(plan, pictures);
  if (!text || !areDistinct(pictures, plan)) return undefined;
  const loose = scatter(random, pictures[0] ?? [], TURNS[plan.level]);
  return (
    loose && {
      geometry: {
        whole: plan.whole,
        pieces: loose.map(written),
        choices: pictures.map((pieces) => pieces.map(written)),
      },
      stem: 'Which picture shows these pieces fitted together?',
      ...text,
    }
  );
}

/** One try at a puzzle. Most give nothing, because the cuts fall badly. */
export function tryPuzzle(random: Random, plan: PuzzlePlan): Item<Puzzle> | undefined {
  const regions = tryRegions(random, plan);
  return regions && firstFound(60, () => tryCuts(random, plan, regions));
}
