import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createDeviceServices } from '@/lib/deviceServices';
import { createDeviceLicence } from '@/lib/licence/deviceLicence';

import { judgeTestKey } from './testLicences';

const device = createDeviceServices();
const services = { ...device, licence: createDeviceLicence(device, judgeTestKey) };

registerRootComponent(() => <App services={services} />);
