import { at } from '../../../test/study';
import { NEW_PROFILE } from './profile';
import { currentStreak, earnDay } from './streak';

const studied = (times) => times.reduce(earnDay, NEW_PROFILE);
const streakAfter = (times) => currentStreak(studied(times), times.at(-1));
const inNewYork = (times) => times.map((time) => at(`2027-${time}`));

test('acceptance 10: studying on days 1, 2 and 4 leaves a streak of 1', () => {
  const days = inNewYork(['01-01T12:00', '01-02T12:00', '01-04T12:00']);
  expect(streakAfter(days.slice(0, 2))).toBe(2);
  expect(streakAfter(days)).toBe(1);
});

test.each([
  ['a day counts once', ['01-01T00:01', '01-01T23:59'], 1],
  ['two minutes across midnight are two days', ['01-31T23:59', '02-01T00:01'], 2],
  ['almost 48 hours can still be consecutive days', ['01-01T00:01', '01-02T23:59'], 2],
  ['just over 24 hours can skip a day', ['01-01T23:59', '01-03T00:01'], 1],
  [
    'the 25-hour day in fall counts once',
    ['11-06T23:30', '11-07T00:10', '11-07T23:50', '11-08T00:10'],
    3,
  ],
  ['the 23-hour day in spring counts', ['03-13T23:30', '03-14T23:30', '03-15T00:10'], 3],
  ['skipping the 25-hour day restarts the streak', ['11-06T23:30', '11-08T00:10'], 1],
  [
    'skipping the 23-hour day after a late night restarts the streak',
    ['03-13T23:30', '03-15T12:00'],
    1,
  ],
  [
    'skipping the 23-hour day until just past midnight restarts the streak',
    ['03-13T12:00', '03-15T00:10'],
    1,
  ],
])('%s', (_, times, streak) => {
  expect(streakAfter(inNewYork(times))).toBe(streak);
});

test.each([
  ['01-02T23:59', 2],
  ['01-03T23:59', 2],
  ['01-04T00:00', 0],
])('after study on January 1 and 2, the streak at %s shows %i', (now, shown) => {
  const profile = studied(inNewYork(['01-01T12:00', '01-02T12:00']));
  expect(currentStreak(profile, at(`2027-${now}`))).toBe(shown);
});

test('a new user has a streak of 0', () => {
  expect(currentStreak(NEW_PROFILE, at('2027-01-01T12:00'))).toBe(0);
});

test('a profile with only a last study date goes on from it', () => {
  const profile = { ...NEW_PROFILE, streakCount: 4, lastStudyDate: '2026-12-31' };
  expect(earnDay(profile, at('2027-01-01T12:00')).streakCount).toBe(5);
  expect(earnDay(profile, at('2027-01-02T12:00')).streakCount).toBe(1);
});

test('times stored in UTC follow the local calendar', () => {
  // In New York, the evening of January 1 and noon on January 3.
  expect(streakAfter(['2027-01-02T02:00:00.000Z', '2027-01-03T17:00:00.000Z'])).toBe(1);
});

describe('travel', () => {
  const zone = (offset) => (time) => `2027-01-${time}:00${offset}`;
  const [honolulu, newYork, sydney] = ['-10:00', '-05:00', '+11:00'].map(zone);

  test.each([
    [
      'a date lost over the date line does not break the streak',
      [newYork('04T20:00'), newYork('05T18:00'), sydney('07T09:00')],
      3,
    ],
    [
      'a night flight home does not break the streak',
      [honolulu('05T20:00'), newYork('07T08:00')],
      2,
    ],
    [
      'a step back to yesterday keeps the streak',
      [sydney('05T09:00'), sydney('06T08:00'), honolulu('05T21:00')],
      2,
    ],
    [
      'a day lived twice counts once',
      [sydney('06T08:00'), honolulu('05T21:00'), honolulu('06T12:00'), honolulu('07T12:00')],
      2,
    ],
    [
      'a day missed in both places restarts the streak',
      [newYork('04T20:00'), newYork('05T18:00'), sydney('08T20:00')],
      1,
    ],
  ])('%s', (_, times, streak) => {
    expect(streakAfter(times)).toBe(streak);
  });

  test('after a clock that ran months ahead is corrected, the streak grows again', () => {
    expect(streakAfter(inNewYork(['06-01T12:00', '01-05T12:00', '01-06T12:00']))).toBe(2);
  });
});
