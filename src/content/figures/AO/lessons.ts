import type { Figure, FigureSet, Point, Shape } from '@/types/figure';

import { arrow } from '../kit/marks';
import { figure, label, line } from '../kit/shapes';
import { drawJoined, drawParts } from './connection-figure';
import type { Pose } from './geometry';
import { drawOutline, place, placePoint, readOutline } from './outline';

function caption(x: number, text: string): Shape {
  return label([x, 126], text, { color: 'soft', size: 13 });
}

/** A numbered piece, drawn once where it lies loose and once in the finished figure. */
function looseAndFitted(text: string, outline: string, textAt: Point, loose: Pose): Shape[] {
  return [loose, { x: 192, y: 22 }].flatMap((pose) => [
    drawOutline(place(readOutline(outline), pose), text === '1' ? 'warmWash' : 'coolWash'),
    label(placePoint(textAt, pose), text),
  ]);
}

function puzzleLesson(description: string, pieces: Shape[][]): Figure {
  return figure(description, 140, [
    ...pieces.flat(),
    arrow([160, 62], [184, 62], 'cool'),
    caption(80, 'Loose pieces'),
    caption(232, 'Fitted'),
  ]);
}

export const lessonFigures: FigureSet = {
  'joining-dots': () =>
    figure(
      'A triangle has dot X at its sharpest corner, and a square has dot Y at the middle of a side. Beside them, both have been turned and a line joins the same two dots.',
      140,
      [
        ...drawParts([
          { shape: 'triangle', spot: 'tip', x: 28, y: 68, letter: -90 },
          { shape: 'square', spot: 'side', x: 82, y: 60, letter: 90 },
        ]),
        arrow([116, 62], [142, 62], 'cool'),
        ...drawJoined([
          { shape: 'triangle', spot: 'tip', x: 178, y: 82, turn: 60 },
          { shape: 'square', spot: 'side', x: 247, y: 42, turn: 60 },
        ]),
        caption(58, 'Given'),
        caption(210, 'Turned and joined'),
      ],
    ),
  'turn-or-flip': () =>
    figure(
      'Three flags. The first stands upright and points right. The second is turned upside down and points left. The third stands upright and points left, so it has been flipped.',
      120,
      [
        ...drawParts([
          { shape: 'flag', spot: 'foot', x: 44, y: 42 },
          { shape: 'flag', spot: 'foot', x: 136, y: 42, turn: 180 },
          { shape: 'flag', spot: 'foot', x: 236, y: 42, flip: true },
        ]),
        line(
          [
            [184, 10],
            [184, 112],
          ],
          { stroke: 'soft', weight: 1.5, dashed: true },
        ),
        label([46, 88], 'Given'),
        label([132, 88], 'Turned', { color: 'cool' }),
        label([132, 105], 'same shape', { color: 'cool', size: 13 }),
        label([232, 88], 'Flipped', { color: 'warm' }),
        label([232, 105], 'mirror image', { color: 'warm', size: 13 }),
      ],
    ),
  'fitting-straight-pieces': () =>
    puzzleLesson(
      'A rectangle numbered 1 and two matching triangles numbered 2 and 3, first loose and then fitted into a square with the rectangle along the top.',
      [
        looseAndFitted('1', '0,0 80,0 80,28 0,28', [40, 14], { x: 34, y: 22, turn: 90 }),
        looseAndFitted('2', '0,28 80,28 0,80', [24, 45], { x: 16, y: 102, turn: -90 }),
        looseAndFitted('3', '80,28 80,80 0,80', [56, 63], { x: 184, y: 22, turn: 90 }),
      ],
    ),
  'fitting-curved-pieces': () =>
    puzzleLesson(
      'A half circle numbered 1 and two pieces numbered 2 and 3 that each have one inward curve, first loose and then fitted into a square. The two inward curves wrap around the half circle.',
      [
        looseAndFitted('1', '0,80,180 80,80', [40, 63], { x: 86, y: 22, turn: 90 }),
        looseAndFitted('2', '0,0 40,0 40,40,-90 0,80', [19, 23], { x: 58, y: 22 }),
        looseAndFitted('3', '40,0 80,0 80,80,-90 40,40', [61, 23], { x: 190, y: 102, turn: 180 }),
      ],
    ),
};
