import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { MascotMessage } from '@/components/mascot/MascotMessage';
import { LongList, Screen } from '@/components/Screen';
import { QuestionPreview } from '@/features/review/QuestionPreview';
import { SAVED_LISTS } from '@/features/review/saved-lists';
import { useSavedList } from '@/features/review/use-saved-list';
import { useStart } from '@/features/session/use-start';
import { count } from '@/lib/words';
import type { ScreenProps } from '@/types/routes';

export function SavedListScreen({ route }: ScreenProps<'SavedList'>): ReactNode {
  const { list } = route.params;
  const start = useStart();
  const { questions, open } = useSavedList(list);
  const { title, empty } = SAVED_LISTS[list];
  const footer = questions.length > 0 && (
    <Button
      label={`Practice ${count(questions.length, 'question')}`}
      onPress={() => start.list(list)}
    />
  );
  return (
    <Screen header={<BackHeader title={title} />} footer={footer}>
      <LongList
        data={questions}
        renderItem={({ item }) => <QuestionPreview question={item} onPress={() => open(item)} />}
        ListEmptyComponent={<MascotMessage alone {...empty} />}
      />
    </Screen>
  );
}
