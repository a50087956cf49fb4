import { clockTime, count, inWords, longDate, percent, shortDate, trailingOff } from './words';

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
  [1310, '1,310 days'],
])('%i is counted as "%s"', (number, text) => {
  expect(count(number, 'day')).toBe(text);
});

test('a noun can bring its own plural', () => {
  expect(count(2, 'quiz', 'quizzes')).toBe('2 quizzes');
});

test('a share is a whole percent, and a dash only when there is none', () => {
  expect([0, 2 / 3, 1, undefined].map(percent)).toEqual(['0%', '67%', '100%', '—']);
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('the list %j reads "%s"', (items, text) => {
  expect(inWords(items)).toBe(text);
});

test('only an unfinished sentence trails off', () => {
  const finished = ['Why?', 'Solve for x.', 'It means:', 'She said “Go.”', 'It is…'];
  expect(finished.map(trailingOff)).toEqual(finished);
  expect(trailingOff('A fuse protects a')).toBe('A fuse protects a…');
});

test.each([
  [12_420, '207:00'],
  [65, '1:05'],
  [59.6, '1:00'],
  [0, '0:00'],
])('%d seconds read %s', (seconds, text) => {
  expect(clockTime(seconds)).toBe(text);
});

test('a calendar date does not slip back a day west of Greenwich', () => {
  expect([shortDate('2027-01-01'), longDate('2027-01-01')]).toEqual(['Jan 1', 'January 1, 2027']);
});
