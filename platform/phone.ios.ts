import { WheelPicker } from './datePicker/WheelPicker';
import type { PhoneServices } from './phone';

export const phone: PhoneServices = {
  DatePicker: WheelPicker,
};
