import { memoryStorage } from '@/dev/memoryStorage';
import type { Scenario } from '@/dev/Scenario';
import type { Bytes } from '@/lib/blobs/BlobStore';
import type { Services } from '@/lib/services';
import { createStores, startStores } from '@/store/stores';

import { backupOf, collect } from './backups';
import { pickedFile } from './files';
import { testServices } from './services';

const settle = () => new Promise((resolve) => setTimeout(resolve));

/** A device whose storage can be made to fail from any write on. Each `start` is a new run of the app on it. */
function failingDevice() {
  const storage = memoryStorage();
  const saved: Bytes[] = [];
  let writesLeft = Infinity;

  const guarded =
    <Args extends unknown[], Result>(write: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      writesLeft-- > 0 ? write(...args) : Promise.reject(new Error('Disk full'));

  const base = testServices({
    openDatabase(name: string) {
      const database = storage.openDatabase(name);
      const { setItem, setMany, removeItem, clear } = database;
      return {
        ...database,
        setItem: guarded(setItem),
        setMany: guarded(setMany),
        removeItem: guarded(removeItem),
        clear: guarded(clear),
      };
    },
    openBlobStore(name: string) {
      const blobs = storage.openBlobStore(name);
      return { ...blobs, put: guarded(blobs.put), clear: guarded(blobs.clear) };
    },
  });
  const services: Services = {
    ...base,
    files: { ...base.files, save: async ({ parts }) => void saved.push(Buffer.concat(await collect(parts))) },
  };

  async function start() {
    writesLeft = Infinity;
    const stores = createStores(services);
    await startStores(stores);
    await settle();

    const prepare = async (scenario: Scenario) =>
      stores.backups.getState().prepareRestore(pickedFile('backup.json', await backupOf(scenario)));
    return {
      ...stores,
      prepare,
      restore: async (scenario: Scenario) => (await prepare(scenario)).apply().then(settle),
      get workspace() {
        const { stage } = stores.launch.getState();
        if (stage.name !== 'open') throw new Error(`The app is at ${stage.name}`);
        return stage.workspace;
      },
      get records() {
        return this.workspace.isms.getState().records;
      },
    };
  }

  return {
    ...storage,
    clock: base.clock,
    saved,
    start,
    failAfter: (writes: number) => void (writesLeft = writes),
    hasFailed: () => writesLeft < 0,
    workspaceDatabases: () =>
      [...storage.databases]
        .filter(([name, items]) => name !== 'bergfried' && items.size > 0)
        .map(([name]) => name),
  };
}

export async function deviceWith(scenario: Scenario) {
  const device = failingDevice();
  const app = await device.start();
  await app.restore(scenario);
  return { device, app };
}
