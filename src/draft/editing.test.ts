import { expect, test } from 'vitest';
import { newEditing, press, viewOf } from '../../test/support/editing';
import { NOW, piece } from '../../test/support/pieces';
import { pickBenchmark } from './draft';
import { focusOn, reshape, startEditing, typeIn } from './editing';
import { draftOfPiece } from './fromPiece';
import { missedBenchmark, notesFault, startFault } from './problems';
import { rowView } from './rowView';
import { planSave } from './saving';

const at = (field) => ({ row: 'piece', field });
const messages = (editing) => rowView(editing, 'piece').problems.map(({ message }) => message);
const pick = (editing, id) => reshape(editing, (draft) => pickBenchmark(draft, id));

test('the third figure is locked until an entered one is cleared', () => {
  const editing = press(newEditing(), '2000>7000');
  expect(viewOf(editing, at('split'))).toMatchObject({
    calculated: '1:45.0',
    status: 'calculated',
  });
  expect(typeIn(editing, at('split'), '1500')).toBe(editing);
  const cleared = typeIn(press(editing, '<<<<'), at('split'), '1500');
  expect(viewOf(cleared, at('time')).calculated).toBe('7:20.0');
});

test('Next skips to the fields that need a value, and entering a filled one selects it', () => {
  const editing = press(newEditing(), '>30:>2000>');
  expect(editing.focus).toBeNull();
  expect(viewOf(editing, at('distance')).calculated).toBe('7,500');
  expect(viewOf(press(focusOn(editing, at('time')), '4'), at('time')).text).toBe('4');
});

test('a problem waits until the rower leaves the field, and the text stays', () => {
  const typing = press(newEditing(), '50');
  expect(messages(typing)).toEqual([]);
  expect(messages(press(typing, '>'))).toEqual(['Distance must be 100–100,000 m.']);
  expect(viewOf(press(typing, '>'), at('distance')).text).toBe('50');
});

test.each([
  ['2000', 'time', 'Enter any two of distance, time and split.'],
  ['2000>2:', 'time', 'Split must be 1:00.0–5:00.0. These figures give 0:30.0.'],
  ['>100>2:', 'split', 'Distance must be 100–100,000 m. These figures give 42.'],
])('Save refuses %s and goes to the %s', (keys, field, message) => {
  const plan = planSave(press(newEditing(), keys), undefined, NOW);
  expect(plan.piece).toBeNull();
  expect(plan.editing.focus).toEqual(at(field));
  expect(messages(plan.editing)).toEqual([message]);
});

test('a limit never blocks a value that was not changed', () => {
  const odd = piece(38, 87, { strokeRate: 9, source: 'import', notes: 'x'.repeat(900) });
  const editing = startEditing({ ...draftOfPiece(odd, NOW), notes: `${odd.notes} and more` });
  expect(planSave(editing, odd, NOW).piece).toEqual({
    ...odd,
    notes: editing.draft.notes,
    updatedAt: NOW,
  });
  expect(planSave(typeIn(editing, at('distance'), '39'), odd, NOW).piece).toBeNull();
});

test('another benchmark replaces the prefill and keeps a typed result', () => {
  const timed = pick(pick(newEditing(), '2000m'), '30min');
  expect(timed.draft.piece.texts).toEqual({ distance: '', time: '30:00.0' });
  expect(timed.focus).toEqual(at('distance'));
  expect(pick(press(pick(newEditing(), '1000m'), '7:'), '2000m').draft.piece.texts).toEqual({
    distance: '2000',
    time: '7:00.0',
  });
});

test('a test that misses its benchmark saves, with a warning', () => {
  const editing = typeIn(press(pick(newEditing(), '2000m'), '7100'), at('distance'), '2050');
  expect(missedBenchmark(editing.draft)).toContain("won't count as a 2k PR");
  expect(planSave(editing, undefined, NOW).piece).toMatchObject({ type: 'test', distanceM: 2050 });
});

test('notes and the start have their limits', () => {
  expect(notesFault('🚣'.repeat(500))).toBeNull();
  expect(notesFault('x'.repeat(502))).toBe('Notes can have 500 characters. Remove 2.');
  expect(startFault('2027-01-08T13:00:00+01:00', NOW)).toBeNull();
  expect(startFault('2027-01-08T12:01:00+00:00', NOW)).toContain('future');
});

test('a result comes back after a mis-tapped benchmark', () => {
  const typed = press(pick(newEditing(), '5000m'), '19300');
  expect(pick(pick(typed, '30min'), '5000m').draft.piece.texts).toEqual({
    distance: '5000',
    time: '19:30.0',
  });
});
