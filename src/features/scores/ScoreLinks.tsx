import type { ReactNode } from 'react';

import { List, ListRow } from '@/components/List';
import { useNav } from '@/hooks/use-nav';
import { useProfile } from '@/store/hooks';

export function ScoreLinks(): ReactNode {
  const nav = useNav();
  const { scoreSheet } = useProfile();
  return (
    <List>
      <ListRow
        icon="briefcase"
        tone="MC"
        title="Browse jobs"
        detail="Every branch, with its minimums"
        onPress={() => nav.navigate('Jobs')}
      />
      <ListRow
        icon="create"
        tone="WK"
        title={scoreSheet ? 'Edit real scores' : 'Enter real scores'}
        detail="If you have taken the ASVAB"
        onPress={() => nav.navigate('ScoreSheet')}
      />
      <ListRow
        icon="help-circle"
        tone="AO"
        title="How this is estimated"
        onPress={() => nav.navigate('Method')}
      />
    </List>
  );
}
