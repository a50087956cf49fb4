import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

interface Props {
  /** Changes whenever a new button takes the place of one that was just tapped. */
  turn: number;
  children: ReactNode;
}

/** Keeps the second half of a double tap from pressing the button that has just appeared. */
export function DoubleTapGuard({ turn, children }: Props): ReactNode {
  const [settled, setSettled] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(turn), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [turn]);
  return <View style={settled === turn ? styles.ready : styles.deaf}>{children}</View>;
}

const styles = StyleSheet.create({
  ready: { pointerEvents: 'box-none' },
  deaf: { pointerEvents: 'box-only' },
});
