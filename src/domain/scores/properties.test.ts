import * as fc from 'fast-check';

import { bank } from '@/content/bank';
import { getBranch } from '@/content/branches';
import { scales } from '@/content/scales';
import { unique } from '@/lib/lists';
import { DOMAINS } from '@/types/content';
import { BRANCH_IDS } from '@/types/scores';

import {
  attempt,
  daysLater,
  everyDomain,
  handIn,
  leaveOvernight,
  paidStudy,
  sitExam,
  takeExam,
} from '../../../test/study';
import { readiness } from '../study/readiness';
import { afqtRange, scoreOn } from './estimate';
import { afqtFloor, jobStandings, withinReach } from './jobs';
import { lineScore, rounded } from './line-score';
import { scoreSources } from './sources';
import { withDerived } from './standard';
import { judgeBy } from './verdict';

fc.configureGlobal({ seed: 1310, numRuns: 60 });

const CURVE_ENDS = [20, 74];
const branches = BRANCH_IDS.map(getBranch);
const lines = unique([scales.afqt, ...branches.flatMap((branch) => branch.lines)]);

// A small pool over 90 days, so that repeats occur both within the 30 days and beyond them.
const anyRow = fc.record({
  question: fc.constantFrom(...DOMAINS.flatMap((domain) => bank.inDomain(domain).slice(0, 15))),
  right: fc.constantFrom(true, true, true, true, false, null),
  day: fc.integer({ min: -90, max: 0 }),
});
const anyLog = (minLength) => fc.array(anyRow, { minLength, maxLength: 250, size: 'max' });
const anyMarks = fc.array(fc.constantFrom(true, true, false), { minLength: 135, maxLength: 135 });

const studyOf = (log) =>
  paidStudy({
    attempts: log.map(({ question, right, day }) => attempt(question, right, daysLater(day))),
  });

function standing(study) {
  const [{ estimate }] = scoreSources(study, bank, scales).sources;
  const judge = judgeBy(estimate, scales);
  const jobs = branches.flatMap((branch) =>
    jobStandings(branch, afqtFloor(branch, false, scales), judge),
  );
  return {
    readiness: readiness(study.history, bank.blueprint),
    scores: lines.map((line) => scoreOn(line, estimate, scales) ?? 0),
    open: withinReach(jobs, 'open').map(({ job }) => job),
  };
}

/** `studyWith` builds one history twice: with a certain answer wrong, and with it right. */
function expectNoLoss(studyWith) {
  const [before, after] = [false, true].map(studyWith).map(standing);
  expect(after.readiness).toBeGreaterThanOrEqual(before.readiness);
  expect(lines.filter((_, index) => !(after.scores[index] >= before.scores[index]))).toEqual([]);
  expect(before.open.filter((job) => !after.open.includes(job))).toEqual([]);
}

function expectWithin(value, min, max) {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

test('turning a wrong practice answer right never lowers a score or closes a job', () => {
  fc.assert(
    fc.property(anyLog(20), fc.nat(), (log, place) =>
      expectNoLoss((right) =>
        studyOf(log.map((row, index) => (index === place % log.length ? { ...row, right } : row))),
      ),
    ),
  );
});

test('turning a wrong exam answer right never lowers a score or closes a job', () => {
  fc.assert(
    fc.property(anyMarks, fc.nat(134), (marks, place) =>
      expectNoLoss((right) =>
        takeExam(paidStudy(), { right: (index) => (index === place ? right : marks[index]) }),
      ),
    ),
  );
});

test('no history gives NaN or a value off its scale', () => {
  const leaveRunning = (study) => study;
  const anyEnding = fc.constantFrom(leaveRunning, handIn, leaveOvernight);
  const examples = [
    [[], [], 0, leaveOvernight],
    [[], [], 0, handIn],
    [[], Array(135).fill(true), 135, handIn],
  ];
  const onScale = fc.property(
    anyLog(0),
    anyMarks,
    fc.nat(135),
    anyEnding,
    (log, marks, count, end) => {
      const study = end(sitExam(studyOf(log), { count, right: (index) => marks[index] }));
      expectWithin(readiness(study.history, bank.blueprint) ?? 0, 0, 100);
      for (const { estimate } of scoreSources(study, bank, scales).sources) {
        for (const domain of DOMAINS) {
          expectWithin(estimate.accuracy[domain], 0, 1);
          expectWithin(estimate.standard[domain], ...CURVE_ENDS);
        }
        for (const line of lines) {
          const [min, max] = CURVE_ENDS.map((end) =>
            lineScore(line, rounded(withDerived(everyDomain(end), scales))),
          );
          expectWithin(scoreOn(line, estimate, scales) ?? min, min, max);
        }
        const afqt = scoreOn(scales.afqt, estimate, scales) ?? 1;
        const { low, high } = afqtRange(afqt, estimate);
        expectWithin(low, 1, afqt);
        expectWithin(high, afqt, 99);
      }
    },
  );
  fc.assert(onScale, { examples });
});
