import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  IosAuthorizationStatus,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

import type { Reminder } from '@/lib/services';

/** Scheduling under a fixed identifier replaces the reminder instead of adding another. */
const ID = 'daily-reminder';

/** Goes by `status`, since Android's `granted` ignores whether notifications are turned off. */
function isAllowed({ status, ios }: NotificationPermissionsStatus): boolean {
  return status === PermissionStatus.GRANTED || ios?.status === IosAuthorizationStatus.PROVISIONAL;
}

/** On Android the user can turn off the channel and leave the app's permission on. */
async function isChannelOn(): Promise<boolean> {
  return (await getNotificationChannelAsync(ID))?.importance !== AndroidImportance.NONE;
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
    return isAllowed(status) && (await isChannelOn()) ? 'granted' : 'denied';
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
