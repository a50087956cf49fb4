import { useEffect, type ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';
import { useLeavePrompt } from '@/hooks/use-leave-prompt';
import { useNav } from '@/hooks/use-nav';
import { useActions } from '@/store/hooks';
import type { Session } from '@/types/study';

interface Props {
  session: Session;
  result: 'ExamResult' | 'RehearsalResult';
}

/** The two ways out of a timed session: to its result once it ends, or away after a question. */
export function TimedExit({ session: { id, mode, status }, result }: Props): ReactNode {
  const nav = useNav();
  const { abandon } = useActions();
  const prompt = useLeavePrompt(status === 'active');
  useEffect(() => {
    if (status === 'submitted') nav.replace(result, { sessionId: id });
  }, [nav, result, id, status]);
  if (!prompt) return null;

  const { leave, stay } = prompt;
  const discard = (): void => {
    leave();
    abandon(id);
  };
  const loss =
    mode === 'exam'
      ? 'At zero it submits itself, with blanks wrong. A discarded exam records nothing.'
      : 'If you discard it, your answers so far still count as practice.';
  return (
    <Dialog
      icon="time"
      tone="accent"
      title={`Leave the ${mode}?`}
      message={`The clock keeps running while you are away, and you can come back from Home. ${loss}`}
      actions={[
        { label: 'Keep running', onPress: leave },
        { label: 'Discard', tone: 'wrong', quiet: true, onPress: discard },
      ]}
      closeLabel="Stay"
      onClose={stay}
    />
  );
}
