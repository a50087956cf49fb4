import { scales } from '@/content/scales';
import type { Estimate } from '@/domain/scores/estimate';
import { afqtFloor, jobStandings, type JobStanding } from '@/domain/scores/jobs';
import { judgeBy } from '@/domain/scores/verdict';
import { useStudyPart } from '@/store/hooks';
import type { Branch } from '@/types/scores';

/** A branch's jobs, each with its verdict once there is an estimate. */
export function useStandings(
  branch: Branch | undefined,
  estimate: Estimate | undefined,
): JobStanding[] {
  const hasGed = useStudyPart(({ profile }) => profile.hasGed);
  return branch
    ? jobStandings(branch, afqtFloor(branch, hasGed, scales), estimate && judgeBy(estimate, scales))
    : [];
}
