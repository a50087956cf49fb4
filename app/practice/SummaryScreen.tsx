import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { BackHeader } from '@/components/Headers';
import { Column } from '@/components/Layout';
import { LongList, Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { PlacementRead } from '@/features/coach/PlacementRead';
import { ResultPreview } from '@/features/review/ResultPreview';
import { ScoreHero } from '@/features/review/ScoreHero';
import { useResults } from '@/features/review/use-results';
import { MODE_NAMES } from '@/features/session/modes';
import { useSession } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactNode {
  const session = useSession(route.params.sessionId);
  const items = useResults(route.params.sessionId);
  if (!session) return null;

  const misses = items.filter(({ outcome }) => outcome !== 'right');
  const head = (
    <Column gap="xl">
      <ScoreHero items={items} />
      {session.mode === 'placement' && <PlacementRead />}
      {misses.length > 0 && (
        <Section title="Your misses" hint="They stay in Mistakes until you get them right." />
      )}
    </Column>
  );
  return (
    <Screen
      header={<BackHeader title={`${MODE_NAMES[session.mode]} summary`} />}
      footer={
        <DoubleTapGuard turn={0}>
          <Button label="Done" onPress={navigation.goBack} />
        </DoubleTapGuard>
      }
    >
      <LongList
        ListHeaderComponent={head}
        data={misses}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item }) => <ResultPreview item={item} among={misses} />}
      />
    </Screen>
  );
}
