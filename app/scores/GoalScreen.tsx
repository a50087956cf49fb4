import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { List, ListRow } from '@/components/List';
import { Screen, Scroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { goalName } from '@/features/coach/goal-words';
import { ScoreGoalForm } from '@/features/coach/ScoreGoalForm';
import { useTarget } from '@/features/scores/use-target';
import { useActions } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function GoalScreen({ navigation }: ScreenProps<'Goal'>): ReactNode {
  const { changeSettings } = useActions();
  const { goal, branch } = useTarget();
  return (
    <Screen header={<BackHeader title="Your goal" />}>
      <Scroll>
        <ActionCard
          icon="locate"
          tone="selected"
          overline="Aiming for"
          title={goalName(goal)}
          detail="Each day’s step works toward it."
        />
        <Section title="Aim for a job">
          <List>
            <ListRow
              icon="briefcase"
              tone="MC"
              title="Pick a target job"
              onPress={() => navigation.navigate('Jobs', { picking: true })}
            />
          </List>
        </Section>
        <Section
          title="Or name a score"
          hint={
            branch
              ? undefined
              : 'To aim for a line score such as GT, first pick a branch in Settings.'
          }
        >
          <ScoreGoalForm key={goal.kind} onSaved={navigation.goBack} />
          {goal.kind === 'score' && (
            <Button
              quiet
              tone="neutral"
              label="Drop this goal"
              onPress={() => changeSettings({ scoreGoal: undefined })}
            />
          )}
        </Section>
      </Scroll>
    </Screen>
  );
}
