import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { bank } from '@/content/bank';
import { answeredCount } from '@/domain/study/exam';
import { useActions } from '@/store/hooks';
import type { Session } from '@/types/study';

import { Clock } from '../room/Clock';
import { Room } from '../room/Room';
import { useStopwatch } from '../room/use-stopwatch';
import { QuestionGrid } from './QuestionGrid';
import { SubmitDialog } from './SubmitDialog';

/** One clock, any order, changeable answers and no explanations. */
export function ExamRoom({ exam }: { exam: Session }): ReactNode {
  const { answer, goToQuestion, toggleFlag } = useActions();
  const [overlay, setOverlay] = useState<'grid' | 'submit'>();
  const { id, formId, questionIds, currentIndex } = exam;
  const lap = useStopwatch(questionIds[currentIndex]);
  const question = bank.find(questionIds[currentIndex] ?? '');
  if (!question || !formId) return null;

  const flagged = exam.flagged.includes(question.id);
  const close = (): void => setOverlay(undefined);
  const open = (index: number): void => {
    close();
    goToQuestion(id, index);
  };
  const footer = (
    <Row gap="sm">
      <IconButton icon="apps" label="All questions" onPress={() => setOverlay('grid')} />
      <Button
        quiet
        grow
        tone="neutral"
        label="Back"
        spoken="Previous question"
        disabled={currentIndex === 0}
        onPress={() => open(currentIndex - 1)}
      />
      {currentIndex < questionIds.length - 1 ? (
        <Button grow label="Next" onPress={() => open(currentIndex + 1)} />
      ) : (
        <Button grow label="Finish" onPress={() => setOverlay('submit')} />
      )}
    </Row>
  );
  return (
    <Room
      index={currentIndex}
      total={questionIds.length}
      answered={answeredCount(exam)}
      clock={<Clock session={exam} allowedSec={bank.form(formId).durationSec} />}
      question={question}
      chosen={exam.choices?.[question.id]?.index}
      onChoose={(index) => answer(id, { question, index, timeMs: lap() })}
      tools={
        <IconButton
          icon={flagged ? 'flag' : 'flag-outline'}
          label="Flag to revisit"
          on={flagged}
          tone="accent"
          onPress={() => toggleFlag(id, question.id)}
        />
      }
      footer={footer}
    >
      {overlay === 'grid' && (
        <QuestionGrid
          exam={exam}
          onOpen={open}
          onSubmit={() => setOverlay('submit')}
          onClose={close}
        />
      )}
      {overlay === 'submit' && <SubmitDialog exam={exam} onClose={close} />}
    </Room>
  );
}
