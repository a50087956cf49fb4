import type { ReactNode } from 'react';
import { Animated, Platform, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';
import { useSpring } from '@/hooks/use-motion';
import { CONTENT_WIDTH, radius, space } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** VoiceOver knows tabs only as buttons in a tab bar. */
const IOS = Platform.OS === 'ios';

const RAIL_TAB = { width: 92, height: 72 };
const BAR_HEIGHT = 52;

interface Props<Name> {
  tabs: readonly { name: Name; icon: IconName; idleIcon: IconName }[];
  current: number;
  onSelect: (name: Name) => void;
}

/** A pill slides to the current tab, along the bottom of a phone or down a tablet's rail. */
export function TabBar<Name extends string>({ tabs, current, onSelect }: Props<Name>): ReactNode {
  const styles = useStyles();
  const { hasRail } = useLayout();
  const insets = useSafeAreaInsets();
  const room = Math.min(useWindowDimensions().width - insets.left - insets.right, CONTENT_WIDTH);
  const size = hasRail ? RAIL_TAB : { width: (room - space.md) / tabs.length, height: BAR_HEIGHT };
  const slide = useSpring(current * (hasRail ? size.height : size.width));
  const frame = hasRail
    ? [styles.rail, { paddingTop: insets.top + space.lg }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }];
  return (
    <View style={[styles.frame, frame]}>
      <View accessibilityRole={IOS ? 'tabbar' : 'tablist'} style={!hasRail && styles.row}>
        <Animated.View
          style={[
            styles.pill,
            size,
            { transform: [hasRail ? { translateY: slide } : { translateX: slide }] },
          ]}
        />
        {tabs.map(({ name, icon, idleIcon }, index) => {
          const tone = index === current ? 'primary' : undefined;
          return (
            <Pressable
              key={name}
              role={IOS ? 'button' : 'tab'}
              aria-label={name}
              aria-selected={index === current}
              onPress={() => onSelect(name)}
              style={({ pressed }) => [styles.tab, size, pressed && styles.pressed]}
            >
              <Icon name={tone ? icon : idleIcon} size={24} tone={tone} />
              <Text variant="caption" tone={tone} muted maxFontSizeMultiplier={1.15}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  frame: { alignItems: 'center', backgroundColor: theme.card, borderColor: theme.line },
  bar: { borderTopWidth: 1, paddingTop: 6 },
  rail: { borderRightWidth: 1, paddingHorizontal: space.sm },
  row: { flexDirection: 'row' },
  pill: {
    position: 'absolute',
    borderRadius: radius.xl,
    backgroundColor: theme.tones.primary.tint,
  },
  tab: { alignItems: 'center', justifyContent: 'center' },
  pressed: { transform: [{ scale: 0.92 }] },
}));
