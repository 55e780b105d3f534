import fc from 'fast-check';
import * as v from 'valibot';
import { afterEach, expect, test, vi } from 'vitest';
import { tombstoneOf } from '@/rowing/record';
import { recordSchema } from '@/storage/recordSchema';
import { pickedFile } from '../../dev/pickedFile';
import { sampleLog } from '../../dev/sampleLog';
import { sampleLogbook } from '../../dev/sampleLogbook';
import { NOW, piece } from '../../test/support/pieces';
import { exportFiles } from './export';
import { previewImport } from './import';
import { tally } from './preview';

afterEach(() => vi.unstubAllEnvs());

const HEADER =
  'Log ID,Date,Description,Work Time (Formatted),Work Time (Seconds),Rest Time (Seconds),Work Distance,Avg Heart Rate,Type,Comments';
const file = (...rows) => [HEADER, ...rows].join('\n');
const row = ({
  id = '',
  date = '2025-03-14 18:30:00',
  seconds = 430.5,
  meters = 2000,
  type = 'RowErg',
} = {}) => `${id},${date},row,,${seconds},,${meters},,${type},`;

const preview = (texts, held = []) =>
  previewImport(
    texts.map((text) => pickedFile(text)),
    held,
  );
const piecesIn = async (...texts) => tally((await preview(texts)).rows).pieces;
const outcomes = async (texts, held) =>
  (await preview(texts, held)).rows.map(({ outcome }) => outcome);

const CLEAN = file(
  '701,2025-03-17 00:10:00,30:00 row,30:00.0,1800,,7214,255,RowErg,déjà vu',
  '702,2025-03-04 18:30:00,5x200m/1:00r row,3:05.2,185.2,300,1000,151,RowErg,',
  '703,2025-03-02 00:00:00,2000m row,7:10.5,430.5,,2000,0,RowErg,',
);

test('a row starts at its date less its work and rest, and a set keeps its totals', async () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(await piecesIn(CLEAN)).toMatchObject([
    {
      id: 'log-701',
      startedAt: '2025-03-16T23:40:00-04:00',
      avgHr: null,
      notes: 'déjà vu',
      splitTenths: 1247,
    },
    {
      startedAt: '2025-03-04T18:21:55-05:00',
      type: 'intervals',
      reps: [],
      importedSet: { name: '5x200m/1:00r row', restTenths: 3000 },
    },
    { startedAt: '2025-03-02T00:00:00-05:00', updatedAt: Date.UTC(2025, 2, 2) },
  ]);
});

test.each([
  [
    'Meters,Total Time,Pace,Date,Age,Class,Type,Comments,',
    '16000,1:10:00.5,2:11.2,2013-02-03,40,H,standard,,',
  ],
  [
    'Meters,Total Time,Pace,Date,Age,Class,Type,Comments',
    '16000,10:00.5,02:11.2,2/23/13,40,H,standard,',
  ],
  [
    'Date,Time (Formatted),Time (Seconds),Distance,Stroke Rate,Type',
    '2015-02-03 00:00:00,1:10:00.5,4200.5,16000,,Indoor Rower',
  ],
  [
    'ID,Date,Work Time (Formatted),Work Time (Seconds),Work Distance',
    '9,2020-02-03 08:00:00,"""1:10:00.5""",4200.500000001,16000',
  ],
])('the header %s is read', async (header, cells) => {
  expect(await piecesIn(`${header}\n${cells}`)).toMatchObject([
    { distanceM: 16_000, timeTenths: 42_005 },
  ]);
});

const dates = (spelling) => CLEAN.replace(/(\d{4})-(\d\d)-(\d\d)/g, spelling);

test.each([
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs in UTF-16', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'a title, blank rows and totals',
    `My season\n\n${CLEAN.replaceAll('\n', '\r\n,,,\r\n')}\nTotal,,,,2415.7,,10214,,,`,
  ],
  ['a header in capitals, twice', `${CLEAN.replace(HEADER, HEADER.toUpperCase())}\n${HEADER}`],
  [
    'thousands separators',
    CLEAN.replace(',1800,,7214', ',"1,800",,"7,214"').replace(',2000,', ',2.000,'),
  ],
  ['the day first', dates('$3/$2/$1')],
  [
    'the month first, with AM and PM',
    dates('$2/$3/25')
      .replace('18:30:00', '6:30 PM')
      .replace(/00:(\d\d):00/g, '12:$1 AM'),
  ],
  ['month names', dates('$3-Mar-$1')],
])('a file saved with %s gives the same pieces', async (_, saved) => {
  const { counts, pieces } = tally((await preview([saved])).rows);
  expect(pieces).toEqual(await piecesIn(CLEAN));
  expect(Object.values(counts).filter(Boolean)).toEqual([3]);
});

