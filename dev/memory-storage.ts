import type { Storage } from '@/store/saving/read-key';

/** Android saves a value of any size, but cannot read back one larger than this. */
const READ_LIMIT = 2 * 1024 * 1024;

/** A stand-in for AsyncStorage, over `values`. */
export function memoryStorage(values: Map<string, string>): Storage {
  return {
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value && value.length > READ_LIMIT)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
