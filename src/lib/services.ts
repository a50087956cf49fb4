import type { SessionMode } from '@/types/study';

/** `pending` means that the store holds the purchase, usually for a parent's approval. */
export type BuyResult = 'purchased' | 'pending' | 'cancelled' | 'offline';
export type RestoreResult = 'restored' | 'none' | 'pending' | 'cancelled';

/** The one-time unlock. A call rejects on a store error. */
export interface PurchaseService {
  getPrice: () => Promise<string>;
  buy: () => Promise<BuyResult>;
  restore: () => Promise<RestoreResult>;
  /**
   * Reports purchases that complete later or while the app is closed, until the returned function
   * is called. The listener resolves once the unlock is saved.
   */
  onPurchased: (listener: () => Promise<void>) => () => void;
}

export type Permission = 'granted' | 'denied';

export interface Reminder {
  /** Sets the one daily reminder to a local HH:mm. */
  schedule: (time: string) => Promise<void>;
  cancel: () => Promise<void>;
  /** The system prompts the user only when `ask` is set. */
  permission: (options?: { ask: boolean }) => Promise<Permission>;
}

/** Events say what happened, and nothing about who did it or how they scored. */
type AnalyticsEvent =
  | { name: 'onboarding_finished' }
  | { name: 'session_started' | 'session_finished'; mode: SessionMode }
  | { name: 'unlocked' };

export interface Analytics {
  track: (event: AnalyticsEvent) => void;
}

export interface Clock {
  /** Milliseconds since 1970. */
  now: () => number;
}

export interface Services {
  purchases: PurchaseService;
  reminder: Reminder;
  clock: Clock;
  analytics?: Analytics;
}
