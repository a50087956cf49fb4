import type { BranchId } from '@/types/scores';
import type { Profile, Saved } from '@/types/study';

export const NEW_PROFILE: Profile = {
  unlocked: false,
  onboarded: false,
  reminderOn: false,
  reminderTime: '19:00',
  streakCount: 0,
};

/** What a new install holds, and all that a reset leaves. */
export function cleanSlate(unlocked: boolean): Saved {
  return {
    attempts: [],
    sessions: [],
    mistakes: [],
    bookmarks: [],
    profile: { ...NEW_PROFILE, unlocked },
  };
}

/** Job and line codes repeat between branches, so a new branch drops any that were chosen. */
export function withBranch(profile: Profile, targetBranch: BranchId | undefined): Profile {
  if (targetBranch === profile.targetBranch) return profile;
  const scoreGoal = profile.scoreGoal?.lineCode === 'AFQT' ? profile.scoreGoal : undefined;
  return { ...profile, targetBranch, targetJobCode: undefined, scoreGoal };
}
