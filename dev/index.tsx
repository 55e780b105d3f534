import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import type { Services } from '@/services';
import { basics } from '../platform/basics';
import { DevPanel } from './panel/DevPanel';
import { BrowserDatePicker } from './standins/BrowserDatePicker';
import { browserFiles } from './standins/browserFiles';
import { billing, health, widget } from './standins/inBrowser';

const services: Services = {
  ...basics,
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
