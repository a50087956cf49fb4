import { SUBTEST_NAMES } from '@/content/names';
import type { Goal } from '@/domain/coach/goal';
import type { Path } from '@/domain/coach/path';
import { sortBy, unique } from '@/lib/lists';
import { inWords } from '@/lib/words';
import { DOMAINS } from '@/types/content';

import { jobName, routesInWords } from '../jobs/job-words';

export function goalName(goal: Goal): string {
  return goal.kind === 'job' ? jobName(goal.job) : routesInWords(goal.routes);
}

const NO_GAINS = {
  reached: 'These scores reach your goal. Keep practicing for a safe margin, or aim higher.',
  unknown: 'A subtest behind this goal has no score yet, so there is no path to show.',
  unreachable:
    'Even perfect practice would not show this score, so the goal is out of reach of these estimates. Try a lower one.',
};

export function pathInWords(path: Path): string {
  if (path.kind !== 'gains') return NO_GAINS[path.kind];
  const parts = sortBy(unique(Object.values(path.gains)), (size) => -size).map((size, index) => {
    const names = DOMAINS.filter((domain) => path.gains[domain] === size).map(
      (domain) => SUBTEST_NAMES[domain],
    );
    return `${size} more ${index === 0 ? 'right in every 10 ' : ''}in ${inWords(names)}`;
  });
  return `Get ${parts.join(', plus ')}.`;
}
