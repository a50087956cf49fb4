import { scales } from '@/content/scales';

import { accuracyFor, standardScore, withDerived } from './standard';

test.each([
  ['AR', 0, 20],
  ['AR', 0.5, 44],
  ['AR', 0.55, 46.5],
  ['AR', 1, 68],
  ['WK', 0.7, 48],
  ['MK', 0.125, 28],
  ['AO', 0.95, 63],
])('%s at accuracy %d is standard score %d, and back', (domain, accuracy, score) => {
  expect(standardScore(domain, accuracy, scales)).toBeCloseTo(score);
  expect(accuracyFor(domain, score, scales)).toBeCloseTo(accuracy);
});

test('a real score beyond the curve reads as none or all right', () => {
  expect([12, 80].map((score) => accuracyFor('AR', score, scales))).toEqual([0, 1]);
});

test('VE and AS follow the published formulas, and are not averages', () => {
  const { VE, AS } = withDerived({ WK: 60, PC: 40, AI: 60, SI: 70 }, scales);
  expect(VE).toBeCloseTo(52.493, 3);
  expect(AS).toBeCloseTo(66.177, 3);
});

test('a VE that is given stands, and none is built from half its inputs', () => {
  expect(withDerived({ WK: 50, PC: 50, VE: 51 }, scales).VE).toBe(51);
  expect(withDerived({ WK: 50 }, scales)).toEqual({ WK: 50 });
});
