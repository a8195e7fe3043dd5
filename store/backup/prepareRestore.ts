import { restoreObstacle } from '@/domain/backup/rules';
import { causeOf, Failure } from '@/domain/failure';
import type { BackupContents } from '@/lib/backup/readBackup';
import type { PickedFile } from '@/lib/files/Files';
import type { Services } from '@/lib/services';
import { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';
import { type createLaunchStore, newStandaloneInfo } from '@/store/launch';
import { type Workspace, type WorkspaceInfo, workspaceOn } from '@/store/openWorkspace';

import type { BackupOptions } from './exportBackup';
import type { Leftovers } from './leftovers';

export type Launch = ReturnType<typeof createLaunchStore>;

export const lastBackupKey = 'lastBackup';

/** A backup that has been checked, and lies ready in a database of its own. */
export interface Restore extends BackupContents {
  info: WorkspaceInfo;
  storage: WorkspaceStorage;
  /** Makes it the device's workspace with one write, then erases the one before. */
  apply: () => Promise<void>;
  /** Does nothing once it is being applied. */
  discard: () => Promise<void>;
}

interface Parts {
  launch: Launch;
  leftovers: Leftovers;
  services: Services;
}

function workspaceToReplace(launch: Launch): Workspace | undefined {
  const { stage } = launch.getState();
  if (stage.name === 'elsewhere') throw new Failure('shell.elsewhere');
  if (stage.name !== 'open') return undefined;
  const { actor, isms } = stage.workspace;
  const obstacle = restoreObstacle(actor.getState(), isms.getState().records);
  if (obstacle) throw new Failure(`backup.obstacles.${obstacle}`);
  return stage.workspace;
}

async function replaceWith(restored: Workspace, { launch, leftovers }: Parts): Promise<void> {
  try {
    const replaced = workspaceToReplace(launch);
    if (replaced) await leftovers.note(replaced.info.database);
    await launch.getState().switchTo(restored);
    await Promise.allSettled([
      leftovers.keep(restored.info.database),
      replaced && leftovers.erase(replaced.info.database),
    ]);
  } catch (error) {
    await restored.close();
    throw error;
  }
}

/** Every fault of the file has a message of its own. What remains is the storage's. */
function explained(error: unknown): Failure {
  if (error instanceof Failure && error.key !== 'errors.storageWrite') return error;
  const cause = error instanceof Failure ? error.cause : error;
  return new Failure('backup.errors.notStored', { cause: causeOf(cause) }, { cause });
}

export async function prepareRestore(
  file: PickedFile,
  { passphrase = '', onProgress }: BackupOptions,
  parts: Parts,
): Promise<Restore> {
  const { leftovers, services } = parts;
  const { readBackup } = await import('@/lib/backup');
  const info = newStandaloneInfo(services);
  let isApplied = false;

  async function discard() {
    // If erasing fails, the next start does it.
    if (!isApplied) await leftovers.erase(info.database).catch(() => undefined);
  }

  try {
    await leftovers.note(info.database);
    const storage = await WorkspaceStorage.open(services.openDatabase(info.database));
    const target = { storage, blobs: services.openBlobStore(info.database) };
    const contents = await readBackup(
      file,
      target,
      { passphrase, createCipher: services.createCipher },
      onProgress,
    );
    const { exportedAt, ...identity } = contents.origin;
    await storage.database.setItem(lastBackupKey, exportedAt);

    const restored = { ...info, ...identity };
    const apply = async () => {
      isApplied = true;
      await replaceWith(await workspaceOn(storage, restored, services), parts);
    };
    return { ...contents, info: restored, storage, apply, discard };
  } catch (error) {
    await discard();
    throw explained(error);
  }
}
