import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { folderStore } from '@/sync/folderStore';
import { driveAuth } from '../modules/drive-auth';
import { playStore } from '../modules/store-billing';
import { basics } from './basics';
import { playBilling } from './billing/play';
import { driveFolder } from './cloud/drive';
import { DialogPicker } from './datePicker/DialogPicker';
import { healthConnect } from './health/healthConnect';
import type { PhoneServices } from './phone';
import { androidWidget, redrawWidget } from './widget/androidWidget';

// As the bundle loads, because Android also starts it with no screen.
registerWidgetTaskHandler(redrawWidget);

export const phone: PhoneServices = {
  storage: basics.storage,
  billing: playBilling(playStore(), basics.network),
  cloud: folderStore(driveFolder(driveAuth()), basics.newId),
  health: healthConnect,
  widget: androidWidget,
  DatePicker: DialogPicker,
};
