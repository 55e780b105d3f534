/** Dates as wall-clock seconds since 1970, with no time zone, so that no zone can move them. */

import { twoDigits } from '@/rowing/clock';
import { cached } from '@/rowing/remember';
import { folded, Refusal } from './table';

export const DAY_SECONDS = 86_400;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)\b/;
const MONTH_NAMED =
  /^(?:(\d\d?)[-. ]+([a-z]{3})[a-z]*|([a-z]{3})[a-z]*[-. ]+(\d\d?))[-,. ]+(\d{4}|\d\d)$/;
const SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;
const TIME = /^(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)?$/;

function midnight(yearText: string | undefined, month: number, day: number): number {
  const written = Number(yearText);
  const year = written >= 100 ? written : written + (written < 70 ? 2000 : 1900);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    year > 1970 && year < 2200 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.getTime() / 1000 : Number.NaN;
}

/** A number above 12 anywhere in the file settles which comes first. */
function dayComesFirst(cells: readonly string[]): boolean {
  const pairs = cells.flatMap((cell) => {
    const [text, first, , second] = YEAR_LAST.exec(folded(cell)) ?? [];
    return text ? [{ text, first: Number(first), second: Number(second) }] : [];
  });
  const dayFirst = pairs.some(({ first, second }) => first > 12 && second <= 12);
  const monthFirst = pairs.some(({ first, second }) => second > 12 && first <= 12);
  if (dayFirst !== monthFirst) return dayFirst;
  throw new Refusal(
    `The day and month cannot be told apart in dates like ${pairs[0]?.text}. Use the file as it was downloaded, or save its dates as year-month-day.`,
  );
}

function readTime(cell: string): number {
  const [, hours, minutes, seconds = 0, half] = TIME.exec(folded(cell)) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return hour < 24 ? hour * 3600 + Number(minutes) * 60 + Number(seconds) : Number.NaN;
}

/** Reads the dates of one file. An unreadable one is NaN. Days and times repeat, so each is read once. */
export function dateReader(allCells: () => string[]) {
  let dayFirst: boolean | undefined;

  const readDay = cached((cell: string) => {
    const text = folded(cell).replace(/[t,]$/, '');
    const iso = YEAR_FIRST.exec(text);
    if (iso) return midnight(iso[1], Number(iso[2]), Number(iso[3]));
    const [whole, first, mark, second, year] = YEAR_LAST.exec(text) ?? [];
    if (whole === text) {
      const swap = mark === '.' || (dayFirst ??= dayComesFirst(allCells()));
      return midnight(year, Number(swap ? second : first), Number(swap ? first : second));
    }
    const named = MONTH_NAMED.exec(text);
    if (named)
      return midnight(
        named[5],
        MONTHS.indexOf(named[2] ?? named[3] ?? '') + 1,
        Number(named[1] ?? named[4]),
      );
    return SERIAL.test(text)
      ? Math.round((Number(text.replace(',', '.')) - SERIAL_OF_1970) * DAY_SECONDS)
      : Number.NaN;
  });
  const readTimeOfDay = cached(readTime);

  return (cell: string): number => {
    const colon = cell.indexOf(':');
    return colon < 2
      ? readDay(cell)
      : readDay(cell.slice(0, colon - 2)) + readTimeOfDay(cell.slice(colon - 2));
  };
}

/** Writes wall-clock seconds as a stamp, with the offset that this phone's zone had then. */
export function stampWriter() {
  const wallText = (seconds: number) => new Date(seconds * 1000).toISOString().slice(0, 19);
  const minutesWest = cached((seconds: number) =>
    new Date(
      1970,
      0,
      1 + Math.floor(seconds / DAY_SECONDS),
      0,
      0,
      seconds % DAY_SECONDS,
    ).getTimezoneOffset(),
  );
  const offsetText = cached(
    (minutes: number) => (minutes > 0 ? '-' : '+') + wallText(Math.abs(minutes) * 60).slice(11, 16),
  );
  const minuteText = cached((seconds: number) => wallText(seconds).slice(10, 17));
  const dayAt = cached((start: number) => ({
    text: wallText(start).slice(0, 10),
    // Null on a day when the clocks change.
    offset:
      minutesWest(start) === minutesWest(start + DAY_SECONDS)
        ? offsetText(minutesWest(start))
        : null,
  }));

  return (seconds: number): string => {
    const time = seconds % DAY_SECONDS;
    const { text, offset } = dayAt(seconds - time);
    return (
      text +
      minuteText(time - (time % 60)) +
      twoDigits(time % 60) +
      (offset ?? offsetText(minutesWest(seconds)))
    );
  };
}
