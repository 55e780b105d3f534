/** What is stored for this phone alone, one key each. */

import * as v from 'valibot';
import type { Draft } from '@/draft/draft';
import { draftSchema } from './draftSchema';

export interface DeviceData {
  /** Set when damaged data was copied aside, until the rower has seen the notice. */
  damageNotice: boolean;
  /** Half-typed pieces. */
  drafts: { key: string; draft: Draft }[];
}

export type DeviceSlot = keyof DeviceData;

export const DEVICE_SCHEMAS: { [Slot in DeviceSlot]: v.GenericSchema<unknown, DeviceData[Slot]> } =
  {
    damageNotice: v.boolean(),
    drafts: v.array(v.object({ key: v.string(), draft: draftSchema })),
  };

export const FRESH_DEVICE: DeviceData = {
  damageNotice: false,
  drafts: [],
};

export const DEVICE_SLOTS = Object.keys(FRESH_DEVICE) as DeviceSlot[];
