import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { spaceKey } from '@/lib/space-key';
import type { ToneName } from '@/theme/colors';
import { MIN_TARGET, radius } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the button a switch, tinted in `tone` while it is on. */
  on?: boolean;
  tone?: ToneName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  on,
  tone = 'selected',
  disabled,
}: Props): ReactNode {
  const { tones, line } = useTheme();
  const role = on === undefined ? 'button' : 'switch';
  return (
    <Pressable
      role={role}
      {...(!disabled && spaceKey(role, onPress))}
      aria-label={label}
      aria-checked={on}
      disabled={Boolean(disabled)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        disabled && styles.disabled,
        on && { backgroundColor: tones[tone].tint },
        pressed && { backgroundColor: line },
      ]}
    >
      <Icon name={icon} size={24} tone={on ? tone : undefined} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
