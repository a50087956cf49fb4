import type { Point, Shape } from '@/types/figure';

import { dot } from './marks';
import { group, heading, label, line, midpoint, path, polar } from './shapes';
import { acSource, battery, type CircuitSymbol, inductor, terminal } from './symbols';

/** The edges of the standard loop, whose source is on the left. */
export const LEFT = 60;
export const RIGHT = 226;
export const TOP = 42;
export const BOTTOM = 142;
export const LOOP_HEIGHT = 162;

/** Above a level wire or right of an upright one, unless it is `opposite`. */
type Side = 'usual' | 'opposite';

function caption([x, y]: Point, text: string, girth: number, upright: boolean, side: Side): Shape {
  const sign = side === 'usual' ? 1 : -1;
  return upright
    ? label([x + sign * (girth + 6), y], text, { anchor: side === 'usual' ? 'start' : 'end' })
    : label([x, y - sign * (girth + 12)], text);
}

/** A straight wire with a symbol at its middle. */
export function part(
  from: Point,
  to: Point,
  symbol: CircuitSymbol,
  text?: string,
  side: Side = 'usual',
): Shape {
  const at = midpoint(from, to);
  const turn = heading(from, to);
  return group([
    line([from, polar(at, -symbol.reach, turn)]),
    line([polar(at, symbol.reach, turn), to]),
    group(symbol.shapes, { at, turn }),
    ...(symbol.letter ? [label(at, symbol.letter)] : []),
    ...(text ? [caption(at, text, symbol.girth, from[0] === to[0], side)] : []),
  ]);
}

/** A symbol on its own, with a short lead at each end. */
export function specimen(at: Point, symbol: CircuitSymbol, scale = 1): Shape {
  return group([part([-32, 0], [32, 0], symbol)], { at, scale });
}

/** A level wire. */
export function rail(y: number, from = LEFT, to = RIGHT): Shape {
  return path(`M${from} ${y}H${to}`);
}

/** The loop's battery, positive end up. */
export function source(text?: string): Shape {
  return part([LEFT, TOP], [LEFT, BOTTOM], battery, text, 'opposite');
}

/** A part in the loop's top wire. */
export function inLine(from: number, to: number, symbol: CircuitSymbol, text?: string): Shape {
  return part([from, TOP], [to, TOP], symbol, text);
}

/** A part between the loop's top and bottom wires. */
export function branch(x: number, symbol: CircuitSymbol, text?: string, side?: Side): Shape {
  return part([x, TOP], [x, BOTTOM], symbol, text, side);
}

/** The dots where an inner branch joins the top and bottom wires. */
export function junctions(x: number): Shape {
  return group([dot([x, TOP]), dot([x, BOTTOM])]);
}

/** An AC source that feeds an iron-core transformer with the given numbers of loops. */
export function transformer(
  primary: number,
  secondary: number,
  input: string,
  output: string,
): Shape {
  return group([
    part([LEFT, TOP], [LEFT, BOTTOM], acSource, input, 'opposite'),
    branch(122, inductor(primary)),
    path(`M137 ${TOP + 6}V${BOTTOM - 6}M143 ${TOP + 6}V${BOTTOM - 6}`),
    part([158, BOTTOM], [158, TOP], inductor(secondary)),
    ...[TOP, BOTTOM].flatMap((y) => [rail(y, LEFT, 122), rail(y, 158), terminal([RIGHT, y])]),
    label([RIGHT, (TOP + BOTTOM) / 2], output),
  ]);
}
