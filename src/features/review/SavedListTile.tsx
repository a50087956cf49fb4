import type { ReactNode } from 'react';

import { Tile } from '@/components/Tile';
import { bank } from '@/content/bank';
import { listed } from '@/domain/study/access';
import { useNav } from '@/hooks/use-nav';
import { useStudy } from '@/store/hooks';
import type { ReviewList } from '@/types/study';

import { SAVED_LISTS } from './saved-lists';

export function SavedListTile({ list }: { list: ReviewList }): ReactNode {
  const nav = useNav();
  const { length } = listed(list, useStudy(), bank);
  const { title, icon, tone, counted } = SAVED_LISTS[list];
  return (
    <Tile
      icon={icon}
      tone={tone}
      title={title}
      detail={`${length} ${counted}`}
      onPress={() => nav.navigate('SavedList', { list })}
    />
  );
}
