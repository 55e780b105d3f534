import * as v from 'valibot';
import type { Draft } from '@/draft/draft';
import { FIELD_NAMES } from '@/draft/fields';
import { PIECE_TYPES, SOURCES } from '@/rowing/piece';
import { MEASURES } from '@/rowing/stretch';
import { benchmarkId, moment, positive, stamp } from './recordSchema';

const field = v.picklist(FIELD_NAMES);
const values = v.record(field, v.nullable(v.number()));
const row = v.object({
  key: v.string(),
  texts: v.record(field, v.string()),
  saved: values,
  hints: values,
});

export const draftSchema: v.GenericSchema<unknown, Draft> = v.object({
  pieceId: v.string(),
  basedOn: v.nullable(moment),
  source: v.picklist(SOURCES),
  type: v.picklist(PIECE_TYPES),
  benchmarkId: v.nullable(benchmarkId),
  startedAt: stamp,
  openedAt: stamp,
  notes: v.string(),
  piece: row,
  prefill: v.nullable(
    v.object({ kind: v.picklist(MEASURES), value: positive, displaced: v.string() }),
  ),
  stopwatch: v.boolean(),
  set: row,
  work: v.picklist(MEASURES),
  bySplit: v.boolean(),
  reps: v.array(row),
  totalsSuffice: v.boolean(),
});
