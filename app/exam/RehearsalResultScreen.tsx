import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { Note } from '@/components/Note';
import { Screen, Scroll } from '@/components/Screen';
import { domainResults } from '@/domain/study/results';
import { paceInWords } from '@/features/rehearsal/pace';
import { ScoreHero } from '@/features/review/ScoreHero';
import { SubtestResults } from '@/features/review/SubtestResults';
import { useResults } from '@/features/review/use-results';
import type { ScreenProps } from '@/types/routes';

export function RehearsalResultScreen({
  route,
  navigation,
}: ScreenProps<'RehearsalResult'>): ReactNode {
  const items = useResults(route.params.sessionId);
  return (
    <Screen
      header={<BackHeader title="Rehearsal result" />}
      footer={
        <Button
          label="Review answers"
          onPress={() => navigation.navigate('Review', route.params)}
        />
      }
    >
      <Scroll>
        <ScoreHero items={items} />
        <SubtestResults
          title="Accuracy and pace"
          results={domainResults(items)}
          detail={paceInWords}
        />
        <Note text="Your answers count as practice and feed your practice estimate. Questions you did not reach are not recorded." />
      </Scroll>
    </Screen>
  );
}
