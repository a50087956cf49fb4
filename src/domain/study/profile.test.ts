import { cleanSlate, NEW_PROFILE, withBranch } from './profile';

const soldier = {
  ...NEW_PROFILE,
  targetBranch: 'army',
  targetJobCode: '68W',
  scoreGoal: { lineCode: 'GT', min: 110 },
};

test.each(['marines', undefined])(
  'changing the branch to %s clears the job and a line goal',
  (targetBranch) => {
    expect(withBranch(soldier, targetBranch)).toEqual({ ...NEW_PROFILE, targetBranch });
  },
);

test('picking the same branch again changes nothing', () => {
  expect(withBranch(soldier, 'army')).toEqual(soldier);
});

test('an AFQT goal holds in any branch', () => {
  const scoreGoal = { lineCode: 'AFQT', min: 50 };
  expect(withBranch({ ...soldier, scoreGoal }, 'navy').scoreGoal).toEqual(scoreGoal);
});

test.each([true, false])(
  'a reset leaves only the unlock (%s), and returns to onboarding',
  (unlocked) => {
    expect(cleanSlate(unlocked)).toMatchObject({
      attempts: [],
      sessions: [],
      mistakes: [],
      bookmarks: [],
      profile: { unlocked, onboarded: false, reminderOn: false, streakCount: 0 },
    });
  },
);
