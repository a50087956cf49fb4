import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/store/hooks';

/**
 * Returns a function that gives the milliseconds since it was last called, or since `subject` last
 * changed. Time away from the app does not count.
 */
export function useStopwatch(subject: string | undefined): () => number {
  const { clock } = useServices();
  const start = useRef(0);
  useEffect(() => {
    start.current = clock.now();
    let leftAt: number | undefined;
    const listener = AppState.addEventListener('change', (state) => {
      const now = clock.now();
      start.current += now - (leftAt ?? now);
      leftAt = state === 'active' ? undefined : now;
    });
    return () => listener.remove();
  }, [clock, subject]);

  return () => {
    const lap = clock.now() - start.current;
    start.current += lap;
    return Math.max(lap, 0);
  };
}
