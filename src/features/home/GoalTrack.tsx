import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { scales } from '@/content/scales';
import { isEarlyRead, scoreOn } from '@/domain/scores/estimate';
import { startingEstimate, type Source } from '@/domain/scores/sources';
import { judgeBy } from '@/domain/scores/verdict';
import { useNav } from '@/hooks/use-nav';
import { useStudy } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';
import type { LineScoreDef } from '@/types/scores';

import { useTarget } from '../scores/use-target';

function caption(source: Source | undefined, line: LineScoreDef): string {
  if (source?.kind === 'sheet') return 'your real score';
  if (source?.kind === 'exam') return `practice estimate, Form ${source.exam.formId}`;
  return `practice estimate${source && isEarlyRead([line], source.estimate, scales) ? ', early read' : ''}`;
}

/** Where the user started, where they are and where they aim, on the score that matters most. */
export function GoalTrack({ source }: { source: Source | undefined }): ReactNode {
  const nav = useNav();
  const styles = useStyles();
  const { banner } = useTheme();
  const { goal, floor } = useTarget();
  const first = startingEstimate(useStudy(), scales);
  const checks = source ? judgeBy(source.estimate, scales)(goal.routes).checks : [];
  const { line, min } =
    checks.find(({ shortBy }) => shortBy > 0) ?? checks[0] ?? goal.routes[0]?.[0] ?? floor;
  const now = source && scoreOn(line, source.estimate, scales);
  const stops = [
    {
      name: 'Start',
      score: first && scoreOn(line, first, scales),
      color: banner.text,
      icon: 'ellipse',
    },
    { name: 'Now', score: now, color: banner.mark, icon: 'ellipse' },
    {
      name: 'Goal',
      score: min,
      color: banner.text,
      icon: (now ?? 0) >= min ? 'checkmark-circle' : 'flag',
    },
  ] as const;
  return (
    <Pressable
      role="button"
      onPress={() => nav.navigate('Goal')}
      style={({ pressed }) => [styles.well, pressed && styles.pressed]}
    >
      <Text variant="caption" color={banner.soft} center>
        {line.code}
        {goal.job && ` for ${goal.job.code}`} · {caption(source, line)}
      </Text>
      <Row gap="none" top>
        {stops.map(({ name, score, color, icon }) => (
          <Column key={name} gap="none" center grow>
            <Row gap="xs" style={styles.stop}>
              <View style={[styles.rail, name === 'Start' && styles.end]} />
              <Icon name={icon} size={16} color={color} />
              <View style={[styles.rail, name === 'Goal' && styles.end]} />
            </Row>
            <Text variant="label" color={banner.soft} center>
              {name}{' '}
              <Text variant="heading" color={color}>
                {score ?? '?'}
              </Text>
            </Text>
          </Column>
        ))}
      </Row>
    </Pressable>
  );
}

const useStyles = createStyles(({ banner }) => ({
  well: {
    gap: space.sm,
    paddingVertical: 10,
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    backgroundColor: banner.well,
  },
  pressed: { opacity: 0.8 },
  stop: { alignSelf: 'stretch' },
  rail: { flex: 1, height: 2, opacity: 0.4, backgroundColor: banner.text },
  end: { opacity: 0 },
}));
