import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { Later } from '@/components/Later';
import { Note } from '@/components/Note';
import { Screen, Scroll } from '@/components/Screen';
import { scales } from '@/content/scales';
import { examEstimate } from '@/domain/scores/estimate';
import { timeUsedMs } from '@/domain/study/exam';
import { domainResults } from '@/domain/study/results';
import { ScoreHero } from '@/features/review/ScoreHero';
import { SubtestResults } from '@/features/review/SubtestResults';
import { useResults } from '@/features/review/use-results';
import { AfqtCard } from '@/features/scores/AfqtCard';
import { LineScores } from '@/features/scores/LineScores';
import { sumBy } from '@/lib/lists';
import { count } from '@/lib/words';
import { useSession } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function ExamResultScreen({ route, navigation }: ScreenProps<'ExamResult'>): ReactNode {
  const exam = useSession(route.params.sessionId);
  const items = useResults(route.params.sessionId);
  if (!exam) return null;

  const results = domainResults(items);
  const estimate = examEstimate(results, scales);
  const blanks = sumBy(results, ({ blank }) => blank);
  return (
    <Screen
      header={<BackHeader title={`Form ${exam.formId} result`} />}
      footer={
        <Button
          label="Review answers"
          onPress={() => navigation.navigate('Review', route.params)}
        />
      }
    >
      <Scroll>
        <ScoreHero items={items} clockMs={timeUsedMs(exam)} />
        {blanks > 0 && (
          <Note tone="accent" text={`${count(blanks, 'question')} left blank counted as wrong.`} />
        )}
        <AfqtCard source={{ kind: 'exam', exam, estimate }} />
        <Later>
          <SubtestResults title="By subtest" results={results} />
          <LineScores estimate={estimate} />
        </Later>
      </Scroll>
    </Screen>
  );
}
