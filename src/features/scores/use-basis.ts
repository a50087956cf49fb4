import type { Source } from '@/domain/scores/sources';
import { endDay } from '@/domain/study/sessions';
import { count, longDate, shortDate } from '@/lib/words';
import { useStudyPart } from '@/store/hooks';

import { examName } from '../exam/exam-name';

/** What a source's scores rest on, in words. */
export function useBasis(source: Source): string {
  const sessions = useStudyPart((study) => study.sessions);
  switch (source.kind) {
    case 'exam':
      return `${examName(source.exam, sessions)}, ${shortDate(endDay(source.exam))}`;
    case 'practice':
      return count(source.questions, 'question');
    case 'sheet':
      return `your test of ${longDate(source.date)}`;
  }
}
