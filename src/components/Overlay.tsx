import type { ReactNode } from 'react';
import { Animated, Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useSpring } from '@/hooks/use-motion';
import { useTheme } from '@/theme/use-theme';

interface Props {
  label: string;
  onClose: () => void;
  /** Another overlay is open above this one. */
  covered?: boolean;
  style: ViewStyle;
  children: ReactNode;
}

/** Dims the screen and holds focus. Back, Escape or a tap outside closes it. */
export function Overlay({ label, onClose, covered, style, children }: Props): ReactNode {
  const backgroundColor = useTheme().scrim;
  const opacity = useSpring(1, 0);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-hidden={covered}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is its own window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={[styles.fill, style]}>
        {children}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.behind]}
        >
          <Animated.View style={[styles.fill, { backgroundColor, opacity }]} />
        </Pressable>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  behind: { zIndex: -1 },
});
