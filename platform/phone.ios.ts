import { storeKit } from '../modules/store-billing';
import { appStoreBilling } from './billing/appStore';
import { WheelPicker } from './datePicker/WheelPicker';
import type { PhoneServices } from './phone';

export const phone: PhoneServices = {
  billing: appStoreBilling(storeKit()),
  DatePicker: WheelPicker,
};
