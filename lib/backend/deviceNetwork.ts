import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { isLoopback } from './address';
import type { Network } from './Backend';
import { createHttp } from './httpBackend';
import { ownAddress } from './ownAddress';

const intervalMs = 10_000;

export const deviceNetwork: Network = {
  connect: createHttp(),
  allowsPlainHttp: isLoopback,
  suggestedAddress: ownAddress,
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onSyncDue(listener) {
    const timer = setInterval(() => AppState.currentState === 'active' && listener(), intervalMs);
    const subscriptions = [
      addNetworkStateListener(() => listener()),
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => {
      clearInterval(timer);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
