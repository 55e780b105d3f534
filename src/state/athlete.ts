import { EMPTY_PROFILE, type Profile } from '@/rowing/athlete';
import { tombstoneOf, type LogRecord } from '@/rowing/record';
import { recordIn } from '@/storage/shards';
import { commit } from './commit';
import type { Logbook, LogbookState } from './logbook';
import { flushAndReport } from './toast';

export function profileIn(state: LogbookState): Profile {
  const record = recordIn(state.shards, 'profile');
  return record?.kind === 'profile' ? record : EMPTY_PROFILE;
}

/** Goals are Pro: while the app is locked they are kept and not shown. */
export function weeklyGoalIn(state: LogbookState) {
  const record = recordIn(state.shards, 'weeklyMeters');
  return state.settings.proUnlocked && record?.kind === 'weeklyMeters' ? record : undefined;
}

export function benchmarkGoalIn(state: LogbookState) {
  const record = recordIn(state.shards, 'benchmarkTime');
  return state.settings.proUnlocked && record?.kind === 'benchmarkTime' ? record : undefined;
}

export function saveRecord(book: Logbook, record: LogRecord): Promise<boolean> {
  commit(book, [record], 'rower');
  return flushAndReport(book);
}

export const clearRecord = (book: Logbook, record: LogRecord) =>
  saveRecord(book, tombstoneOf(record));

export function changeProfile(book: Logbook, changes: Partial<Profile>): Promise<boolean> {
  return saveRecord(book, { ...profileIn(book.getState()), ...changes });
}
