import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/Layout';
import { Mascot } from '@/components/mascot/Mascot';
import { Text } from '@/components/Text';
import { bank } from '@/content/bank';
import type { Source } from '@/domain/scores/sources';
import { countedDomains, MIN_ATTEMPTS, readiness } from '@/domain/study/readiness';
import { count } from '@/lib/words';
import { useStudyPart } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';
import { DOMAINS } from '@/types/content';

import { Countdown } from './Countdown';
import { GoalTrack } from './GoalTrack';

export function Banner({ source }: { source: Source | undefined }): ReactNode {
  const styles = useStyles();
  const { banner } = useTheme();
  const history = useStudyPart((study) => study.history);
  const score = readiness(history, bank.blueprint);
  const hint =
    score === undefined
      ? `${count(MIN_ATTEMPTS - history.total, 'answer')} to go until it shows`
      : `${countedDomains(history).length} of ${DOMAINS.length} subtests count so far`;
  return (
    <LinearGradient colors={banner.gradient} start={[0, 0]} end={[1, 1]} style={styles.banner}>
      <View style={styles.glow} />
      <View>
        <Row gap="xs" style={styles.top}>
          <Column accessible gap="none" grow style={styles.readiness}>
            <Text variant="overline" color={banner.soft}>
              Readiness
            </Text>
            <Row gap="xs" style={styles.figure}>
              <Text variant="score" color={banner.text} testID="readiness">
                {score ?? '—'}
              </Text>
              <Text variant="strong" color={banner.soft}>
                of 100
              </Text>
            </Row>
            <Text variant="small" color={banner.soft}>
              {hint}
            </Text>
          </Column>
          <Mascot pose="hello" size={104} />
        </Row>
        <GoalTrack source={source} />
      </View>
      <Countdown />
    </LinearGradient>
  );
}

const useStyles = createStyles(({ banner }) => ({
  banner: {
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.xxl,
    overflow: 'hidden',
  },
  glow: {
    position: 'absolute',
    top: -50,
    right: -45,
    width: 210,
    height: 210,
    borderRadius: radius.pill,
    opacity: 0.09,
    backgroundColor: banner.text,
  },
  top: { alignItems: 'flex-end' },
  readiness: { paddingLeft: space.xs, paddingBottom: space.md },
  figure: { alignItems: 'baseline', flexWrap: 'wrap' },
}));
