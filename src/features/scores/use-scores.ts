import { bank } from '@/content/bank';
import { getBranch } from '@/content/branches';
import { scales } from '@/content/scales';
import { goalOf, type Goal } from '@/domain/coach/goal';
import { afqtFloor } from '@/domain/scores/jobs';
import { scoreSources, type Source, type Sources } from '@/domain/scores/sources';
import { useProfile, useStudy } from '@/store/hooks';
import type { Branch, Requirement } from '@/types/scores';

/** Every source of scores, and the one on show. */
export function useScores(): Sources & { source: Source | undefined } {
  const study = useStudy();
  const { sources, passedOver } = scoreSources(study, bank, scales);
  const source = sources.find(({ kind }) => kind === study.sourceKind) ?? sources[0];
  return { sources, passedOver, source };
}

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
