import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { cached } from './remember';

/** A calendar day with no time zone, as `2027-01-08`. Days and stamps compare as text. */
export type Day = string;

/** A moment on this phone's wall clock, with its UTC offset. */
export function stampAt(moment: number | Date): string {
  return format(moment, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

export function dayAt(moment: number | Date): Day {
  return formatISO(moment, { representation: 'date' });
}

/** The day on which a stamp was made, wherever the phone is now. */
export function dayOf(stamp: string): Day {
  return stamp.slice(0, 10);
}

export const yearOf = (day: Day) => Number(day.slice(0, 4));

export function timeOfDay(stamp: string): string {
  return stamp.slice(11, 16);
}

/** A local Date that reads as the day or stamp did where it was made. */
export function wallDate(dayOrStamp: string): Date {
  return parseISO(dayOrStamp.slice(0, 19));
}

export function shiftDay(day: Day, days: number): Day {
  return dayAt(addDays(wallDate(day), days));
}

/** A week is known by its Monday. Every save regroups the log, so the lookups are kept. */
export const weekOf = cached((day: Day): Day => dayAt(startOfISOWeek(wallDate(day))));

const STAMP =
  /^[12]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d[+-][01]\d:[0-5]\d$/;

export function isStamp(text: string): boolean {
  if (!STAMP.test(text)) return false;
  const day = Number(text.slice(8, 10));
  return day <= 28 || isExists(yearOf(text), Number(text.slice(5, 7)) - 1, day);
}
