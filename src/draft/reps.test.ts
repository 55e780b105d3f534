import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { workoutName } from '@/rowing/workoutName';
import { draftSchema } from '@/storage/draftSchema';
import { pieceSchema } from '@/storage/recordSchema';
import { newEditing, press, viewOf } from '../../test/support/editing';
import { NOW, piece } from '../../test/support/pieces';
import { pickBenchmark } from './draft';
import { fillDown, focusOn, reshape, startEditing } from './editing';
import { draftOfPiece, layOutReps, repeat } from './fromPiece';
import { problemsOf } from './problems';
import { addReps, moveRep, removeRep, switchWork } from './reps';
import { enteredIn } from './row';
import { planSave, unrowedCount } from './saving';

const set = (keys) => press(newEditing({ type: 'intervals' }), keys);
const timedSet = (keys) => press(reshape(set(''), switchWork), keys);
const saved = (editing, original) => planSave(editing, original, NOW).piece;
const refusal = (editing) =>
  problemsOf(planSave(editing, undefined, NOW).editing.draft)[0]?.message;

test('the builder makes the rows and Fill gives them the figure just typed', () => {
  const rowed = saved(fillDown(set('4>500>60>1500')));
  expect(rowed).toMatchObject({ distanceM: 2000, timeTenths: 4400, splitTenths: 1100 });
  expect(rowed.reps.map(({ restSec }) => restSec)).toEqual([60, 60, 60, 60]);
});

test('20 × 10 s is a real workout', () => {
  expect(workoutName(saved(fillDown(timedSet('20>100>50>50'))))).toBe('20 × 0:10 / 0:50');
});

test('the limits hold for the count and the totals', () => {
  expect(refusal(set('101'))).toBe('Reps must be 2–100.');
  expect(refusal(set('4>500>>1500'))).toContain('at least two reps');
  expect(refusal(fillDown(timedSet('2>50>>20')))).toBe(
    'Total distance must be 100–100,000 m. These figures give 40.',
  );
  expect(addReps(set('100>').draft, 1).reps).toHaveLength(100);
});

test('Next, Fill and Repeat keep to the split column', () => {
  const typing = press(focusOn(set('3>1000>2:>'), { row: '1', field: 'split' }), '1500>');
  expect(typing.focus).toEqual({ row: '2', field: 'split' });
  const last = saved(fillDown(press(typing, '1510')));
  expect(last.reps.map(({ timeTenths }) => timeTenths)).toEqual([2200, 2220, 2220]);

  const again = reshape(newEditing(), (draft) => repeat(draft, last));
  expect(viewOf(again, { row: '1', field: 'split' })).toMatchObject({
    focused: true,
    text: '',
    hint: '1:50.0',
  });
  expect(saved(again)).toBeNull();
  expect(unrowedCount(press(again, '1490>1490').draft)).toBe(1);
  expect(saved(press(again, '1490>1490')).distanceM).toBe(2000);
});

test('a smaller count never drops a result, and a new rep copies the last', () => {
  const pyramid = set('3>>60>250>500>500>1450>750>2450');
  expect(press(focusOn(pyramid, { row: 'set', field: 'count' }), '2>').draft.reps).toHaveLength(3);
  expect(addReps(pyramid.draft, 1).reps[3].texts).toEqual({ distance: '750', rest: '1:00' });
});

test('an imported set saves with its totals, or takes reps laid out from its name', () => {
  const importedSet = { name: '2x500m/1:00r row', restTenths: 1200, restDistanceM: 20 };
  const original = piece(1000, '3:30', { type: 'intervals', source: 'import', importedSet });
  const editing = startEditing(draftOfPiece(original, NOW));
  expect(saved(editing, original)).toEqual({ ...original, updatedAt: NOW });
  const withReps = press(
    reshape(editing, (draft) => layOutReps(draft, original)),
    '1440>1460',
  );
  expect(saved(withReps, original)).toMatchObject({
    timeTenths: 2100,
    reps: [{ restSec: 60 }, { restSec: 60 }],
  });
});

