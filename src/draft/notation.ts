import { formatTime, formatWholeSeconds, parseClock, SECOND } from '@/rowing/clock';
import { formatCount } from '@/rowing/wording';

/** How one kind of number is typed and written. */
export interface Notation {
  /** The value of typed text, or null when it has none. */
  read(text: string): number | null;
  write(value: number): string;
  /** What the field shows while the rower types. */
  echo(text: string): string;
  /** The untyped rest of the figure, shown faintly: `30:` is followed by `00.0`. */
  ending(text: string): string;
  /** The keypad's keys on each side of zero. */
  sideKeys: readonly [string, string];
  /** Follows "must be" in the message for unreadable text. */
  example: string;
}

const BARE_TIME = /^(\d+)(?:[.,](\d?))?$/;
const GROUPED = /^[1-9]\d{0,2}(?:[,.\s]\d{3})+$/;

const isDigits = (text: string) => /^\d{1,9}$/.test(text);

/** Bare digits fill a time from the right, as on the monitor; a point or comma marks the tenths. */
function punctuate(text: string): string {
  const [, digits, tenths] = BARE_TIME.exec(text) ?? [];
  if (digits === undefined) return text;
  const whole = (tenths === undefined ? digits.slice(0, -1) : digits).padStart(3, '0');
  const parts = [whole.slice(0, -4), whole.slice(-4, -2), whole.slice(-2)];
  return `${parts.filter(Boolean).join(':')}.${tenths ?? digits.slice(-1)}`;
}

function untyped(shown: string, value: number | null, write: (value: number) => string): string {
  if (value === null) return '';
  const seconds = (text: string) => text.slice(text.lastIndexOf(':') + 1);
  return seconds(write(value)).slice(seconds(shown).length);
}

export const WHOLE: Notation = {
  read: (text) => (isDigits(text.trim()) ? Number(text) : null),
  write: String,
  echo: (text) => text,
  ending: () => '',
  sideKeys: ['', ''],
  example: 'a whole number',
};

/** For the phone's own decimal pad, which may offer a comma. */
export const DECIMAL: Notation = {
  ...WHOLE,
  read: (text) => (/^\d+(?:[.,]\d*)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : null),
  example: 'a number',
};

export const METERS: Notation = {
  read(text) {
    const figure = text.trim().replace(/\s?m$/i, '');
    return WHOLE.read(GROUPED.test(figure) ? figure.replace(/\D/g, '') : figure);
  },
  write: formatCount,
  echo: (text) => (isDigits(text) && !text.startsWith('0') ? formatCount(Number(text)) : text),
  ending: () => '',
  sideKeys: ['00', '000'],
  example: 'whole meters',
};

export const TIME: Notation = {
  read: (text) => parseClock(punctuate(text.trim())),
  write: formatTime,
  echo: punctuate,
  ending: (text) => untyped(punctuate(text), TIME.read(text), formatTime),
  sideKeys: [':', '.'],
  example: 'written like 1:45.0',
};

/** In seconds: a bare number is seconds, and `2:` is two minutes. */
export const REST: Notation = {
  read(text) {
    const tenths = parseClock(text.trim());
    return tenths !== null && tenths % SECOND === 0 ? tenths / SECOND : WHOLE.read(text);
  },
  write: (seconds) => formatWholeSeconds(seconds * SECOND),
  echo: (text) => text,
  ending: (text) => (isDigits(text) ? ' s' : untyped(text, REST.read(text), REST.write)),
  sideKeys: [':', ''],
  example: 'seconds, or written like 2:00',
};
