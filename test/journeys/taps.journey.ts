/** Counts every tap from the Log to the saved piece, on the on-screen keypad alone. */

import { intervals, piece } from '../support/pieces';
import { expect, test } from './app';

const EIGHT_TIMES = '1446>1441>1443>1445>1448>1444>1440>1422';
const tenK = piece(10_000, '41:51.2', { day: '2027-01-07' });
const eightBy500 = intervals(
  Array.from({ length: 8 }, () => [500, '1:45.2']),
  60,
);

const PIECES = [
  {
    name: 'a 2,000 m test in 7:00.0',
    taps: 5,
    start: 'editor-benchmark-2000m',
    keys: '7:',
    row: /2,000 m · 7:00\.0.*2k test/,
  },
  { name: '7,214 m in 30:00', taps: 10, keys: '7214>30:', row: '7,214 m · 30:00.0' },
  {
    name: '4 × 500 m at 1:50.0',
    taps: 16,
    start: 'editor-type-intervals',
    keys: '4>5h>60>1500',
    end: 'editor-fill',
    row: /2,000 m · 7:20\.0.*4 × 500 m \/ 1:00/,
  },
  {
    name: '8 × 500 m in eight times',
    taps: 50,
    start: 'editor-type-intervals',
    keys: `8>5h>60>${EIGHT_TIMES}`,
    row: '4,000 m · 13:52.9',
  },
  {
    name: "yesterday's 10,000 m again",
    taps: 8,
    records: [tenK],
    start: 'editor-recent',
    keys: '41235',
    row: '10,000 m · 41:23.5',
  },
  {
    name: 'that 8 × 500 m again',
    taps: 42,
    records: [eightBy500],
    start: 'editor-recent',
    keys: EIGHT_TIMES,
    row: /13:52\.9.*8 × 500 m \/ 1:00/,
  },
];

for (const { name, taps, records, start, keys, end, row } of PIECES) {
  test(`${name} takes ${taps} taps`, async ({ app }) => {
    await app.open({ records });
    await app.tap('log-add');
    if (start) await app.tap(start);
    await app.keys(keys);
    if (end) await app.tap(end);
    await app.save();
    await expect(app.at('log-row').first()).toContainText(row);
    expect(app.taps).toBe(taps);
  });
}
