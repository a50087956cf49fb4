import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { create } from 'zustand';

const SPRING = {
  damping: 30,
  stiffness: 300,
  restDisplacementThreshold: 0.2,
  restSpeedThreshold: 0.5,
};

export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});

/** With reduced motion, the value jumps. */
export function springTo(value: Animated.Value, toValue: number): void {
  if (useReducedMotion.getState()) return value.setValue(toValue);
  const useNativeDriver = Platform.OS !== 'web';
  Animated.spring(value, { ...SPRING, toValue, useNativeDriver }).start();
}

/** A value that starts at `from` and springs to wherever `target` is. */
export function useSpring(target: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => springTo(value, target), [value, target]);
  return value;
}
