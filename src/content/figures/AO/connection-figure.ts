import type { Drawing, Figure, Point, Shape } from '@/types/figure';

import { circle, label, line, polar } from '../kit/shapes';
import { CHOICE_PANEL, type Connection, type Part, PROBLEM_PANEL } from './geometry';
import { drawOutline } from './outline';
import { dotLetter, dotOf, outlineOf, spotOf, stockShape } from './parts';
import { capitalized, withArticle } from './words';

export const LETTER_OFFSET = 13;

function markedDot(at: Point, index: number, letter?: number): Shape[] {
  const dot = circle(at, 4, { stroke: 'paper', fill: 'warm', weight: 1 });
  if (letter === undefined) return [dot];
  return [dot, label(polar(at, LETTER_OFFSET, letter), dotLetter(index), { color: 'warm' })];
}

/** The shapes, then `between`, then the dots on top. */
export function drawParts(parts: Part[], between: Shape[] = []): Shape[] {
  return [
    ...parts.map((part) => drawOutline(outlineOf(part))),
    ...between,
    ...parts.flatMap((part, index) => markedDot(dotOf(part), index, part.letter)),
  ];
}

export function drawJoined(parts: Part[]): Shape[] {
  return drawParts(parts, [line(parts.map(dotOf), { stroke: 'warm', weight: 2.5 })]);
}

function describePart(part: Part, mark: string): string {
  const { shape, turn = 0, flip } = part;
  const bearings = Object.entries(stockShape(shape).hours ?? {}).map(([feature, hour]) => {
    const turned = (Math.round((flip ? -hour : hour) + turn / 30) + 24) % 12;
    return `, ${feature} toward ${turned || 12} o’clock`;
  });
  return `${capitalized(withArticle(shape))} with ${mark} at ${spotOf(part).name}${bearings.join('')}.`;
}

function choiceDrawing(parts: Part[]): Drawing {
  const described = parts.map((part) => describePart(part, 'the line'));
  return {
    ...CHOICE_PANEL,
    description: `Two joined shapes. ${described.join(' ')}`,
    shapes: drawJoined(parts),
  };
}

export function connectionFigure({ lineLength, parts, choices }: Connection): Figure {
  const middle: Point = [PROBLEM_PANEL.width / 2, PROBLEM_PANEL.height / 2];
  const ends = [180, 0].map((degrees) => polar(middle, lineLength / 2, degrees));
  const described = parts.map((part, index) => describePart(part, `dot ${dotLetter(index)}`));
  return {
    ...PROBLEM_PANEL,
    description: `${described.join(' ')} A loose line with ends marked X and Y.`,
    shapes: drawParts(parts, [
      line(ends, { stroke: 'warm', weight: 2.5 }),
      ...ends.flatMap((end, index) => markedDot(end, index, -90)),
    ]),
    choices: choices.map(choiceDrawing),
  };
}
