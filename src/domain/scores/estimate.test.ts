import { scales } from '@/content/scales';

import { estimated, everyDomain, lineOf, scored } from '../../../test/study';
import { afqtRange, isEarlyRead, scoreOn, shownAccuracy, withGains } from './estimate';
import { rounded } from './line-score';

const afqtOf = (estimate) => scoreOn(scales.afqt, estimate, scales);

test('acceptance 8: the estimate is the norm table’s percentile for 2·VE + AR + MK', () => {
  const estimate = estimated({ WK: [8, 10], PC: [8, 10], AR: [6, 10], MK: [5, 10] });
  expect(rounded(estimate.standard)).toMatchObject({ WK: 54, PC: 53, VE: 54, AR: 49, MK: 47 });
  // 2 × 54 + 49 + 47 = 204.
  expect(afqtOf(estimate)).toBe(52);
});

test.each([
  [0, 1],
  [25, 1],
  [40, 7],
  [50, 17],
  [60, 33],
  [70, 51],
  [80, 73],
  [90, 92],
  [100, 99],
])('%i percent right everywhere is AFQT %i', (percent, afqt) => {
  expect(afqtOf(estimated(everyDomain([percent / 5, 20])))).toBe(afqt);
});

test.each([
  [58, 52, 64],
  [3, 1, 9],
  [97, 91, 99],
])('the practice range around %i is %i to %i', (afqt, low, high) => {
  expect(afqtRange(afqt, estimated({}))).toEqual({ low, high });
});

describe('filling up', () => {
  // 6 of 24 right: 25% overall.
  const estimate = estimated({ AR: [2, 20], MK: [4, 4] });

  test('a subtest with under ten fresh answers is filled up at the overall accuracy', () => {
    expect(estimate.accuracy).toMatchObject({ AR: 0.1, MK: 0.55, WK: 0.25 });
  });

  test('the accuracy on show is that of the answers themselves', () => {
    expect(['AR', 'MK', 'WK'].map((domain) => shownAccuracy(domain, estimate))).toEqual([
      0.1,
      1,
      undefined,
    ]);
  });

  test('few answers are not pulled toward the average', () => {
    expect(afqtOf(estimated(everyDomain([0, 2])))).toBe(1);
    expect(afqtOf(estimated(everyDomain([2, 2])))).toBe(99);
  });

  test('only a score that uses a subtest with under ten answers is an early read', () => {
    const thinMath = estimated({ ...everyDomain([5, 10]), MK: [5, 9] });
    expect(isEarlyRead([scales.afqt], thinMath, scales)).toBe(true);
    expect(isEarlyRead([lineOf('army', 'GT')], thinMath, scales)).toBe(false);
  });

  test('an early read names the subtests not answered yet', () => {
    const early = estimated({ ...everyDomain([5, 10]), PC: [0, 0], MK: [0, 1] });
    expect(early).toMatchObject({ thin: ['PC', 'MK'], unanswered: ['PC'] });
  });

  test('a score has no value until one of its subtests has a fresh answer', () => {
    expect(afqtOf(estimated({ GS: [20, 20] }))).toBeUndefined();
    expect(afqtOf(estimated({ GS: [20, 20], PC: [1, 1] }))).toBe(99);
  });
});

describe('a score sheet', () => {
  const sheet = scored({ VE: 54, AR: 75, MK: 48 });

  test('is used as given, even beyond the curve, and has no range', () => {
    expect(withGains(sheet, {}, scales).standard).toEqual({ VE: 54, AR: 75, MK: 48 });
    expect(afqtRange(80, sheet)).toEqual({ low: 80, high: 80 });
  });

  test('with VE or AS alone still gains from the subtests behind them', () => {
    const { standard } = withGains(scored({ VE: 50, AS: 50 }), { WK: 1, AI: 1, SI: 1 }, scales);
    expect(rounded(standard)).toEqual({ VE: 54, AS: 56 });
  });
});

describe('a what-if', () => {
  const estimate = estimated(everyDomain([6, 10]));

  test('of one more right in ten scores as those answers would', () => {
    expect(afqtOf(withGains(estimate, everyDomain(1), scales))).toBe(51);
  });

  test('stops at all right and at none, and moves no other subtest', () => {
    const { accuracy, standard } = withGains(estimate, { AR: 9, MK: -9 }, scales);
    expect(accuracy).toMatchObject({ AR: 1, MK: 0, GS: 0.6 });
    expect(standard).toMatchObject({ AR: 68, MK: 20, GS: 49 });
  });
});
