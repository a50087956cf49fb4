import { openArchive } from '@/store/saving/archive';
import type { Saved } from '@/types/study';

import { memoryStorage } from './memory-storage';

/** The keys and values that the app would store for `saved`. */
export async function storedForm(saved: Saved): Promise<Record<string, string>> {
  const values = new Map<string, string>();
  await (await openArchive(memoryStorage(values))).save(saved);
  return Object.fromEntries(values);
}
