/** Proves from the stored geometry alone that the key, and no other picture, fits. */
import {
  CHOICE_PANEL,
  type Connection,
  type Panel,
  type Part,
  PROBLEM_PANEL,
  type Puzzle,
  type StockShape,
} from '@/content/figures/AO/geometry';
import shapes from '@/content/figures/AO/shapes.json';
import type { Question } from '@/types/content';
import type { Point } from '@/types/figure';

import { borderOf, overlays, rotated, span, type Tracing } from './overlay';

/** Room for rounded coordinates. */
const EXACT = 0.6;
const LINE_TOLERANCE = 1.5;
/** A wrong picture must miss by more than two line widths, to be seen on a phone. */
const VISIBLE = 5;

const STOCK: Record<string, StockShape> = shapes;

function partTracing({ shape, spot, x = 0, y = 0, turn = 0, flip }: Part): Tracing {
  const stock = STOCK[shape];
  const dot = stock?.spots[spot];
  if (!stock || !dot) throw new Error(`There is no ${shape} with a spot named ${spot}`);
  const posed = ([pointX, pointY]: Point): Point => {
    const [turnedX, turnedY] = rotated([flip ? -pointX : pointX, pointY], turn);
    return [x + turnedX, y + turnedY];
  };
  return { border: borderOf(stock.outline).map(posed), dot: posed([dot.x, dot.y]) };
}

function tracingOf(drawn: Part | string): Tracing {
  return typeof drawn === 'string' ? { border: borderOf(drawn) } : partTracing(drawn);
}

/** Whether each given shape has a match of its own in the picture, with none left over. */
function pairsOff([first, ...rest]: Tracing[], shown: Tracing[], tolerance: number): boolean {
  if (!first) return shown.length === 0;
  return shown.some(
    (match) =>
      overlays(first, match, tolerance) &&
      pairsOff(
        rest,
        shown.filter((other) => other !== match),
        tolerance,
      ),
  );
}

function fitFault(given: Tracing[], shown: Tracing[], isKey: boolean): string | undefined {
  if (isKey) return pairsOff(given, shown, EXACT) ? undefined : 'is the key but does not fit';
  if (!pairsOff(given, shown, VISIBLE)) return undefined;
  return pairsOff(given, shown, EXACT) ? 'fits but is not the key' : 'is too close to fitting';
}

function panelFault(shown: Tracing[], { width, height }: Panel): string | undefined {
  const inside = shown.every(({ border }) =>
    border.every(([x, y]) => x > 1 && y > 1 && x < width - 1 && y < height - 1),
  );
  return inside ? undefined : 'runs off its panel';
}

function lineFault([start, end]: Tracing[], { lineLength }: Connection): string | undefined {
  const drawn = start?.dot && end?.dot ? span(start.dot, end.dot) : 0;
  return Math.abs(drawn - lineLength) > LINE_TOLERANCE ? 'resizes the line' : undefined;
}

export function geometryFaults(
  { id, correctIndex }: Pick<Question, 'id' | 'correctIndex'>,
  geometry: Connection | Puzzle | undefined,
): string[] {
  if (!geometry?.choices[correctIndex]) return [`${id}: has no picture for its key`];
  const given = ('parts' in geometry ? geometry.parts : geometry.pieces).map(tracingOf);
  const named = (subject: string, faults: (string | undefined)[]): string[] =>
    faults.flatMap((fault) => (fault ? [`${id}: ${subject} ${fault}`] : []));
  return [
    ...named('the problem', [panelFault(given, PROBLEM_PANEL)]),
    ...geometry.choices.flatMap((choice, index) => {
      const shown = choice.map(tracingOf);
      return named(`picture ${index + 1}`, [
        fitFault(given, shown, index === correctIndex),
        panelFault(shown, CHOICE_PANEL),
        'parts' in geometry ? lineFault(shown, geometry) : undefined,
      ]);
    }),
  ];
}
