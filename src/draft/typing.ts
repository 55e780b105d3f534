import type { Notation } from './notation';

export const BACKSPACE = 'backspace';
const LONGEST_FIGURE = '24:00:00.0'.length;

/** The text after one key of the keypad. A selected field is typed over. */
export function pressKey(text: string, key: string, selected: boolean): string {
  if (key === BACKSPACE) return selected ? '' : text.slice(0, -1);
  const typed = selected ? key : text + key;
  return typed.length > LONGEST_FIGURE ? text : typed;
}

/**
 * The text after an edit with a real keyboard, which changes what the field shows and not what
 * was typed: adding 3 to `0:70.0` means `7003`.
 */
export function retype(notation: Notation, text: string, edited: string): string {
  const shown = notation.echo(text);
  const added = edited.slice(0, -1) === shown && edited !== '';
  if (added) return text + edited.slice(-1);
  return shown.slice(0, -1) === edited ? text.slice(0, -1) : edited.trimStart();
}

/** A value as text that can be typed on from: no thousands separators. */
export function textOf(notation: Notation, value: number | null | undefined): string {
  return value === null || value === undefined ? '' : notation.write(value).replaceAll(',', '');
}
