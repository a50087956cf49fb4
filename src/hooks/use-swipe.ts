import type { Animated } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { springTo } from './use-motion';

/** A swipe counts when it would carry this far in a tenth of a second more. */
const SWIPE_DISTANCE = 56;

interface Swipe {
  /** How far down the sheet is drawn, where it rests now, and how far it can go. */
  offset: Animated.Value;
  rest: number;
  limit: number;
  onSwipe: (direction: 'up' | 'down') => void;
}

/** Lets a finger drag a sheet, which springs back unless `onSwipe` moves it. */
export function useSwipe({ offset, rest, limit, onSwipe }: Swipe): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onUpdate(({ translationY }) =>
      offset.setValue(Math.min(Math.max(rest + translationY, 0), limit)),
    )
    .onEnd(({ translationY, velocityY }) => {
      const carry = translationY + velocityY / 10;
      springTo(offset, rest);
      if (Math.abs(carry) > SWIPE_DISTANCE) onSwipe(carry > 0 ? 'down' : 'up');
    });
}
