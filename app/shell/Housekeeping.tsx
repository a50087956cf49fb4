import { useEffect, useState } from 'react';

import { useEverySecond } from '@/hooks/use-every-second';
import { useForeground } from '@/hooks/use-foreground';
import { useServices, useStudyPart, useStudyStore } from '@/store/hooks';
import { reminderSync } from '@/store/reminder-sync';

/** Keeps the store in step with the clock, the app store and the system's reminder. */
export function Housekeeping(): null {
  const store = useStudyStore();
  const { purchases, reminder } = useServices();
  const [syncReminder] = useState(() => reminderSync(store, reminder));
  const remindAt = useStudyPart(({ profile }) => profile.reminderOn && profile.reminderTime);

  useEverySecond(store.actions.keepTime);
  useEffect(() => purchases.onPurchased(store.actions.unlock), [purchases, store]);
  useEffect(() => void syncReminder(), [syncReminder, remindAt]);
  useForeground(() => void syncReminder());
  return null;
}
