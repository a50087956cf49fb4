import type { Branch, Job, Requirement, Route, Scales } from '@/types/scores';
import type { Profile } from '@/types/study';

import { afqtFloor, routesTo } from '../scores/jobs';

export type Goal = { routes: Route[] } & (
  { kind: 'job'; job: Job } | { kind: 'score' | 'minimum'; requirement: Requirement }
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
  if (scoreGoal && line) {
    const requirement = { line, min: scoreGoal.min };
    return { kind: 'score', requirement, routes: [[requirement]] };
  }
  const floor = afqtFloor(branch, hasGed, scales);
  const job = targetJob(profile, branch);
  return job
    ? { kind: 'job', job, routes: routesTo(job, floor) }
    : { kind: 'minimum', requirement: floor, routes: [[floor]] };
}