test('each skipped row has its line and reason', async () => {
  const text = file(
    row({ type: 'SkiErg', meters: 0 }),
    '',
    row({ seconds: 0, date: '?' }),
    row({ date: '2025-02-30' }),
    row({ meters: '2k' }),
    row({ seconds: '1.800' }),
    `${row()},extra`,
    row().slice(0, -10),
  );
  expect(
    (await preview([text])).rows.map(
      ({ line, outcome, reason }) => `${line} ${outcome}: ${reason}`,
    ),
  ).toEqual([
    '2 otherMachine: Not rowing: SkiErg',
    '4 missing: No time',
    '5 unreadable: Cannot read the date "2025-02-30"',
    '6 unreadable: Cannot read the distance "2k"',
    '7 unreadable: Cannot read the time "1.800"',
    '8 unreadable: It has more cells than the header',
    '9 unreadable: The row is cut short',
  ]);
});

test.each([
  ['Not a recognised logbook export', pickedFile('Date,Amount\n2025-01-01,3')],
  ['the file is empty', pickedFile('')],
  ['day and month', pickedFile(file(row({ date: '03/04/2025 18:30' })))],
  ['UTF-8', pickedFile(Buffer.from(CLEAN, 'latin1'))],
  ['Restore from export', pickedFile(exportFiles([], [], '2027-01-08')[0].text())],
  ['20 MB', { name: 'never read', size: 21 * 2 ** 20 }],
  ['100,000 rows', pickedFile(HEADER + '\n1'.repeat(100_001))],
  ['could not be read', { name: 'gone', size: 1, bytes: () => Promise.reject(new Error('gone')) }],
])('a refusal says "%s" and does not stop the next file', async (phrase, bad) => {
  const { rows, refused } = await previewImport([bad, pickedFile(CLEAN)], []);
  expect(refused).toEqual([{ file: bad, message: expect.stringContaining(phrase) }]);
  expect(rows).toHaveLength(3);
});

const DAY = '2025-03-14 00:00:00';

test.each([
  ['the same id', [{ id: 1 }], [{ id: 1, meters: 5000 }], ['duplicate']],
  ['another id', [{ id: 1 }], [{ id: 2 }, { id: 2 }], ['new', 'duplicate']],
  ['ids that a spreadsheet rounded', [], [{ id: '3.1E+07' }, { id: '3.1E+07' }], ['new', 'new']],
  ['no id, a minute apart', [{ id: 1 }], [{ date: '2025-03-14 18:31:00' }], ['duplicate']],
  ['no id, over a minute apart', [{}], [{ date: '2025-03-14 18:31:01' }], ['new']],
  ['no time of day and another time', [{ date: DAY }], [{ date: DAY, seconds: 431 }], ['new']],
  [
    'three alike where there were two',
    [{}, {}],
    [{ id: 1 }, { id: 2 }, { id: 3 }],
    ['duplicate', 'duplicate', 'new'],
  ],
])('rows with %s', async (_, first, second, expected) => {
  const [before, after] = [first, second].map((rows) => file(...rows.map(row)));
  expect((await outcomes([before, after])).slice(first.length)).toEqual(expected);
  expect(await outcomes([after], await piecesIn(before))).toEqual(expected);
  expect(await outcomes([after], await piecesIn(before, after))).not.toContain('new');
});

test('an edited or deleted piece is not brought back, even in another time zone', async () => {
  const text = file(row(), row({ meters: 1000 }));
  vi.stubEnv('TZ', 'Asia/Tokyo');
  const [edited, deleted] = await piecesIn(text);
  vi.stubEnv('TZ', 'America/Denver');
  const held = [
    { ...edited, distanceM: 2100, startedAt: '2026-01-01T07:00:00+00:00' },
    tombstoneOf(deleted),
  ];
  const withIds = file(row({ id: 1 }), row({ id: 2, meters: 1000 }));
  expect(new Set(await outcomes([text, withIds], held))).toEqual(new Set(['duplicate']));
});

test('a typed piece makes one row a likely duplicate', async () => {
  const typed = piece(2000, '7:10.5', { day: '2025-03-14' });
  const { rows } = await preview([file(row({ id: 1 }), row({ id: 2 }))], [typed]);
  expect(tally(rows).counts).toMatchObject({ likelyDuplicate: 1, new: 1 });
  expect(tally(rows, new Set([rows[0].record.id])).pieces).toHaveLength(2);
});

test('a mangled file never fails unexplained, and gives only pieces that can be stored', async () => {
  const clean = sampleLogbook(sampleLog({ count: 6, days: 30 }, NOW, 1));
  const cut = fc.tuple(
    fc.nat(clean.length),
    fc.nat(4),
    fc.constantFrom(...'",\n\r-.:/e ', '', '99999999', '0'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(cut, { maxLength: 12 }), async (cuts) => {
      const mangled = cuts.reduce(
        (text, [at, length, put]) => text.slice(0, at) + put + text.slice(at + length),
        clean,
      );
      const { rows, refused } = await preview([mangled]);
      expect(refused.map(({ message }) => message)).not.toContain('This file could not be read.');
      for (const record of tally(rows).records)
        expect(v.parse(recordSchema, record)).toEqual(record);
    }),
    { numRuns: 2000 },
  );
});
