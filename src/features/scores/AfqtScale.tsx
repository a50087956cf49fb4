import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { ToneName } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';

const KNOB = 20;
const TRACK = 10;

const place = (afqt: number): number => ((afqt - 1) / 98) * 100;

interface Props {
  afqt: number;
  low: number;
  high: number;
  minimum: number;
  minimumLabel: string;
  tone: ToneName;
}

/** The scale from 1 to 99, with the score, its range and the minimum to enlist. */
export function AfqtScale({ afqt, low, high, minimum, minimumLabel, tone }: Props): ReactNode {
  const styles = useStyles();
  const { fill, edge } = useTheme().tones[tone];
  return (
    <View style={styles.scale}>
      <View style={styles.lane}>
        <View style={styles.track} />
        <View
          style={[
            styles.track,
            { left: `${place(low)}%`, right: `${100 - place(high)}%`, backgroundColor: fill },
          ]}
        />
        <View style={[styles.tick, { left: `${place(minimum)}%` }]} />
        <View style={[styles.knob, { left: `${place(afqt)}%`, borderColor: edge }]} />
      </View>
      <Text variant="caption" muted center style={{ width: `${2 * place(minimum)}%` }}>
        {minimumLabel} {minimum}
      </Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  scale: { marginHorizontal: KNOB / 4 },
  lane: { height: 28, justifyContent: 'center' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TRACK,
    borderRadius: radius.pill,
    backgroundColor: theme.line,
  },
  tick: {
    position: 'absolute',
    width: 2,
    height: 26,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: theme.muted,
  },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.pill,
    borderWidth: 4,
    backgroundColor: theme.card,
  },
}));
