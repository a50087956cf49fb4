import type { PurchaseService, Reminder, Services } from '@/lib/services';

import { useControls, type Controls } from './controls';

const { getState: controls, setState: setControls, subscribe } = useControls;

async function storeReply(): Promise<Exclude<Controls['store'], 'silent'>> {
  const { store, storeDelayMs } = controls();
  if (store === 'silent') return new Promise(() => undefined);
  if (storeDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, storeDelayMs));
  return store;
}

async function reachStore(): Promise<void> {
  if ((await storeReply()) === 'offline') throw new Error('The store is offline');
}

const purchases: PurchaseService = {
  getPrice: () => reachStore().then(() => '$9.99'),
  async buy() {
    const result = await storeReply();
    if (result === 'purchased') setControls({ owned: true });
    return result;
  },
  restore: () => reachStore().then(() => (controls().owned ? 'restored' : 'none')),
  onPurchased: (listener) =>
    subscribe(({ owned }, before) => {
      if (owned && !before.owned) void listener();
    }),
};

const reminder: Reminder = {
  schedule: async (scheduledReminder) => void setControls({ scheduledReminder }),
  cancel: async () => void setControls({ scheduledReminder: undefined }),
  permission: async () => controls().permission,
};

export const standIns: Services = {
  purchases,
  reminder,
  clock: { now: () => Date.now() + controls().clockOffsetMs },
  analytics: { track: () => undefined },
};
