import { shallow } from 'zustand/vanilla/shallow';
import { filledIn } from '@/rowing/athlete';
import type { LogRecord } from '@/rowing/record';
import type { Pulled } from '@/services';
import type { DeviceData } from '@/storage/deviceSchema';
import { allEntries, recordIn } from '@/storage/shards';
import { withoutBodyData, withOwnBodyData } from '@/sync/bodyData';
import { newestOf, supersedes } from '@/sync/merge';
import { profileIn } from './athlete';
import { commit } from './commit';
import type { Logbook, LogbookState, SyncPause } from './logbook';
import { setMarks, waitingForSync } from './marks';

/** What the rower did to start a round. Only a tap may show a sign-in, and only an agreement may merge. */
export type Consent = 'none' | 'tapped' | 'agreed';

export const syncIsOn = ({ settings }: LogbookState) =>
  settings.syncEnabled && settings.proUnlocked;

function outgoing({ services }: Logbook, record: LogRecord) {
  return services.cloud.account.takesBodyData ? record : withoutBodyData(record);
}

function incoming({ services, getState }: Logbook, record: LogRecord) {
  return services.cloud.account.takesBodyData
    ? record
    : withOwnBodyData(record, recordIn(getState().shards, record.id));
}

function takeIn(book: Logbook, { records, everything }: Pulled) {
  commit(
    book,
    records.map((record) => incoming(book, record)),
    'sync',
  );
  const inCloud = newestOf(records);
  function isOwed(record: LogRecord) {
    const shared = outgoing(book, record);
    return shared !== null && supersedes(shared, inCloud.get(record.id));
  }
  const { shards } = book.getState();
  // Only a view of everything can show that the cloud has lost a record.
  const wrong = (everything ? allEntries(shards) : waitingForSync(shards)).filter(
    ({ record, syncWaiting }) => syncWaiting !== isOwed(record),
  );
  for (const syncWaiting of [true, false]) {
    setMarks(
      book,
      wrong.filter((entry) => entry.syncWaiting !== syncWaiting).map(({ record }) => record),
      { syncWaiting },
    );
  }
}

/** Profiles that meet for the first time are not edits of each other, so neither wipes the other. */
function joinProfiles(book: Logbook, records: readonly LogRecord[]) {
  const winner = profileIn(book.getState());
  const joined = records.filter((record) => record.kind === 'profile').reduce(filledIn, winner);
  if (!shallow(joined, winner)) commit(book, [joined], 'rower');
}

/** Pulls, pushes and compacts. It returns why it stopped short, or rejects with the cloud's error. */
export async function syncRound(book: Logbook, consent: Consent): Promise<SyncPause | null> {
  const { cloud, network, now } = book.services;

  function bookmark(changes: Partial<DeviceData['sync']>) {
    book.setState(({ sync }) => ({ sync: { ...sync, ...changes } }));
    return book.flush();
  }

  if (!(await network.isOnline())) return 'offline';
  const account = await cloud.account.id(consent !== 'none');
  const last = book.getState().sync;
  if (consent === 'agreed') await cloud.account.reopen();
  else if (last.account !== null && last.account !== account) return 'accountChanged';

  const pulled = await cloud.pull(last.account === account ? last.cursor : null);
  if ((await cloud.account.id(false)) !== account) return 'accountChanged';
  if (!syncIsOn(book.getState())) return null;
  const own = profileIn(book.getState());
  takeIn(book, pulled);
  if (last.account !== account) joinProfiles(book, [own, ...pulled.records]);

  const waiting = waitingForSync(book.getState().shards).map(({ record }) => record);
  if (!(await bookmark({ account, cursor: pulled.cursor, unreadable: pulled.unreadable })))
    return 'storage';
  const cursor = await cloud.push(
    waiting.flatMap((record) => outgoing(book, record) ?? []),
    pulled.cursor,
  );
  setMarks(book, waiting, { syncWaiting: false });
  await bookmark({ cursor, lastAt: now() });

  // A deleted piece's notes stay in older batches until those are merged away.
  const compacted = await cloud.compact(
    cursor,
    waiting.some(({ kind }) => kind === 'tombstone') ? 'now' : 'whenDue',
  );
  if (compacted !== cursor) await bookmark({ cursor: compacted });
  return null;
}
