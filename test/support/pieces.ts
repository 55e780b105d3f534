import { parseClock } from '@/rowing/clock';
import { fromDistanceAndTime, totalsOf } from '@/rowing/figures';

/** Friday 8 January 2027, noon UTC. */
export const NOW = Date.UTC(2027, 0, 8, 12);

let made = 0;

const figures = (meters, time) =>
  fromDistanceAndTime(meters, typeof time === 'number' ? time : parseClock(time));

export function piece(meters, time, { day = '2027-01-05', ...rest } = {}) {
  made++;
  return {
    kind: 'piece',
    id: `piece-${made}`,
    startedAt: `${day}T07:00:00+00:00`,
    type: 'steady',
    benchmarkId: null,
    ...figures(meters, time),
    strokeRate: null,
    avgHr: null,
    dragFactor: null,
    notes: '',
    reps: [],
    source: 'manual',
    externalId: null,
    importedRow: null,
    importedSet: null,
    createdAt: made,
    updatedAt: made,
    ...rest,
  };
}

export function intervals(results, restSec, more = {}) {
  const reps = results.map(([meters, time]) => ({
    ...figures(meters, time),
    restSec,
    strokeRate: null,
  }));
  const { distanceM, timeTenths } = totalsOf(reps);
  return piece(distanceM, timeTenths, { type: 'intervals', reps, ...more });
}
