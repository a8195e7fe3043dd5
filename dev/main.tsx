import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createDeviceServices } from '@/lib/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
