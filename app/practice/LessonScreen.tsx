import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { Screen, Scroll } from '@/components/Screen';
import { findLesson } from '@/content/lessons';
import { LessonView } from '@/features/practice/LessonView';
import { useStart } from '@/features/session/use-start';
import { useProfile } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactNode {
  const { topic, fromQuestion } = route.params;
  const start = useStart('replace');
  const { unlocked } = useProfile();
  const lesson = findLesson(topic);
  const footer = fromQuestion ? (
    <Button label="Back to the question" onPress={navigation.goBack} />
  ) : (
    <Button
      label={unlocked ? 'Practice this topic' : 'Practice this subtest'}
      onPress={() => start.topic(topic)}
    />
  );
  return (
    <Screen header={<BackHeader title="Lesson" />} footer={footer}>
      <Scroll>{lesson && <LessonView topic={topic} lesson={lesson} />}</Scroll>
    </Screen>
  );
}
