import type { ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';
import { useNav } from '@/hooks/use-nav';
import { useActions, useStudyPart } from '@/store/hooks';

/** Offers the result of an exam that submitted itself, wherever the user is. */
export function TimeUpDialog(): ReactNode {
  const nav = useNav();
  const { dismiss } = useActions();
  const sessionId = useStudyPart(({ expiredExamId }) => expiredExamId);
  if (!sessionId) return null;

  const close = (): void => dismiss('expiredExamId');
  const open = (): void => {
    close();
    nav.navigate('ExamResult', { sessionId });
  };
  return (
    <Dialog
      icon="alarm"
      tone="accent"
      title="Time is up"
      message="Your exam was submitted when its clock ran out. Blank questions count as wrong."
      actions={[{ label: 'See result', onPress: open }]}
      closeLabel="Close"
      onClose={close}
    />
  );
}
