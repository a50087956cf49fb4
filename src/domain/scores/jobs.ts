import { sortBy } from '@/lib/lists';
import type { Branch, Job, Requirement, Route, Scales } from '@/types/scores';

import type { Judge, Verdict } from './verdict';

/** What most branches ask, for a user who has not picked one. */
const COMMON_MIN_AFQT = { diploma: 31, ged: 50 };

export function afqtFloor(
  branch: Branch | undefined,
  hasGed: boolean | undefined,
  scales: Scales,
): Requirement {
  const { diploma, ged } = branch?.minAfqt ?? COMMON_MIN_AFQT;
  return { line: scales.afqt, min: hasGed ? ged : diploma };
}

/** Every way into a job also needs the branch's AFQT minimum. */
export function routesTo(job: Job, floor: Requirement): Route[] {
  const afqt = { ...floor, min: Math.max(floor.min, job.minAfqt ?? 0) };
  return job.routes.map((route) => [...route, afqt]);
}

/** The PSM mixes the ASVAB with a personality test, so practice cannot estimate it. */
export function needsPsm({ alsoNeeds }: Job): boolean {
  return alsoNeeds.some((need) => need.startsWith('PSM'));
}

export interface JobStanding {
  job: Job;
  /** Missing until there is an estimate. */
  verdict?: Verdict;
}

export function jobStandings(
  { jobs }: Branch,
  floor: Requirement,
  judge: Judge | undefined,
): JobStanding[] {
  return jobs.map((job) => ({ job, verdict: judge?.(routesTo(job, floor)) }));
}

const REACH_TESTS = {
  all: (): boolean => true,
  open: ({ verdict }: JobStanding): boolean => verdict?.status === 'meets',
  close: ({ verdict }: JobStanding): boolean => verdict?.close === true,
  short: ({ verdict }: JobStanding): boolean => verdict?.status === 'short',
};
export type Reach = keyof typeof REACH_TESTS;

export function withinReach(standings: JobStanding[], reach: Reach): JobStanding[] {
  return standings.filter(REACH_TESTS[reach]);
}

/** Every typed word must appear in the code or title. The job with exactly that code comes first. */
export function searchJobs(standings: JobStanding[], typed: string): JobStanding[] {
  const plain = (text: string): string => text.toLowerCase().replace(/['’.,()/-]/g, '');
  const words = plain(typed).split(/\s+/);
  const found = standings.filter(({ job }) =>
    words.every((word) => plain(`${job.code} ${job.title}`).includes(word)),
  );
  return sortBy(found, ({ job }) => Number(plain(job.code) !== words.join('')));
}
