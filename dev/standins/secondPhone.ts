import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services';

const KEY = 'dev/phone';
const PREFIX = 'dev/second/';

/** Which phone this tab is. Two tabs side by side can be one of each. */
export const whichPhone = createStore(() => ({ phone: sessionStorage.getItem(KEY) ?? 'first' }));

whichPhone.subscribe(({ phone }) => {
  sessionStorage.setItem(KEY, phone);
  window.location.assign('/');
});

/** The second phone keeps its log under keys of its own. */
export function storageOfThisPhone(storage: KeyValueStorage): KeyValueStorage {
  if (whichPhone.getState().phone === 'first') return storage;
  const outer = (key: string) => PREFIX + key;
  const inner = (key: string) => key.slice(PREFIX.length);
  return {
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).map(inner),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(outer))).map(([key, value]) => [inner(key), value]),
    multiSet: (pairs) => storage.multiSet(pairs.map(([key, value]) => [outer(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(outer)),
  };
}