test('whatever is tapped, the draft can be stored, and what saves opens again unchanged', () => {
  const shape = (change) => (editing) => reshape(editing, change);
  const action = fc.oneof(
    fc
      .constantFrom('3>', '500>', '2000>', '1500>', '7:', '0', '>', '<', '.')
      .map((keys) => (editing) => press(editing, keys)),
    fc
      .record({
        row: fc.constantFrom('piece', '1', '2'),
        field: fc.constantFrom('distance', 'time', 'split', 'rate'),
      })
      .map((place) => (editing) => focusOn(editing, place)),
    fc.constantFrom('steady', 'intervals').map((type) => shape((draft) => ({ ...draft, type }))),
    fc.constantFrom(
      fillDown,
      shape(switchWork),
      shape((draft) => addReps(draft, 1)),
      shape((draft) => removeRep(draft, '1')),
      shape((draft) => moveRep(draft, 0, 1)),
      shape((draft) => pickBenchmark(draft, '30min')),
    ),
  );
  let saves = 0;
  fc.assert(
    fc.property(fc.array(action, { maxLength: 25, size: 'max' }), (actions) => {
      let editing = set('3>500>60>1500>1510');
      for (const act of actions) {
        editing = act(editing);
        const { draft } = editing;
        expect(v.parse(draftSchema, JSON.parse(JSON.stringify(draft)))).toEqual(draft);
        expect([draft.piece, ...draft.reps].every((row) => enteredIn(row).length <= 2)).toBe(true);
        const rowed = saved(editing);
        if (!rowed) continue;
        saves++;
        expect(
          saved(startEditing(draftOfPiece(v.parse(pieceSchema, rowed), NOW)), rowed),
        ).toMatchObject({
          ...rowed,
          reps: rowed.reps.map((rep) => ({
            ...rep,
            enteredFields: expect.arrayContaining(rep.enteredFields),
          })),
        });
      }
    }),
  );
  expect(saves).toBeGreaterThan(100);
});

test('a timed workout picked first does not change how a set is typed', () => {
  const editing = reshape(newEditing(), (draft) => ({
    ...pickBenchmark(draft, '30min'),
    type: 'intervals',
  }));
  expect(press(editing, '8>500>2:>').focus).toEqual({ row: '1', field: 'time' });
});

const inBuilder = (editing, field, keys) => press(focusOn(editing, { row: 'set', field }), keys);
const efforts = (editing) =>
  saved(editing).reps.map(({ distanceM, timeTenths }) => [distanceM, timeTenths]);

test('the builder corrects shared work, and never overwrites a result or a pyramid', () => {
  expect(efforts(inBuilder(set('2>400>>1450>1460'), 'distance', '500'))).toEqual([
    [500, 1050],
    [500, 1060],
  ]);
  for (const keys of ['1<', '300']) {
    expect(efforts(inBuilder(set('2>>>250>500>500>1450'), 'distance', keys))).toEqual([
      [250, 500],
      [500, 1050],
    ]);
  }
  expect(efforts(inBuilder(reshape(set('2>500>>1450'), switchWork), 'time', '2:>>560'))).toEqual([
    [500, 1050],
    [560, 1200],
  ]);
});

test('a count below the reps that were rowed stops Save and says why', () => {
  expect(refusal(inBuilder(fillDown(set('4>500>>1450')), 'count', '2'))).toContain('are kept');
});

test('Fill spreads no impossible figure, and no time to other work', () => {
  const mistyped = fillDown(set('3>500>>145'));
  expect(problemsOf(mistyped.draft)).toMatchObject([{ row: '1', suggestion: '1:45.0' }]);
  const pyramid = focusOn(press(focusOn(set('3>500>>'), { row: '2', field: 'distance' }), '750'), {
    row: '1',
    field: 'time',
  });
  expect(fillDown(press(pyramid, '1450')).draft.reps.map(({ texts }) => texts.time)).toEqual([
    '1:45.0',
    '',
    '1:45.0',
  ]);
});

test('hints go when the plan changes, and a longer set keeps its rests', () => {
  const last = saved(fillDown(set('2>500>60>1450')));
  last.reps[1].restSec = null;
  const again = reshape(newEditing(), (draft) => repeat(draft, last));
  expect(
    viewOf(inBuilder(again, 'distance', '750>'), { row: '1', field: 'time' }).hint,
  ).toBeUndefined();
  expect(addReps(again.draft, 1).reps.map(({ texts }) => texts.rest)).toEqual([
    '1:00',
    '1:00',
    '1:00',
  ]);
});

test.each([
  ['1x1000m/2:00r row', 'steady', 0],
  ['v250m/2:00r...5 row', 'intervals', 5],
])('%s is rowed again as %s', (name, type, reps) => {
  const draft = repeat(
    newEditing().draft,
    piece(1000, '4:00', { type: 'intervals', importedSet: { name } }),
  );
  expect([draft.type, draft.reps.length]).toEqual([type, reps]);
});
