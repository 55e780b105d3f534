import { yearOf, type Day } from './calendar';
import { piecesBetween, type Log } from './piece';

/** Rowers count a season from 1 May to 30 April. */
export function seasonOf(log: Log, today: Day) {
  const year = yearOf(today) - (today.slice(5) < '05-01' ? 1 : 0);
  return {
    label: `${year}–${String(year + 1).slice(2)}`,
    pieces: piecesBetween(log, `${year}-05-01`, `${year + 1}-05-01`),
  };
}
