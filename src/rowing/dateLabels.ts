import { format } from 'date-fns/format';
import { dayOf, shiftDay, timeOfDay, wallDate, weekOf, yearOf, type Day } from './calendar';

export function formatDay(day: Day, pattern: string): string {
  return format(wallDate(day), pattern);
}

/** `12 Nov`, with the year when it is not this one. */
export function shortDate(day: Day, today: Day): string {
  return formatDay(day, yearOf(day) === yearOf(today) ? 'd MMM' : 'd MMM yyyy');
}

/** `Today`, `Yesterday` or `Tue 5 Jan`. */
export function dayLabel(stamp: string, today: Day, { year = true } = {}): string {
  const day = dayOf(stamp);
  if (day === today) return 'Today';
  if (day === shiftDay(today, -1)) return 'Yesterday';
  return `${formatDay(day, 'EEE')} ${shortDate(day, year ? today : day)}`;
}

export function momentLabel(stamp: string, today: Day): string {
  return `${dayLabel(stamp, today)}, ${timeOfDay(stamp)}`;
}

export function weekLabel(monday: Day, today: Day): string {
  const thisWeek = weekOf(today);
  if (monday === thisWeek) return 'This week';
  if (monday === shiftDay(thisWeek, -7)) return 'Last week';
  return `${formatDay(monday, 'd MMM')} – ${shortDate(shiftDay(monday, 6), today)}`;
}
