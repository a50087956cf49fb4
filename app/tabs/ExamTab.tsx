import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { TabTitle } from '@/components/Headers';
import { Column } from '@/components/Layout';
import { Screen, Scroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { activeExam } from '@/domain/study/sessions';
import { ContinueExamCard } from '@/features/exam/ContinueExamCard';
import { FormCard } from '@/features/exam/FormCard';
import { PastResults } from '@/features/exam/PastResults';
import { useStart } from '@/features/session/use-start';
import { useProfile, useStudyPart } from '@/store/hooks';
import { FORM_IDS } from '@/types/content';

export function ExamTab(): ReactNode {
  const start = useStart();
  const { unlocked } = useProfile();
  const exam = useStudyPart(({ sessions }) => activeExam(sessions));
  return (
    <Screen>
      <Scroll>
        <TabTitle title="Exam" hint="A full sitting gives your best estimate." />
        <Column>
          {exam && <ContinueExamCard exam={exam} />}
          {FORM_IDS.map((formId) => (
            <FormCard key={formId} formId={formId} />
          ))}
        </Column>
        <Section title="Practice the real clocks">
          <ActionCard
            icon="stopwatch"
            tone="WK"
            title="Test-day rehearsal"
            detail="Any subtests, each on its own clock, with no going back."
            tags={unlocked ? undefined : [{ label: 'Locked', icon: 'lock-closed' }]}
            onPress={start.rehearsalSetup}
          />
        </Section>
        <PastResults />
      </Scroll>
    </Screen>
  );
}
