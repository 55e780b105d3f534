import { MINUTE, parseClock, SECOND } from './clock';
import { PIECE_TYPES, type Log, type Piece } from './piece';
import { planOf, restsBetween } from './plan';
import { stretchOf, type Stretch } from './stretch';

type Test = (piece: Piece) => boolean;

/** Lower case without accents, so that `cafe` finds `Café`. */
const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Closes up `8 × 500 m / 2:00` and `2,000 m`, so that each is one term. */
function termsOf(query: string): string[] {
  return plain(query)
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(\d)\s?[x×*]\s?(?=\d|$)/g, '$1x')
    .replace(/(\d) (?=(?:m|km?|min)\b)/g, '$1')
    .replace(/ ?\/ ?/g, '/')
    .split(/\s+/)
    .filter(Boolean);
}

function parseStretch(text: string): Stretch | null {
  const [, amount, unit] = /^(\d+(?:\.\d+)?)(m|km?|min)?$/.exec(text) ?? [];
  if (unit === 'min') return { kind: 'time', value: Number(amount) * MINUTE };
  if (amount)
    return { kind: 'distance', value: Math.round(Number(amount) * (unit?.[0] === 'k' ? 1000 : 1)) };
  const value = parseClock(text);
  return value ? { kind: 'time', value } : null;
}

function singleTest(term: string): Test | null {
  const stretch = parseStretch(term);
  return (
    stretch &&
    ((piece) =>
      piece.type !== 'intervals' && stretchOf(piece, stretch.kind).value === stretch.value)
  );
}

/** `8x500`, with a rest as `8x500/2:00`, or with a part left open as `8x` and `x500`. */
function setTest(term: string): Test | null {
  const [, count, work = '', rest] = /^(\d*)x([^/]*)(?:\/(.*?)r?)?$/.exec(term) ?? [];
  const stretch = parseStretch(work);
  if (work ? !stretch : !count) return null;
  const restTenths = rest ? (parseClock(rest) ?? Number(rest) * SECOND) : null;
  return (piece) => {
    const plan = piece.type === 'intervals' ? planOf(piece) : null;
    return (
      plan?.shape === 'set' &&
      (!count || plan.steps.length === Number(count)) &&
      (!stretch ||
        plan.steps.every(({ kind, value }) => kind === stretch.kind && value === stretch.value)) &&
      (restTenths === null ||
        restsBetween(plan.steps).every((seconds) => seconds * SECOND === restTenths))
    );
  };
}

function testFor(term: string): Test {
  const type = term.length >= 3 && PIECE_TYPES.find((each) => each.startsWith(term));
  const isWorkout = singleTest(term) ?? setTest(term);
  // A figure matches whole, so that 2k does not find "12k"; a word matches anywhere.
  const figure = isWorkout && new RegExp(`(^|\\D)${term.replace(/\W/g, '\\$&')}(?!\\d)`);
  const mentions = (text: string) =>
    figure ? figure.test(plain(text)) : plain(text).includes(term);
  return (piece) =>
    piece.type === type ||
    (piece.notes !== '' && mentions(piece.notes)) ||
    (isWorkout ? isWorkout(piece) : piece.importedSet !== null && mentions(piece.importedSet.name));
}

/** The pieces that match every term by their notes, workout or type. */
export function searchLog(log: Log, query: string): Log {
  return termsOf(query).reduce((found, term) => found.filter(testFor(term)), log);
}
