import { recordOf, sortBy, sumBy } from '@/lib/lists';
import { DOMAINS, type Domain } from '@/types/content';
import {
  DERIVED_INPUTS,
  SCORE_INPUTS,
  type AfqtCategory,
  type LineScoreDef,
  type Requirement,
  type Scales,
  type StandardScores,
} from '@/types/scores';

import { round } from '../round';
import { weightedSum } from './standard';

export function rounded(scores: StandardScores, shift = 0): StandardScores {
  return recordOf(SCORE_INPUTS, (input) => {
    const score = scores[input];
    return score === undefined ? undefined : round(score) + shift;
  });
}

/** The one evaluator: the AFQT and every branch's line scores, from rounded standard scores. */
export function lineScore(
  { formula, scale }: LineScoreDef,
  scores: StandardScores,
): number | undefined {
  const sum = weightedSum(formula, scores);
  if (sum === undefined) return undefined;
  switch (scale.kind) {
    case 'sum':
      return sum;
    case 'linear':
      return round(scale.slope * sum + scale.intercept);
    case 'table':
      return (scale.rows.findLast((row) => row.sum <= sum) ?? scale.rows[0])?.percentile;
  }
}

function sumNeeded({ line: { scale }, min }: Requirement): number {
  switch (scale.kind) {
    case 'sum':
      return min;
    case 'linear':
      return (min - 0.5 - scale.intercept) / scale.slope;
    case 'table':
      return scale.rows.find(({ percentile }) => percentile >= min)?.sum ?? Infinity;
  }
}

/** A shortfall in standard points on every input, which makes different scales comparable. */
export function standardPointsShort(requirement: Requirement, scores: StandardScores): number {
  const { formula } = requirement.line;
  const missing = sumNeeded(requirement) - (weightedSum(formula, scores) ?? 0);
  return missing / sumBy(SCORE_INPUTS, (input) => formula[input] ?? 0);
}

export interface Feed {
  domain: Domain;
  /** Of the whole, from 0 to 1. */
  share: number;
}

/** The subtests behind some lines, heaviest first, with VE and AS opened into theirs. */
export function feeds(lines: LineScoreDef[], { derived }: Scales): Feed[] {
  const weight = ({ formula }: LineScoreDef, domain: Domain): number =>
    (formula[domain] ?? 0) +
    sumBy(DERIVED_INPUTS, (input) => (formula[input] ?? 0) * (derived[input].formula[domain] ?? 0));
  const totals = lines.map((line) => ({
    line,
    total: sumBy(DOMAINS, (domain) => weight(line, domain)),
  }));
  const all = DOMAINS.map((domain) => ({
    domain,
    share: sumBy(totals, ({ line, total }) => weight(line, domain) / total / lines.length),
  }));
  return sortBy(all, ({ share }) => -share).filter(({ share }) => share > 0);
}

export function afqtCategory(afqt: number, { categories }: Scales): AfqtCategory | undefined {
  return categories.find(({ min, max }) => afqt >= min && afqt <= max);
}

const LOWEST_STANDARD = 20;
const HIGHEST_STANDARD = 80;

/** The span that a line's scores take in practice. */
export function lineSpan(line: LineScoreDef): { min: number; max: number } {
  const at = (score: number): number =>
    lineScore(
      line,
      recordOf(SCORE_INPUTS, () => score),
    ) ?? score;
  return { min: at(LOWEST_STANDARD), max: at(HIGHEST_STANDARD) };
}
