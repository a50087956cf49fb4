import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { TabTitle } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Column, Grid } from '@/components/Layout';
import { Screen, Scroll } from '@/components/Screen';
import { Tile } from '@/components/Tile';
import { canStartQuiz } from '@/domain/study/access';
import { QUIZ_LENGTH } from '@/domain/study/selection';
import { TodayCard } from '@/features/coach/TodayCard';
import { Banner } from '@/features/home/Banner';
import { StreakPill } from '@/features/home/StreakPill';
import { SavedListTile } from '@/features/review/SavedListTile';
import { useScores } from '@/features/scores/use-scores';
import { ResumeCards } from '@/features/session/ResumeCards';
import { useStart } from '@/features/session/use-start';
import { useNav } from '@/hooks/use-nav';
import { useStudyPart } from '@/store/hooks';

export function HomeTab(): ReactNode {
  const nav = useNav();
  const start = useStart();
  const { source } = useScores();
  const quizReady = useStudyPart(({ profile, today }) => canStartQuiz(profile, today));
  return (
    <Screen>
      <Scroll>
        <TabTitle title="Muster">
          <StreakPill />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => nav.navigate('Settings')}
          />
        </TabTitle>
        <Column>
          <Banner source={source} />
          <ResumeCards />
          <TodayCard estimate={source?.estimate} />
          <ActionCard
            icon={quizReady ? 'flash' : 'lock-closed'}
            tone="accent"
            title="Quick Quiz"
            detail={
              quizReady
                ? `${QUIZ_LENGTH} questions in a few minutes`
                : 'Your next free one is tomorrow'
            }
            onPress={start.quiz}
          />
          <Grid cellWidth={160}>
            <SavedListTile list="mistakes" />
            <Tile
              icon="barbell"
              tone="MK"
              title="Drill by domain"
              detail="Pick a subtest"
              onPress={() => nav.navigate('Tabs', { screen: 'Practice' })}
            />
          </Grid>
        </Column>
      </Scroll>
    </Screen>
  );
}
