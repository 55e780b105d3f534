/** Numbers as spreadsheets in any country write them. An empty cell is 0; an unreadable one, NaN. */

import { HOUR, parseClock, SECOND } from '@/rowing/clock';

const LARGEST = 1e12;
const PLAIN = /^\d+(?:[.,]\d*)?(?:e[+-]?\d+)?$/i;
const GROUPED = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** `1,800` has two readings; the one with thousands comes first. */
function readingsOf(cell: string): number[] {
  const text = cell.normalize('NFKC').trim();
  if (text === '') return [0];
  const [, whole, , decimals = '0'] = GROUPED.exec(text) ?? [];
  const readings = whole ? [Number(`${whole.replace(/\D/g, '')}.${decimals}`)] : [];
  if (PLAIN.test(text)) readings.push(Number(text.replace(',', '.')));
  return readings.filter((reading) => reading < LARGEST);
}

export function readWhole(cell: string | undefined): number {
  if (!cell) return 0;
  const plain = +cell >>> 0;
  return `${plain}` === cell ? plain : Math.round(readingsOf(cell)[0] ?? Number.NaN);
}

export function readClock(cell: string | undefined): number {
  const text = cell
    ?.replaceAll('"', '')
    .trim()
    .replace(/([.,]\d)0+$/, '$1');
  return !text || text === '0' ? 0 : (parseClock(text) ?? Number.NaN);
}

/** Seconds, as tenths. Where they have two readings, the same time written as a clock decides. */
export function readSeconds(cell: string | undefined, clock?: string): number {
  if (!cell) return 0;
  const number = +cell;
  const plain = Math.round(number * SECOND) >>> 0;
  // Whole tenths, and neither hexadecimal nor with what may be a thousands point.
  if (plain / SECOND === number && cell[0] !== '0' && cell.trimEnd().at(-4) !== '.') return plain;
  const readings = readingsOf(cell).map((seconds) => Math.round(seconds * SECOND));
  // A spreadsheet drops the hours of a clock.
  const agrees = (tenths: number) => Math.abs(tenths - readClock(clock)) % HOUR <= 1;
  return (readings.length > 1 ? readings.find(agrees) : readings[0]) ?? Number.NaN;
}
