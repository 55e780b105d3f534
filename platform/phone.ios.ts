import { storeKit } from '../modules/store-billing';
import { appStoreBilling } from './billing/appStore';
import { WheelPicker } from './datePicker/WheelPicker';
import { healthKit } from './health/healthKit';
import type { PhoneServices } from './phone';
import { iosWidget } from './widget/iosWidget';

export const phone: PhoneServices = {
  billing: appStoreBilling(storeKit()),
  health: healthKit,
  widget: iosWidget,
  DatePicker: WheelPicker,
};
