import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Animated, Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useSpring } from '@/hooks/use-motion';
import { useTheme } from '@/theme/use-theme';

interface Layer {
  label: string;
  onClose: () => void;
  style: ViewStyle;
  children: ReactNode;
}

const useLayers = create<ReadonlyMap<string, Layer>>(() => new Map());

function setLayer(id: string, layer: Layer | undefined): void {
  const layers = new Map(useLayers.getState());
  if (layer) layers.set(id, layer);
  else layers.delete(id);
  useLayers.setState(layers, true);
}

/** Dims the screen and holds focus. Back, Escape or a tap outside closes it. */
export function Overlay(layer: Layer): null {
  const id = useId();
  useLayoutEffect(() => setLayer(id, layer), [id, layer]);
  useLayoutEffect(() => () => setLayer(id, undefined), [id]);
  return null;
}

function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const backgroundColor = useTheme().scrim;
  const opacity = useSpring(1, 0);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, styles.behind]}
    >
      <Animated.View style={[styles.fill, { backgroundColor, opacity }]} />
    </Pressable>
  );
}

/** Shows the latest overlay. All share one modal, because iOS refuses a second beside the first. */
export function OverlayHost(): ReactNode {
  const layers = [...useLayers()];
  const { left, right } = useSafeAreaInsets();
  const top = layers.at(-1)?.[1];
  if (!top) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={top.label}
      onRequestClose={top.onClose}
    >
      {/* On Android a modal is its own window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView onAccessibilityEscape={top.onClose} style={styles.fill}>
        {layers.map(([id, layer]) => (
          <View
            key={id}
            style={[
              styles.layer,
              layer.style,
              { marginLeft: left, marginRight: right },
              layer !== top && styles.covered,
            ]}
          >
            {layer.children}
          </View>
        ))}
        <Scrim onPress={top.onClose} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
  covered: { display: 'none' },
  behind: { zIndex: -1 },
});
