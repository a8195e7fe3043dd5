import { isCharacterKey } from '@/constants/shortcuts';
import type { Services } from '@/lib/services';

import { createBackupsStore } from './backup/backups';
import { createLaunchStore } from './launch';
import { createLayersStore } from './layers';
import { createLicenceStore } from './licence';
import { createPreferencesStore } from './preferences';
import { createModeChanges } from './sync/changeMode';
import { createToastStore } from './toast';

/** The stores that outlive any one workspace. */
export function createStores(services: Services) {
  const device = services.openDatabase('bergfried');
  const preferences = createPreferencesStore(device, services.systemLanguage);
  const launch = createLaunchStore(device, services);
  const licence = createLicenceStore(services);

  let stopGoverning: (() => void) | undefined;
  launch.subscribe(({ stage }, previous) => {
    if (stage === previous.stage) return;
    stopGoverning?.();
    stopGoverning = stage.name === 'open' ? licence.getState().govern(stage.workspace) : undefined;
  });

  return {
    preferences,
    launch,
    licence,
    backups: createBackupsStore(device, launch, services),
    modeChanges: createModeChanges(device, launch, services),
    toast: createToastStore(),
    layers: createLayersStore(
      (shortcut) => preferences.getState().characterKeys || !isCharacterKey(shortcut),
    ),
  };
}

export type Stores = ReturnType<typeof createStores>;

export async function startStores({ preferences, launch }: Stores): Promise<void> {
  await preferences.persist.rehydrate();
  await launch.getState().start();
}
