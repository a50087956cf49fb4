/**
 * Lays one shape over another, as with tracing paper. It shares no code with the generator or the
 * app's drawing, so that a mistake there cannot hide itself here.
 */
import type { Point } from '@/types/figure';

/** A border as a fine polygon, and the dot on it if it has one. */
export interface Tracing {
  border: Point[];
  dot?: Point;
}

const ARC_STEP = 10;
const HALF_DEGREES = Array.from({ length: 720 }, (_, index) => index / 2);

export const span = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

export function rotated([x, y]: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [
    x * Math.cos(radians) - y * Math.sin(radians),
    x * Math.sin(radians) + y * Math.cos(radians),
  ];
}

export function borderOf(outline: string): Point[] {
  const corners = outline.split(' ').map((corner) => corner.split(',').map(Number));
  return corners.flatMap(([x = NaN, y = NaN, bend = 0], index): Point[] => {
    const [nextX = NaN, nextY = NaN] = corners[(index + 1) % corners.length] ?? [];
    const [halfX, halfY] = [(nextX - x) / 2, (nextY - y) / 2];
    if (bend === 0)
      return [
        [x, y],
        [x + halfX, y + halfY],
      ];
    const lean = 1 / Math.tan((bend * Math.PI) / 360);
    const [centerX, centerY] = [x + halfX - halfY * lean, y + halfY + halfX * lean];
    const steps = Math.ceil(Math.abs(bend) / ARC_STEP);
    return Array.from({ length: steps }, (_, step) => {
      const [armX, armY] = rotated([x - centerX, y - centerY], (bend * step) / steps);
      return [centerX + armX, centerY + armY];
    });
  });
}

function sidesOf(border: Point[]): [Point, Point][] {
  return border.map((point, index) => [border.at(index - 1) ?? point, point]);
}

function gapToBorder(border: Point[], [x, y]: Point): number {
  const gaps = sidesOf(border).map(([[fromX, fromY], [toX, toY]]) => {
    const [runX, runY] = [toX - fromX, toY - fromY];
    const share = ((x - fromX) * runX + (y - fromY) * runY) / (runX ** 2 + runY ** 2);
    const onSide = Math.min(1, Math.max(0, share));
    return span([x, y], [fromX + runX * onSide, fromY + runY * onSide]);
  });
  return Math.min(...gaps);
}

function aboutCentroid({ border, dot }: Tracing): Required<Tracing> {
  let [weight, sumX, sumY] = [0, 0, 0];
  for (const [[fromX, fromY], [toX, toY]] of sidesOf(border)) {
    const cross = fromX * toY - toX * fromY;
    weight += 3 * cross;
    sumX += (fromX + toX) * cross;
    sumY += (fromY + toY) * cross;
  }
  const moved = ([x, y]: Point): Point => [x - sumX / weight, y - sumY / weight];
  return { border: border.map(moved), dot: dot ? moved(dot) : [0, 0] };
}

/**
 * Whether a slide and a turn bring the borders and dots within `tolerance` of each other. Equal
 * shapes share a centroid, so trying every turn about it also finds each match that symmetry allows.
 */
export function overlays(first: Tracing, second: Tracing, tolerance: number): boolean {
  const [a, b] = [aboutCentroid(first), aboutCentroid(second)];
  const liesOn = (from: Point[], onto: Point[], degrees: number): boolean =>
    from.every((point) => gapToBorder(onto, rotated(point, degrees)) <= tolerance);
  const reach = ({ border }: Tracing): number =>
    Math.max(...border.map((point) => Math.hypot(...point)));
  return (
    Math.abs(reach(a) - reach(b)) <= tolerance &&
    HALF_DEGREES.some(
      (degrees) =>
        span(rotated(a.dot, degrees), b.dot) <= tolerance &&
        liesOn(a.border, b.border, degrees) &&
        liesOn(b.border, a.border, -degrees),
    )
  );
}
