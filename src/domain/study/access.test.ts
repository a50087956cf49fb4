import { bank } from '@/content/bank';
import { DOMAINS } from '@/types/content';

import {
  at,
  attempt,
  daysLater,
  drill,
  freeStudy,
  handIn,
  ids,
  NOW,
  paidStudy,
  play,
  sitExam,
  TODAY,
} from '../../../test/study';
import { canStartQuiz, listed, resumable, servable, stockOf } from './access';
import { toggleBookmark } from './bookmarks';

const all = DOMAINS.flatMap(bank.inDomain);
const free = all.filter((question) => question.free);
const paid = all.find((question) => !question.free);

describe('locking', () => {
  test('without the unlock, only the 40 free questions are served', () => {
    expect(servable(all, freeStudy())).toEqual(free);
    expect(free).toHaveLength(40);
  });

  test('the unlock opens all 1,310 questions', () => {
    expect(servable(all, paidStudy())).toHaveLength(1310);
  });

  test.each(['mistakes', 'bookmarks'])('locked questions stay out of %s', (list) => {
    const both = [free[0], paid];
    const rows = {
      attempts: both.map((question) => attempt(question, false)),
      bookmarks: both.map(({ id }) => ({ questionId: id, createdAt: NOW })),
    };
    expect(listed(list, freeStudy(rows), bank)).toEqual([free[0]]);
    expect(listed(list, paidStudy(rows), bank)).toEqual(both);
  });

  test('the stock counts each open question once, and says how many are locked', () => {
    const rows = { attempts: [free[0], free[0], paid].map((question) => attempt(question, true)) };
    expect(stockOf(all, freeStudy(rows))).toEqual({ available: 40, answered: 1, locked: 1270 });
    expect(stockOf(all, paidStudy(rows))).toEqual({ available: 1310, answered: 2, locked: 0 });
  });
});

describe('the daily quiz', () => {
  const start = (study, mode, now = NOW) =>
    play(study, { mode, questionIds: ids(free) }, { count: 0, now });

  test.each(['00:05', '23:55'])(
    'starting the free quiz at %s spends that local day only',
    (time) => {
      const { profile } = start(freeStudy(), 'quiz', at(`${TODAY}T${time}`));
      expect(canStartQuiz(profile, TODAY)).toBe(false);
      expect(canStartQuiz(profile, '2027-01-06')).toBe(true);
    },
  );

  test('a drill does not spend the day', () => {
    expect(canStartQuiz(start(freeStudy(), 'drill').profile, TODAY)).toBe(true);
  });

  test('the unlock lifts the daily limit', () => {
    expect(canStartQuiz(start(paidStudy(), 'quiz').profile, TODAY)).toBe(true);
  });
});

describe('an exam in progress', () => {
  const form = bank.findAll(bank.form('A').questionIds);
  const resumableModes = (study) => resumable(study, bank).map(({ mode }) => mode);

  test('its questions are not served until it ends', () => {
    const study = sitExam(paidStudy(), { count: 0 });
    expect(servable(form, study)).toEqual([]);
    expect(servable(form, handIn(study))).toHaveLength(135);
  });

  test('an unfinished drill that shares a question with it waits for its end', () => {
    const study = sitExam(drill(paidStudy(), form.slice(0, 2), { count: 1 }), { count: 0 });
    expect(resumableModes(study)).toEqual(['exam']);
    expect(resumableModes(handIn(study))).toEqual(['drill']);
  });

  test('any other unfinished session can be resumed, newest first', () => {
    const outside = all.find((question) => !form.includes(question));
    const study = sitExam(drill(paidStudy(), [form[0], outside], { count: 1 }), { count: 0 });
    expect(resumableModes(study)).toEqual(['exam', 'drill']);
  });
});

describe('the saved lists', () => {
  test('a bookmark goes on with one tap and off with the next', () => {
    const two = toggleBookmark(toggleBookmark([], 'a', NOW), 'b', NOW);
    expect(two).toHaveLength(2);
    expect(toggleBookmark(two, 'a', NOW)).toEqual([{ questionId: 'b', createdAt: NOW }]);
  });

  test('a mistake that is missed again goes to the back', () => {
    const [first, second] = free;
    const attempts = [first, second, first].map((question, day) =>
      attempt(question, false, daysLater(day - 3)),
    );
    expect(listed('mistakes', freeStudy({ attempts }), bank)).toEqual([second, first]);
  });

  test('a question that the bank has lost is skipped', () => {
    const bookmarks = ['AR-gone', paid.id].map((questionId) => ({ questionId, createdAt: NOW }));
    expect(listed('bookmarks', paidStudy({ bookmarks }), bank)).toEqual([paid]);
  });
});
