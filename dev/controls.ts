import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Permission } from '@/lib/services';

export interface Controls {
  clockOffsetMs: number;
  /** How the store replies. A `silent` one never does. */
  store: 'purchased' | 'pending' | 'cancelled' | 'offline' | 'silent';
  storeDelayMs: number;
  /** Whether the store account owns the unlock. */
  owned: boolean;
  permission: Permission;
  scheduledReminder?: string;
}

/** The state of the pretend phone. It is kept outside the app's keys, so it survives a reinstall. */
export const useControls = create<Controls>()(
  persist(
    (): Controls => ({
      clockOffsetMs: 0,
      store: 'purchased',
      storeDelayMs: 0,
      owned: false,
      permission: 'granted',
    }),
    { name: 'dev.controls', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
