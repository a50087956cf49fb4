import type { Point } from '@/types/figure';

import { heading } from '../kit/shapes';
import { CHOICE_PANEL } from './geometry';
import {
  anglesOf,
  distance,
  type Edge,
  edgesOf,
  meanOf,
  type Outline,
  radiusOf,
  trace,
} from './outline';
import { spelled } from './words';

const CENTER: Point = [CHOICE_PANEL.width / 2, CHOICE_PANEL.height / 2];
const MIDDLE_RADIUS = 12;
const DIRECTIONS = [
  'right',
  'lower right',
  'bottom',
  'lower left',
  'left',
  'upper left',
  'top',
  'upper right',
];

/** Lengths or angles that the eye takes for equal. */
const alike = (a = 0, b = 0): boolean => Math.abs(a - b) < 2;
const chordOf = ({ from, to }: Edge): number => distance(from, to);

function fourSidedName(piece: Outline): string {
  const angles = anglesOf(piece);
  const [first = 0, second = 0, third = 0] = angles;
  const [a, b, c, d] = edgesOf(piece).map(chordOf);
  const parallelPairs = [first + second, second + third].filter((sum) => alike(sum, 180)).length;
  if (angles.some((angle) => angle > 180)) return 'arrowhead';
  if (angles.every((angle) => alike(angle, 90))) return alike(a, b) ? 'square' : 'rectangle';
  if (parallelPairs === 2) return alike(a, b) ? 'diamond' : 'parallelogram';
  if (parallelPairs === 1) return 'trapezoid';
  const isKite = (alike(a, b) && alike(c, d)) || (alike(b, c) && alike(d, a));
  return isKite ? 'kite' : 'uneven four-sided piece';
}

function straightName(piece: Outline): string {
  if (piece.length === 3) return 'triangle';
  if (piece.length === 4) return fourSidedName(piece);
  const angles = anglesOf(piece);
  if (piece.length === 6 && angles.filter((angle) => alike(angle, 90)).length === 5)
    return 'L shape';
  const notched = angles.some((angle) => angle > 180) ? 'notched ' : '';
  return `${notched}${spelled(piece.length)}-sided piece`;
}

function curvedName(edges: Edge[], curve: Edge): string {
  const straight = edges.filter(({ bend }) => bend === 0);
  const curves = edges.length - straight.length;
  const hollow = edges.some(({ bend }) => bend < 0);
  if (edges.length === 2 && curves === 2) return hollow ? 'crescent' : 'leaf shape';
  if (edges.length === 2) return alike(curve.bend, 180) ? 'half circle' : 'dome';
  const radii = straight.filter((edge) => alike(chordOf(edge), radiusOf(curve)));
  if (edges.length === 3 && radii.length === 2 && !hollow && curve.bend < 180) {
    return alike(curve.bend, 90) ? 'quarter circle' : 'pie slice';
  }
  const feature =
    curves > 1 ? `${spelled(curves)} curves` : `one ${hollow ? 'inward' : 'outward'} curve`;
  return `${spelled(edges.length)}-sided piece with ${feature}`;
}

export function pieceName(piece: Outline): string {
  const edges = edgesOf(piece);
  const curve = edges.find(({ bend }) => bend !== 0);
  return curve ? curvedName(edges, curve) : straightName(piece);
}

/** Where a piece lies in a choice's picture, such as "at the upper left". */
export function piecePlace(piece: Outline): string {
  const middle = meanOf(trace(piece));
  if (distance(CENTER, middle) < MIDDLE_RADIUS) return 'in the middle';
  return `at the ${DIRECTIONS.at(Math.round(heading(CENTER, middle) / 45))}`;
}
