/** The one definition of a sound record, for storage, sync and restore alike. */

import * as v from 'valibot';
import { SEXES } from '@/rowing/athlete';
import { BENCHMARK_IDS } from '@/rowing/benchmarks';
import { isStamp } from '@/rowing/calendar';
import { FIGURE_FIELDS, type Figures } from '@/rowing/figures';
import { PIECE_TYPES, SOURCES } from '@/rowing/piece';
import type { LogRecord } from '@/rowing/record';
import type { Entry } from './shards';

// One predicate in place of a pipe of three: launch checks every number of every piece.
const between = (min: number, max: number) =>
  v.custom<number>((n) => typeof n === 'number' && n >= min && n <= max && n % 1 === 0);

const LAST_MOMENT = Date.UTC(9999, 0);
export const whole = between(0, Number.MAX_SAFE_INTEGER);
export const positive = between(1, Number.MAX_SAFE_INTEGER);
export const moment = between(0, LAST_MOMENT);
export const stamp = v.custom<string>((text) => typeof text === 'string' && isStamp(text));
export const benchmarkId = v.picklist(BENCHMARK_IDS);
const id = v.custom<string>((text) => typeof text === 'string' && text !== '');

const figures = {
  distanceM: positive,
  timeTenths: positive,
  splitTenths: whole,
  watts: whole,
  enteredFields: v.custom<Figures['enteredFields']>(
    (pair) =>
      Array.isArray(pair) &&
      pair.length === 2 &&
      pair[0] !== pair[1] &&
      FIGURE_FIELDS.includes(pair[0]) &&
      FIGURE_FIELDS.includes(pair[1]),
  ),
};

const importMarks = {
  externalId: v.nullable(v.string()),
  importedRow: v.nullable(
    v.object({
      wallStart: whole,
      dateOnly: v.boolean(),
      distanceM: positive,
      timeTenths: positive,
    }),
  ),
};

export const repSchema = v.object({
  ...figures,
  restSec: v.nullable(whole),
  strokeRate: v.nullable(whole),
});

export const pieceSchema = v.object({
  kind: v.literal('piece'),
  id,
  startedAt: stamp,
  type: v.picklist(PIECE_TYPES),
  benchmarkId: v.nullable(benchmarkId),
  ...figures,
  strokeRate: v.nullable(whole),
  avgHr: v.nullable(whole),
  dragFactor: v.nullable(whole),
  notes: v.string(),
  reps: v.array(repSchema),
  source: v.picklist(SOURCES),
  ...importMarks,
  importedSet: v.nullable(v.object({ name: v.string(), restTenths: whole, restDistanceM: whole })),
  createdAt: moment,
  updatedAt: moment,
});

function singleton<Kind extends string>(kind: Kind) {
  return { kind: v.literal(kind), id: v.literal(kind), updatedAt: moment };
}

export const recordSchema: v.GenericSchema<unknown, LogRecord> = v.variant('kind', [
  pieceSchema,
  v.object({
    ...singleton('profile'),
    sex: v.picklist(SEXES),
    birthYear: v.nullable(positive),
    weightKg: v.nullable(v.pipe(v.number(), v.finite(), v.gtValue(0))),
    maxHrEntered: v.nullable(positive),
  }),
  v.object({ ...singleton('weeklyMeters'), target: positive }),
  v.object({ ...singleton('benchmarkTime'), benchmarkId, target: positive }),
  v.object({ kind: v.literal('tombstone'), id, updatedAt: moment, ...importMarks }),
]);

export const entrySchema: v.GenericSchema<unknown, Entry> = v.object({
  record: recordSchema,
  syncWaiting: v.boolean(),
  healthWaiting: v.boolean(),
  healthWritten: v.boolean(),
  healthFailures: whole,
});
