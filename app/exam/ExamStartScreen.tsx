import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Headers';
import { Entry } from '@/components/List';
import { Note } from '@/components/Note';
import { Screen, Scroll } from '@/components/Screen';
import { Stats } from '@/components/Stats';
import { bank } from '@/content/bank';
import { bestScore } from '@/domain/study/exam';
import { activeExam } from '@/domain/study/sessions';
import { useActions, useStudyPart } from '@/store/hooks';
import { DOMAINS } from '@/types/content';
import type { ScreenProps } from '@/types/routes';

export function ExamStartScreen({ route, navigation }: ScreenProps<'ExamStart'>): ReactNode {
  const { formId } = route.params;
  const { startExam } = useActions();
  const running = useStudyPart(({ sessions }) => activeExam(sessions)?.formId);
  const taken = useStudyPart(({ sessions }) => bestScore(sessions, formId) !== undefined);
  const { questionIds, durationSec } = bank.form(formId);
  const start = (): void => {
    const sessionId = startExam(formId);
    if (sessionId && navigation.isFocused()) navigation.replace('ExamRoom', { sessionId });
  };
  return (
    <Screen
      header={<BackHeader title={`Form ${formId}`} />}
      footer={
        <Button label={running ? `Continue Form ${running}` : 'Start exam'} onPress={start} />
      }
    >
      <Scroll>
        {running && (
          <Note
            tone="accent"
            icon="time"
            text={`Form ${running} is still running. Submit or discard it before you start another.`}
          />
        )}
        <Stats
          stats={[
            { icon: 'document-text', tone: 'AR', value: questionIds.length, label: 'questions' },
            { icon: 'time', tone: 'WK', value: durationSec / 60, label: 'minutes' },
            { icon: 'apps', tone: 'MK', value: DOMAINS.length, label: 'subtests' },
          ]}
        />
        <Card>
          <Entry
            icon="alarm"
            tone="wrong"
            title="The clock never pauses"
            detail="It runs even if you close the app. At zero, the exam submits itself."
          />
          <Entry
            icon="flag"
            tone="accent"
            title="Answer in any order"
            detail="Flag questions and change answers until you submit. Blanks count as wrong."
          />
          <Entry
            icon="pencil"
            tone="selected"
            title="No calculator"
            detail="Use paper or the scratch pad, as on the real test."
          />
          <Entry
            icon="bulb"
            title="Explanations come after"
            detail="You get your scores and a review of every question."
          />
        </Card>
        {taken && (
          <Note text="You have taken this form before. Answers you remember can make a retake score too high." />
        )}
        <Note text="The real test has a separate clock for each subtest. To practice that, try a test-day rehearsal." />
      </Scroll>
    </Screen>
  );
}
