import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '@/rowing/limits';
import { faultOf, FIELDS } from './fields';
import { METERS, REST, TIME } from './notation';
import { BACKSPACE, pressKey, retype, textOf } from './typing';

test.each([
  ['7003', 4203],
  ['144.6', 1046],
  ['144,6', 1046],
  ['30:', 18_000],
  ['1:45', 1050],
  ['7:00,3', 4203],
  ['100000', 36_000],
  ['60000', 36_000],
  ['90:', 54_000],
  ['1:00:', 36_000],
  [' 7:00.0 ', 4200],
  ['700', null],
  ['1:60', null],
  ['1:60:00', null],
  ['7:5', null],
  ['7.00', null],
  ['-7:00', null],
  ['', null],
  [':', null],
])('the time %j is %j tenths', (text, tenths) => expect(TIME.read(text)).toBe(tenths));

test.each([
  ['2000', 2000],
  ['2,000', 2000],
  ['2 000', 2000],
  ['2.000', 2000],
  ['2,000 m', 2000],
  ['2,5', null],
  ['1e3', null],
  ['-5', null],
])('the distance %j is %j', (text, meters) => expect(METERS.read(text)).toBe(meters));

test('a bare rest is seconds', () => {
  expect(['90', '2:', '1:30', '1:30.5'].map(REST.read)).toEqual([90, 120, 90, null]);
});

test('a field shows what it understood', () => {
  const shown = (text) => `${TIME.echo(text)}|${TIME.ending(text)}`;
  expect(['7', '70', '700', '7003', '144.', '30:', '1:45'].map(shown)).toEqual([
    '0:00.7|',
    '0:07.0|',
    '0:70.0|',
    '7:00.3|',
    '1:44.|0',
    '30:|00.0',
    '1:45|.0',
  ]);
});

test('a time without its tenths gets a suggestion', () => {
  expect(faultOf(FIELDS.time, '700', LIMITS.time).suggestion).toBe('7:00.0');
  expect(faultOf(FIELDS.split, '145', LIMITS.split)).toEqual({
    message: 'Split must be 1:00.0–5:00.0.',
    suggestion: '1:45.0',
  });
});

test('every value is read back from what is written for it', () => {
  fc.assert(
    fc.property(fc.constantFrom(TIME, METERS, REST), fc.nat(86_400), (notation, value) => {
      expect(notation.read(notation.write(value))).toBe(value);
      expect(notation.read(textOf(notation, value))).toBe(value);
    }),
  );
});

test('a keyboard types the same text as the keypad', () => {
  const keys = fc.array(fc.constantFrom(...'0123456789:.', BACKSPACE), { maxLength: 10 });
  fc.assert(
    fc.property(fc.constantFrom(TIME, METERS, REST), keys, (notation, pressed) => {
      let text = '';
      for (const key of pressed) {
        const shown = notation.echo(text);
        const typed = retype(notation, text, key === BACKSPACE ? shown.slice(0, -1) : shown + key);
        text = pressKey(text, key, false);
        expect(typed).toBe(text);
      }
    }),
  );
});
