/** What is stored for this phone alone, one key each. */

import * as v from 'valibot';

export interface DeviceData {
  /** Set when damaged data was copied aside, until the rower has seen the notice. */
  damageNotice: boolean;
}

export type DeviceSlot = keyof DeviceData;

export const DEVICE_SCHEMAS: { [Slot in DeviceSlot]: v.GenericSchema<unknown, DeviceData[Slot]> } =
  {
    damageNotice: v.boolean(),
  };

export const FRESH_DEVICE: DeviceData = {
  damageNotice: false,
};

export const DEVICE_SLOTS = Object.keys(FRESH_DEVICE) as DeviceSlot[];
