import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Tile } from '@/components/Tile';
import { bank } from '@/content/bank';
import { SUBTEST_NAMES } from '@/content/names';
import { stockOf } from '@/domain/study/access';
import { useNav } from '@/hooks/use-nav';
import { useStudy } from '@/store/hooks';
import type { Domain } from '@/types/content';

import { SUBJECT_ICONS } from '../subjects/icons';

export function DomainTile({ domain }: { domain: Domain }): ReactNode {
  const nav = useNav();
  const { answered, available, locked } = stockOf(bank.inDomain(domain), useStudy());
  return (
    <Tile
      icon={SUBJECT_ICONS[domain]}
      tone={domain}
      title={SUBTEST_NAMES[domain]}
      detail={`${answered} of ${available} answered`}
      corner={locked > 0 && <Tag label={`${locked} locked`} />}
      onPress={() => nav.navigate('Drill', { domain })}
    >
      <ProgressBar share={answered / available} tone={domain} />
    </Tile>
  );
}
