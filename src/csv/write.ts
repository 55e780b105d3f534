/** A spreadsheet runs a cell that starts like this. An apostrophe is marked too, to be reversible. */
const NEEDS_MARK = /^[\t\r']|^\s*[=+\-@]/;

/** Without this mark Excel reads the file in a local code page and garbles accents. */
const UTF8_MARK = '\uFEFF';

export type Cell = string | number | null | undefined;

function writeCell(cell: Cell): string {
  if (typeof cell !== 'string') return `${cell ?? ''}`;
  const text = NEEDS_MARK.test(cell) ? `'${cell}` : cell;
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export function writeCsv(rows: readonly (readonly Cell[])[]): string {
  return UTF8_MARK + rows.map((cells) => `${cells.map(writeCell).join(',')}\r\n`).join('');
}

/** The text that a cell of ours was written from. */
export function unmarked(cell: string): string {
  return cell.startsWith("'") && NEEDS_MARK.test(cell.slice(1)) ? cell.slice(1) : cell;
}
