import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { bank } from '@/content/bank';
import { useNav } from '@/hooks/use-nav';
import { feelVerdict } from '@/lib/haptics';
import { useActions } from '@/store/hooks';
import type { Session } from '@/types/study';

import { BookmarkButton } from '../question/BookmarkButton';
import { Room } from '../room/Room';
import { useStopwatch } from '../room/use-stopwatch';
import { VerdictSheet } from './VerdictSheet';

/** Choose, check, read why, go on. */
export function PracticeRoom({ session }: { session: Session }): ReactNode {
  const nav = useNav();
  const { answer } = useActions();
  const { id, questionIds, currentIndex } = session;
  // An answer moves the session on at once, while its question stays on screen until Next.
  const [shown, setShown] = useState(currentIndex);
  const [chosen, setChosen] = useState<number>();
  const lap = useStopwatch(questionIds[shown]);
  const question = bank.find(questionIds[shown] ?? '');
  if (!question) return null;

  const graded = shown < currentIndex;
  const finished = session.status === 'submitted';
  const check = (): void => {
    if (chosen === undefined) return;
    answer(id, { question, index: chosen, timeMs: lap() });
    feelVerdict(chosen === question.correctIndex);
  };
  const next = (): void => {
    setShown(currentIndex);
    setChosen(undefined);
  };
  const finish = (): void => nav.replace('Summary', { sessionId: id });
  const onward = finished ? { label: 'Finish', onPress: finish } : { label: 'Next', onPress: next };
  const footer = (
    <DoubleTapGuard turn={currentIndex}>
      {graded ? (
        <Button {...onward} />
      ) : (
        <Button label="Check" disabled={chosen === undefined} onPress={check} />
      )}
    </DoubleTapGuard>
  );
  return (
    <Room
      index={shown}
      total={questionIds.length}
      answered={currentIndex}
      question={question}
      chosen={chosen}
      graded={graded}
      onChoose={setChosen}
      tools={<BookmarkButton questionId={question.id} />}
      footer={footer}
      onLeave={finished ? finish : undefined}
    >
      {graded && chosen !== undefined && <VerdictSheet question={question} chosen={chosen} />}
    </Room>
  );
}
