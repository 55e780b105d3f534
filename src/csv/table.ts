import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { formatCount } from '@/rowing/wording';
import type { PickedFile } from '@/services';
import { parseCsv, type RowReader } from './parse';

/** Why a whole file is turned away, in words for the rower. */
export class Refusal extends Error {}

const MAX_MEGABYTES = 20;
const MAX_ROWS = 100_000;
const SEPARATORS = [',', ';', '\t'];
/** How far down a header may stand under titles and notes. */
const HEAD = { rows: 30, characters: 16_000 };

/** Each kind of file, by columns that its header has. */
const SIGNATURES = [
  ['logbook', ['date', 'work distance', 'work time (seconds)']],
  ['logbook', ['date', 'work distance', 'work time (formatted)']],
  ['logbook', ['date', 'distance', 'time (seconds)']],
  ['logbook', ['date', 'meters', 'total time']],
  ['strokes', ['time (seconds)', 'distance (meters)', 'pace (seconds)']],
  ['pieces', ['id', 'startedat', 'distancem']],
  ['reps', ['pieceid', 'order', 'distancem']],
  ['profile', ['record', 'weightkg', 'target']],
] as const;

export type FileKind = (typeof SIGNATURES)[number][0] | 'unknown';

export interface Table {
  kind: FileKind;
  /** In lower case. */
  header: string[];
  /** Reads the rows under the header. */
  map<Row>(read: RowReader<Row>): Row[];
}

/** Folds letter case, wide letters and odd spaces. */
export const folded = (text: string) => text.normalize('NFKC').trim().toLowerCase();

function hasMoreLines(text: string, lines: number): boolean {
  return ['\n', '\r'].some((lineEnd) => text.split(lineEnd, lines + 1).length > lines);
}

function readTable(text: string): Table {
  if (text.trim() === '') throw new Refusal('Not a recognised logbook export: the file is empty.');
  for (const separator of SEPARATORS) {
    const head = parseCsv(
      text.slice(0, HEAD.characters),
      separator,
      (cells, line) => ({ header: cells.map(folded), line }),
      HEAD.rows,
    );
    for (const { header, line: headerLine } of head) {
      const [kind] =
        SIGNATURES.find(([, names]) => names.every((name) => header.includes(name))) ?? [];
      if (!kind) continue;
      const map = <Row>(read: RowReader<Row>, limit?: number) =>
        parseCsv(
          text,
          separator,
          (cells, line) => (line > headerLine ? read(cells, line) : undefined),
          limit,
        );
      // Counting lines is quick, and rules out most files without counting rows.
      if (hasMoreLines(text, MAX_ROWS / 2) && map(() => true, MAX_ROWS + 1).length > MAX_ROWS) {
        throw new Refusal(
          `This file has more than ${formatCount(MAX_ROWS)} rows, which is the limit.`,
        );
      }
      return { kind, header, map };
    }
  }
  return { kind: 'unknown', header: [], map: () => [] };
}

async function readText(file: PickedFile): Promise<string> {
  if (file.size > MAX_MEGABYTES * 2 ** 20)
    throw new Refusal(`This file is over ${MAX_MEGABYTES} MB, which is the limit.`);
  const bytes = await file.bytes();
  const text = legacyHookDecode(bytes, 'utf-8');
  // In a file marked as UTF-8, like our own exports, U+FFFD is a character that a note really had.
  if (text.includes('\uFFFD') && bytes[0] !== 0xef) {
    throw new Refusal('This file is not UTF-8 text. Save it as "CSV UTF-8" and pick it again.');
  }
  return text;
}

export interface RefusedFile {
  file: PickedFile;
  message: string;
}

/** Reads each file in turn. One that is refused does not stop the others. */
export async function readFiles<Result>(
  files: readonly PickedFile[],
  read: (table: Table, name: string) => Result,
) {
  const results: Result[] = [];
  const refused: RefusedFile[] = [];
  for (const file of files) {
    try {
      results.push(read(readTable(await readText(file)), file.name));
    } catch (error) {
      refused.push({
        file,
        message: error instanceof Refusal ? error.message : 'This file could not be read.',
      });
    }
  }
  return { results, refused };
}
