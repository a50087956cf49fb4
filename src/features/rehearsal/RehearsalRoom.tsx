import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { bank } from '@/content/bank';
import type { Part } from '@/domain/study/parts';
import { useActions } from '@/store/hooks';
import type { Session } from '@/types/study';

import { BookmarkButton } from '../question/BookmarkButton';
import { Clock } from '../room/Clock';
import { Room } from '../room/Room';
import { useStopwatch } from '../room/use-stopwatch';

/** One subtest on its own clock, with no going back. */
export function RehearsalRoom({ rehearsal, part }: { rehearsal: Session; part: Part }): ReactNode {
  const { answer } = useActions();
  const [chosen, setChosen] = useState<number>();
  const { id, questionIds, currentIndex } = rehearsal;
  const lap = useStopwatch(questionIds[currentIndex]);
  const question = bank.find(questionIds[currentIndex] ?? '');
  if (!question) return null;

  const next = (): void => {
    if (chosen !== undefined) answer(id, { question, index: chosen, timeMs: lap() });
    setChosen(undefined);
  };
  return (
    <Room
      index={currentIndex - part.first}
      total={part.count}
      answered={currentIndex - part.first}
      clock={<Clock session={rehearsal} allowedSec={part.allowedSec} />}
      question={question}
      chosen={chosen}
      onChoose={setChosen}
      tools={<BookmarkButton questionId={question.id} />}
      footer={<Button label="Next" disabled={chosen === undefined} onPress={next} />}
    />
  );
}
