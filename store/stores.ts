import type { Services } from '@/lib/services';

import { createLaunchStore } from './launch';
import { createLayersStore } from './layers';
import { createPreferencesStore } from './preferences';
import { createToastStore } from './toast';

/** The stores that outlive any one workspace. */
export function createStores(services: Services) {
  const device = services.openDatabase('bergfried');
  return {
    preferences: createPreferencesStore(device, services.systemLanguage),
    launch: createLaunchStore(device, services),
    toast: createToastStore(),
    layers: createLayersStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;

export async function startStores({ preferences, launch }: Stores): Promise<void> {
  await preferences.persist.rehydrate();
  await launch.getState().start();
}
