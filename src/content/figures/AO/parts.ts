import type { Point } from '@/types/figure';

import type { Part, Spot, StockShape } from './geometry';
import { type Outline, place, placePoint, readOutline } from './outline';
import shapes from './shapes.json';

const STOCK: Record<string, StockShape> = shapes;

/** The dots are not A and B, because those letters name choices. */
export const dotLetter = (index: number): string => (index === 0 ? 'X' : 'Y');

export function stockShape(name: string): StockShape {
  const shape = STOCK[name];
  if (!shape) throw new Error(`There is no shape named ${name}`);
  return shape;
}

export function spotOf({ shape, spot }: Part): Spot {
  const found = stockShape(shape).spots[spot];
  if (!found) throw new Error(`The ${shape} has no spot named ${spot}`);
  return found;
}

export function dotOf(part: Part): Point {
  const { x, y } = spotOf(part);
  return placePoint([x, y], part);
}

export function outlineOf(part: Part): Outline {
  return place(readOutline(stockShape(part.shape).outline), part);
}
