import { useState } from 'react';

import type { BuyResult, RestoreResult } from '@/lib/services';
import { useActions, useServices } from '@/store/hooks';

import { withPatience } from './with-patience';

type Result = BuyResult | RestoreResult;
type Call = 'buy' | 'restore';

export const STORE_UNREACHABLE = "Can't reach the store. Try again when online.";

const MESSAGES: Partial<Record<Result, string>> = {
  offline: STORE_UNREACHABLE,
  none: 'No previous purchase found.',
  pending: 'Your purchase is waiting for approval. Muster unlocks by itself once it goes through.',
  restored: 'Your purchase is restored.',
};

interface Purchase {
  underWay: Call | undefined;
  message: string | undefined;
  run: (call: Call) => void;
}

export function usePurchase(): Purchase {
  const { purchases } = useServices();
  const { unlock } = useActions();
  const [underWay, setUnderWay] = useState<Call>();
  const [message, setMessage] = useState<string>();

  function run(call: Call): void {
    if (underWay) return;
    setUnderWay(call);
    setMessage(undefined);
    // This also takes a reply that comes after the app has stopped waiting for it.
    const reply = purchases[call]().then(async (result: Result) => {
      setMessage(MESSAGES[result]);
      if (result === 'purchased' || result === 'restored') await unlock();
    });
    void withPatience(reply)
      .catch(() => setMessage(STORE_UNREACHABLE))
      .finally(() => setUnderWay(undefined));
  }

  return { underWay, message, run };
}
