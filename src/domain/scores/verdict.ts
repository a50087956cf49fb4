import { sortBy } from '@/lib/lists';
import type { LineScoreDef, Requirement, Route, Scales } from '@/types/scores';

import { scoreOn, type Estimate } from './estimate';
import { rounded, standardPointsShort } from './line-score';

/** A verdict is a close call when moving every input by this many standard points flips it. */
const CLOSE_CALL_POINTS = 2;

export interface Check extends Requirement {
  score: number | undefined;
  shortBy: number;
}

export interface Verdict {
  status: 'meets' | 'short' | 'unknown';
  close: boolean;
  /** The nearest route. */
  checks: Check[];
}

export type Judge = (routes: Route[]) => Verdict;

function statusOf(checks: Check[]): Verdict['status'] {
  if (checks.some(({ shortBy }) => shortBy > 0)) return 'short';
  return checks.some(({ score }) => score === undefined) ? 'unknown' : 'meets';
}

/** Hundreds of jobs share a few lines, so each line is scored once. */
function routeChecker(
  estimate: Estimate,
  scales: Scales,
  shift: number,
): (route: Route) => Check[] {
  const scores = new Map<LineScoreDef, number | undefined>();
  return (route) =>
    route.map(({ line, min }) => {
      if (!scores.has(line)) scores.set(line, scoreOn(line, estimate, scales, shift));
      const score = scores.get(line);
      return { line, min, score, shortBy: Math.max(min - (score ?? min), 0) };
    });
}

export function judgeBy(estimate: Estimate, scales: Scales): Judge {
  const standard = rounded(estimate.standard);
  const check = routeChecker(estimate, scales, 0);
  const checkLower = routeChecker(estimate, scales, -CLOSE_CALL_POINTS);
  const checkHigher = routeChecker(estimate, scales, CLOSE_CALL_POINTS);

  const distance = (checks: Check[]): number => {
    const status = statusOf(checks);
    if (status !== 'short') return status === 'meets' ? -2 : -1;
    return Math.max(
      ...checks.map((each) => (each.shortBy > 0 ? standardPointsShort(each, standard) : 0)),
    );
  };

  return (routes) => {
    const [checks = []] = sortBy(routes.map(check), distance);
    const status = statusOf(checks);
    const meets = status === 'meets';
    const meetsIfMoved = routes
      .map(meets ? checkLower : checkHigher)
      .some((moved) => statusOf(moved) === 'meets');
    return { status, checks, close: meets !== meetsIfMoved };
  };
}

/** The lines to work on: those that fall short, or all of them when none does. */
export function linesThatMatter({ checks, status }: Verdict): LineScoreDef[] {
  return checks.filter(({ shortBy }) => status !== 'short' || shortBy > 0).map(({ line }) => line);
}
