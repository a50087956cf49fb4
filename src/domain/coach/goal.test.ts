import { getBranch } from '@/content/branches';
import { scales } from '@/content/scales';

import { domainsOf, scored } from '../../../test/study';
import { goalOf, leversOf } from './goal';

const army = getBranch('army');
const scoreGoal = { lineCode: 'GT', min: 110 };

test.each([
  ['with nothing chosen is the common AFQT minimum', {}, undefined, 'minimum', 'AFQT 31'],
  ['with only a branch is its AFQT minimum', {}, getBranch('coast-guard'), 'minimum', 'AFQT 32'],
  ['with a GED is AFQT 50', { hasGed: true }, army, 'minimum', 'AFQT 50'],
  [
    'for a job is its lines and the AFQT',
    { targetJobCode: '17C' },
    army,
    'job',
    'GT 110, ST 112, AFQT 31',
  ],
  [
    'for a job follows the GED minimum',
    { targetJobCode: '68W', hasGed: true },
    army,
    'job',
    'ST 101, AFQT 50',
  ],
  ['is a named score before a job', { targetJobCode: '68W', scoreGoal }, army, 'score', 'GT 110'],
  [
    'can be an AFQT with no branch',
    { scoreGoal: { lineCode: 'AFQT', min: 65 } },
    undefined,
    'score',
    'AFQT 65',
  ],
  [
    'ignores a job and a line that the branch lacks',
    { targetJobCode: '68W', scoreGoal },
    getBranch('navy'),
    'minimum',
    'AFQT 31',
  ],
])('the goal %s', (_, profile, branch, kind, needs) => {
  const goal = goalOf(profile, branch, scales);
  expect(goal.kind).toBe(kind);
  expect(
    goal.routes
      .flat()
      .map(({ line, min }) => `${line.code} ${min}`)
      .join(', '),
  ).toBe(needs);
});

test.each([
  ['those on the path to the goal', { VE: 54, AR: 50 }, ['AR', 'WK']],
  ['all behind a goal that is reached', { VE: 60, AR: 60 }, ['AR', 'WK', 'PC']],
])('the subtests to work on are %s, heaviest first', (_, scores, domains) => {
  const levers = leversOf(goalOf({ scoreGoal }, army, scales), scored(scores), scales);
  expect(domainsOf(levers)).toEqual(domains);
});

test('a line that is already met adds no subtests while another is short', () => {
  const goal = goalOf({ targetJobCode: '68W', hasGed: true }, army, scales);
  const technical = scored({ VE: 48, AR: 48, MK: 48, GS: 65, MC: 65, EI: 65, AS: 65 });
  expect(domainsOf(leversOf(goal, technical, scales))).toEqual(['WK', 'AR']);
});
