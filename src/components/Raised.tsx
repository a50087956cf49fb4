import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps, type ViewStyle } from 'react-native';

import { spaceKey } from '@/lib/space-key';
import type { Tone, ToneName } from '@/theme/colors';
import { border, radius } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';

const LOOKS = {
  outlined: ({ outline, fill }) => ({ borderColor: outline, borderBottomColor: fill }),
  tinted: ({ tint, fill }) => ({
    backgroundColor: tint,
    borderColor: fill,
    borderBottomColor: fill,
  }),
  filled: ({ fill, edge }) => ({
    backgroundColor: fill,
    borderColor: edge,
    borderBottomColor: edge,
    borderTopWidth: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  }),
} satisfies Record<string, (tone: Tone) => ViewStyle>;

export interface RaisedProps extends ViewProps {
  tone?: ToneName;
  look?: keyof typeof LOOKS;
  onPress?: () => void;
  disabled?: boolean;
}

/** The surface under every card, button and option. One that can be pressed sinks onto its edge. */
export function Raised({
  tone,
  look = 'outlined',
  onPress,
  disabled,
  style,
  ...props
}: RaisedProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const surface = [styles.raised, tone && LOOKS[look](tones[tone]), style];
  if (!onPress) return <View {...props} style={surface} />;
  return (
    <Pressable
      role="button"
      {...props}
      {...(!disabled && spaceKey(props.role ?? 'button', onPress))}
      // Android enables a view again only when this is false, not when it is missing.
      disabled={Boolean(disabled)}
      onPress={() => onPress()}
      style={({ pressed }) => [surface, pressed && styles.sunk]}
    />
  );
}

const useStyles = createStyles((theme) => ({
  raised: {
    backgroundColor: theme.card,
    borderRadius: radius.lg,
    borderWidth: border.width,
    borderBottomWidth: border.edge,
    borderColor: theme.line,
    borderBottomColor: theme.edge,
  },
  sunk: { borderBottomWidth: border.width, marginTop: border.edge - border.width },
}));
