import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { Root } from '@/Root';
import type { Services } from '@/services';
import { folderStore } from '@/sync/folderStore';
import { basics } from '../platform/basics';
import { DevPanel } from './panel/DevPanel';
import { BrowserDatePicker } from './standins/BrowserDatePicker';
import { browserFiles } from './standins/browserFiles';
import { billing, folder, health, widget } from './standins/inBrowser';
import { storageOfThisPhone } from './standins/secondPhone';

// As on a phone, a tab that is not showing is then out of the keyboard's reach.
enableScreens();

const services: Services = {
  ...basics,
  storage: storageOfThisPhone(basics.storage),
  cloud: folderStore(folder, basics.newId),
  billing,
  health,
  widget,
  files: browserFiles,
  DatePicker: BrowserDatePicker,
};

registerRootComponent(() => (
  <Root services={services}>
    <DevPanel />
  </Root>
));
