import { useState, type ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { BackHeader } from '@/components/Headers';
import { Later } from '@/components/Later';
import { List } from '@/components/List';
import { Note } from '@/components/Note';
import { Screen, Scroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stats } from '@/components/Stats';
import { Toggle } from '@/components/Toggle';
import { bank } from '@/content/bank';
import { SUBTEST_NAMES } from '@/content/names';
import { stockOf } from '@/domain/study/access';
import { accuracy, tally } from '@/domain/study/readiness';
import { drillPool } from '@/domain/study/selection';
import { TopicList } from '@/features/practice/TopicList';
import { useStart } from '@/features/session/use-start';
import { SUBJECT_ICONS } from '@/features/subjects/icons';
import { count, percent } from '@/lib/words';
import { useStudy } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

const LENGTHS = [
  { value: 10, label: '10' },
  { value: 20, label: '20' },
  { value: Infinity, label: 'All' },
];

export function DrillScreen({ route, navigation }: ScreenProps<'Drill'>): ReactNode {
  const { domain } = route.params;
  const start = useStart();
  const study = useStudy();
  const [length, setLength] = useState(10);
  const [onlyUnseen, setOnlyUnseen] = useState(false);
  const drill = { domains: [domain], length, onlyUnseen };
  const pool = drillPool(drill, study, bank);
  const size = Math.min(pool.length, length);
  const { answered, available, locked } = stockOf(bank.inDomain(domain), study);
  const right = percent(accuracy(tally(study.history.byDomain[domain])));
  return (
    <Screen
      header={<BackHeader title={SUBTEST_NAMES[domain]} />}
      footer={
        <Button
          label={size > 0 ? `Start ${count(size, 'question')}` : 'Start'}
          disabled={size === 0}
          onPress={() => start.drill(drill)}
        />
      }
    >
      <Scroll>
        <Stats
          stats={[
            { icon: SUBJECT_ICONS[domain], tone: domain, value: available, label: 'available' },
            { icon: 'checkmark-done', tone: domain, value: answered, label: 'answered' },
            { icon: 'locate', tone: domain, value: right, label: 'accuracy' },
          ]}
        />
        <Section title="Drill length">
          <Chips label="Drill length" options={LENGTHS} value={length} onChange={setLength} />
          <List>
            <Toggle
              title="Only unseen"
              detail="Skip questions you have answered"
              on={onlyUnseen}
              onChange={setOnlyUnseen}
            />
          </List>
          {size === 0 && (
            <Note
              alert
              text="You have seen every question available here. Turn off “Only unseen” to go over them again."
            />
          )}
          {locked > 0 && (
            <ActionCard
              icon="lock-closed"
              tone="accent"
              title={`${count(locked, 'question')} locked`}
              detail="Open them all with one payment"
              onPress={() => navigation.navigate('Paywall', { kind: 'questions', domain })}
            />
          )}
        </Section>
        <Section
          title="Topics"
          hint={`Each has a free two-minute lesson.${locked > 0 ? ' Until you unlock, their drills share this subtest’s free questions.' : ''}`}
        >
          <Later>
            <TopicList domain={domain} />
          </Later>
        </Section>
      </Scroll>
    </Screen>
  );
}
