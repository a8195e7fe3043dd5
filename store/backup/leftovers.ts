import type { Services } from '@/lib/services';
import type { Database } from '@/lib/storage/Database';
import { eraseWorkspace } from '@/store/openWorkspace';

const prefix = 'leftover/';

/** Notes the databases that a restore or a reset may have to erase, in case the app is closed before it can. */
export function createLeftovers(device: Database, services: Services) {
  const note = (database: string) => device.setItem(prefix + database, 'true');
  const keep = (database: string) => device.removeItem(prefix + database);

  async function erase(database: string) {
    await eraseWorkspace({ database }, services);
    await device.removeItem(prefix + database);
  }

  async function eraseAllBut(inUse: string | undefined) {
    const noted = (await device.getAllKeys()).filter((key) => key.startsWith(prefix));
    for (const database of noted.map((key) => key.slice(prefix.length)))
      await (database === inUse ? keep(database) : erase(database));
  }

  return { note, keep, erase, eraseAllBut };
}

export type Leftovers = ReturnType<typeof createLeftovers>;
