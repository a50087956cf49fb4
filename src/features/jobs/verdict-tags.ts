import type { TagProps } from '@/components/Tag';
import { scales } from '@/content/scales';
import { isEarlyRead, type Estimate } from '@/domain/scores/estimate';
import { needsPsm } from '@/domain/scores/jobs';
import type { Check, Verdict } from '@/domain/scores/verdict';
import type { Job } from '@/types/scores';

const MEETS: TagProps = { label: 'meets', tone: 'primary', icon: 'checkmark-circle' };
const UNKNOWN: TagProps = { label: 'no score yet' };

export function checkTag({ score, shortBy }: Check): TagProps {
  if (score === undefined) return UNKNOWN;
  return shortBy > 0
    ? { label: `short by ${shortBy}`, tone: 'accent', icon: 'trending-up' }
    : MEETS;
}

/** Each shortfall has its own tag, since their scales differ. */
export function verdictTags(
  { status, checks, close }: Verdict,
  estimate: Estimate,
  job?: Job,
): TagProps[] {
  if (status === 'unknown') return [UNKNOWN];
  const shortfalls = checks
    .filter(({ shortBy }) => shortBy > 0)
    .map((check) => ({ ...checkTag(check), label: `${check.line.code} ${checkTag(check).label}` }));
  const early = isEarlyRead(
    checks.map(({ line }) => line),
    estimate,
    scales,
  );
  const meets =
    job && needsPsm(job) ? { ...MEETS, label: 'meets ASVAB part, also needs PSM' } : MEETS;
  return [
    ...(status === 'meets' ? [meets] : shortfalls),
    ...(close ? [{ label: 'close call' }] : []),
    ...(early ? [{ label: 'early read' }] : []),
  ];
}
