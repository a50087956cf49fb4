import { scales } from '@/content/scales';

import { TODAY } from '../../../test/study';
import { readScore, readSheet, retestDates } from './score-entry';

const read = (fields) => readSheet({ date: TODAY, ...fields }, TODAY, scales);

test.each([
  ['52', 52],
  [' 52 ', 52],
  ['52\n', 52],
  ['\u00a052', 52],
  ['052', 52],
  ['10', 10],
  ['90', 90],
])('%j is read as %i', (typed, AR) => {
  expect(read({ AR: typed })).toEqual({ sheet: { date: TODAY, scores: { AR } }, errors: {} });
});

test.each([
  '0',
  '9',
  '91',
  '110',
  '-50',
  '+50',
  '52.5',
  '52,5',
  '5 2',
  '5e1',
  '0x32',
  '5O',
  '50%',
  'NaN',
])('%j is refused, with the error on its own field', (typed) => {
  expect(read({ AR: typed, MK: '50' })).toEqual({
    errors: { AR: 'Enter a whole number from 10 to 90.' },
  });
});

test('a goal is read within the span of its own line', () => {
  const span = { min: 1, max: 99 };
  expect(readScore(' 99 ', span)).toEqual({ value: 99 });
  expect(readScore('100', span)).toEqual({ error: 'Enter a whole number from 1 to 99.' });
  expect(readScore('', span).value).toBeUndefined();
});

test('scores may be left blank, as long as one is given', () => {
  expect(read({ GS: '', AR: '  ', MK: '48' }).sheet.scores).toEqual({ MK: 48 });
  expect(read({ AR: '  ' })).toEqual({ errors: { GS: 'Enter at least one score.' } });
});

test.each(['48', '52'])('VE %s is within rounding of WK 50 and PC 50', (VE) => {
  expect(read({ WK: '50', PC: '50', VE }).errors).toEqual({});
});

test.each(['47', '53'])('VE %s with WK 50 and PC 50 is a typing mistake', (VE) => {
  expect(read({ WK: '50', PC: '50', VE })).toEqual({
    errors: { VE: expect.stringContaining('about 50') },
  });
});

test('VE is not checked against WK alone', () => {
  expect(read({ WK: '50', VE: '60' }).errors).toEqual({});
});

test.each([
  [undefined, 'Enter the date'],
  ['', 'Enter the date'],
  ['2027-01-06', 'cannot be in the future'],
])('the test date %j is refused', (date, message) => {
  expect(read({ AR: '50', date })).toEqual({ errors: { date: expect.stringContaining(message) } });
});

test('every error shows at once', () => {
  expect(Object.keys(read({ AR: 'x', MK: '5', date: '' }).errors)).toEqual(['AR', 'MK', 'date']);
});

test.each([
  ['2027-01-05', '2027-02-05', '2027-07-05'],
  ['2027-01-31', '2027-02-28', '2027-07-31'],
  ['2027-08-31', '2027-09-30', '2028-02-29'],
  ['2027-10-07', '2027-11-07', '2028-04-07'],
])(
  'after a test on %s, retests wait a calendar month (%s), and later ones six (%s)',
  (tested, early, later) => {
    expect(retestDates(tested)).toEqual({ early, later });
  },
);
