import { bank } from '@/content/bank';
import { getBranch } from '@/content/branches';
import { scales } from '@/content/scales';
import { BRANCH_IDS } from '@/types/scores';

import {
  drill,
  everyDomain,
  latest,
  leaveOvernight,
  paidStudy,
  practiced,
  sitExam,
  takeExam,
} from '../../../test/study';
import { listed } from '../study/access';
import { afqtRange, scoreOn } from './estimate';
import { afqtFloor, jobStandings, withinReach } from './jobs';
import { scoreSources, startingEstimate } from './sources';
import { judgeBy } from './verdict';

const sourcesOf = (study) => scoreSources(study, bank, scales);
const kinds = (study) => sourcesOf(study).sources.map(({ kind }) => kind);
const shown = (study) => sourcesOf(study).sources[0];
const afqtOf = (estimate) => scoreOn(scales.afqt, estimate, scales);
const scoreSheet = { date: '2026-12-01', scores: { VE: 54, AR: 50, MK: 48 } };

describe('practice', () => {
  test('estimates open at 20 attempts', () => {
    expect(kinds(practiced({ AR: [9, 19] }))).toEqual([]);
    expect(shown(practiced({ AR: [9, 20] }))).toMatchObject({ kind: 'practice', questions: 20 });
  });

  test('after half of 200 right, clearing the Mistakes list does not move the estimate', () => {
    const before = practiced(everyDomain([10, 20]));
    const after = drill(before, listed('mistakes', before, bank));
    expect([before.mistakes.length, after.mistakes.length]).toEqual([100, 0]);
    expect(afqtOf(shown(after).estimate)).toBe(17);
    expect(shown(after)).toEqual(shown(before));
  });
});

describe('an exam', () => {
  test('with all 135 right is AFQT 99, with a range of ±3', () => {
    const { estimate } = shown(takeExam(paidStudy()));
    expect(afqtOf(estimate)).toBe(99);
    expect(afqtRange(99, estimate)).toEqual({ low: 96, high: 99 });
  });

  test.each([
    ['nothing', () => false],
    ['a quarter', (index) => index % 4 === 0],
  ])('with %s right is an AFQT under 10 and meets no job', (_, right) => {
    const { estimate } = shown(takeExam(paidStudy(), { right }));
    const standings = BRANCH_IDS.map(getBranch).flatMap((branch) =>
      jobStandings(branch, afqtFloor(branch, false, scales), judgeBy(estimate, scales)),
    );
    expect(afqtOf(estimate)).toBeLessThan(10);
    expect(withinReach(standings, 'short')).toHaveLength(standings.length);
  });

  test('is scored as correct ÷ items, with blanks wrong and nothing filled up', () => {
    const { estimate } = shown(takeExam(paidStudy(), { count: 18 }));
    expect(estimate).toMatchObject({ accuracy: { GS: 1, AR: 0.2, WK: 0 }, thin: [] });
  });

  test('that is the most recent counts, even if lower', () => {
    const study = takeExam(takeExam(paidStudy()), { formId: 'B', right: () => false });
    expect(shown(study).exam.formId).toBe('B');
  });

  test.each([
    [19, ['exam']],
    [20, ['exam', 'practice']],
  ])('followed by %i practice answers offers %j', (count, expected) => {
    expect(kinds(drill(takeExam(paidStudy()), bank.inDomain('AR'), { count }))).toEqual(expected);
  });

  test('whose answers could not all be read is not scored', () => {
    const { sessions, attempts } = takeExam(paidStudy());
    expect(kinds(paidStudy({ sessions, attempts: attempts.slice(100) }))).toEqual(['practice']);
  });
});

describe('an exam that ran out of time', () => {
  const timedOut = (study, count) => leaveOvernight(sitExam(study, { formId: 'B', count }));

  test.each([4, 67])('with %i of 135 answered is passed over for the one before', (count) => {
    const study = timedOut(takeExam(paidStudy()), count);
    expect(shown(study).exam.formId).toBe('A');
    expect(sourcesOf(study).passedOver).toBe(latest(study));
  });

  test('with 68 of 135 answered counts', () => {
    expect(sourcesOf(timedOut(paidStudy(), 68))).toMatchObject({
      sources: [{ kind: 'exam' }],
      passedOver: undefined,
    });
  });

  test('does not drag down the practice estimate with its blanks', () => {
    const before = practiced(everyDomain([7, 10]));
    expect(shown(timedOut(before, 0))).toEqual(shown(before));
  });

  test('is no longer mentioned once a later exam counts', () => {
    expect(sourcesOf(takeExam(timedOut(paidStudy(), 4))).passedOver).toBeUndefined();
  });
});

describe('a real score sheet', () => {
  test.each([
    ['needs no practice', {}, ['sheet']],
    ['comes before an early read', everyDomain([1, 2]), ['sheet', 'practice']],
    ['gives way to a full read', everyDomain([5, 10]), ['practice', 'sheet']],
  ])('%s', (_, tallies, expected) => {
    expect(kinds(practiced(tallies, { scoreSheet }))).toEqual(expected);
  });

  test('gives way to an exam', () => {
    expect(kinds(takeExam(paidStudy({}, { scoreSheet })))).toEqual(['exam', 'sheet']);
  });

  test('that gives no AFQT comes last', () => {
    const partial = { scoreSheet: { ...scoreSheet, scores: { GS: 50 } } };
    expect(kinds(practiced(everyDomain([1, 2]), partial))).toEqual(['practice', 'sheet']);
  });
});

test('the starting point is the real scores, or else the first estimate', () => {
  const start = (profile) =>
    startingEstimate(
      drill(practiced(everyDomain([1, 2]), profile), bank.inDomain('AR'), { count: 30 }),
      scales,
    );
  expect(afqtOf(start({ scoreSheet }))).toBe(54);
  expect(afqtOf(start({}))).toBe(17);
  expect(startingEstimate(practiced({ AR: [9, 19] }), scales)).toBeUndefined();
});

test('when an exam comes first, the starting point is the whole exam and not its first 20 items', () => {
  const study = takeExam(paidStudy(), { right: (index) => index < 20 || index % 2 === 0 });
  expect(afqtOf(startingEstimate(study, scales))).toBe(afqtOf(shown(study).estimate));
});
