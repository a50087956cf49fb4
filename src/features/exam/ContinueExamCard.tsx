import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { answeredCount } from '@/domain/study/exam';
import { useNav } from '@/hooks/use-nav';
import type { Session } from '@/types/study';

export function ContinueExamCard({ exam }: { exam: Session }): ReactNode {
  const nav = useNav();
  return (
    <ActionCard
      main
      icon="time"
      tone="accent"
      overline="The clock is running"
      title="Continue Exam"
      detail={`Form ${exam.formId} · ${answeredCount(exam)} of ${exam.questionIds.length} answered`}
      onPress={() => nav.navigate('ExamRoom', { sessionId: exam.id })}
    />
  );
}
