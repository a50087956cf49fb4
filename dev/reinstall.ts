import AsyncStorage from '@react-native-async-storage/async-storage';

import { openArchive } from '@/store/saving/archive';
import type { Saved } from '@/types/study';

/** Removes all that the app has stored, then saves `saved` in its place if it is given. */
export async function reinstall(saved?: Saved): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith('dev.')));
  if (saved) await (await openArchive(AsyncStorage)).save(saved);
}
