import { CloudError, type CloudFolder } from '@/sync/cloudFolder';
import { inMemory } from './kept';

/** Where the stand-in keeps its texts. A Map will do, and phones that share one share a cloud. */
export interface Shelf {
  keys(): Iterable<string> | Promise<string[]>;
  get(key: string): string | undefined | Promise<string | undefined>;
  set(key: string, text: string): unknown;
  delete(key: string): unknown;
}

interface TestCloud {
  network: 'online' | 'offline';
  account: 'first' | 'second' | 'none';
  space: 'free' | 'full';
}

export function standInFolder(shelf: Shelf = new Map(), keep = inMemory) {
  const state = keep<TestCloud>('cloud', { network: 'online', account: 'first', space: 'free' });

  function keyOf(name: string) {
    const { network, account } = state.getState();
    if (network === 'offline') throw new CloudError('offline');
    if (account === 'none') throw new CloudError('signedOut');
    return `/${account}/${name}`;
  }

  const folder: CloudFolder = {
    name: 'test cloud',
    takesBodyData: true,
    id: async () => keyOf(''),
    reopen: async () => {},
    onChange: state.subscribe,
    async list() {
      const prefix = keyOf('');
      return [...(await shelf.keys())]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));
    },
    read: async (name) => (await shelf.get(keyOf(name))) ?? null,
    async create(name, text) {
      const key = keyOf(name);
      if (state.getState().space === 'full') throw new CloudError('full');
      await shelf.set(key, text);
    },
    async remove(name) {
      await shelf.delete(keyOf(name));
    },
  };
  return { ...folder, state };
}
