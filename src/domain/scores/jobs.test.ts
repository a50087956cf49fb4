import { getBranch } from '@/content/branches';
import { scales } from '@/content/scales';
import { BRANCH_IDS } from '@/types/scores';

import { everyDomain, jobOf, scored } from '../../../test/study';
import { afqtFloor, jobStandings, needsPsm, routesTo, searchJobs, withinReach } from './jobs';
import { judgeBy } from './verdict';

function standings(id, scores, hasGed = false) {
  const branch = getBranch(id);
  return jobStandings(
    branch,
    afqtFloor(branch, hasGed, scales),
    scores && judgeBy(scored(scores), scales),
  );
}
const codes = (found) => found.map(({ job }) => job.code);

describe('the AFQT minimum', () => {
  test.each([...BRANCH_IDS, undefined])(
    'for %s is 31, or 32 in the Coast Guard, and 50 with a GED',
    (id) => {
      const minimum = (hasGed) => afqtFloor(id && getBranch(id), hasGed, scales).min;
      expect([undefined, true].map(minimum)).toEqual([id === 'coast-guard' ? 32 : 31, 50]);
    },
  );

  test('closes every job to AFQT 48 with a GED', () => {
    expect(withinReach(standings('army', everyDomain(50)), 'open')).not.toEqual([]);
    expect(withinReach(standings('army', everyDomain(50), true), 'open')).toEqual([]);
  });

  test('is all that a job with no line minimum needs', () => {
    const musician = (AR) =>
      standings('navy', { VE: 46, AR, MK: 45 }).find(({ job }) => job.code === 'MU').verdict;
    expect(musician(46)).toMatchObject({ status: 'meets', checks: [{ score: 31 }] });
    expect(musician(45)).toMatchObject({ status: 'short', checks: [{ shortBy: 1 }] });
  });

  test('on every route is the higher of the job’s and the branch’s', () => {
    const job = { minAfqt: 40, routes: [[], []] };
    expect(routesTo(job, { line: scales.afqt, min: 31 })).toMatchObject([
      [{ min: 40 }],
      [{ min: 40 }],
    ]);
    expect(routesTo(job, { line: scales.afqt, min: 50 })).toMatchObject([
      [{ min: 50 }],
      [{ min: 50 }],
    ]);
  });
});

describe('filters', () => {
  // Every line is 100. 11B needs CO 77, 68W ST 101, and 17C GT 110 with ST 112.
  const three = standings('army', everyDomain(50)).filter(({ job }) =>
    ['11B', '17C', '68W'].includes(job.code),
  );

  test.each([
    ['all', ['11B', '17C', '68W']],
    ['open', ['11B']],
    ['close', ['68W']],
    ['short', ['17C', '68W']],
  ])('"%s" keeps %j', (reach, expected) => {
    expect(codes(withinReach(three, reach)).sort()).toEqual(expected);
  });

  test.each(['open', 'close', 'short'])('no job is %s before there is an estimate', (reach) => {
    expect(withinReach(standings('army'), reach)).toEqual([]);
  });
});

describe('search', () => {
  const search = (branch, typed) => codes(searchJobs(standings(branch), typed));

  test.each(['68W', ' 68w ', '68-w', '68 W', 'combat medic', 'MEDIC   combat'])(
    '"%s" finds the Combat Medic first',
    (typed) => {
      expect(search('army', typed)[0]).toBe('68W');
    },
  );

  test.each(["electrician's mate", 'electrician’s mate', 'electricians mate'])(
    '"%s" finds the rating, whatever the apostrophe',
    (typed) => {
      expect(search('navy', typed)).toContain('EM');
    },
  );

  test.each(BRANCH_IDS)('every %s job is found by its title, and first by its code', (id) => {
    const lost = getBranch(id).jobs.filter(
      ({ code, title }) =>
        search(id, code.toLowerCase())[0] !== code || !search(id, title).includes(code),
    );
    expect(lost).toEqual([]);
  });

  test.each(['', '   '])('"%s" lists every job in order', (typed) => {
    expect(search('army', typed)).toEqual(codes(standings('army')));
  });

  test.each(['medic submarine', '[a-z]*', '\\', '🙂'])('"%s" finds nothing', (typed) => {
    expect(search('army', typed)).toEqual([]);
  });
});

test('a PSM score is told apart from other extra requirements', () => {
  expect(needsPsm(jobOf('air-force', '3E8X1'))).toBe(true);
  expect(needsPsm(jobOf('army', '17C'))).toBe(false);
});
