import { bank } from '@/content/bank';

import { everyDomain, practiced } from '../../../test/study';
import { countedDomains, readiness } from './readiness';

const readinessOf = (tallies) => readiness(practiced(tallies).history, bank.blueprint);

test('acceptance 12: readiness has no value at 19 attempts and is a number at 20', () => {
  expect(readinessOf({ AR: [19, 19] })).toBeUndefined();
  expect(readinessOf({ AR: [20, 20] })).toBe(11);
});

test.each([
  ['everything right is 100', everyDomain([5, 5]), 100],
  ['everything wrong is 0', everyDomain([0, 5]), 0],
  ['60% everywhere is 60', everyDomain([6, 10]), 60],
  ['62.5% everywhere rounds up', everyDomain([5, 8]), 63],
  ['one strong domain earns only its 10 in 135 of the blueprint', { PC: [50, 50] }, 7],
  ['a domain with four attempts counts as 0', { AR: [20, 20], MK: [4, 4] }, 11],
  ['a domain counts from its fifth attempt', { AR: [20, 20], MK: [5, 5] }, 22],
  ['20 attempts spread thin give 0', everyDomain([2, 2]), 0],
])('%s', (_, tallies, expected) => {
  expect(readinessOf(tallies)).toBe(expected);
});

test('the subtests that count so far are those with five attempts', () => {
  const { history } = practiced({ AR: [0, 5], MK: [4, 4], SI: [9, 9] });
  expect(countedDomains(history)).toEqual(['AR', 'SI']);
});
