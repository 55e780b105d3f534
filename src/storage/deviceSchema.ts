/** What is stored for this phone alone, one key each. */

import * as v from 'valibot';
import type { Draft } from '@/draft/draft';
import { WEIGHT_UNITS } from '@/rowing/athlete';
import { PHASES, type Run } from '@/rowing/timer';
import { draftSchema } from './draftSchema';
import { benchmarkId, moment, whole } from './recordSchema';

const settings = v.object({
  displayUnits: v.picklist(WEIGHT_UNITS),
  healthEnabled: v.boolean(),
  syncEnabled: v.boolean(),
  proUnlocked: v.boolean(),
  proReceiptChecked: v.nullable(moment),
});

const sync = v.object({
  account: v.nullable(v.string()),
  cursor: v.nullable(v.string()),
  lastAt: v.nullable(moment),
  unreadable: whole,
});

export type Settings = v.InferOutput<typeof settings>;

export interface DeviceData {
  settings: Settings;
  sync: v.InferOutput<typeof sync>;
  /** Set when damaged data was copied aside, until the rower has seen the notice. */
  damageNotice: boolean;
  /** Half-typed pieces. */
  drafts: { key: string; draft: Draft }[];
  run: Run | null;
}

export type DeviceSlot = keyof DeviceData;

export const DEVICE_SCHEMAS: { [Slot in DeviceSlot]: v.GenericSchema<unknown, DeviceData[Slot]> } =
  {
    settings,
    sync,
    damageNotice: v.boolean(),
    drafts: v.array(v.object({ key: v.string(), draft: draftSchema })),
    run: v.nullable(
      v.object({
        id: v.string(),
        benchmarkId,
        phase: v.picklist(PHASES),
        startsAt: moment,
        seenAt: moment,
        laps: v.array(whole),
        finishTenths: whole,
      }),
    ),
  };

export const FRESH_DEVICE: DeviceData = {
  settings: {
    displayUnits: 'kg',
    healthEnabled: false,
    syncEnabled: false,
    proUnlocked: false,
    proReceiptChecked: null,
  },
  sync: { account: null, cursor: null, lastAt: null, unreadable: 0 },
  damageNotice: false,
  drafts: [],
  run: null,
};

export const DEVICE_SLOTS = Object.keys(FRESH_DEVICE) as DeviceSlot[];
