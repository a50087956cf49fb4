/** Cuts an outline in two along a seam. */
import {
  anglesOf,
  type Corner,
  distance,
  type Edge,
  edgesOf,
  type Outline,
  pointAlong,
  radiusOf,
  signedAngle,
  trace,
} from '@/content/figures/AO/outline';
import { heading } from '@/content/figures/kit/shapes';
import type { Point } from '@/types/figure';

import { encloses } from '../plane';

/** An open path from one point of a piece's border to another. */
export type Seam = Corner[];

const PROBES = [0.05, 0.2, 0.35, 0.5, 0.65, 0.8, 0.95];

const coincide = (a: Point, b: Point): boolean => distance(a, b) < 0.15;

function shareAlong(edge: Edge, point: Point): number | undefined {
  const { from, to, bend } = edge;
  const share =
    bend === 0
      ? distance(from, point) / distance(from, to)
      : 1 + (2 * signedAngle(heading(from, point) - heading(from, to))) / bend;
  return share > 0 && share < 1 && coincide(pointAlong(edge, share), point) ? share : undefined;
}

function withCornerAt(outline: Outline, point: Point): Outline {
  if (outline.some(({ at }) => coincide(at, point))) return outline;
  return edgesOf(outline).flatMap((edge) => {
    const share = shareAlong(edge, point);
    const start = { at: edge.from, bend: edge.bend * (share ?? 1) };
    return share === undefined ? [start] : [start, { at: point, bend: edge.bend - start.bend }];
  });
}

/** The same path, walked the other way. */
export function reversed(path: Corner[]): Corner[] {
  return path.map(({ at }, index) => ({ at, bend: -(path.at(index - 1)?.bend ?? 0) })).reverse();
}

/** Drops the corners that lie partway along one straight edge or one arc. */
export function simplified(outline: Outline): Outline {
  const edges = edgesOf(outline);
  const curvatures = edges.map((edge) => Math.sign(edge.bend) / radiusOf(edge));
  const idle = anglesOf(outline).findIndex(
    (angle, index) =>
      Math.abs(angle - 180) < 0.5 &&
      Math.abs((curvatures[index] ?? 0) - (curvatures.at(index - 1) ?? 0)) < 1e-4,
  );
  const [dropped, before] = [outline[idle], outline.at(idle - 1)];
  if (!dropped || outline.length <= 2) return outline;
  return simplified(
    outline
      .filter((corner) => corner !== dropped)
      .map((corner) =>
        corner === before ? { ...corner, bend: corner.bend + dropped.bend } : corner,
      ),
  );
}

/** The two halves, or nothing unless the seam runs inside the piece from border to border. */
export function split(piece: Outline, seam: Seam): Outline[] | undefined {
  const [start, end] = [seam[0], seam.at(-1)];
  if (!start || !end) return undefined;
  const marked = withCornerAt(withCornerAt(piece, start.at), end.at);
  const first = marked.findIndex(({ at }) => coincide(at, start.at));
  const border = [...marked.slice(first), ...marked.slice(0, first)];
  const last = border.findIndex(({ at }) => coincide(at, end.at));
  if (first < 0 || last <= 0) return undefined;
  const ring = trace(piece, 6);
  const inside = edgesOf(seam)
    .slice(0, -1)
    .every((edge) => PROBES.every((share) => encloses(ring, pointAlong(edge, share))));
  if (!inside) return undefined;
  return [
    [...border.slice(0, last), ...reversed(seam).slice(0, -1)],
    [...border.slice(last), ...seam.slice(0, -1)],
  ];
}
