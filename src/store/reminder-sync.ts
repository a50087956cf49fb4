import type { Reminder } from '@/lib/services';

import type { StudyStore } from './study-store';

/**
 * Returns a function that brings the system's reminder in line with the profile, and the profile
 * in line with the system's permission. Runs wait their turn, so the last change wins.
 */
export function reminderSync(
  { state, actions }: StudyStore,
  reminder: Reminder,
): () => Promise<void> {
  const turnOff = (): void => {
    if (state.getState().profile.reminderOn)
      actions.changeSettings({ reminderOn: false, reminderDenied: true });
  };

  async function sync(): Promise<void> {
    const granted = (await reminder.permission()) === 'granted';
    const { reminderOn, reminderTime, reminderDenied } = state.getState().profile;
    if (!granted) turnOff();
    else if (reminderDenied) actions.changeSettings({ reminderDenied: false });
    await (granted && reminderOn ? reminder.schedule(reminderTime) : reminder.cancel());
  }

  let queue = Promise.resolve();
  // A run that fails is made good by the next, on return to the foreground.
  return () => (queue = queue.then(sync).catch(() => undefined));
}
