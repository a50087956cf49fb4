import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useReducedMotion } from '@/hooks/use-motion';
import { useTheme } from '@/theme/use-theme';

interface Props {
  label: string;
  onClose: () => void;
  style: ViewStyle;
  children: ReactNode;
}

/** Dims the screen and holds focus. Back, Escape or a tap outside closes it. */
export function Overlay({ label, onClose, style, children }: Props): ReactNode {
  const backgroundColor = useTheme().scrim;
  const still = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={still ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is its own window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor }, style]}>
        {children}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.behind]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  behind: { zIndex: -1 },
});
