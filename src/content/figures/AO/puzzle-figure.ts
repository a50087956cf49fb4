import type { Drawing, Figure } from '@/types/figure';

import { CHOICE_PANEL, PROBLEM_PANEL, type Puzzle } from './geometry';
import { drawOutline, type Outline, readOutline } from './outline';
import { pieceName, piecePlace } from './piece-names';
import { capitalized, spelled, withArticle } from './words';

function choiceDrawing(whole: string, pieces: Outline[]): Drawing {
  const listed = pieces.map((piece) => `${withArticle(pieceName(piece))} ${piecePlace(piece)}`);
  return {
    ...CHOICE_PANEL,
    description: `${capitalized(withArticle(whole))} made of these pieces: ${listed.join(', ')}.`,
    shapes: pieces.map((piece) => drawOutline(piece)),
  };
}

export function puzzleFigure({ whole, pieces, choices }: Puzzle): Figure {
  const loose = pieces.map(readOutline);
  const listed = loose.map(pieceName).map(withArticle);
  return {
    ...PROBLEM_PANEL,
    description: `${capitalized(spelled(loose.length))} loose pieces: ${listed.join(', ')}.`,
    shapes: loose.map((piece) => drawOutline(piece)),
    choices: choices.map((choice) => choiceDrawing(whole, choice.map(readOutline))),
  };
}
