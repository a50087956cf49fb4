import type { Branch, Job, Route, Scales } from '@/types/scores';
import type { Profile } from '@/types/study';

import type { Estimate } from '../scores/estimate';
import { afqtFloor, routesTo } from '../scores/jobs';
import { feeds, type Feed } from '../scores/line-score';
import { judgeBy, linesThatMatter } from '../scores/verdict';
import { shortestPath } from './path';

export type Goal = { routes: Route[] } & (
  { kind: 'job'; job: Job } | { kind: 'score' | 'minimum'; job?: undefined }
);

export function targetJob({ targetJobCode }: Profile, branch: Branch | undefined): Job | undefined {
  return branch?.jobs.find(({ code }) => code === targetJobCode);
}

/** A score that the user named, or else the target job, or else the AFQT minimum. */
export function goalOf(profile: Profile, branch: Branch | undefined, scales: Scales): Goal {
  const { scoreGoal, hasGed } = profile;
  const line = [scales.afqt, ...(branch?.lines ?? [])].find(
    ({ code }) => code === scoreGoal?.lineCode,
  );
  if (scoreGoal && line) return { kind: 'score', routes: [[{ line, min: scoreGoal.min }]] };
  const floor = afqtFloor(branch, hasGed, scales);
  const job = targetJob(profile, branch);
  return job
    ? { kind: 'job', job, routes: routesTo(job, floor) }
    : { kind: 'minimum', routes: [[floor]] };
}

/** The subtests to work on for a goal, heaviest first: those on its path, when it has one. */
export function leversOf({ routes }: Goal, estimate: Estimate, scales: Scales): Feed[] {
  const all = feeds(linesThatMatter(judgeBy(estimate, scales)(routes)), scales);
  const path = shortestPath(routes, estimate, scales);
  const onPath = all.filter(({ domain }) => path.kind === 'gains' && path.gains[domain]);
  return onPath.length > 0 ? onPath : all;
}
