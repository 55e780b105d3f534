import { playStore } from '../modules/store-billing';
import { basics } from './basics';
import { playBilling } from './billing/play';
import { DialogPicker } from './datePicker/DialogPicker';
import type { PhoneServices } from './phone';

export const phone: PhoneServices = {
  billing: playBilling(playStore(), basics.network),
  DatePicker: DialogPicker,
};
