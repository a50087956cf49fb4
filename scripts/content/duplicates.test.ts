import { figure, label } from '@/content/figures/kit/shapes';

import { duplicatesIn, stockNoteFaults } from './duplicates';
import { sampleQuestion, subtestOf } from './sample';

const found = (...subtests) =>
  duplicatesIn(subtests).map(({ id, likeness, original }) => `${id} ${likeness} ${original}`);
const expected = (likeness) => (likeness === 'no' ? [] : [`second ${likeness} first`]);
const pair = (first, second) => [
  sampleQuestion({ id: 'first', ...first }),
  sampleQuestion({ id: 'second', ...first, ...second }),
];

const labeled = (text) => () => figure('A label.', 40, [label([20, 20], text)]);
const figures = {
  light: labeled('5 lb'),
  copy: labeled('5 lb'),
  heavy: labeled('90 lb'),
  other: labeled('Saw'),
};
const DRAWN = { stem: 'Name this.', imageAsset: 'light' };
/** Eight trigrams, so a stem that keeps six of them overlaps by 6 in 10. */
const TEN_WORDS = { stem: 'one two three four five six seven eight nine ten' };

test.each([
  ['a copy', 'exact', {}, {}],
  [
    'a copy with other wrong choices',
    'exact',
    {},
    { choices: ['48', '50', '60', '72'], correctIndex: 0 },
  ],
  [
    'a copy with new numbers',
    'near',
    {},
    { stem: 'A kiln fires 1,250 mugs in each load. How many mugs does it fire in 2.5 loads?' },
  ],
  ['an overlap of 0.6', 'near', TEN_WORDS, { stem: 'one two three four five six seven eight y z' }],
  [
    'an overlap under 0.6',
    'no',
    TEN_WORDS,
    { stem: 'one two three four five six seven eight x y z' },
  ],
  ['the same drawing under another name', 'exact', DRAWN, { imageAsset: 'copy' }],
  ['the same drawing with new numbers', 'near', DRAWN, { imageAsset: 'heavy' }],
  ['another drawing', 'no', DRAWN, { imageAsset: 'other' }],
])('%s: %s duplicate', (_, likeness, first, second) => {
  expect(found(subtestOf(pair(first, second), { figures }))).toEqual(expected(likeness));
});

test('a copy in another subtest is found', () => {
  const subtests = pair({}, { domain: 'MK' }).map((question) => subtestOf([question]));
  expect(found(...subtests)).toEqual(expected('exact'));
});

test.each([
  ['the same word in a new sentence', 'exact', { target: 'brisk', stem: 'We took a brisk walk.' }],
  ['another word in the same frame', 'no', { target: 'Tepid', stem: 'Tepid most nearly means' }],
])('in Word Knowledge, %s: %s duplicate', (_, likeness, second) => {
  const first = { domain: 'WK', target: 'Brisk', stem: 'Brisk most nearly means' };
  expect(found(subtestOf(pair(first, second)))).toEqual(expected(likeness));
});

describe('in Assembling Objects', () => {
  const CIRCLE = { shape: 'circle', spot: 'center' };
  const FLAG = { shape: 'flag', spot: 'tip' };
  const JOINED = { parts: [FLAG, CIRCLE] };
  const DOME = '0,0,180 60,0';
  const CUT = { pieces: [DOME, '0,0 60,0 0,30'] };

  test.each([
    [
      'the same parts, turned and swapped',
      'exact',
      JOINED,
      { parts: [CIRCLE, { ...FLAG, turn: 70, x: 90 }] },
    ],
    [
      'the same parts with a dot moved',
      'near',
      JOINED,
      { parts: [{ ...FLAG, spot: 'foot' }, CIRCLE] },
    ],
    ['one other part', 'no', JOINED, { parts: [{ shape: 'arrow', spot: 'tip' }, CIRCLE] }],
    ['the same pieces, turned and swapped', 'exact', CUT, { pieces: ['50,20 50,80 20,20', DOME] }],
    ['a piece slightly larger', 'near', CUT, { pieces: [DOME, '0,0 60,0 0,33'] }],
    ['one other piece', 'no', CUT, { pieces: [DOME, '0,0 60,0 0,60'] }],
  ])('%s: %s duplicate', (_, likeness, first, second) => {
    expect(found(subtestOf([], { domain: 'AO', geometry: { first, second } }))).toEqual(
      expected(likeness),
    );
  });
});

test('a note may not serve two questions', () => {
  expect(stockNoteFaults(pair({}, {}))).toEqual(['second: reuses a note of first']);
});
