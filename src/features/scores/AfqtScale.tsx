import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { ToneName } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';

interface Props {
  afqt: number;
  low: number;
  high: number;
  minimum: number;
  minimumLabel: string;
  tone: ToneName;
}

/** The scale up to 99: a bar to the score, a halo over its range and a tick at the minimum. */
export function AfqtScale({ afqt, low, high, minimum, minimumLabel, tone }: Props): ReactNode {
  const styles = useStyles();
  const { fill, outline } = useTheme().tones[tone];
  return (
    <View>
      <View style={styles.lane}>
        <View style={styles.track} />
        <View
          style={[
            styles.range,
            { left: `${low}%`, width: `${high - low}%`, backgroundColor: outline },
          ]}
        />
        <View style={[styles.track, { width: `${afqt}%`, backgroundColor: fill }]} />
        <View style={[styles.tick, { left: `${minimum}%` }]} />
      </View>
      <Text variant="caption" muted center style={{ width: `${2 * minimum}%` }}>
        {minimumLabel} {minimum}
      </Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  lane: { height: 32, justifyContent: 'center' },
  track: {
    position: 'absolute',
    width: '100%',
    height: 12,
    borderRadius: radius.pill,
    backgroundColor: theme.line,
  },
  range: { position: 'absolute', height: 24, borderRadius: radius.sm },
  tick: {
    position: 'absolute',
    width: 2,
    height: 30,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: theme.text,
  },
}));
