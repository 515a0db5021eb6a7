import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/device';
import { Hourwick } from '@/Hourwick';

const services = createDeviceServices();

registerRootComponent(() => <Hourwick services={services} />);
