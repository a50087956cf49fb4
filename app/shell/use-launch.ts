import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { bank } from '@/content/bank';
import type { Services } from '@/lib/services';
import { openStudyStore, type StudyStore } from '@/store/study-store';

void preventAutoHideAsync();

async function launch({ clock, analytics }: Services): Promise<StudyStore> {
  const fonts = loadAsync({
    Nunito_500Medium,
    Nunito_700Bold,
    Nunito_800ExtraBold,
    ...Ionicons.font,
  });
  const store = openStudyStore({
    storage: AsyncStorage,
    bank,
    clock,
    analytics,
    newId: randomUUID,
  });
  // The app is usable in the system's font, so a font that fails does not stop it.
  await Promise.allSettled([fonts, store]);
  return store;
}

/** The store, once saved progress and the fonts have loaded behind the splash screen. */
export function useLaunch(services: Services): StudyStore | undefined {
  const [launching] = useState(() => launch(services));
  const [store, setStore] = useState<StudyStore>();
  useEffect(() => void launching.then(setStore), [launching]);
  useEffect(() => store && hide(), [store]);
  return store;
}
