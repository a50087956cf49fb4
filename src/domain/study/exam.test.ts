import { bank } from '@/content/bank';

import {
  answer,
  at,
  context,
  daysLater,
  freeStudy,
  handIn,
  latest,
  leaveOvernight,
  minutesLater,
  NOW,
  paidStudy,
  sitExam,
  takeExam,
  TODAY,
} from '../../../test/study';
import { enforceDeadlines } from './catch-up';
import {
  answeredCount,
  bestScore,
  chooseInExam,
  isRetake,
  ranOutOfTime,
  secondsLeft,
  startExam,
} from './exam';
import { domainResults, itemResults } from './results';
import { abandoned, replaceSession } from './sessions';

const first = bank.find(bank.form('A').questionIds[0]);
const started = sitExam(paidStudy(), { count: 0 });
const choose = (study, right, now) =>
  chooseInExam(study, latest(study), answer(first, right), context(now));

describe('starting', () => {
  test('an exam has 135 questions and a deadline 207 minutes away', () => {
    expect(latest(started).questionIds).toHaveLength(135);
    expect(latest(started).deadlineAt).toBe(minutesLater(207));
  });

  test('the 207 minutes are real ones when the clocks change', () => {
    const study = sitExam(paidStudy(), { count: 0, now: at('2027-03-14T01:00') });
    expect(latest(study).deadlineAt).toBe('2027-03-14T05:27:00-04:00');
  });

  test.each([
    ['without the unlock', freeStudy()],
    ['while another is active', started],
  ])('no exam starts %s', (_, study) => {
    expect(startExam(study, 'B', context())).toBe(study);
  });
});

test.each([
  ['starts at 207:00', 0, 207],
  ['loses the ten minutes that the phone was locked', 10, 197],
  ['stops at zero', 500, 0],
  ['never shows more than 207:00 on a clock set back', -60, 207],
])('the timer %s', (_, passed, left) => {
  expect(secondsLeft(latest(started), 12_420, Date.parse(minutesLater(passed)))).toBe(left * 60);
});

describe('choosing', () => {
  test('a choice earns the day at once, but is no attempt or mistake yet', () => {
    const study = choose(started, false);
    expect(study).toMatchObject({ attempts: [], mistakes: [], profile: { streakCount: 1 } });
    expect(answeredCount(latest(study))).toBe(1);
  });

  test('a changed choice is graded once, at its own time, with the time of both visits', () => {
    const { attempts } = handIn(
      choose(choose(started, false), true, minutesLater(5)),
      minutesLater(9),
    );
    expect(attempts.filter(({ questionId }) => questionId === first.id)).toMatchObject([
      { correct: true, answeredAt: minutesLater(5), timeMs: 2000 },
    ]);
  });

  test('no choice counts from the deadline on', () => {
    expect(answeredCount(latest(choose(started, true, minutesLater(206.9))))).toBe(1);
    expect(choose(started, true, minutesLater(207))).toBe(started);
  });

  test('a discarded exam records nothing, also after its deadline', () => {
    const sitting = choose(started, false);
    const study = leaveOvernight(replaceSession(sitting, abandoned(latest(sitting))));
    expect(study).toMatchObject({
      attempts: [],
      mistakes: [],
      sessions: [{ status: 'abandoned', choices: undefined }],
    });
    expect(bestScore(study.sessions, 'A')).toBeUndefined();
  });
});

describe('submitting', () => {
  test('all right, and submitted at once after the last tap, is 135 of 135', () => {
    const exam = latest(takeExam(paidStudy()));
    expect(exam).toMatchObject({ status: 'submitted', scoreCorrect: 135, endedAt: NOW });
    expect(ranOutOfTime(exam)).toBe(false);
  });

  test('unanswered items count as wrong and become mistakes', () => {
    const study = takeExam(paidStudy(), { count: 5 });
    expect(latest(study).scoreCorrect).toBe(5);
    expect(study.attempts.slice(5)).toMatchObject(
      Array(130).fill({ chosenIndex: null, correct: false }),
    );
    expect(study.mistakes).toHaveLength(130);
  });

  test('an exam submits itself at the deadline and not before', () => {
    expect(enforceDeadlines(started, context(minutesLater(206.9)))).toBe(started);
    expect(latest(enforceDeadlines(started, context(minutesLater(207)))).status).toBe('submitted');
  });

  test('an exam left at question 5 overnight submits once, and the submit earns no day', () => {
    const study = leaveOvernight(sitExam(paidStudy(), { count: 4, now: at(`${TODAY}T23:00`) }));
    expect(latest(study)).toMatchObject({ scoreCorrect: 4, endedAt: at('2027-01-06T02:27') });
    expect(ranOutOfTime(latest(study))).toBe(true);
    expect(enforceDeadlines(study, context(daysLater(2))).attempts).toHaveLength(135);
    expect(study.profile).toMatchObject({ streakCount: 1, lastStudyDate: TODAY });
    expect(study.history.answersByDay).toEqual({ [TODAY]: 4 });
  });
});

describe('results', () => {
  const { sessions } = [
    ['A', 3],
    ['A', 9],
    ['B', 20],
    ['A', 6],
  ].reduce((study, [formId, count]) => takeExam(study, { formId, count }), paidStudy());

  test('a form’s best score is its most correct, not its latest', () => {
    expect(['A', 'B', 'C'].map((form) => bestScore(sessions, form))).toEqual([9, 20, undefined]);
  });

  test('every sitting of a form after its first is a retake', () => {
    expect(sessions.map((exam) => isRetake(exam, sessions))).toEqual([false, true, false, true]);
  });

  const study = takeExam(paidStudy(), { count: 2, right: (index) => index === 0 });
  const items = itemResults({ ...latest(study), flagged: [first.id] }, study.attempts, bank);

  test('the review tells right, wrong and blank apart, and keeps the flags', () => {
    expect(items.slice(0, 3)).toMatchObject([
      { number: 1, outcome: 'right', flagged: true, chosenIndex: first.correctIndex },
      { number: 2, outcome: 'wrong', flagged: false },
      { number: 3, outcome: 'blank', flagged: false },
    ]);
  });

  test('raw scores come by subtest, in the official order and counts', () => {
    const results = domainResults(items);
    expect(results.map(({ domain, total }) => `${domain} ${total}`).join(', ')).toBe(
      'GS 15, AR 15, WK 15, PC 10, MK 15, EI 15, AI 10, SI 10, MC 15, AO 15',
    );
    expect(results[0]).toMatchObject({ correct: 1, blank: 13, timeMs: 2000 });
  });
});
