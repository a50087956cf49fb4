import { recordOf, sortBy, sumBy } from '@/lib/lists';
import type { Route, Scales } from '@/types/scores';

import { scoreOn, withGains, type Estimate, type Gains } from '../scores/estimate';
import { feeds, type Feed } from '../scores/line-score';
import { standardScore } from '../scores/standard';
import { judgeBy, linesThatMatter } from '../scores/verdict';

export type Path =
  { kind: 'reached' | 'unknown' | 'unreachable' } | { kind: 'gains'; gains: Gains };

const STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function gainsAlong(route: Route, estimate: Estimate, scales: Scales): Gains | undefined {
  const reaches = (gains: Gains): boolean => {
    const improved = withGains(estimate, gains, scales);
    return route.every(({ line, min }) => (scoreOn(line, improved, scales) ?? 0) >= min);
  };
  const levers = feeds(linesThatMatter(judgeBy(estimate, scales)([route])), scales);
  const domains = levers.map(({ domain }) => domain);
  const step = STEPS.find((size) => reaches(recordOf(domains, () => size)));
  if (step === undefined) return undefined;

  // A gain is worth more where it moves the score further, and comes easier where misses are many.
  const worth = ({ domain, share }: Feed): number => {
    const now = estimate.accuracy[domain] ?? 1;
    const points =
      standardScore(domain, now + step / 10, scales) - standardScore(domain, now, scales);
    return share * points * (1 - now);
  };
  const gains = recordOf(domains, () => step);
  for (const { domain } of sortBy(levers, worth)) {
    gains[domain] = [0, ...STEPS].find((size) => reaches({ ...gains, [domain]: size }));
  }
  return recordOf(domains, (domain) => gains[domain] || undefined);
}

/**
 * The smallest gain that reaches a goal: the fewest extra right answers in ten that would do if
 * gained everywhere, then cut back in every subtest that can spare some, least useful first.
 */
export function shortestPath(routes: Route[], estimate: Estimate, scales: Scales): Path {
  const { status, checks } = judgeBy(estimate, scales)(routes);
  if (status === 'meets') return { kind: 'reached' };
  if (checks.some(({ score }) => score === undefined)) return { kind: 'unknown' };
  const options = routes.flatMap((route) => gainsAlong(route, estimate, scales) ?? []);
  const byTotal = sortBy(options, (option) => sumBy(Object.values(option), Number));
  const [gains] = sortBy(byTotal, (option) => Math.max(...Object.values(option)));
  return gains ? { kind: 'gains', gains } : { kind: 'unreachable' };
}
