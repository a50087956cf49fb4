import { at, TODAY } from '../../../test/study';
import { countdown, dayOf, examDateError, shiftDay, timestamp } from './days';

test.each([
  ['asks for a date when none is set', '2027-01-05T12:00', undefined, { kind: 'unset' }],
  ['is the exam date minus today', '2027-01-05T12:00', '2027-01-17', { kind: 'ahead', days: 12 }],
  ['shows one day until midnight', '2027-01-05T23:59', '2027-01-06', { kind: 'ahead', days: 1 }],
  ['says today for all of exam day', '2027-01-05T23:59', '2027-01-05', { kind: 'today' }],
  ['asks for a new date afterward', '2027-01-06T00:00', '2027-01-05', { kind: 'past' }],
  ['loses no day in spring', '2027-03-13T12:00', '2027-03-15', { kind: 'ahead', days: 2 }],
  ['gains no day in fall', '2027-11-06T12:00', '2027-11-08', { kind: 'ahead', days: 2 }],
  ['counts a leap day', '2028-02-28T12:00', '2028-03-01', { kind: 'ahead', days: 2 }],
])('the countdown %s', (_, now, examDate, expected) => {
  expect(countdown(examDate, dayOf(at(now)))).toEqual(expected);
});

test('a timestamp tells apart the two 1:30s of the night when clocks go back', () => {
  expect(timestamp(Date.parse('2027-11-07T05:30:00Z'))).toBe('2027-11-07T01:30:00-04:00');
  expect(timestamp(Date.parse('2027-11-07T06:30:00Z'))).toBe('2027-11-07T01:30:00-05:00');
});

test('a time keeps the date of the place where it was written', () => {
  expect(dayOf('2027-01-06T08:00:00+09:00')).toBe('2027-01-06');
});

test('a time in UTC takes the local date', () => {
  expect(dayOf('2027-01-06T03:00:00.000Z')).toBe('2027-01-05');
});

test.each([
  ['2027-11-07', 1, '2027-11-08'],
  ['2027-03-15', -1, '2027-03-14'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s shifted by %i calendar day is %s', (day, days, expected) => {
  expect(shiftDay(day, days)).toBe(expected);
});

test('an exam date is today or later, and within five years', () => {
  expect(examDateError('2027-01-04', TODAY)).toMatch('today or a later date');
  expect(examDateError(TODAY, TODAY)).toBeUndefined();
  expect(examDateError('2032-01-05', TODAY)).toBeUndefined();
  expect(examDateError('2207-01-05', TODAY)).toMatch('within 5 years');
});
