import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Headers';
import { Row } from '@/components/Layout';
import { Note } from '@/components/Note';
import { Screen, Scroll } from '@/components/Screen';
import { bank } from '@/content/bank';
import { BookmarkButton } from '@/features/question/BookmarkButton';
import { Explanation } from '@/features/question/Explanation';
import { QuestionView } from '@/features/question/QuestionView';
import type { ScreenProps } from '@/types/routes';

/** Answered questions with their explanations, one at a time. */
export function AnswersScreen({ route }: ScreenProps<'Answers'>): ReactNode {
  const { answers, start } = route.params;
  const [index, setIndex] = useState(start);
  const { questionId = '', chosenIndex } = answers[index] ?? {};
  const question = bank.find(questionId);
  const footer = answers.length > 1 && (
    <Row gap="sm">
      <Button
        quiet
        grow
        tone="neutral"
        label="Previous"
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Button
        grow
        label="Next"
        disabled={index === answers.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );
  return (
    <Screen
      header={<BackHeader title={`Review ${index + 1} of ${answers.length}`} />}
      footer={footer}
    >
      {question && (
        <Scroll key={questionId}>
          {chosenIndex === undefined && (
            <Note icon="remove-circle" text="You left this one blank." />
          )}
          <QuestionView
            question={question}
            chosen={chosenIndex}
            graded
            tools={<BookmarkButton questionId={questionId} />}
          />
          <Card>
            <Explanation question={question} chosen={chosenIndex} />
          </Card>
        </Scroll>
      )}
    </Screen>
  );
}
