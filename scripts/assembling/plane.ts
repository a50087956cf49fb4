/** Measures of traced outlines. */
import { distance } from '@/content/figures/AO/outline';
import type { Point } from '@/types/figure';

interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function boundsOf(points: Point[]): Bounds {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

export function areaOf(ring: Point[]): number {
  return ring.reduce((sum, [x, y], index) => {
    const [lastX, lastY] = ring.at(index - 1) ?? [x, y];
    return sum + (lastX * y - x * lastY) / 2;
  }, 0);
}

export function encloses(ring: Point[], [pointX, pointY]: Point): boolean {
  const crossings = ring.filter(([x, y], index) => {
    const [lastX, lastY] = ring.at(index - 1) ?? [x, y];
    return y > pointY !== lastY > pointY && pointX < x + ((lastX - x) * (pointY - y)) / (lastY - y);
  });
  return crossings.length % 2 === 1;
}

export function clearance(ring: Point[], point: Point): number {
  return Math.min(...ring.map((other) => distance(point, other)));
}

export const toTenth = (value: number): number => Math.round(value * 10) / 10;
