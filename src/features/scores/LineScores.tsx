import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Grid, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { scales } from '@/content/scales';
import { isEarlyRead, scoreOn, type Estimate } from '@/domain/scores/estimate';
import { judgeBy, type Check } from '@/domain/scores/verdict';
import { sortBy } from '@/lib/lists';
import type { LineScoreDef } from '@/types/scores';

import { BranchPrompt } from '../jobs/BranchOptions';
import { checkTag } from '../jobs/verdict-tags';
import { FeedSheet } from './FeedSheet';
import { useTarget } from './use-target';

/** The Navy and the Coast Guard have dozens of sums, so only the first few show at once. */
const SUMS_SHOWN = 4;

interface FaceProps {
  line: LineScoreDef;
  estimate: Estimate;
  check: Check | undefined;
}

function LineFace({ line, estimate, check }: FaceProps): ReactNode {
  const score = scoreOn(line, estimate, scales);
  return (
    <Column gap="xs">
      <Row gap="sm" spread>
        <Text variant="strong">{line.code}</Text>
        <Text variant="title">{score ?? '—'}</Text>
      </Row>
      <Text variant="caption" muted>
        {line.name}
        {score !== undefined && isEarlyRead([line], estimate, scales) && ' · early read'}
      </Text>
      {check && (
        <Row>
          <Tag {...checkTag(check)} />
        </Row>
      )}
    </Column>
  );
}

/** The target branch's line scores, led by those that the goal needs. */
export function LineScores({ estimate }: { estimate: Estimate }): ReactNode {
  const { branch, goal } = useTarget();
  const [opened, setOpened] = useState<LineScoreDef>();
  const [showAll, setShowAll] = useState(false);
  if (!branch) return <BranchPrompt />;

  const { checks } = judgeBy(estimate, scales)(goal.routes);
  const checkOf = (line: LineScoreDef): Check | undefined =>
    checks.find((check) => check.line === line);
  const needed = goal.routes.flat().map(({ line }) => line);
  const lines = sortBy(branch.lines, (line) =>
    checkOf(line) ? 0 : 2 - Number(needed.includes(line)),
  );
  const sums = lines.every(({ scale }) => scale.kind === 'sum');
  const shown = sums && !showAll ? lines.slice(0, SUMS_SHOWN) : lines;
  return (
    <Section
      title={`${branch.name} line scores`}
      hint="A line score combines subtests, and each job sets a minimum on one or more. Tap one to see what feeds it."
    >
      <Grid cellWidth={sums ? 340 : 160} maxColumns={4}>
        {shown.map((line) => {
          const check = checkOf(line);
          return (
            <Card
              key={line.code}
              tile
              tone={check && checkTag(check).tone}
              onPress={() => setOpened(line)}
            >
              <LineFace line={line} estimate={estimate} check={check} />
            </Card>
          );
        })}
      </Grid>
      {shown.length < lines.length && (
        <Button quiet small label={`Show all ${lines.length}`} onPress={() => setShowAll(true)} />
      )}
      {opened && (
        <FeedSheet
          title={`${branch.name} line score`}
          lines={[opened]}
          estimate={estimate}
          onClose={() => setOpened(undefined)}
        >
          <Card tile>
            <LineFace line={opened} estimate={estimate} check={checkOf(opened)} />
          </Card>
        </FeedSheet>
      )}
    </Section>
  );
}
