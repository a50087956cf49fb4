import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  /** Draws at once after all. */
  urgent?: boolean;
  children: ReactNode;
}

/** Draws what starts out of sight just after the rest, in slices that a tap can interrupt. */
export function Later({ urgent, children }: Props): ReactNode {
  return (useDeferredValue(true, false) || urgent) && children;
}
