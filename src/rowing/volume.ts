import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { dayAt, dayOf, shiftDay, wallDate, weekOf, type Day } from './calendar';
import { totalMeters } from './figures';
import { countSince, piecesBetween, type Log, type Piece } from './piece';

const PERIODS = {
  week: { startOf: weekOf, add: addWeeks, between: differenceInCalendarISOWeeks },
  month: {
    startOf: (day: Day) => `${day.slice(0, 7)}-01`,
    add: addMonths,
    between: differenceInCalendarMonths,
  },
};

export type Period = keyof typeof PERIODS;

export interface Bar {
  start: Day;
  meters: number;
}

const shift = (day: Day, period: Period, by: number) =>
  dayAt(PERIODS[period].add(wallDate(day), by));
const metersBetween = (log: Log, from: Day, until: Day) =>
  totalMeters(piecesBetween(log, from, until));

/** One page of periods, oldest first and with the empty ones. Page 0 is the latest. */
export function volumePage(log: Log, period: Period, today: Day, size: number, page: number) {
  // After a flight west, the newest piece can be dated tomorrow.
  const newest = dayOf(log[0]?.startedAt ?? today);
  const latest = PERIODS[period].startOf(newest > today ? newest : today);
  const first = shift(latest, period, 1 - (page + 1) * size);
  const bars = Array.from({ length: size }, (_, index): Bar => {
    const start = shift(first, period, index);
    return { start, meters: metersBetween(log, start, shift(start, period, 1)) };
  });
  const pageOf = ({ startedAt }: Piece) =>
    Math.floor(PERIODS[period].between(wallDate(latest), wallDate(dayOf(startedAt))) / size);
  const older = log[countSince(log, first)];
  const newer = log[countSince(log, shift(first, period, size)) - 1];
  // Paging steps over a gap of years in one tap.
  return { bars, earlier: older ? pageOf(older) : null, later: newer ? pageOf(newer) : 0 };
}

const percentChange = (meters: number, before: number) =>
  before === 0 ? null : Math.round(((meters - before) * 100) / before);

/** This period against the whole of the last, and against the last up to the same day. */
export function comparePeriods(log: Log, period: Period, today: Day) {
  const start = PERIODS[period].startOf(today);
  const previousStart = shift(start, period, -1);
  const sameDay = shift(today, period, -1);
  const current = metersBetween(log, start, shift(start, period, 1));
  const previous = metersBetween(log, previousStart, start);
  return {
    current,
    previous,
    sameDay,
    change: percentChange(current, previous),
    changeSoFar: percentChange(current, metersBetween(log, previousStart, shiftDay(sameDay, 1))),
  };
}
