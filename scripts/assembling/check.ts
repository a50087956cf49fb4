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
import { areaOf } from './plane';

/** Room for rounded coordinates. */
const EXACT = 0.6;
const LINE_TOLERANCE = 1.5;
/** A wrong picture must miss by more than two line widths, to be seen on a phone. */
const VISIBLE = 5;
const CALIPER_TURNS = Array.from({ length: 90 }, (_, index) => index * 2);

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

function givenIn(geometry: Connection | Puzzle): Tracing[] {
  return ('parts' in geometry ? geometry.parts : geometry.pieces).map(tracingOf);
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
  const given = givenIn(geometry);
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

export type Likeness = 'exact' | 'near';

/** Measures of a shape that no slide or turn changes. */
interface Size {
  narrowest: number;
  widest: number;
  /** The side of a square with the same area. */
  side: number;
}

/** What a question gives, traced once so that it can be compared with every other. */
export interface Problem {
  given: Tracing[];
  sizes: Size[];
}

function sizeOf({ border }: Tracing): Size {
  const widths = CALIPER_TURNS.map((degrees) => {
    const [cos, sin] = rotated([1, 0], degrees);
    const along = border.map(([x, y]) => x * cos + y * sin);
    return Math.max(...along) - Math.min(...along);
  });
  const side = Math.sqrt(Math.abs(areaOf(border)));
  return { narrowest: Math.min(...widths), widest: Math.max(...widths), side };
}

function isSameSize(a: Size, b: Size): boolean {
  return [a.narrowest - b.narrowest, a.widest - b.widest, a.side - b.side].every(
    (difference) => Math.abs(difference) <= VISIBLE,
  );
}

export function problemOf(geometry: Connection | Puzzle): Problem {
  const given = givenIn(geometry);
  return { given, sizes: given.map(sizeOf) };
}

/** Two problems are near when their shapes look the same, wherever the dots are. */
export function problemLikeness(a: Problem, b: Problem): Likeness | undefined {
  const undotted = ({ given }: Problem): Tracing[] => given.map(({ border }) => ({ border }));
  // Overlaying is slow, and sizes alone tell nearly every pair apart.
  const sizesMatch =
    a.sizes.length === b.sizes.length &&
    a.sizes.every((size) => b.sizes.some((other) => isSameSize(size, other))) &&
    b.sizes.every((size) => a.sizes.some((other) => isSameSize(size, other)));
  if (!sizesMatch || !pairsOff(undotted(a), undotted(b), VISIBLE)) return undefined;
  return pairsOff(a.given, b.given, EXACT) ? 'exact' : 'near';
}
