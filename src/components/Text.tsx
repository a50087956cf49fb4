import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { typography, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

/** Large type is already easy to read, so it grows less than the rest. */
const MOST_GROWTH: Partial<Record<TextVariant, number>> = { score: 1.3, display: 1.5 };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ToneName;
  muted?: boolean;
  /** For text on a filled surface. */
  color?: string;
  center?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  muted,
  color,
  center,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const plain = muted ? theme.muted : theme.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...props}
      style={[
        styles[variant],
        styles.shrink,
        center && styles.center,
        grow && styles.grow,
        { color: color ?? (tone ? theme.tones[tone].text : plain) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  shrink: { flexShrink: 1 },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
