import { recordOf } from '@/lib/lists';
import type { Domain } from '@/types/content';
import {
  DERIVED_INPUTS,
  SCORE_INPUTS,
  type Formula,
  type Scales,
  type StandardScores,
} from '@/types/scores';

/** Linear between ascending points, and level beyond them. */
function interpolate(x: number, xs: number[], ys: number[]): number {
  const above = xs.findIndex((point) => point > x);
  if (above <= 0) return ys.at(above) ?? 0;
  const [x0 = 0, x1 = 1] = xs.slice(above - 1);
  const [y0 = 0, y1 = 0] = ys.slice(above - 1);
  return y0 + ((x - x0) / (x1 - x0)) * (y1 - y0);
}

export function standardScore(domain: Domain, accuracy: number, { curve }: Scales): number {
  return interpolate(accuracy, curve.accuracy, curve.standardScore[domain]);
}

export function accuracyFor(domain: Domain, score: number, { curve }: Scales): number {
  return interpolate(score, curve.standardScore[domain], curve.accuracy);
}

/** There is no sum when an input is missing. */
export function weightedSum(formula: Formula, scores: StandardScores): number | undefined {
  let sum = 0;
  for (const input of SCORE_INPUTS) {
    const coefficient = formula[input];
    if (coefficient === undefined) continue;
    const score = scores[input];
    if (score === undefined) return undefined;
    sum += coefficient * score;
  }
  return sum;
}

/** Adds VE and AS, from unrounded scores, unless they are already given. */
export function withDerived(scores: StandardScores, { derived }: Scales): StandardScores {
  const built = recordOf(DERIVED_INPUTS, (input) => {
    const sum = weightedSum(derived[input].formula, scores);
    return scores[input] ?? (sum === undefined ? undefined : sum + derived[input].constant);
  });
  return { ...scores, ...built };
}
