import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs now, and each time the app returns to the foreground. */
export function useForeground(run: () => void): void {
  const onForeground = useEffectEvent(run);
  useEffect(() => {
    onForeground();
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => listener.remove();
  }, []);
}
