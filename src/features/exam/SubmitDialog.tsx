import type { ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';
import { answeredCount } from '@/domain/study/exam';
import { useActions } from '@/store/hooks';
import type { Session } from '@/types/study';

export function SubmitDialog({ exam, onClose }: { exam: Session; onClose: () => void }): ReactNode {
  const { submitExam } = useActions();
  const blank = exam.questionIds.length - answeredCount(exam);
  const advice =
    blank > 0
      ? 'Blanks count as wrong, so a guess is better.'
      : 'Answers cannot be changed afterward.';
  return (
    <Dialog
      icon={blank > 0 ? 'alert-circle' : 'checkmark-done'}
      tone={blank > 0 ? 'accent' : 'primary'}
      title="Submit the exam?"
      message={`You have ${blank} blank and ${exam.flagged.length} flagged. ${advice}`}
      actions={[{ label: 'Submit', onPress: () => submitExam(exam.id) }]}
      closeLabel="Keep working"
      onClose={onClose}
    />
  );
}
