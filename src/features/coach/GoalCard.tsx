import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Tags } from '@/components/Tag';
import { Text } from '@/components/Text';
import { scales } from '@/content/scales';
import { shortestPath } from '@/domain/coach/path';
import { withGains, type Estimate } from '@/domain/scores/estimate';
import { withinReach } from '@/domain/scores/jobs';
import { judgeBy } from '@/domain/scores/verdict';
import { useNav } from '@/hooks/use-nav';
import { count } from '@/lib/words';
import { DOMAINS } from '@/types/content';

import { useStandings } from '../jobs/use-standings';
import { verdictTags } from '../jobs/verdict-tags';
import { useTarget } from '../scores/use-target';
import { useStart } from '../session/use-start';
import { goalName, pathInWords } from './goal-words';

const KINDS = { job: 'Your target job', score: 'Your goal', minimum: 'Goal: qualify to enlist' };

/** The goal, and the smallest gain in accuracy that reaches it. */
export function GoalCard({ estimate }: { estimate: Estimate }): ReactNode {
  const nav = useNav();
  const start = useStart();
  const { branch, goal } = useTarget();
  const path = shortestPath(goal.routes, estimate, scales);
  const gains = path.kind === 'gains' ? path.gains : undefined;
  const openNow = withinReach(useStandings(gains && branch, estimate), 'open');
  const openThen = withinReach(
    useStandings(gains && branch, gains && withGains(estimate, gains, scales)),
    'open',
  );
  const moreJobs = openThen.length - openNow.length;
  return (
    <Card tone="selected">
      <Row gap="sm" top>
        <Column gap="none" grow>
          <Text variant="overline" tone="selected">
            {KINDS[goal.kind]}
          </Text>
          <Text variant="heading" role="heading">
            {goalName(goal)}
          </Text>
        </Column>
        <IconButton
          icon="create-outline"
          label="Change goal"
          onPress={() => nav.navigate('Goal')}
        />
      </Row>
      <Tags tags={verdictTags(judgeBy(estimate, scales)(goal.routes), estimate, goal.job)} />
      <Text>
        {pathInWords(path)}
        {moreJobs > 0 && ` That opens ${count(moreJobs, 'more job')}.`}
      </Text>
      <Row gap="sm" wrap>
        {gains && (
          <Button
            small
            grow
            label="Work on it"
            onPress={() => start.mixedDrill(DOMAINS.filter((domain) => gains[domain]))}
          />
        )}
        <Button
          quiet
          small
          grow
          tone="selected"
          label="What if?"
          onPress={() => nav.navigate('WhatIf')}
        />
      </Row>
    </Card>
  );
}
