import { millisecondsInDay } from 'date-fns/constants';

import type { Bank } from '@/types/content';
import type { Attempt, Day, History, Results } from '@/types/study';

import { dayOf, shiftDay } from './days';
import { MIN_ATTEMPTS, readiness } from './readiness';

export const LATEST_COUNTED = 50;

/** A question answered within this many days may be remembered rather than solved. */
export const FRESH_AFTER_DAYS = 30;

export const EMPTY_HISTORY: History = {
  total: 0,
  byDomain: {},
  byTopic: {},
  fresh: {},
  seen: new Map(),
  answersByDay: {},
  readinessByDay: {},
};

function copy<Name extends string>(results: Results<Name>): Results<Name> {
  const copied: Results<Name> = {};
  for (const name in results) copied[name] = results[name]?.slice();
  return copied;
}

function push<Name extends string>(results: Results<Name>, name: Name, correct: boolean): void {
  const latest = (results[name] ??= []);
  if (latest.push(correct) > LATEST_COUNTED) latest.shift();
}

/** Folds attempts, in log order, into a history. The cost does not grow with what came before. */
export function extendHistory(before: History, attempts: Attempt[], bank: Bank): History {
  const seen = new Map(before.seen);
  const history: History = {
    ...before,
    seen,
    byDomain: copy(before.byDomain),
    byTopic: copy(before.byTopic),
    fresh: copy(before.fresh),
    answersByDay: { ...before.answersByDay },
    readinessByDay: { ...before.readinessByDay },
  };

  const count = ({ questionId, chosenIndex, correct, answeredAt }: Attempt): void => {
    const question = bank.find(questionId);
    if (!question) return;
    history.total += 1;
    push(history.byDomain, question.domain, correct);
    if (chosenIndex === null) return;
    push(history.byTopic, question.topic, correct);
    const time = Date.parse(answeredAt);
    const sinceLast = time - (seen.get(questionId)?.time ?? -Infinity);
    if (sinceLast > FRESH_AFTER_DAYS * millisecondsInDay)
      push(history.fresh, question.domain, correct);
    seen.set(questionId, { order: history.total, time, chosenIndex });
  };

  const days = attempts.map(({ answeredAt }) => dayOf(answeredAt));
  attempts.forEach((attempt, index) => {
    count(attempt);
    const day = days[index] ?? '';
    if (attempt.chosenIndex !== null)
      history.answersByDay[day] = (history.answersByDay[day] ?? 0) + 1;
    if (day !== days[index + 1]) history.readinessByDay[day] = readiness(history, bank.blueprint);
    const { sessionId } = attempt;
    if (history.total >= MIN_ATTEMPTS && sessionId === (history.start?.sessionId ?? sessionId))
      history.start = { sessionId, fresh: copy(history.fresh) };
  });
  return history;
}

export interface TrendPoint {
  day: Day;
  readiness: number | undefined;
}

/** Readiness at the end of each of the last `length` days. A day off keeps the day before's. */
export function readinessTrend(
  { readinessByDay }: History,
  today: Day,
  length: number,
): TrendPoint[] {
  const studied = Object.keys(readinessByDay).sort();
  return Array.from({ length }, (_, index) => {
    const day = shiftDay(today, index + 1 - length);
    return { day, readiness: readinessByDay[studied.findLast((other) => other <= day) ?? day] };
  });
}
