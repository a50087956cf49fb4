import type { Paint, Pen, Point, Shape } from '@/types/figure';

import { dot } from '../kit/marks';
import { group, label, line, path, xy } from '../kit/shapes';

type Side = 'left' | 'right' | 'above' | 'below';

const NAME_OFFSETS: Record<Side, Point> = {
  left: [-4, 0],
  right: [4, 0],
  above: [0, -10],
  below: [0, 10],
};

/** A leader from a part to `end`, with the part's name on the given side of that end. */
export function partName(name: string, part: Point, end: Point, side: Side): Shape {
  const [dx, dy] = NAME_OFFSETS[side];
  const edge = dx < 0 ? 'end' : 'start';
  return group([
    line([part, end], { stroke: 'cool', weight: 1.5 }),
    dot(part, 'cool'),
    label([end[0] + dx, end[1] + dy], name, { anchor: dx === 0 ? 'middle' : edge, size: 13 }),
  ]);
}

export function caption(at: Point, text: string): Shape {
  return label(at, text, { color: 'soft', size: 13 });
}

export function roundedRect(
  [x, y]: Point,
  width: number,
  height: number,
  radius: number,
  pen?: Pen,
): Shape {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return path(
    `M${xy([x + radius, y])}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
      `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`,
    pen,
  );
}

/** An outlined hose or pipe that follows the path `d`. */
export function tube(d: string, inside: Paint, bore = 8): Shape {
  return group([path(d, { weight: bore + 3.5 }), path(d, { stroke: inside, weight: bore })]);
}
