import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createDeviceServices } from '@/lib/deviceServices';
import { createDeviceLicence } from '@/lib/licence/deviceLicence';

import { isOnLocalNetwork } from './localNetwork';
import { judgeTestKey } from './testLicences';

const device = createDeviceServices();
const services = {
  ...device,
  licence: createDeviceLicence(device, judgeTestKey),
  network: {
    ...device.network,
    allowsPlainHttp: isOnLocalNetwork,
    suggestedAddress: process.env.EXPO_PUBLIC_STAND_IN ?? '',
  },
};

registerRootComponent(() => <App services={services} />);
