import { hasFraction, wordsWithFractions } from './fractions';

const over = (top, bottom) => ({ top, bottom });

test.each([
  ['3/4', '3', '4'],
  ['1,200/2.5', '1,200', '2.5'],
  ['2x/3y', '2x', '3y'],
  ['3⁵/x⁻²', '3⁵', 'x⁻²'],
  ['2√49/7', '2√49', '7'],
  ['πr²/2', 'πr²', '2'],
  ['(y₂ − y₁)/(x₂ − x₁)', 'y₂ − y₁', 'x₂ − x₁'],
  ['(x + 1)²/4', '(x + 1)²', '4'],
])('%s is set as %s over %s', (text, top, bottom) => {
  expect(hasFraction(text)).toBe(true);
  expect(wordsWithFractions(text)).toEqual([[over(top, bottom)]]);
});

test.each(['3⁵, x⁻² and √49', 'P215/65R15', '1/5/2027', 'miles/hour', '3 / 4'])(
  '%s stays as it is',
  (text) => {
    expect(hasFraction(text)).toBe(false);
    expect(wordsWithFractions(text).join(' ')).toBe(text);
  },
);

test.each([
  ['a mixed number is one word', 'Add 2 3/4 cups', [['Add'], ['2', over('3', '4')], ['cups']]],
  ['signs and punctuation stay with the fraction', '(−1/2),', [['(−', over('1', '2'), '),']]],
  ['a period is no part of the bottom', 'is 1/2. So', [['is'], [over('1', '2'), '.'], ['So']]],
  ['a line may break between fractions', '1/2 + 1/3', [[over('1', '2')], ['+'], [over('1', '3')]]],
  ['a power of a fraction keeps its brackets', '(2/3)²', [['(', over('2', '3'), ')²']]],
])('%s', (_, text, words) => {
  expect(wordsWithFractions(text)).toEqual(words);
});
