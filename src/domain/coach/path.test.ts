import * as fc from 'fast-check';

import { getBranch } from '@/content/branches';
import { scales, sumLine } from '@/content/scales';
import { recordOf } from '@/lib/lists';
import { BRANCH_IDS } from '@/types/scores';

import { estimated, everyDomain, lineOf, scored } from '../../../test/study';
import { scoreOn, withGains } from '../scores/estimate';
import { afqtFloor, routesTo } from '../scores/jobs';
import { judgeBy } from '../scores/verdict';
import { shortestPath } from './path';
import { SHEET_INPUTS } from './score-entry';

const need = (code, min) => ({ line: sumLine(code), min });
const gains = (sizes) => ({ kind: 'gains', gains: sizes });

// From half right, each one more in ten takes AR from 44 to 49, 53, 58, 64 and 68, and MK from 47 to 50.
test.each([
  ['a goal that is met needs no path', [[need('AR', 44)]], { kind: 'reached' }],
  ['the path is the fewest more right in ten', [[need('AR', 50)]], gains({ AR: 2 })],
  ['a perfect score is within reach', [[need('AR', 68)]], gains({ AR: 5 })],
  ['a point beyond it is unreachable', [[need('AR', 69)]], { kind: 'unreachable' }],
  [
    'each short line gets its own gain',
    [[need('AR', 58), need('MK', 50), need('GS', 40)]],
    gains({ AR: 3, MK: 1 }),
  ],
  ['the gain goes where it buys the most', [[need('AR+MK', 94)]], gains({ AR: 1 })],
  [
    'the easiest route is taken',
    [[need('AR', 69)], [need('AR', 58)], [need('MK', 50)]],
    gains({ MK: 1 }),
  ],
])('%s', (_, routes, path) => {
  expect(shortestPath(routes, estimated(everyDomain([5, 10])), scales)).toEqual(path);
});

test('there is no path while a score behind the goal is missing', () => {
  const routes = [[{ line: lineOf('army', 'GT'), min: 110 }]];
  expect(shortestPath(routes, scored({ AR: 50 }), scales)).toEqual({ kind: 'unknown' });
});

describe('for any practice or score sheet', () => {
  const RUNS = { seed: 1310, numRuns: 200 };
  const branches = BRANCH_IDS.map(getBranch);
  const anyTally = fc
    .integer({ min: 1, max: 50 })
    .chain((total) => fc.tuple(fc.nat(total), fc.constant(total)));
  const anyEstimate = fc.oneof(
    fc.record(everyDomain(anyTally)).map(estimated),
    fc.record(recordOf(SHEET_INPUTS, () => fc.integer({ min: 25, max: 75 }))).map(scored),
  );
  const anyJob = fc.constantFrom(
    ...branches.flatMap((branch) =>
      branch.jobs.map((job) => routesTo(job, afqtFloor(branch, true, scales))),
    ),
  );
  const anyLine = fc.constantFrom(scales.afqt, ...branches.flatMap(({ lines }) => lines));

  test('the path, applied, reaches the goal, with nothing to spare on a single route', () => {
    const reaches = fc.property(anyEstimate, anyJob, (estimate, routes) => {
      const statusWith = (sizes) =>
        judgeBy(withGains(estimate, sizes, scales), scales)(routes).status;
      fc.pre(statusWith({}) === 'short' && statusWith(everyDomain(10)) === 'meets');
      const path = shortestPath(routes, estimate, scales);
      expect(path.kind).toBe('gains');
      expect(statusWith(path.gains)).toBe('meets');
      for (const [domain, size] of routes.length === 1 ? Object.entries(path.gains) : []) {
        expect(statusWith({ ...path.gains, [domain]: size - 1 })).toBe('short');
      }
    });
    fc.assert(reaches, RUNS);
  });

  test('a goal is called unreachable just when perfect answers would miss it', () => {
    const calledSo = fc.property(anyEstimate, anyLine, (estimate, line) => {
      const best = scoreOn(line, withGains(estimate, everyDomain(10), scales), scales);
      const kindFor = (min) => shortestPath([[{ line, min }]], estimate, scales).kind;
      expect(kindFor(best + 1)).toBe('unreachable');
      expect(['gains', 'reached']).toContain(kindFor(best));
    });
    fc.assert(calledSo, RUNS);
  });
});
