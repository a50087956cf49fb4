import { sumBy } from '@/lib/lists';
import { DOMAINS, type Blueprint, type Domain } from '@/types/content';
import type { History, Tally } from '@/types/study';

import { round } from '../round';

/** Readiness and the estimates open at this many attempts. */
export const MIN_ATTEMPTS = 20;
export const MIN_ATTEMPTS_PER_DOMAIN = 5;

export function tally(results: boolean[] = []): Tally {
  return { correct: results.filter(Boolean).length, total: results.length };
}

export function accuracy({ correct, total }: Tally): number | undefined {
  return total === 0 ? undefined : correct / total;
}

/** A thinly practiced domain does not count, so that gaps show. */
export function countedDomains({ byDomain }: Pick<History, 'byDomain'>): Domain[] {
  return DOMAINS.filter((domain) => tally(byDomain[domain]).total >= MIN_ATTEMPTS_PER_DOMAIN);
}

export function readiness(
  history: Pick<History, 'total' | 'byDomain'>,
  blueprint: Blueprint,
): number | undefined {
  if (history.total < MIN_ATTEMPTS) return undefined;
  const share = sumBy(
    countedDomains(history),
    (domain) => blueprint[domain].weight * (accuracy(tally(history.byDomain[domain])) ?? 0),
  );
  return round(share * 100);
}
