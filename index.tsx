import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import type { Services } from '@/services';
import { basics } from './platform/basics';
import { phone } from './platform/phone';

const services: Services = { ...basics, ...phone };

registerRootComponent(() => <Root services={services} />);
