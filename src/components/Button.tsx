import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { MIN_TARGET, radius, space } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Raised } from './Raised';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** What a screen reader says, where the label alone would be unclear. */
  spoken?: string;
  tone?: ToneName;
  icon?: IconName;
  /** A white face, for any action but the main one. */
  quiet?: boolean;
  /** No face at all. */
  plain?: boolean;
  small?: boolean;
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  spoken,
  tone = 'primary',
  icon,
  quiet,
  plain,
  small,
  grow,
  disabled,
  busy,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { tones, muted } = useTheme();
  const filled = !quiet && !plain && !disabled;
  const color = disabled ? muted : tones[tone][filled ? 'on' : 'text'];
  return (
    <Raised
      tone={filled ? tone : undefined}
      look="filled"
      aria-label={spoken ?? label}
      aria-busy={busy}
      onPress={onPress}
      disabled={disabled || busy}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        disabled && styles.disabled,
        plain && styles.plain,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="button" color={color} center maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Raised>
  );
}

const useStyles = createStyles((theme) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  small: { minHeight: MIN_TARGET, paddingHorizontal: 14 },
  plain: {
    minHeight: MIN_TARGET,
    backgroundColor: 'transparent',
    borderWidth: 0,
    borderBottomWidth: 0,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: {
    backgroundColor: theme.sunken,
    borderColor: theme.sunken,
    borderBottomColor: theme.line,
  },
}));
