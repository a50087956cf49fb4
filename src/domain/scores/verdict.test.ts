import { scales, sumLine } from '@/content/scales';

import { lineOf, scored } from '../../../test/study';
import { judgeBy, linesThatMatter } from './verdict';

// Army GT 104 and AFQT 54.
const judge = judgeBy(scored({ VE: 54, AR: 50, MK: 48, GS: 50 }), scales);
const NAMED = { GT: lineOf('army', 'GT'), AFQT: scales.afqt };
const verdictOn = (...routes) =>
  judge(
    routes.map((route) =>
      Object.entries(route).map(([code, min]) => ({ line: NAMED[code] ?? sumLine(code), min })),
    ),
  );
const shortfalls = ({ checks }) =>
  Object.fromEntries(checks.map(({ line, shortBy }) => [line.code, shortBy]));

test.each([
  ['104 against 110 is short by 6', [{ GT: 110 }], 'short', { GT: 6 }],
  ['exactly the minimum meets it', [{ GT: 104, AFQT: 54 }], 'meets', { GT: 0, AFQT: 0 }],
  ['every line of a route must be met', [{ GT: 90, AFQT: 55 }], 'short', { GT: 0, AFQT: 1 }],
  ['several shortfalls each show', [{ GT: 110, MK: 50 }], 'short', { GT: 6, MK: 2 }],
  ['any one route is enough', [{ GT: 110 }, { MC: 40 }, { MK: 48 }], 'meets', { MK: 0 }],
  [
    'a line with no score leaves the verdict open',
    [{ GT: 90, MC: 40 }],
    'unknown',
    { GT: 0, MC: 0 },
  ],
  [
    'a known shortfall decides despite a missing score',
    [{ GT: 110, MC: 40 }],
    'short',
    { GT: 6, MC: 0 },
  ],
])('%s', (_, routes, status, short) => {
  const verdict = verdictOn(...routes);
  expect(verdict.status).toBe(status);
  expect(shortfalls(verdict)).toEqual(short);
});

test.each([
  [{ 'VE+AR+MK+GS': 210 }, { 'VE+AR+MK+GS': 8 }],
  [{ GT: 110 }, { GT: 6 }],
  [{ AFQT: 63 }, { AFQT: 9 }],
])(
  'the nearest route is the fewest standard points away: %j beats 4 on one subtest',
  (route, short) => {
    expect(shortfalls(verdictOn({ MK: 52 }, route))).toEqual(short);
  },
);

test.each([
  [100, 'meets', false],
  [101, 'meets', true],
  [108, 'short', true],
  [109, 'short', false],
])(
  'a close call flips with two points on each input: VE+AR 104 against %i, %s, close %s',
  (min, status, close) => {
    expect(verdictOn({ 'VE+AR': min })).toMatchObject({ status, close });
  },
);

test('a narrow route is no close call when another is safe', () => {
  expect(verdictOn({ GT: 104 }, { MK: 40 })).toMatchObject({ status: 'meets', close: false });
});

test('the lines to work on are the short ones, or all when none is', () => {
  expect(linesThatMatter(verdictOn({ GT: 110, AFQT: 31 }))).toEqual([NAMED.GT]);
  expect(linesThatMatter(verdictOn({ GT: 100, AFQT: 31 }))).toEqual([NAMED.GT, NAMED.AFQT]);
});
