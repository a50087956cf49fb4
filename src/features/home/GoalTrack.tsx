import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { scales } from '@/content/scales';
import { scoreOn } from '@/domain/scores/estimate';
import { startingEstimate, type Source } from '@/domain/scores/sources';
import { judgeBy } from '@/domain/scores/verdict';
import { useNav } from '@/hooks/use-nav';
import { useStudy } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';

import { useTarget } from '../scores/use-target';

const DOT = 12;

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
  const stops = [
    { name: 'Start', score: first && scoreOn(line, first, scales), color: banner.text },
    { name: 'Now', score: source && scoreOn(line, source.estimate, scales), color: banner.mark },
    { name: 'Goal', score: min, color: banner.text },
  ];
  return (
    <Pressable
      role="button"
      onPress={() => nav.navigate('Goal')}
      style={({ pressed }) => [styles.well, pressed && styles.pressed]}
    >
      <Text variant="caption" color={banner.soft} center>
        {line.code}
        {goal.job && ` for ${goal.job.code}`} ·{' '}
        {source?.kind === 'sheet' ? 'real scores' : 'practice estimate'}
      </Text>
      <Row gap="none" top>
        <View style={styles.rail} />
        {stops.map(({ name, score, color }) => (
          <Column key={name} gap="xs" center grow>
            <View
              style={[
                styles.dot,
                { borderColor: color },
                name !== 'Goal' && { backgroundColor: color },
              ]}
            />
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
  rail: {
    position: 'absolute',
    top: DOT / 2 - 1,
    left: '17%',
    right: '17%',
    height: 2,
    opacity: 0.4,
    backgroundColor: banner.text,
  },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    borderWidth: 2,
    backgroundColor: banner.gradient[1],
  },
}));
