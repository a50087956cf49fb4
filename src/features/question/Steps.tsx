import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/Layout';
import { MathText } from '@/components/MathText';
import { Text } from '@/components/Text';
import type { ToneName } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

interface MarkedProps {
  mark: string;
  tone?: ToneName;
  children: ReactNode;
}

/** Text after a small numbered or lettered badge. */
export function Marked({ mark, tone = 'neutral', children }: MarkedProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row top>
      <View style={[styles.mark, { backgroundColor }]}>
        <Text variant="label" tone={tone}>
          {mark}
        </Text>
      </View>
      <Column gap="none" grow>
        {children}
      </Column>
    </Row>
  );
}

export function Steps({ steps, tone }: { steps: string[]; tone: ToneName }): ReactNode {
  return (
    <Column gap="sm">
      {steps.map((step, index) => (
        <Marked key={index} mark={`${index + 1}`} tone={tone}>
          <MathText>{step}</MathText>
        </Marked>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
