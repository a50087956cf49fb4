import type { ReactNode } from 'react';

import { Column } from '@/components/Layout';
import { Mascot } from '@/components/mascot/Mascot';
import { Stats } from '@/components/Stats';
import { Text } from '@/components/Text';
import type { ItemResult } from '@/domain/study/results';
import { sumBy } from '@/lib/lists';
import { clockTime, percent } from '@/lib/words';

const MOODS = [
  { from: 0, pose: 'think', words: 'Now you know what to work on.' },
  { from: 0.5, pose: 'hello', words: 'Good going. Check your misses.' },
  { from: 0.8, pose: 'cheer', words: 'Strong work.' },
  { from: 1, pose: 'cheer', words: 'A clean sweep.' },
] as const;

interface Props {
  items: ItemResult[];
  /** The time on an exam's clock. Other sessions add up the time of their answers. */
  clockMs?: number;
}

/** A finished session's score, accuracy and time. */
export function ScoreHero({ items, clockMs }: Props): ReactNode {
  const right = items.filter(({ outcome }) => outcome === 'right').length;
  const share = right / Math.max(items.length, 1);
  const { pose, words } = MOODS.findLast(({ from }) => share >= from) ?? MOODS[0];
  return (
    <>
      <Column gap="none" center>
        <Mascot pose={pose} size={120} />
        <Text variant="score" role="heading" center>
          {right} of {items.length}
        </Text>
        <Text muted center>
          {words}
        </Text>
      </Column>
      <Stats
        stats={[
          { icon: 'checkmark-circle', tone: 'primary', value: percent(share), label: 'right' },
          {
            icon: 'time',
            tone: 'selected',
            value: clockTime((clockMs ?? sumBy(items, ({ timeMs }) => timeMs)) / 1000),
            label: 'time',
          },
          { icon: 'refresh', tone: 'wrong', value: items.length - right, label: 'missed' },
        ]}
      />
    </>
  );
}
