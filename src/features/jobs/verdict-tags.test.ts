import { getBranch } from '@/content/branches';
import { scales } from '@/content/scales';
import { afqtFloor, jobStandings, needsPsm } from '@/domain/scores/jobs';
import { judgeBy } from '@/domain/scores/verdict';

import { everyDomain, scored } from '../../../test/study';
import { needInWords } from './job-words';
import { verdictTags } from './verdict-tags';

function labelsFor(branchId, standardScore, isWanted) {
  const [branch, estimate] = [getBranch(branchId), scored(everyDomain(standardScore))];
  return jobStandings(branch, afqtFloor(branch, false, scales), judgeBy(estimate, scales))
    .filter(({ job }) => isWanted(job))
    .flatMap(({ job, verdict }) => verdictTags(verdict, estimate, job).map(({ label }) => label));
}

test('a job that needs a PSM score never shows a bare "meets"', () => {
  expect(new Set(labelsFor('air-force', 75, needsPsm))).toEqual(
    new Set(['meets ASVAB part, also needs PSM']),
  );
});

test('each shortfall is shown on its own scale', () => {
  expect(labelsFor('army', 50, ({ code }) => code === '17C')).toEqual([
    'GT short by 10',
    'ST short by 12',
  ]);
});

test('another test that a job needs is spelled out with its minimum', () => {
  expect(needInWords('DLAB 110')).toBe(
    'The DLAB, a test of how easily you learn languages (110 or more)',
  );
  expect(needInWords('Age 20 or over')).toBe('Age 20 or over');
});
