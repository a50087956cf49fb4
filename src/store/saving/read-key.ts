import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { jsonrepair } from 'jsonrepair';

export type Storage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiRemove'
>;

export interface Decoded<Value> {
  value: Value;
  /** False when anything had to be dropped. */
  whole: boolean;
}

export interface Reading<Value> extends Decoded<Value> {
  /** False when writing the key could destroy something that was not read. */
  writable: boolean;
  /** Whether there is trouble that the user has not heard of yet. */
  news: boolean;
}

/** Text that was cut off still gives up the rows before the cut. */
function parse(text: string): Decoded<unknown> {
  try {
    return { value: JSON.parse(text), whole: true };
  } catch {
    try {
      return { value: JSON.parse(jsonrepair(text)), whole: false };
    } catch {
      return { value: undefined, whole: false };
    }
  }
}

/** Resolves to whether the copy is new. An earlier copy of other text is never replaced. */
async function copyAside(
  storage: Storage,
  keys: readonly string[],
  key: string,
  text: string,
): Promise<boolean> {
  const aside = (slot: number): string => `${key}.damaged.${slot}`;
  let slot = 1;
  while (keys.includes(aside(slot))) {
    if ((await storage.getItem(aside(slot))) === text) return false;
    slot += 1;
  }
  await storage.setItem(aside(slot), text);
  return true;
}

/** Reads one of the stored `keys`. It never rejects: `decode` gets whatever could be read. */
export async function readKey<Value>(
  storage: Storage,
  keys: readonly string[],
  key: string,
  decode: (json: unknown) => Decoded<Value>,
): Promise<Reading<Value>> {
  // On iOS a failed read can also come back as null.
  const text = await storage.getItem(key).catch(() => null);
  if (text === null)
    return { value: decode(undefined).value, whole: false, writable: false, news: true };

  const json = parse(text);
  const { value, whole } = decode(json.value);
  if (json.whole && whole) return { value, whole, writable: true, news: false };
  return copyAside(storage, keys, key, text).then(
    (news) => ({ value, whole: false, writable: true, news }),
    () => ({ value, whole: false, writable: false, news: true }),
  );
}
