import { DialogPicker } from './datePicker/DialogPicker';
import type { PhoneServices } from './phone';

export const phone: PhoneServices = {
  DatePicker: DialogPicker,
};
