import type { KeyValueStorage } from '@/services';

/** AsyncStorage on iOS keeps a longer value in a file, and a shorter one in its manifest of keys. */
const LONGEST_INLINE = 1024;

/** Closes three ways in which AsyncStorage on iOS can lose a value (see its `RNCAsyncStorage.mm`). */
export function iosStorage(storage: KeyValueStorage): KeyValueStorage {
  const unread = new Set<string>();
  return {
    // It forgets a key whose file it failed to read, and a retry would take that part for empty.
    getAllKeys: async () => [...new Set([...(await storage.getAllKeys()), ...unread])],
    multiGet: (keys) =>
      storage.multiGet(keys).catch((error: unknown) => {
        for (const key of keys) unread.add(key);
        throw error;
      }),
    multiSet: (pairs) =>
      storage.multiSet([
        // When a value shrinks into the manifest, its file is deleted before the manifest is stored.
        ...pairs.map(([key, value]): [string, string] => [key, value.padEnd(LONGEST_INLINE + 1)]),
        // A retry skips a manifest that failed to store, unless an inline value comes with it.
        ['per500/manifest', '1'],
      ]),
    multiRemove: (keys) => storage.multiRemove(keys),
  };
}
