import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface LeavePrompt {
  leave: () => void;
  stay: () => void;
}

/** While `guarded`, any way of leaving the screen is held until the returned prompt is answered. */
export function useLeavePrompt(guarded: boolean): LeavePrompt | undefined {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(guarded, ({ data }) => setHeld(data.action));
  if (!held || !guarded) return undefined;
  return { leave: () => navigation.dispatch(held), stay: () => setHeld(undefined) };
}
