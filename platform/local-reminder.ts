import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  IosAuthorizationStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

import type { Reminder } from '@/lib/services';

/** Scheduling under a fixed identifier replaces the reminder instead of adding another. */
const ID = 'daily-reminder';

function isAllowed({ granted, ios }: NotificationPermissionsStatus): boolean {
  return granted || ios?.status === IosAuthorizationStatus.PROVISIONAL;
}

/** Android shows neither the permission prompt nor the reminder without a channel. */
async function openChannel(): Promise<void> {
  await setNotificationChannelAsync(ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
  });
}

export const localReminder: Reminder = {
  async permission(options) {
    let status = await getPermissionsAsync();
    if (options?.ask && !isAllowed(status) && status.canAskAgain) {
      await openChannel();
      status = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }
    return isAllowed(status) ? 'granted' : 'denied';
  },

  async schedule(time) {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    await openChannel();
    await scheduleNotificationAsync({
      identifier: ID,
      content: { title: 'Time to muster', body: 'Today’s step takes about five minutes.' },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: ID },
    });
  },

  cancel: () => cancelScheduledNotificationAsync(ID),
};
