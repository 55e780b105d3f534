/** A phone on the real store, engine and SyncStore, with a skewed clock and unreliable luck. */

import { openLogbook } from '@/state/logbook';
import { changeSettings } from '@/state/settings';
import { CloudError } from '@/sync/cloudFolder';
import { folderStore } from '@/sync/folderStore';
import type { Random } from '../random';
import { standInFolder } from '../standins/cloud';
import { headlessServices } from '../standins/headless';
import { memoryStorage } from '../standins/memoryStorage';

export interface World {
  random: Random;
  cloud: Map<string, string>;
  now: number;
  calm: boolean;
  events: { kills: number; lostReplies: number; removals: number; transfers: number };
}

/** Small, so that most runs split uploads and compact several times. */
const SIZES = { batchBytes: 4000, spare: 2 };
const HOUR_MS = 3_600_000;

export function simulatedPhone(world: World) {
  const { random, events } = world;
  const stored = new Map<string, string>();
  const skew = random.pick([0, 0, 1, -HOUR_MS, HOUR_MS]);
  let running = { writesLeft: 0 };

  /** Opens the app from what is stored, killing the one that was running. */
  async function launch() {
    running.writesLeft = 0;
    const life = { writesLeft: Infinity };
    running = life;

    /** Lets the other phones act in between, then spends one of the writes before the kill. */
    async function turn<Value>(writes: 0 | 1, call: () => Promise<Value>) {
      for (let wait = random.between(0, 6); wait > 0; wait--) await Promise.resolve();
      if (life.writesLeft <= 0) throw new Error('Killed');
      life.writesLeft -= writes;
      if (life.writesLeft === 0) events.kills++;
      return call();
    }

    async function overNetwork<Value>(writes: 0 | 1, call: () => Promise<Value>) {
      const value = await turn(writes, call);
      if (world.calm || !random.chance(0.04)) return value;
      events.lostReplies++;
      throw new CloudError('offline');
    }

    const disk = memoryStorage(stored);
    const folder = standInFolder(world.cloud);
    const unreliable: typeof folder = {
      ...folder,
      // A listing is paged, so it misses what is added and removed while it is under way.
      async list() {
        const first = await overNetwork(0, folder.list);
        const last = await overNetwork(0, folder.list);
        return first.filter((name, index) => index % 2 === 0 || last.includes(name));
      },
      read: (name) => overNetwork(0, () => (events.transfers++, folder.read(name))),
      create: (name, text) => overNetwork(1, () => (events.transfers++, folder.create(name, text))),
      remove: (name) => overNetwork(1, () => (events.removals++, folder.remove(name))),
    };
    async function multiSet(pairs: [string, string][]) {
      for (const pair of pairs) await turn(1, () => disk.multiSet([pair]));
    }

    const book = await openLogbook(
      headlessServices({
        now: () => world.now + skew,
        storage: { ...disk, multiSet },
        cloud: folderStore(unreliable, random.id, SIZES),
      }),
    );
    await changeSettings(book, { proUnlocked: true, syncEnabled: true });
    if (!world.calm) life.writesLeft = random.between(1, 40);
    return book;
  }

  return { launch, isDead: () => running.writesLeft <= 0 };
}
