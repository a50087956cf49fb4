import type { Branch, BranchId, Job, LineScoreDef } from '@/types/scores';

import facts from './data/branches.json';
import airForce from './jobs/air-force.json';
import army from './jobs/army.json';
import coastGuard from './jobs/coast-guard.json';
import marines from './jobs/marines.json';
import navy from './jobs/navy.json';
import spaceForce from './jobs/space-force.json';
import { publishedLines, sumLine } from './scales';

interface JobRow extends Pick<Job, 'code' | 'title' | 'field' | 'minAfqt'> {
  anyOf: { lineCode: string; min: number }[][];
  alsoNeeds?: string[];
  confidence: string;
}

const SERVICES: Record<BranchId, () => [{ asOf: string; jobs: JobRow[] }, LineScoreDef[]]> = {
  army: () => [army, publishedLines.army],
  navy: () => [navy, publishedLines.navy],
  'air-force': () => [airForce, publishedLines.airForce],
  marines: () => [marines, publishedLines.marines],
  'coast-guard': () => [coastGuard, []],
  'space-force': () => [spaceForce, publishedLines.airForce],
  'army-national-guard': () => [army, publishedLines.army],
  'air-national-guard': () => [airForce, publishedLines.airForce],
};

function readBranch(id: BranchId): Branch {
  const [table, published] = SERVICES[id]();
  const lines = new Map(published.map((line) => [line.code, line]));
  const lineFor = (code: string): LineScoreDef => {
    const line = lines.get(code) ?? sumLine(code);
    lines.set(code, line);
    return line;
  };
  const jobs = table.jobs.map(({ anyOf, alsoNeeds = [], confidence, ...job }) => ({
    ...job,
    alsoNeeds,
    routes: anyOf.map((route) =>
      route.map(({ lineCode, min }) => ({ line: lineFor(lineCode), min })),
    ),
    confirmed: confidence === 'official' || confidence === 'two-sources',
  }));
  return { id, ...facts.branches[id], jobs, lines: [...lines.values()], jobsAsOf: table.asOf };
}

const branches: Partial<Record<BranchId, Branch>> = {};

export function getBranch(id: BranchId): Branch {
  return (branches[id] ??= readBranch(id));
}

export function branchName(id: BranchId): string {
  return facts.branches[id].name;
}
