import type { ReactNode } from 'react';

import { Chips } from '@/components/Chips';
import type { Source } from '@/domain/scores/sources';
import { useActions } from '@/store/hooks';

const NAMES: Record<Source['kind'], string> = {
  exam: 'Latest exam',
  practice: 'Recent practice',
  sheet: 'Real scores',
};

export function SourceChips({ sources, source }: { sources: Source[]; source: Source }): ReactNode {
  const { showSource } = useActions();
  const options = sources
    .map(({ kind }) => kind)
    .sort()
    .map((kind) => ({ value: kind, label: NAMES[kind] }));
  return (
    sources.length > 1 && (
      <Chips label="Scores from" options={options} value={source.kind} onChange={showSource} />
    )
  );
}
