/** Takes a row's cells and the line of the file on which it starts. Returning nothing drops the row. */
export type RowReader<Row> = (cells: string[], line: number) => Row | undefined;

const QUOTE = '"';
/** As many columns as a spreadsheet can have. */
const MOST_CELLS = 16_384;
const LINE_BREAK = /\r\n?|\n/;

/**
 * Reads up to `limit` rows that are not blank. It takes any text: a quote that opens no
 * well-formed cell is an ordinary character, so one bad cell never swallows the rows after it.
 *
 * A phone has no JIT, so the work is left to `indexOf` and `split` and no loop visits characters.
 * Cells are handed over and not kept, which spares the garbage collector most of its work.
 */
export function parseCsv<Row>(
  text: string,
  separator: string,
  read: RowReader<Row>,
  limit = Infinity,
): Row[] {
  const { length } = text;
  const rows: Row[] = [];
  let at = 0;
  let line = 1;
  // The next of each from `at`, or the end of the text.
  let [quote, feed, ret] = [-1, -1, -1];

  function find(character: string, from: number) {
    const index = text.indexOf(character, from);
    return index < 0 ? length : index;
  }

  function lineEndFrom(from: number) {
    if (feed < from) feed = find('\n', from);
    if (ret < from) ret = find('\r', from);
    return feed < ret ? feed : ret;
  }

  /** Adds the unquoted cells from `at` to `until`. */
  function addPlain(cells: string[], until: number) {
    const plain = text.slice(at, until);
    if (plain.includes(separator)) cells.push(...plain.split(separator, MOST_CELLS));
    else cells.push(plain);
  }

  while (at < length && rows.length < limit) {
    const firstLine = line;
    const cells: string[] = [];
    let end = lineEndFrom(at);
    if (quote < at) quote = find(QUOTE, at);

    while (quote < end) {
      let start = quote;
      let before = text[start - 1];
      while (before === ' ') before = text[--start - 1];
      let close = start === at || before === separator ? text.indexOf(QUOTE, quote + 1) : -1;
      const firstClose = close;
      let next = text[close + 1];
      while (close >= 0 && next === QUOTE) {
        close = text.indexOf(QUOTE, close + 2);
        next = text[close + 1];
      }
      let after = close + 1;
      while (close >= 0 && next === ' ') next = text[++after];

      if (close < 0 || (next !== separator && next !== '\n' && next !== '\r' && after < length)) {
        quote = find(QUOTE, quote + 1);
        continue;
      }
      if (start > at) addPlain(cells, start - 1);
      const cell = text.slice(quote + 1, close);
      cells.push(close === firstClose ? cell : cell.replaceAll('""', QUOTE));
      if (close > end) {
        line += cell.split(LINE_BREAK).length - 1;
        end = lineEndFrom(close);
      }
      at = after + 1;
      quote = find(QUOTE, at);
    }
    if (at <= end) addPlain(cells, end);

    const row = cells[0]?.trim() || cells.join('').trim() ? read(cells, firstLine) : undefined;
    if (row !== undefined) rows.push(row);
    at = end + (end === ret && feed === end + 1 ? 2 : 1);
    line++;
  }
  return rows;
}
