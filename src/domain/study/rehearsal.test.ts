import { bank } from '@/content/bank';

import {
  answer,
  context,
  daysLater,
  draw,
  ids,
  latest,
  leaveOvernight,
  minutesLater,
  paidStudy,
  play,
} from '../../../test/study';
import { enforceDeadlines } from './catch-up';
import { currentPart, partsOf } from './parts';
import { answerPractice } from './practice';
import { startPart } from './rehearsal';
import { pickRehearsal } from './selection';
import { replaceSession } from './sessions';

const questions = pickRehearsal(['WK', 'PC'], draw(paidStudy()));
const ready = play(paidStudy(), { mode: 'rehearsal', questionIds: ids(questions) }, { count: 0 });
const startClock = (study, now) => replaceSession(study, startPart(latest(study), context(now)));
const running = startClock(ready);
const answerFirst = (count, now) =>
  questions
    .slice(0, count)
    .reduce(
      (study, question) => answerPractice(study, latest(study), answer(question), context(now)),
      running,
    );

test('each subtest is a part with its official count and minutes', () => {
  expect(partsOf(latest(ready), bank)).toEqual([
    { domain: 'WK', first: 0, count: 15, allowedSec: 9 * 60 },
    { domain: 'PC', first: 15, count: 10, allowedSec: 27 * 60 },
  ]);
});

test('no clock runs until the user starts the subtest', () => {
  expect(leaveOvernight(ready)).toBe(ready);
  expect(latest(running).deadlineAt).toBe(minutesLater(9));
});

test('neither an answer nor a second start moves the deadline', () => {
  expect(latest(startClock(answerFirst(14), minutesLater(5))).deadlineAt).toBe(minutesLater(9));
});

test('finishing a subtest stops its clock, and time left over is not carried on', () => {
  const between = answerFirst(15);
  expect(latest(between).deadlineAt).toBeUndefined();
  expect(latest(startClock(between, minutesLater(3))).deadlineAt).toBe(minutesLater(30));
});

test('no answer counts once the clock reaches zero', () => {
  expect(answerFirst(1, minutesLater(9)).attempts).toEqual([]);
});

test('running out of time skips the rest of that subtest only', () => {
  const study = leaveOvernight(answerFirst(2));
  expect(latest(study)).toMatchObject({
    status: 'active',
    currentIndex: 15,
    deadlineAt: undefined,
  });
  expect(currentPart(latest(study), bank).domain).toBe('PC');
  expect(study.attempts).toHaveLength(2);
  expect(study.mistakes).toEqual([]);
});

test('running out of time in the last subtest ends the rehearsal at its deadline', () => {
  const study = enforceDeadlines(startClock(answerFirst(15)), context(daysLater(3)));
  expect(latest(study)).toMatchObject({
    status: 'submitted',
    scoreCorrect: 15,
    endedAt: minutesLater(27),
  });
});
