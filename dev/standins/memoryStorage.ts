import type { KeyValueStorage } from '@/services';

/** Storage in a Map. Like the iPhone's, it writes a batch one value at a time. */
export function memoryStorage(values = new Map<string, string>()) {
  const faults = {
    failReads: false,
    /** How many more values can be written or removed before every write fails. */
    writesLeft: Infinity,
  };

  function spend() {
    if (faults.writesLeft <= 0) throw new Error('The storage is full.');
    faults.writesLeft--;
  }

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    async multiGet(keys) {
      if (faults.failReads) throw new Error('The storage cannot be read.');
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        spend();
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        spend();
        values.delete(key);
      }
    },
  };
  return Object.assign(faults, storage, { values });
}
