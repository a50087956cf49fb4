import { bank } from '@/content/bank';
import type { DomainResult } from '@/domain/study/results';
import { clockTime } from '@/lib/words';

/** The user's pace in a subtest, against the time that the real test allows. */
export function paceInWords({ domain, total, blank, timeMs }: DomainResult): string {
  const allowed = clockTime((bank.blueprint[domain].minutes * 60) / total);
  const answered = total - blank;
  const pace =
    answered > 0
      ? `${clockTime(timeMs / 1000 / answered)} per question, of ${allowed} allowed. `
      : '';
  return pace + (blank > 0 ? `Time ran out with ${blank} not reached.` : 'Finished in time.');
}
