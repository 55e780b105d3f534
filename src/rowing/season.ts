import type { Day } from './calendar';
import type { Log } from './piece';

/** Rowers count a season from 1 May to 30 April. */
export function seasonOf(log: Log, today: Day) {
  const year = Number(today.slice(0, 4)) - (today.slice(5) < '05-01' ? 1 : 0);
  const [start, end] = [`${year}-05-01`, `${year + 1}-05-01`];
  return {
    label: `${year}–${String(year + 1).slice(2)}`,
    pieces: log.filter(({ startedAt }) => startedAt >= start && startedAt < end),
  };
}
