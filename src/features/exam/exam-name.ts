import { isRetake } from '@/domain/study/exam';
import type { Session } from '@/types/study';

export function examName(exam: Session, sessions: Session[]): string {
  return `Form ${exam.formId}${isRetake(exam, sessions) ? ' (retake)' : ''}`;
}
