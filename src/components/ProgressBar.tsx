import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';

interface Props {
  /** From 0 to 1. The figure itself is always written beside the bar. */
  share: number;
  tone?: ToneName;
  grow?: boolean;
}

export function ProgressBar({ share, tone = 'primary', grow }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View style={[styles.track, grow && styles.grow]}>
      <View style={[styles.track, { width: `${Math.min(share, 1) * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: theme.line, overflow: 'hidden' },
  grow: { flex: 1 },
}));
