import type { HealthWriter } from '@/services';
import type { Entry } from '@/storage/shards';
import { inTurn } from './inTurn';
import type { Follower, Logbook } from './logbook';
import { setMarks, waitingForHealth } from './marks';
import { changeSettings } from './settings';
import { showToast } from './toast';

/** Removing a workout that is not there can fail for ever. */
const MOST_REMOVAL_FAILURES = 5;

/** The only place that asks for permission. */
export async function setHealthEnabled(book: Logbook, wanted: boolean): Promise<void> {
  const access = wanted
    ? await book.services.health.requestPermission().catch(() => 'unavailable' as const)
    : null;
  book.setState({ healthAccess: access });
  await changeSettings(book, { healthEnabled: access === 'granted' });
}

function send(health: HealthWriter, { record, healthWritten }: Entry): Promise<void> {
  if (record.kind !== 'piece') return health.remove(record.id);
  return healthWritten ? health.update(record) : health.writeWorkout(record);
}

export function followHealth(book: Logbook): Follower {
  const { health } = book.services;
  /** Not tried again until the app next wakes, or the piece changes. */
  const failed = new Set<unknown>();
  const due = () =>
    waitingForHealth(book.getState().shards).filter(({ record }) => !failed.has(record));

  async function settle(entry: Entry) {
    const { record, healthFailures } = entry;
    try {
      await send(health, entry);
      setMarks(book, [record], { healthWaiting: false, healthWritten: record.kind === 'piece' });
    } catch {
      failed.add(record);
      if (record.kind === 'piece') return;
      setMarks(book, [record], {
        healthFailures: healthFailures + 1,
        healthWaiting: healthFailures + 1 < MOST_REMOVAL_FAILURES,
      });
    }
  }

  const catchUp = inTurn(async () => {
    if (!book.getState().settings.healthEnabled) return;
    const access = await health.access().catch(() => 'unavailable' as const);
    book.setState({ healthAccess: access });
    if (access === 'denied') {
      showToast(book, {
        tone: 'error',
        title: `Writing to ${health.name} is off`,
        detail: 'Its permission was withdrawn.',
      });
      await changeSettings(book, { healthEnabled: false });
    }
    const entries = due();
    // Stored first, or a kill could leave a workout whose piece nobody has.
    if (access !== 'granted' || !(await book.flush())) return;
    for (const entry of entries) await settle(entry);
  });

  const stop = book.subscribe(({ shards, settings }, before) => {
    const changed = shards !== before.shards || settings !== before.settings;
    if (changed && settings.healthEnabled && due().length > 0) void catchUp();
  });

  function wake() {
    failed.clear();
    return catchUp();
  }
  return { wake, stop };
}
