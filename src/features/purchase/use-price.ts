import { useEffect, useState } from 'react';

import { useServices } from '@/store/hooks';

import { withPatience } from './with-patience';

type Price = { status: 'loading' | 'missing' } | { status: 'known'; text: string };

/** The store's price, and a way to ask for it again. */
export function usePrice(): [Price, () => void] {
  const { purchases } = useServices();
  const [price, setPrice] = useState<Price>({ status: 'loading' });
  useEffect(() => {
    if (price.status !== 'loading') return;
    withPatience(purchases.getPrice()).then(
      (text) => setPrice({ status: 'known', text }),
      () => setPrice({ status: 'missing' }),
    );
  }, [purchases, price]);
  return [price, () => setPrice({ status: 'loading' })];
}
