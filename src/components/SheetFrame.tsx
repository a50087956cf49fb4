import type { ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { ToneName } from '@/theme/colors';
import { border, CONTENT_WIDTH, radius, space } from '@/theme/metrics';
import { createStyles, useTheme } from '@/theme/use-theme';

import { Row } from './Layout';

interface Props {
  offset: Animated.Value;
  swipe: PanGesture;
  tone?: ToneName;
  /** The row under the handle. The sheet is dragged by both. */
  heading: ReactNode;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The rounded panel of every bottom sheet. */
export function SheetFrame({ offset, swipe, tone, heading, style, children }: Props): ReactNode {
  const styles = useStyles();
  const { tint, outline } = useTheme().tones[tone ?? 'neutral'];
  return (
    <Animated.View style={[styles.sheet, style, { transform: [{ translateY: offset }] }]}>
      <GestureDetector gesture={swipe}>
        <View
          collapsable={false}
          style={[
            styles.top,
            tone && [styles.toned, { backgroundColor: tint, borderColor: outline }],
          ]}
        >
          <View style={[styles.handle, { backgroundColor: outline }]} />
          <Row gap="sm">{heading}</Row>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const ROUNDED = { borderTopLeftRadius: radius.xxl, borderTopRightRadius: radius.xxl };

const useStyles = createStyles((theme) => ({
  sheet: {
    ...ROUNDED,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    backgroundColor: theme.card,
  },
  top: { ...ROUNDED, padding: space.sm, paddingLeft: space.lg, paddingBottom: space.xs },
  toned: { borderTopWidth: border.width },
  handle: { width: 40, height: 5, borderRadius: radius.pill, alignSelf: 'center' },
}));
