import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import type { Services } from '@/services';
import { basics } from '../platform/basics';
import { DevPanel } from './panel/DevPanel';
import { BrowserDatePicker } from './standins/BrowserDatePicker';

const services: Services = { ...basics, DatePicker: BrowserDatePicker };

registerRootComponent(() => (
  <Root services={services}>
    <DevPanel />
  </Root>
));
