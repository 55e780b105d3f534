import type { LogRecord } from '@/rowing/record';
import type { Services } from '@/services';
import { commit } from '@/state/commit';
import { openLogbook } from '@/state/logbook';
import { FRESH_DEVICE, type DeviceData } from '@/storage/deviceSchema';
import { folderStore } from '@/sync/folderStore';
import { standInBilling } from './billing';
import { standInFolder } from './cloud';
import { standInHealth } from './health';
import { memoryStorage } from './memoryStorage';
import { standInWidget } from './widget';

/** A phone with no screen, for tests and commands. */
export function headlessServices(given: Partial<Services> = {}): Services {
  return {
    storage: memoryStorage(),
    newId: () => crypto.randomUUID(),
    now: () => Date.now(),
    network: { isOnline: async () => true, onChange: () => () => {} },
    billing: standInBilling(),
    health: standInHealth(),
    widget: standInWidget(),
    cloud: folderStore(standInFolder(), () => crypto.randomUUID()),
    files: { pick: async () => [], shareFile: async () => {}, shareText: async () => {} },
    DatePicker: () => null,
    ...given,
  };
}

/** What a phone has stored once Pro is unlocked. */
export const PRO = { settings: { ...FRESH_DEVICE.settings, proUnlocked: true } };

/** The keys and values that the app stores for these records. */
export async function storedValues(
  records: readonly LogRecord[],
  device: Partial<DeviceData> = {},
) {
  const storage = memoryStorage();
  const book = await openLogbook(headlessServices({ storage }));
  commit(book, records, 'restore');
  book.setState(device);
  await book.flush();
  return storage.values;
}
