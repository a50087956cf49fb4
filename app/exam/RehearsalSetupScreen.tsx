import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { IconTile } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Note } from '@/components/Note';
import { Option } from '@/components/Option';
import { Screen, Scroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { bank } from '@/content/bank';
import { SUBTEST_NAMES } from '@/content/names';
import { useStart } from '@/features/session/use-start';
import { SUBJECT_ICONS } from '@/features/subjects/icons';
import { sumBy, toggled } from '@/lib/lists';
import { AFQT_DOMAINS, TECHNICAL_DOMAINS } from '@/types/content';

const GROUPS = [
  { title: 'The four AFQT subtests', domains: AFQT_DOMAINS },
  { title: 'Science and technical', domains: TECHNICAL_DOMAINS },
];

export function RehearsalSetupScreen(): ReactNode {
  const start = useStart('replace');
  const [picked, setPicked] = useState(AFQT_DOMAINS);
  const minutes = sumBy(picked, (domain) => bank.blueprint[domain].minutes);
  return (
    <Screen
      header={<BackHeader title="Test-day rehearsal" />}
      footer={
        <Button
          label={minutes > 0 ? `Start · up to ${minutes} minutes` : 'Pick a subtest'}
          disabled={minutes === 0}
          onPress={() => start.rehearsal(picked)}
        />
      }
    >
      <Scroll>
        <Note
          tone="selected"
          icon="stopwatch"
          text="The computer test’s rules: its question counts, a clock for each subtest, and no going back. The real test also adapts, getting harder as you do well. This one does not."
        />
        {GROUPS.map(({ title, domains }) => (
          <Section key={title} title={title}>
            <Column gap="sm">
              {domains.map((domain) => (
                <Option
                  key={domain}
                  role="checkbox"
                  leading={<IconTile name={SUBJECT_ICONS[domain]} tone={domain} size={36} />}
                  label={SUBTEST_NAMES[domain]}
                  detail={`${bank.blueprint[domain].examCount} questions · ${bank.blueprint[domain].minutes} minutes`}
                  checked={picked.includes(domain)}
                  onPress={() => setPicked(toggled(picked, domain))}
                />
              ))}
            </Column>
          </Section>
        ))}
      </Scroll>
    </Screen>
  );
}
