import { useEffect, useEffectEvent } from 'react';

import { useForeground } from './use-foreground';

/** Timers sleep in the background, so this also runs on return to the foreground. */
export function useEverySecond(run: () => void): void {
  const onTick = useEffectEvent(run);
  useForeground(run);
  useEffect(() => {
    const timer = setInterval(() => onTick(), 1000);
    return () => clearInterval(timer);
  }, []);
}
