import { dayOf, shiftDay, weekOf, type Day } from './calendar';
import { totalMeters } from './figures';
import { piecesBetween, type Log, type Piece } from './piece';
import { remember } from './remember';

export interface Week {
  kind: 'week';
  monday: Day;
  meters: number;
  pieces: Piece[];
}

/** The weeks that have pieces, newest first. */
export const weeksOf = remember((log: Log): Week[] => {
  const weeks: Week[] = [];
  let week: Week | undefined;
  for (const piece of log) {
    if (!week || piece.startedAt < week.monday) {
      week = { kind: 'week', monday: weekOf(dayOf(piece.startedAt)), meters: 0, pieces: [] };
      weeks.push(week);
    }
    week.meters += piece.distanceM;
    week.pieces.push(piece);
  }
  return weeks;
});

export function metersInWeek(log: Log, day: Day): number {
  const monday = weekOf(day);
  return totalMeters(piecesBetween(log, monday, shiftDay(monday, 7)));
}
