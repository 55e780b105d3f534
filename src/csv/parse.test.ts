import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { parseCsv } from './parse';
import { unmarked, writeCsv } from './write';

const cellsOf = (text, separator = ',') => parseCsv(text, separator, (cells) => cells);
const awkward = fc.string({ unit: fc.constantFrom(...'a1 ,;\t"\r\n\'=-é') });

test('rows keep the line on which they start, whatever ends the lines', () => {
  expect(parseCsv('a\r\n\n"b\r\nb",c\r ,\nd', ',', (cells, line) => [line, ...cells])).toEqual([
    [1, 'a'],
    [3, 'b\r\nb', 'c'],
    [6, 'd'],
  ]);
});

test('a stray quote is an ordinary character and swallows no row', () => {
  expect(cellsOf('1,"open\n2,"ok"\n3,6" oar, "spaced" ,\n4,"last')).toEqual([
    ['1', '"open'],
    ['2', 'ok'],
    ['3', '6" oar', 'spaced', ''],
    ['4', '"last'],
  ]);
});

test('it reads whatever another library writes', () => {
  const rows = fc.array(fc.array(awkward, { minLength: 3, maxLength: 3 }));
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  fc.assert(
    fc.property(rows, style, (table, options) => {
      expect(cellsOf(Papa.unparse(table, options), options.delimiter)).toEqual(
        table.filter((cells) => cells.join('').trim()),
      );
    }),
    { numRuns: 2000 },
  );
});

test('no written cell is a formula, and each gives its text back', () => {
  fc.assert(
    fc.property(awkward, (text) => {
      const [[, cell]] = Papa.parse(writeCsv([[1, text]]), {
        delimiter: ',',
        newline: '\r\n',
      }).data;
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(unmarked(cell)).toBe(text);
    }),
  );
});

test.each(['"', ',"', '"a",', '"""x,', ' "', '\r', '"\n', ' '])(
  'a megabyte of %j is read to its end',
  (unit) => {
    expect(cellsOf(`${unit.repeat(1e6 / unit.length)}\nend`).at(-1)).toEqual(['end']);
  },
);
