import { recordOf, sumBy } from '@/lib/lists';
import { DOMAINS, type Domain } from '@/types/content';
import {
  DERIVED_INPUTS,
  SCORE_INPUTS,
  type DomainNumbers,
  type LineScoreDef,
  type Scales,
  type StandardScores,
} from '@/types/scores';
import type { Results } from '@/types/study';

import { accuracy, tally } from '../study/readiness';
import type { DomainResult } from '../study/results';
import { feeds, lineScore, rounded } from './line-score';
import { accuracyFor, standardScore, withDerived } from './standard';

/** A subtest with fewer fresh answers than this gives only an early read. */
export const FULL_READ = 10;

/** Standard scores from any source: an exam, recent practice, a real score sheet or a what-if. */
export interface Estimate {
  /** Unrounded, with VE and AS. */
  standard: StandardScores;
  accuracy: DomainNumbers;
  /** Accuracy on the answers themselves, where `accuracy` has been filled up. */
  measured?: DomainNumbers;
  /** Subtests that were filled up for lack of fresh answers, and those of them that have none. */
  thin: Domain[];
  unanswered: Domain[];
  /** Half the width of the AFQT range. */
  band: number;
}

function fromAccuracy(
  shares: DomainNumbers,
  scales: Scales,
): Pick<Estimate, 'accuracy' | 'standard'> {
  const scores = recordOf(DOMAINS, (domain) => {
    const share = shares[domain];
    return share === undefined ? undefined : standardScore(domain, share, scales);
  });
  return { accuracy: shares, standard: withDerived(scores, scales) };
}

export function examEstimate(results: DomainResult[], scales: Scales): Estimate {
  const shares = Object.fromEntries(results.map((result) => [result.domain, accuracy(result)]));
  return { ...fromAccuracy(shares, scales), thin: [], unanswered: [], band: 3 };
}

/** A thin subtest is filled up at the user's own overall accuracy, never pulled toward average. */
export function practiceEstimate(fresh: Results<Domain>, scales: Scales): Estimate {
  const overall = accuracy(tally(Object.values(fresh).flat())) ?? 0;
  const shares = recordOf(DOMAINS, (domain) => {
    const { correct, total } = tally(fresh[domain]);
    const missing = Math.max(FULL_READ - total, 0);
    return (correct + missing * overall) / (total + missing);
  });
  const fewerThan = (count: number): Domain[] =>
    DOMAINS.filter((domain) => tally(fresh[domain]).total < count);
  return {
    ...fromAccuracy(shares, scales),
    measured: recordOf(DOMAINS, (domain) => accuracy(tally(fresh[domain]))),
    thin: fewerThan(FULL_READ),
    unanswered: fewerThan(1),
    band: 6,
  };
}

/** Real scores are used as given. Their accuracies, read back off the curve, only size a gain. */
export function sheetEstimate(scores: StandardScores, scales: Scales): Estimate {
  // A sheet gives AS without AI and SI, and may give VE alone: take each pair as level.
  const implied = (domain: Domain): number | undefined =>
    DERIVED_INPUTS.flatMap((input) => {
      const { formula, constant } = scales.derived[input];
      const score = scores[input];
      return score && formula[domain]
        ? [(score - constant) / sumBy(Object.values(formula), Number)]
        : [];
    })[0];
  const shares = recordOf(DOMAINS, (domain) => {
    const score = scores[domain] ?? implied(domain);
    return score === undefined ? undefined : accuracyFor(domain, score, scales);
  });
  return {
    standard: withDerived(scores, scales),
    accuracy: shares,
    thin: [],
    unanswered: [],
    band: 0,
  };
}

/** More (or fewer) right in every ten, by subtest. */
export type Gains = DomainNumbers;

export function withGains(estimate: Estimate, gains: Gains, scales: Scales): Estimate {
  const shares = recordOf(DOMAINS, (domain) => {
    const share = estimate.accuracy[domain];
    return share === undefined
      ? undefined
      : Math.min(Math.max(share + (gains[domain] ?? 0) / 10, 0), 1);
  });
  const before = fromAccuracy(estimate.accuracy, scales).standard;
  const after = fromAccuracy(shares, scales).standard;
  const standard = recordOf(SCORE_INPUTS, (input) => {
    const score = estimate.standard[input];
    return score === undefined ? undefined : score - (before[input] ?? 0) + (after[input] ?? 0);
  });
  return { ...estimate, accuracy: shares, standard };
}

/** A score with no fresh answer in any of its subtests has no value. */
export function scoreOn(
  line: LineScoreDef,
  estimate: Estimate,
  scales: Scales,
  shift = 0,
): number | undefined {
  const { unanswered, standard } = estimate;
  const isGuess =
    unanswered.length > 0 &&
    feeds([line], scales).every(({ domain }) => unanswered.includes(domain));
  return isGuess ? undefined : lineScore(line, rounded(standard, shift));
}

export function shownAccuracy(domain: Domain, estimate: Estimate): number | undefined {
  return (estimate.measured ?? estimate.accuracy)[domain];
}

export function isEarlyRead(lines: LineScoreDef[], { thin }: Estimate, scales: Scales): boolean {
  return thin.length > 0 && feeds(lines, scales).some(({ domain }) => thin.includes(domain));
}

export function afqtRange(afqt: number, { band }: Estimate): { low: number; high: number } {
  return { low: Math.max(afqt - band, 1), high: Math.min(afqt + band, 99) };
}
