import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is 0 until it has been laid out, and the handler that measures it. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A hidden screen measures 0; keeping the last width saves redrawing it on return.
  return [width, ({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)];
}
