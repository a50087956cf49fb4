import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { scales } from '@/content/scales';
import { scoreOn, type Estimate } from '@/domain/scores/estimate';
import { withinReach } from '@/domain/scores/jobs';
import { judgeBy } from '@/domain/scores/verdict';
import { useAnnouncement } from '@/hooks/use-announcement';
import { unique } from '@/lib/lists';

import { useStandings } from '../jobs/use-standings';
import { useTarget } from '../scores/use-target';

interface TotalProps {
  label: string;
  before: number | undefined;
  after: number | undefined;
}

function Total({ label, before = 0, after }: TotalProps): ReactNode {
  const change = (after ?? before) - before;
  useAnnouncement(change === 0 ? undefined : `${label} ${after}`);
  return (
    <Column accessible gap="none" center grow testID={`what-if-${label}`}>
      <Text variant="overline" muted center maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text variant="display" center maxFontSizeMultiplier={1.2}>
        {after ?? '—'}
        {change !== 0 && (
          <Text variant="label" tone={change > 0 ? 'primary' : 'wrong'} maxFontSizeMultiplier={1.2}>
            {change > 0 ? ' +' : ' −'}
            {Math.abs(change)}
          </Text>
        )}
      </Text>
    </Column>
  );
}

/** The AFQT, the goal's line score and the open jobs, each with how far it has moved. */
export function WhatIfTotals({ before, after }: { before: Estimate; after: Estimate }): ReactNode {
  const { branch, goal } = useTarget();
  const openBefore = withinReach(useStandings(branch, before), 'open');
  const openAfter = withinReach(useStandings(branch, after), 'open');
  const goalLines = judgeBy(before, scales)(goal.routes).checks.map(({ line }) => line);
  const lines = unique([scales.afqt, ...goalLines, ...(branch?.lines ?? [])]).slice(0, 2);
  return (
    <Row gap="xs" top aria-live="polite">
      {lines.map((line) => (
        <Total
          key={line.code}
          label={line.code}
          before={scoreOn(line, before, scales)}
          after={scoreOn(line, after, scales)}
        />
      ))}
      {branch && <Total label="Jobs open" before={openBefore.length} after={openAfter.length} />}
    </Row>
  );
}
