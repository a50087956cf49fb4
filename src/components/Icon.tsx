import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ToneName;
  color?: string;
}

/** Icons only decorate: the control or the text beside them carries the meaning. */
export function Icon({ name, size = 22, tone, color }: Props): ReactNode {
  const { tones, muted } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? (tone ? tones[tone].text : muted)}
    />
  );
}

/** An icon on a tinted tile. */
export function IconTile({ name, size = 44, tone = 'primary' }: Omit<Props, 'color'>): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
