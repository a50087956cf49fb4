import { equationsIn } from './arithmetic';

const verdicts = (text) => equationsIn(text).map(({ holds }) => holds);

test.each([
  ['2 + 3 × 4 =', '14', '20'],
  ['$1,200 − $49.50 =', '$1,150.50', '$1,150.05'],
  ['6 ÷ 3/4 =', '8', '1/2'],
  ['8 1/4 − 2 5/8 =', '5 5/8', '6 3/8'],
  ['−1 3/5 =', '−8/5', '−2/5'],
  ['15% × 80 =', '12', '1,200'],
  ['−3² =', '−9', '9'],
  ['(−3)² =', '9', '−9'],
  ['2⁻³ =', '1/8', '−8'],
  ['√50 =', '5√2', '2√5'],
  ['|3 − 7| =', '4', '−4'],
  ['π × 3² =', '9π', '6π'],
  ['180° − 127° =', '53°', '63°'],
  ['10 ÷ 3 =', '3 1/3', '3.33'],
  ['10 ÷ 3 ≈', '3.3', '3'],
])('%s %s is true, and false with %s', (left, right, wrong) => {
  expect(verdicts(`This gives ${left} ${right} in all.`)).toEqual([true]);
  expect(verdicts(`This gives ${left} ${wrong} in all.`)).toEqual([false]);
});

test('each link of a chain is checked', () => {
  expect(verdicts('So x = 2 × 6 = 13 − 1 = 11, and 11 + 1 = 12.')).toEqual([true, false, true]);
});

test('an equation with a variable is not judged', () => {
  expect(verdicts('Start from 2x + 4 = 20, or y − 6 = 9.')).toEqual([]);
});
