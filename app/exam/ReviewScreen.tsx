import { useState, type ReactNode } from 'react';

import { Chips } from '@/components/Chips';
import { BackHeader } from '@/components/Headers';
import { MascotMessage } from '@/components/mascot/MascotMessage';
import { LongList, Screen } from '@/components/Screen';
import type { ItemResult } from '@/domain/study/results';
import { ResultPreview } from '@/features/review/ResultPreview';
import { useResults } from '@/features/review/use-results';
import type { ScreenProps } from '@/types/routes';

const FILTERS = ['All', 'Wrong', 'Blank', 'Flagged'] as const;
type Filter = (typeof FILTERS)[number];

const KEEPS: Record<Filter, (item: ItemResult) => boolean> = {
  All: () => true,
  Wrong: ({ outcome }) => outcome === 'wrong',
  Blank: ({ outcome }) => outcome === 'blank',
  Flagged: ({ flagged }) => flagged,
};

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const items = useResults(route.params.sessionId);
  const [filter, setFilter] = useState<Filter>('All');
  const shown = items.filter(KEEPS[filter]);
  const options = FILTERS.map((value) => ({
    value,
    label: `${value} ${items.filter(KEEPS[value]).length}`,
  }));
  return (
    <Screen header={<BackHeader title="Review answers" />}>
      <LongList
        ListHeaderComponent={
          <Chips label="Show" options={options} value={filter} onChange={setFilter} />
        }
        data={shown}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item }) => <ResultPreview item={item} among={shown} />}
        ListEmptyComponent={
          <MascotMessage alone pose="rest" title={`Nothing ${filter.toLowerCase()} here.`} />
        }
      />
    </Screen>
  );
}
