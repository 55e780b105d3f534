import { formatSeconds, formatTime } from './clock';
import type { Effort } from './figures';

export const NO_VALUE = '—';

export function formatCount(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export const formatMeters = (meters: number) => `${formatCount(meters)} m`;
export const formatWatts = (watts: number) => `${formatCount(watts)} W`;
export const formatSplit = (tenths: number) => `${formatTime(tenths)} /500 m`;

export function plural(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function signed(value: number, format: (size: number) => string): string {
  const sign = value < 0 ? '−' : '+';
  return `${value === 0 ? '±' : sign}${format(Math.abs(value))}`;
}

/** A gap between two times: seconds under a minute, a clock beyond. */
export function formatGap(tenths: number): string {
  return tenths < 600 ? `${formatSeconds(tenths)} s` : formatTime(tenths);
}

/** Joins the parts of a line that are present. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export const formatEffort = ({ distanceM, timeTenths }: Effort) =>
  dotted(formatMeters(distanceM), formatTime(timeTenths));

function spokenClock(_: string, hours: string | undefined, minutes: string, seconds: string) {
  return [
    hours && plural(Number(hours), 'hour'),
    Number(minutes) > 0 && plural(Number(minutes), 'minute'),
    seconds !== '00' && `${seconds.replace(/^0/, '')} seconds`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Figures as a person would say them, so a screen reader does not take 1:45 for a time of day. */
export function spoken(text: string): string {
  return text
    .replace(/(?:(\d+):)?(\d+):(\d\d(?:\.\d)?)/g, spokenClock)
    .replaceAll('/500 m', 'per 500 m')
    .replace(/(\d) m\b/g, '$1 meters')
    .replace(/(\d) W\b/g, '$1 watts')
    .replace(/(\d) s\b/g, '$1 seconds')
    .replaceAll(' × ', ' times ')
    .replaceAll(' / ', ', rest ')
    .replaceAll(' · ', ', ');
}
