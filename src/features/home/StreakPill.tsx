import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { radius, space } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { useStreak } from '../progress/use-streak';

export function StreakPill(): ReactNode {
  const styles = useStyles();
  const streak = useStreak();
  return (
    <Row accessible gap="xs" style={styles.pill}>
      <Icon name={streak > 0 ? 'flame' : 'flame-outline'} size={18} tone="WK" />
      <Text variant="label" tone="WK" maxFontSizeMultiplier={1.3}>
        {streak} day streak
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: tones.WK.tint,
  },
}));
