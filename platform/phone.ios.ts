import { folderStore } from '@/sync/folderStore';
import { cloudZone } from '../modules/cloud-kit';
import { storeKit } from '../modules/store-billing';
import { basics } from './basics';
import { appStoreBilling } from './billing/appStore';
import { cloudKitFolder } from './cloud/cloudKit';
import { WheelPicker } from './datePicker/WheelPicker';
import { healthKit } from './health/healthKit';
import { iosStorage } from './iosStorage';
import type { PhoneServices } from './phone';
import { iosWidget } from './widget/iosWidget';

export const phone: PhoneServices = {
  storage: iosStorage(basics.storage),
  billing: appStoreBilling(storeKit()),
  cloud: folderStore(cloudKitFolder(cloudZone()), basics.newId),
  health: healthKit,
  widget: iosWidget,
  DatePicker: WheelPicker,
};
