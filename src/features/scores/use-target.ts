import { getBranch } from '@/content/branches';
import { scales } from '@/content/scales';
import { goalOf, type Goal } from '@/domain/coach/goal';
import { afqtFloor } from '@/domain/scores/jobs';
import { useProfile } from '@/store/hooks';
import type { Branch, Requirement } from '@/types/scores';

interface Target {
  branch: Branch | undefined;
  /** The AFQT needed to enlist at all. */
  floor: Requirement;
  goal: Goal;
}

export function useTarget(): Target {
  const profile = useProfile();
  const branch = profile.targetBranch && getBranch(profile.targetBranch);
  return {
    branch,
    floor: afqtFloor(branch, profile.hasGed, scales),
    goal: goalOf(profile, branch, scales),
  };
}
