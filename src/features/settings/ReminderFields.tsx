import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';

import { DateField } from '@/components/date-field/DateField';
import { List, ListCell } from '@/components/List';
import { Note } from '@/components/Note';
import { Toggle } from '@/components/Toggle';
import { useServices } from '@/store/hooks';
import type { Profile } from '@/types/study';

export type ReminderSettings = Pick<Profile, 'reminderOn' | 'reminderTime' | 'reminderDenied'>;

interface Props {
  value: ReminderSettings;
  onChange: (change: Partial<ReminderSettings>) => void;
}

/** Permission is asked for only when the reminder is turned on. */
export function ReminderFields({
  value: { reminderOn, reminderTime, reminderDenied },
  onChange,
}: Props): ReactNode {
  const { reminder } = useServices();
  const [linkFailed, setLinkFailed] = useState(false);
  async function toggle(on: boolean): Promise<void> {
    const permission = on && (await reminder.permission({ ask: true }).catch(() => 'denied'));
    onChange({ reminderOn: permission === 'granted', reminderDenied: permission === 'denied' });
  }
  const link = {
    label: 'Open system settings',
    tone: 'accent',
    onPress: () => void openSettings().catch(() => setLinkFailed(true)),
  } as const;
  return (
    <>
      <List>
        <Toggle
          icon="notifications"
          tone="accent"
          title="Daily reminder"
          on={reminderOn}
          onChange={(on) => void toggle(on)}
        />
        {reminderOn && (
          <ListCell>
            <DateField
              mode="time"
              label="Reminder time"
              value={reminderTime}
              start={reminderTime}
              onChange={(time) => onChange({ reminderTime: time })}
            />
          </ListCell>
        )}
      </List>
      {reminderDenied && (
        <Note
          alert
          tone="accent"
          icon="notifications-off"
          text={`Notifications are off for Muster. Allow them in system settings${linkFailed ? ', which could not be opened from here' : ''}, then turn the reminder on.`}
          action={linkFailed ? undefined : link}
        />
      )}
    </>
  );
}
