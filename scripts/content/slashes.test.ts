import { stackingFaults } from './slashes';

test.each([
  'Add 2 3/4 cups, then −1 1/4.',
  '(−1/2)³ and (1/2 + 1/3),',
  'Is it 66 2/3%?',
  'a “3/8-inch drill”',
  '(x − 6)/(x + 2) and Bh/3',
])('%s stacks cleanly', (text) => {
  expect(stackingFaults(text, 'MK')).toEqual([]);
});

test.each([
  ['miles/hour', 'AR', 'leaves a slash unstacked: miles/hour'],
  ['3/4/5', 'MK', 'leaves a slash unstacked: 3/4/5'],
  ['2(x + 1)/3', 'MK', 'leaves a slash unstacked: 1)/3'],
  ['6/−2', 'MK', 'leaves a slash unstacked: 6/−2'],
  ['m/s', 'GS', 'stacks a word or unit: [m over s]'],
  ['AC/DC', 'EI', 'stacks a word or unit: [AC over DC]'],
  ['and/or', 'MK', 'stacks a word or unit: [and over or]'],
  ['√(x + 1)/2', 'MK', 'stacks only part of a term: √[x + 1 over 2]'],
  ['1/(x + 1)(x + 2)', 'MK', 'stacks only part of a term: [1 over x + 1](x'],
  ['120/3!', 'MK', 'stacks only part of a term: [120 over 3]!'],
  ['60 mi/h', 'MK', 'stacks a false mixed number: 60[mi over h]'],
])('%s in %s %s', (text, domain, fault) => {
  expect(stackingFaults(text, domain)).toEqual([fault]);
});
