import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createDeviceServices } from '@/lib/deviceServices';
import { stayOnDevice } from '@/lib/offline/stayOnDevice';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
stayOnDevice();
