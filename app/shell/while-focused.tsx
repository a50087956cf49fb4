import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import { StoreContext, useStudyStore } from '@/store/hooks';
import type { StudyStore } from '@/store/study-store';

interface Props {
  children: ReactNode;
}

function FocusedStore({ children }: Props): ReactNode {
  const navigation = useNavigation();
  const { state, actions } = useStudyStore();
  const [copy] = useState<StudyStore>(() => ({ actions, state: createStore(state.getState) }));
  useEffect(() => {
    const follow = (): void => {
      if (navigation.isFocused()) copy.state.setState(state.getState(), true);
    };
    follow();
    const stops = [state.subscribe(follow), navigation.addListener('focus', follow)];
    return () => stops.forEach((stop) => stop());
  }, [navigation, state, copy]);
  return <StoreContext value={copy}>{children}</StoreContext>;
}

/** A screen follows the store only while it is in front, so an answer redraws no hidden screen. */
export function whileFocused({ children }: Props): ReactElement {
  return <FocusedStore>{children}</FocusedStore>;
}
