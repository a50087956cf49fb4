import type { ReactNode } from 'react';

import { List, ListRow } from '@/components/List';
import { Note } from '@/components/Note';
import { useNav } from '@/hooks/use-nav';
import { useProfile } from '@/store/hooks';

import { usePurchase } from './use-purchase';

export function PurchaseSettings(): ReactNode {
  const nav = useNav();
  const { unlocked } = useProfile();
  const { underWay, message, run } = usePurchase();
  return (
    <>
      <List>
        {unlocked ? (
          <ListRow
            icon="lock-open"
            title="Everything is unlocked"
            detail="Yours to keep, with no subscription"
          />
        ) : (
          <ListRow
            icon="lock-closed"
            tone="accent"
            title="Unlock everything"
            detail="One payment, no subscription"
            onPress={() => nav.navigate('Paywall', { kind: 'everything' })}
          />
        )}
        <ListRow
          icon="cloud-download"
          tone="AO"
          title="Restore purchase"
          detail={underWay && 'Asking the store…'}
          onPress={() => run('restore')}
        />
      </List>
      {message !== undefined && <Note alert tone="accent" text={message} />}
    </>
  );
}
