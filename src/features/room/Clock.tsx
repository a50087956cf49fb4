import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { secondsLeft } from '@/domain/study/exam';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useEverySecond } from '@/hooks/use-every-second';
import { clockTime, count } from '@/lib/words';
import { useServices } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';
import type { Session } from '@/types/study';

const WARNINGS = [
  { minutes: 1, tone: 'wrong' },
  { minutes: 5, tone: 'accent' },
] as const;

/** The time left. It keeps its own tick, so nothing else redraws each second. */
export function Clock({
  session,
  allowedSec,
}: {
  session: Session;
  allowedSec: number;
}): ReactNode {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEverySecond(() => setNow(clock.now()));
  const left = secondsLeft(session, allowedSec, now);
  const warning = WARNINGS.find(({ minutes }) => left <= minutes * 60);
  const tone = warning?.tone ?? 'neutral';
  const backgroundColor = useTheme().tones[tone].tint;
  useAnnouncement(warning && `Under ${count(warning.minutes, 'minute')} left`);
  return (
    <Row
      accessible
      role="timer"
      aria-label={`${count(Math.ceil(left / 60), 'minute')} left`}
      gap="xs"
      style={[styles.clock, { backgroundColor }]}
    >
      <Icon name={warning ? 'alarm' : 'time-outline'} size={18} tone={tone} />
      <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.3}>
        {clockTime(left)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: {
    marginRight: space.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
});
