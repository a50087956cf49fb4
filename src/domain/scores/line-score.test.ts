import { scales } from '@/content/scales';
import { recordOf } from '@/lib/lists';

import vectors from '../../../test/fixtures/score-vectors.json';
import { domainsOf, everyDomain, lineOf } from '../../../test/study';
import { afqtCategory, feeds, lineScore, lineSpan, rounded } from './line-score';
import { withDerived } from './standard';

const GT = lineOf('army', 'GT');
const inputsOf = (scores) => rounded(withDerived(scores, scales));

describe.each(vectors)('the score vector "$name"', (vector) => {
  const inputs = inputsOf(vector.standardScores);

  test('matches in VE, AS and the AFQT', () => {
    const sum = lineScore({ ...scales.afqt, scale: { kind: 'sum' } }, inputs);
    expect([inputs.VE, inputs.AS, sum]).toEqual([vector.VE, vector.AS, vector.afqtSum]);
    expect(lineScore(scales.afqt, inputs)).toBe(vector.afqt);
  });

  test.each(['army', 'marines', 'air-force', 'navy'])('matches in every %s line', (branch) => {
    const codes = Object.keys(vector[branch]);
    expect(recordOf(codes, (code) => lineScore(lineOf(branch, code), inputs))).toEqual(
      vector[branch],
    );
  });
});

test('every standard score at 50 is AFQT 48, not 50', () => {
  expect(lineScore(scales.afqt, inputsOf(everyDomain(50)))).toBe(48);
});

test('VE 54, AR 50 and MK 48 give Army GT 104 and AFQT 54', () => {
  expect([GT, scales.afqt].map((line) => lineScore(line, { VE: 54, AR: 50, MK: 48 }))).toEqual([
    104, 54,
  ]);
});

describe('the AFQT table', () => {
  const percentile = (sum) => lineScore(scales.afqt, { VE: 0, AR: sum, MK: 0 });

  test.each([
    [2, 110],
    [10, 152],
    [21, 171],
    [31, 183],
    [32, 184],
    [35, 187],
    [50, 202],
    [65, 216],
    [93, 249],
    [99, 269],
  ])('first reaches %i at a sum of %i', (afqt, sum) => {
    expect(percentile(sum)).toBeGreaterThanOrEqual(afqt);
    expect(percentile(sum - 1)).toBeLessThan(afqt);
  });

  test('gives every percentile but 37, 58 and 65', () => {
    const given = new Set(Array.from({ length: 400 }, (_, sum) => percentile(sum)));
    const all = Array.from({ length: 99 }, (_, index) => index + 1);
    expect(all.filter((afqt) => !given.has(afqt))).toEqual([37, 58, 65]);
    expect(given.size).toBe(96);
  });
});

test.each([
  ['I', 93, 99],
  ['II', 65, 92],
  ['IIIA', 50, 64],
  ['IIIB', 31, 49],
  ['IVA', 21, 30],
  ['IVB', 16, 20],
  ['IVC', 10, 15],
  ['V', 1, 9],
])('category %s runs from %i to %i', (code, low, high) => {
  expect([low, high].map((afqt) => afqtCategory(afqt, scales).code)).toEqual([code, code]);
});

test('VE is built before its inputs are rounded', () => {
  expect(inputsOf({ WK: 50.49, PC: 50.49 })).toEqual({ WK: 50, PC: 50, VE: 51 });
});

test('halves round up, also when floating point leaves one a hair short', () => {
  expect(rounded({ AR: 46.5, MK: 46.49999999999999, GS: 46.49 })).toEqual({
    AR: 47,
    MK: 47,
    GS: 46,
  });
});

test('a line with a missing input has no value', () => {
  expect(lineScore(scales.afqt, { VE: 50, AR: 50 })).toBeUndefined();
});

test.each([
  ['AFQT', scales.afqt, ['WK', 'AR', 'MK', 'PC']],
  ['Army GT', GT, ['AR', 'WK', 'PC']],
  ['Marine GT', lineOf('marines', 'GT'), ['AR', 'MC', 'WK', 'PC']],
  ['AR+MC+AS', lineOf('navy', 'AR+MC+AS'), ['AR', 'MC', 'AI', 'SI']],
])('the subtests that feed %s come heaviest first', (_, line, domains) => {
  expect(domainsOf(feeds([line], scales))).toEqual(domains);
});

test('a subtest that counts twice has twice the share', () => {
  expect(feeds([lineOf('navy', 'AR+2MK+GS')], scales).map(({ share }) => share)).toEqual([
    0.5, 0.25, 0.25,
  ]);
});

test('a line spans its scores from all 20s to all 80s', () => {
  expect(lineSpan(scales.afqt)).toEqual({ min: 1, max: 99 });
  expect(lineSpan(lineOf('navy', 'VE+AR'))).toEqual({ min: 40, max: 160 });
});
