import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Toggle } from '@/components/Toggle';
import { timestamp } from '@/domain/study/days';
import type { Saved } from '@/types/study';

import { useControls } from './controls';
import { sampleMonth } from './sample-study';
import { standIns } from './stand-ins';

const JUMPS = {
  '+10 min': 10 * millisecondsInMinute,
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
};
const STORE_REPLIES = (['purchased', 'pending', 'cancelled', 'offline', 'silent'] as const).map(
  (value) => ({ value, label: value }),
);
const SLOW_STORE_MS = 3000;

const { setState: set } = useControls;

interface Props {
  onReinstall: (saved?: Saved) => void;
  onClose: () => void;
}

export function DevPanel({ onReinstall, onClose }: Props): ReactNode {
  const { clockOffsetMs, store, storeDelayMs, owned, permission, scheduledReminder } =
    useControls();
  const time = useControls(() => timestamp(standIns.clock.now()).slice(0, 16).replace('T', ' '));
  const loadSample = (): void => onReinstall(sampleMonth(standIns.clock.now()));
  return (
    <Sheet title="Dev panel" onClose={onClose}>
      <Section title="Data">
        <Row gap="sm" wrap>
          <Button quiet small grow label="Load a sample month" onPress={loadSample} />
          <Button quiet small grow tone="wrong" label="Reinstall" onPress={onReinstall} />
        </Row>
      </Section>
      <Section title="Clock" hint={time}>
        <Row gap="sm" wrap>
          {Object.entries(JUMPS).map(([label, jump]) => (
            <Button
              key={label}
              quiet
              small
              grow
              label={label}
              onPress={() => set({ clockOffsetMs: clockOffsetMs + jump })}
            />
          ))}
          <Button quiet small grow label="Real time" onPress={() => set({ clockOffsetMs: 0 })} />
        </Row>
      </Section>
      <Section title="Store">
        <Chips
          label="Store reply"
          options={STORE_REPLIES}
          value={store}
          onChange={(reply) => set({ store: reply })}
        />
        <List>
          <Toggle
            title="Slow replies"
            on={storeDelayMs > 0}
            onChange={(on) => set({ storeDelayMs: on ? SLOW_STORE_MS : 0 })}
          />
          <Toggle
            title="Account owns the unlock"
            detail="Turn on to approve a pending purchase"
            on={owned}
            onChange={(on) => set({ owned: on })}
          />
        </List>
      </Section>
      <Section title="Notifications" hint={`Scheduled: ${scheduledReminder ?? 'none'}`}>
        <List>
          <Toggle
            title="Permission granted"
            on={permission === 'granted'}
            onChange={(on) => set({ permission: on ? 'granted' : 'denied' })}
          />
        </List>
      </Section>
    </Sheet>
  );
}
