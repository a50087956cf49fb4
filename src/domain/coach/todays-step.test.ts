import { bank } from '@/content/bank';

import {
  at,
  daysLater,
  leaveOvernight,
  play,
  practiced,
  sitExam,
  takeExam,
  TODAY,
} from '../../../test/study';
import { shiftDay } from '../study/days';
import { todaysStep } from './todays-step';

const stepFor = (study, today = TODAY) =>
  todaysStep(study, [{ domain: 'MK', share: 1 }], today, bank);
const withMistakes = (count, profile) => practiced({ AR: [20 - count, 20] }, profile);
const testIn = (days, profile) => withMistakes(0, { examDate: shiftDay(TODAY, days), ...profile });
const TOPIC = { mode: 'drill', topic: 'context' };
const did = (study, plan, daysAgo, count) =>
  play(
    study,
    { ...plan, questionIds: [bank.inDomain('WK')[0].id] },
    { now: daysLater(-daysAgo), count },
  );

describe('at the start', () => {
  test('the step is the placement check until 20 attempts, then a topic behind the goal', () => {
    expect(stepFor(practiced({ AR: [19, 19] }))).toEqual({ kind: 'placement' });
    expect(stepFor(withMistakes(0))).toMatchObject({ kind: 'topic', domain: 'MK' });
  });

  test('real scores take the place of the placement check', () => {
    const scoreSheet = { date: '2026-12-01', scores: { MK: 40 } };
    expect(stepFor(practiced({}, { scoreSheet })).kind).toBe('topic');
  });
});

describe('one step a day', () => {
  test.each([TOPIC, { mode: 'placement' }, { mode: 'mistakes' }, { mode: 'rehearsal' }])(
    'finishing %j is the step until tomorrow',
    (plan) => {
      expect(stepFor(did(withMistakes(0), plan, 0)).kind).toBe('done');
      expect(stepFor(did(withMistakes(0), plan, 1)).kind).toBe('topic');
    },
  );

  test.each([
    ['a quiz', { mode: 'quiz' }, 1],
    ['a plain drill', { mode: 'drill' }, 1],
    ['an unfinished topic drill', TOPIC, 0],
  ])('%s is not the step', (_, plan, count) => {
    expect(stepFor(did(withMistakes(0), plan, 0, count)).kind).toBe('topic');
  });

  test('an exam that submitted itself after midnight is not the new day’s step', () => {
    const study = leaveOvernight(sitExam(withMistakes(0), { now: at(`${TODAY}T23:00`) }));
    expect(stepFor(study, '2027-01-06').kind).toBe('topic');
  });
});

describe('mistakes', () => {
  test('become the step once ten have piled up', () => {
    expect(stepFor(withMistakes(9)).kind).toBe('topic');
    expect(stepFor(withMistakes(10))).toEqual({ kind: 'mistakes', waiting: 10 });
  });

  test('take at most one step in three', () => {
    const reviewed = did(withMistakes(20), { mode: 'mistakes' }, 3);
    const oneLater = did(reviewed, TOPIC, 2);
    const kinds = [reviewed, oneLater, did(oneLater, TOPIC, 1)].map((study) => stepFor(study).kind);
    expect(kinds).toEqual(['topic', 'topic', 'mistakes']);
  });

  test('that are locked do not count', () => {
    expect(stepFor(withMistakes(20, { unlocked: false })).kind).toBe('topic');
  });
});

describe('near the test', () => {
  test.each([
    [15, 'topic'],
    [14, 'rehearsal'],
    [8, 'rehearsal'],
    [7, 'exam'],
    [2, 'exam'],
    [1, 'rehearsal'],
    [0, 'testDay'],
    [-1, 'topic'],
  ])('with %i days to go, the step is the %s', (days, kind) => {
    expect(stepFor(testIn(days)).kind).toBe(kind);
  });

  test('a rehearsal is due once a week', () => {
    expect(stepFor(did(testIn(10), { mode: 'rehearsal' }, 6)).kind).toBe('topic');
    expect(stepFor(did(testIn(10), { mode: 'rehearsal' }, 7))).toEqual({
      kind: 'rehearsal',
      daysLeft: 10,
    });
  });

  test('an exam within the week stands for both timed steps', () => {
    expect(stepFor(takeExam(testIn(5), { now: daysLater(-6) })).kind).toBe('topic');
  });

  test.each([
    [['A'], 'B'],
    [['A', 'B'], 'C'],
    [['A', 'B', 'C', 'A'], 'B'],
  ])('after forms %j, the exam is the least recently taken, %s', (taken, formId) => {
    const study = taken.reduce(
      (before, form) => takeExam(before, { formId: form, now: daysLater(-7) }),
      testIn(5),
    );
    expect(stepFor(study)).toEqual({ kind: 'exam', daysLeft: 5, formId });
  });

  test.each([
    ['without the unlock', testIn(5, { unlocked: false })],
    ['during an exam', sitExam(testIn(5), { count: 0 })],
  ])('no timed step is set %s', (_, study) => {
    expect(stepFor(study).kind).toBe('topic');
  });
});
