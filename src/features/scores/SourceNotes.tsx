import type { ReactNode } from 'react';

import { Note } from '@/components/Note';
import { retestDates } from '@/domain/coach/score-entry';
import { endDay } from '@/domain/study/sessions';
import { longDate, shortDate } from '@/lib/words';
import type { Day, Session } from '@/types/study';

export function PassedOverNote({ exam }: { exam: Session }): ReactNode {
  return (
    <Note
      text={`Form ${exam.formId} ran out of time on ${shortDate(endDay(exam))} with more than half of it blank, so it is not used as your latest exam.`}
    />
  );
}

export function RetestNote({ tested }: { tested: Day }): ReactNode {
  const { early, later } = retestDates(tested);
  return (
    <Note
      icon="calendar"
      tone="selected"
      text={`Earliest retest: ${longDate(early)}, or ${longDate(later)} if you have already tested three times. Your latest score counts, even if it is lower.`}
    />
  );
}
