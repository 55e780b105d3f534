import { createStore, type StoreApi } from 'zustand/vanilla';
import { dayAt, type Day } from '@/rowing/calendar';
import { newestFirst, type Log } from '@/rowing/piece';
import type { HealthAccess, Services } from '@/services';
import { DEVICE_SLOTS } from '@/storage/deviceSchema';
import { load } from '@/storage/load';
import { allRecords } from '@/storage/shards';
import type { Stored } from '@/storage/writer';
import type { CloudFault } from '@/sync/cloudFolder';

export interface Toast {
  tone: 'plain' | 'pr' | 'error';
  title: string;
  detail?: string;
}

export type SyncPause = CloudFault | 'accountChanged' | 'storage';

export interface LogbookState extends Stored {
  pieces: Log;
  today: Day;
  /** A write failed, and none has succeeded since. */
  unsaved: boolean;
  toast: Toast | null;
  purchasePending: boolean;
  syncing: boolean;
  syncPause: SyncPause | null;
  healthAccess: HealthAccess | null;
}

/** The open log. Actions are plain functions that take it first. */
export interface Logbook extends StoreApi<LogbookState> {
  services: Services;
  /** Writes now, and says whether everything is stored. */
  flush(): Promise<boolean>;
}

/** Something that keeps working beside the screens for as long as the app is open. */
export interface Follower {
  /** Called at launch and each time the app returns to the foreground. */
  wake(): void;
  stop(): void;
}

const WRITE_DELAY_MS = 250;
const STORED_PARTS = ['shards', ...DEVICE_SLOTS] as const;

export async function openLogbook(services: Services): Promise<Logbook> {
  const { stored, write } = await load(services.storage);
  const records = allRecords(stored.shards);
  const store = createStore<LogbookState>(() => ({
    ...stored,
    pieces: records.filter((record) => record.kind === 'piece').sort(newestFirst),
    today: dayAt(services.now()),
    unsaved: false,
    toast: null,
    purchasePending: false,
    syncing: false,
    syncPause: null,
    healthAccess: null,
  }));

  let pending: ReturnType<typeof setTimeout> | undefined;

  async function flush() {
    clearTimeout(pending);
    pending = undefined;
    const saved = await write(store.getState()).then(
      () => true,
      () => false,
    );
    if (store.getState().unsaved === saved) store.setState({ unsaved: !saved });
    return saved;
  }

  store.subscribe((state, before) => {
    if (STORED_PARTS.some((part) => state[part] !== before[part])) {
      pending ??= setTimeout(flush, WRITE_DELAY_MS);
    }
  });

  return { ...store, services, flush };
}
