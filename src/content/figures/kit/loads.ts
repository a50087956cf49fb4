import type { Pen, Point, Shape } from '@/types/figure';

import { ground } from './marks';
import { group, label, line, path, rect, xy } from './shapes';

export const CEILING = 12;
const ZIGZAGS = 8;

export function ceiling(left: number, right: number): Shape {
  return ground([right, CEILING], [left, CEILING]);
}

export function floor(y: number, left = 8, right = 272): Shape {
  return ground([left, y], [right, y]);
}

/** A box that stands on the given point. */
export function crate([x, y]: Point, text = '', width = 52, height = 26): Shape {
  const box = rect([x - width / 2, y - height], width, height, { fill: 'warmWash' });
  return text ? group([box, label([x, y - height / 2], text)]) : box;
}

/** A box that hangs from the given point on a short link. */
export function hangingLoad([x, y]: Point, text: string, width?: number): Shape {
  return group([upright(x, y, y + 10, { weight: 3 }), crate([x, y + 36], text, width)]);
}

/** A coil spring that runs straight down from the given point. */
export function spring([x, y]: Point, length: number): Shape {
  const step = (length - 10) / ZIGZAGS;
  const coils = Array.from({ length: ZIGZAGS }, (_, index): Point => [
    x + (index % 2 ? -8 : 8),
    y + 5 + (index + 0.5) * step,
  ]);
  return line([[x, y], [x, y + 5], ...coils, [x, y + length - 5], [x, y + length]], {
    stroke: 'cool',
  });
}

export function upright(x: number, top: number, bottom: number, pen?: Pen): Shape {
  return path(`M${xy([x, top])}V${bottom}`, pen);
}

/** A thin dashed line that carries a position to its dimension or label. */
export function guide(from: Point, to: Point): Shape {
  return line([from, to], { stroke: 'soft', weight: 1.25, dashed: true });
}
