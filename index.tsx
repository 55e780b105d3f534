import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import type { Services } from '@/services';
import { basics } from './platform/basics';
import { files } from './platform/files';
import { phone } from './platform/phone';

const services: Services = { ...basics, ...phone, files };

registerRootComponent(() => <Root services={services} />);
