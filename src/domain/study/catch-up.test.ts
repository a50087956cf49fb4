import { bank } from '@/content/bank';

import {
  at,
  context,
  daysLater,
  drill,
  handIn,
  ids,
  latest,
  leaveOvernight,
  NOW,
  paidStudy,
  sitExam,
  TODAY,
} from '../../../test/study';
import { openStudy } from './catch-up';

const questions = bank.inDomain('AR').slice(0, 3);
const answered = (count) => drill(paidStudy(), questions, { count, right: (index) => index > 0 });

test.each([1, 2, 3])(
  'with only %i of 3 attempts saved, launch restores mistakes, streak and session',
  (count) => {
    const whole = answered(count);
    const sessions = [{ ...latest(answered(0)), id: latest(whole).id }];
    const killed = { ...paidStudy(), sessions, attempts: whole.attempts };
    expect(openStudy(killed, context(daysLater(1)))).toEqual(whole);
  },
);

test('a record that was saved whole opens unchanged', () => {
  const study = sitExam(answered(2), { count: 4 });
  expect(openStudy(study, context())).toEqual(study);
});

test('a submit that a kill cut short is finished, with no item graded twice', () => {
  const sitting = sitExam(paidStudy());
  const study = openStudy(
    { ...sitting, attempts: handIn(sitting).attempts.slice(0, 100) },
    context(),
  );
  expect(study.attempts.map(({ questionId }) => questionId)).toEqual(bank.form('A').questionIds);
  expect(latest(study)).toMatchObject({ status: 'submitted', scoreCorrect: 135 });
});

test('an exam choice earns its day though the profile was not saved', () => {
  const killed = { ...sitExam(paidStudy(), { count: 1 }), profile: paidStudy().profile };
  expect(openStudy(killed, context()).profile).toMatchObject({ streakCount: 1, lastStudyAt: NOW });
});

test('the blanks of an exam that submitted itself earn no day at a later launch', () => {
  const study = leaveOvernight(sitExam(paidStudy(), { count: 4, now: at(`${TODAY}T23:00`) }));
  expect(openStudy(study, context(daysLater(1))).profile.lastStudyDate).toBe(TODAY);
});

test('a session goes on at the same question when the bank has lost an earlier one', () => {
  const study = answered(1);
  const stored = { ...latest(study), questionIds: ['AR-gone', ...ids(questions)], currentIndex: 2 };
  expect(latest(openStudy({ ...study, sessions: [stored] }, context()))).toEqual(latest(study));
});

test('days studied before the clock was set back are not counted again at launch', () => {
  const study = [0, 1, 2, 3, 4, 1].reduce(
    (before, day) => drill(before, bank.inDomain('WK').slice(0, 1), { now: daysLater(day) }),
    paidStudy(),
  );
  expect(openStudy(study, context(daysLater(4))).profile.streakCount).toBe(5);
});
