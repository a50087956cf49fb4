import { bank } from '@/content/bank';

import { attemptsFor } from '../../../test/saved';
import { attempt, daysLater, everyDomain, TODAY } from '../../../test/study';
import { EMPTY_HISTORY, extendHistory, readinessTrend } from './history';
import { accuracy, tally } from './readiness';

const AR = bank.inDomain('AR');
const [question] = AR;
const historyOf = (attempts) => extendHistory(EMPTY_HISTORY, attempts, bank);

describe('accuracy', () => {
  test('is correct ÷ attempts in the domain, repeats and blanks included', () => {
    const { byDomain } = historyOf(
      [false, true, true, true, null].map((right) => attempt(question, right)),
    );
    expect(accuracy(tally(byDomain.AR))).toBe(0.6);
    expect(accuracy(tally(byDomain.MK))).toBeUndefined();
  });

  test.each(['byDomain', 'fresh'])(
    '%s counts the last 50 in the log, whatever the clock said',
    (kind) => {
      const attempts = AR.slice(0, 60).map((each, index) =>
        attempt(each, index > 10, daysLater(-index)),
      );
      const history = historyOf([attempt(bank.inDomain('MK')[0], true), ...attempts]);
      expect(tally(history[kind].AR)).toEqual({ correct: 49, total: 50 });
      expect(history[kind].MK).toEqual([true]);
    },
  );

  test('trusts the stored grade, and skips a question that the bank has lost', () => {
    const history = historyOf([
      { ...attempt(question, false), correct: true },
      { ...attempt(question, false), questionId: 'AR-gone' },
    ]);
    expect(history.byDomain).toEqual({ AR: [true] });
  });
});

describe('fresh answers', () => {
  test.each([
    ['a repeat on the same day is not fresh', [0, 0], 1],
    ['a repeat after 30 days is not fresh', [0, 30], 1],
    ['a repeat after 31 days is fresh', [0, 31], 2],
    ['every repeat restarts the 30 days', [0, 20, 40], 1],
  ])('%s', (_, days, count) => {
    const { fresh } = historyOf(days.map((day) => attempt(question, true, daysLater(day))));
    expect(fresh.AR).toHaveLength(count);
  });

  test('a blank is no answer, and leaves the question fresh', () => {
    expect(historyOf([attempt(question, null), attempt(question, true)]).fresh).toEqual({
      AR: [true],
    });
  });
});

test('the calendar counts choices on their local day, and no blanks', () => {
  const { answersByDay } = historyOf([
    attempt(question, true),
    attempt(question, false, '2027-01-06T03:00:00.000Z'),
    attempt(question, null, daysLater(2)),
  ]);
  expect(answersByDay).toEqual({ [TODAY]: 2 });
});

describe('over several days', () => {
  const earlier = attemptsFor(everyDomain([5, 5]), Date.parse(daysLater(-3)));
  const later = attemptsFor(everyDomain([0, 5]), Date.parse(daysLater(-1)));
  const whole = historyOf([...earlier, ...later]);

  test('the trend has no value before the first study, and holds over a day off', () => {
    expect(readinessTrend(whole, TODAY, 5)).toEqual(
      [undefined, 100, 100, 50, 50].map((readiness, index) => ({
        day: `2027-01-0${index + 1}`,
        readiness,
      })),
    );
  });

  test('answer by answer gives the same history as all at once, and leaves the old one alone', () => {
    const before = historyOf(earlier);
    expect(later.reduce((history, each) => extendHistory(history, [each], bank), before)).toEqual(
      whole,
    );
    expect(before).toEqual(historyOf(earlier));
  });
});
