import { lineScore, lineSpan } from '@/domain/scores/line-score';
import { recordOf, sumBy, unique } from '@/lib/lists';
import { BRANCH_IDS, SCORE_INPUTS } from '@/types/scores';

import { branchName, getBranch } from './branches';
import { sumLine } from './scales';

const JOB_COUNTS = {
  army: 133,
  navy: 78,
  'air-force': 107,
  marines: 137,
  'coast-guard': 19,
  'space-force': 4,
};
const SERVICES = Object.keys(JOB_COUNTS);

test('there are eight branches', () => {
  expect(BRANCH_IDS.map(branchName)).toEqual([
    'Army',
    'Navy',
    'Air Force',
    'Marine Corps',
    'Coast Guard',
    'Space Force',
    'Army National Guard',
    'Air National Guard',
  ]);
});

test('there are 478 jobs', () => {
  const count = (id) => getBranch(id).jobs.length;
  expect(recordOf(SERVICES, count)).toEqual(JOB_COUNTS);
  expect(sumBy(SERVICES, count)).toBe(478);
});

test.each([
  ['army-national-guard', 'army'],
  ['air-national-guard', 'air-force'],
])('the %s has the jobs of the %s', (guard, service) => {
  expect(getBranch(guard).jobs).toEqual(getBranch(service).jobs);
});

test('the Space Force and Air National Guard say that their minimum is the Air Force’s', () => {
  expect(recordOf(BRANCH_IDS, (id) => getBranch(id).minAfqtFrom)).toEqual({
    'space-force': 'Air Force',
    'air-national-guard': 'Air Force',
  });
});

test('a minimum from one source, or from sources that conflict, is unconfirmed', () => {
  const unconfirmed = (id) => getBranch(id).jobs.filter(({ confirmed }) => !confirmed).length;
  expect(SERVICES.map(unconfirmed)).toEqual([5, 20, 40, 1, 19, 4]);
});

describe.each(BRANCH_IDS)('in the %s', (id) => {
  const { jobs, lines } = getBranch(id);

  test('every job has a code of its own and a way in', () => {
    expect(unique(jobs.map(({ code }) => code))).toHaveLength(jobs.length);
    expect(jobs.filter(({ routes }) => routes.length === 0)).toEqual([]);
  });

  test('every job’s lines resolve to a score, with a minimum on that line’s scale', () => {
    const average = recordOf(SCORE_INPUTS, () => 50);
    const resolves = ({ line, min }) =>
      lines.includes(line) &&
      lineScore(line, average) > 0 &&
      min > lineSpan(line).min &&
      min < lineSpan(line).max;
    expect(jobs.filter(({ routes }) => !routes.flat().every(resolves))).toEqual([]);
  });
});

test.each([
  ['AR+2MK+GS', { AR: 1, MK: 2, GS: 1 }],
  ['VE', { VE: 1 }],
])('the line %s is that plain sum', (code, formula) => {
  expect(sumLine(code)).toEqual({
    code,
    name: expect.any(String),
    formula,
    scale: { kind: 'sum' },
  });
});

test('a line with an unknown subtest is refused', () => {
  expect(() => sumLine('VE+CS')).toThrow('not a sum of subtests');
});
