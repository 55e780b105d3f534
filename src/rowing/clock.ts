/** Durations in tenths of a second, and the way a monitor writes them. */

export const SECOND = 10;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const MS_PER_TENTH = 100;

export const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

/** m:ss or h:mm:ss, without the tenths. */
export function formatWholeSeconds(tenths: number): string {
  const hours = Math.floor(tenths / HOUR);
  const minutes = Math.floor((tenths % HOUR) / MINUTE);
  const seconds = twoDigits(Math.floor((tenths % MINUTE) / SECOND));
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** m:ss.t or h:mm:ss.t. */
export function formatTime(tenths: number): string {
  return `${formatWholeSeconds(tenths)}.${tenths % SECOND}`;
}

/** A planned duration, which shows its tenths only when it has any. */
export function formatDuration(tenths: number): string {
  return tenths % SECOND === 0 ? formatWholeSeconds(tenths) : formatTime(tenths);
}

export function formatSeconds(tenths: number): string {
  return `${Math.floor(tenths / SECOND)}.${tenths % SECOND}`;
}

const CLOCK = /^(?:(\d{1,2}):(?=[0-5]\d:))?(\d{1,4}):(?:([0-5]\d)(?:[.,](\d?))?)?$/;

/** Reads `30:`, `1:45`, `7:00,3` or `1:00:00.0`. Seconds over 59 are never carried over. */
export function parseClock(text: string): number | null {
  const match = CLOCK.exec(text);
  if (!match) return null;
  const part = (index: number) => Number(match[index] ?? 0);
  return part(1) * HOUR + part(2) * MINUTE + part(3) * SECOND + part(4);
}
