import { filesIn, filesInHistory } from '@/domain/backup/contents';
import type { StoredFile } from '@/domain/records/files';
import type { Records } from '@/domain/records/Records';
import type { OnProgress } from '@/lib/pause';
import type { Services } from '@/lib/services';
import type { Database } from '@/lib/storage/Database';
import { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';

import { createLeftovers } from '../backup/leftovers';
import type { Launch } from '../backup/prepareRestore';
import { newStandaloneInfo } from '../launch';
import { openWorkspace, type Workspace, type WorkspaceInfo } from '../openWorkspace';
import { serverInfo } from '../session';
import { moveIn, storedEntries } from './moveIn';
import type { Sync } from './openSync';

/** A workspace on this device that has been read, and that nothing writes to. */
export interface MoveSource {
  info: WorkspaceInfo;
  storage: WorkspaceStorage;
  records: Records;
}

/** Takes a workspace from standalone mode to a server, or the other way. */
export function createModeChanges(device: Database, launch: Launch, services: Services) {
  const leftovers = createLeftovers(device, services);

  async function fill(
    { database }: WorkspaceInfo,
    { isms, history, blobs }: Workspace,
    onProgress?: OnProgress,
  ) {
    const { records } = isms.getState();
    const storage = await WorkspaceStorage.open(services.openDatabase(database));
    await storage.save(storedEntries(records), []);
    const formerFiles: StoredFile[] = [];
    for await (const entries of history.all()) {
      await storage.save([], entries);
      formerFiles.push(...filesInHistory(entries));
    }

    const [files, target] = [filesIn(records, formerFiles), services.openBlobStore(database)];
    for (const [index, { hash }] of files.entries()) {
      onProgress?.((index + 1) / (files.length + 1));
      const bytes = await blobs.get(hash);
      if (bytes) await target.put(bytes);
    }
    onProgress?.(1);
  }

  return {
    async readForMove(info: WorkspaceInfo): Promise<MoveSource> {
      const storage = await WorkspaceStorage.open(services.openDatabase(info.database));
      return { info, storage, records: storage.readRecords() };
    },

    /**
     * The device's standalone workspace is erased once the server has it, so that no second truth stays behind.
     * A damaged one is kept: what could not be read has not moved, and may still be rescued.
     */
    async moveToServer(
      { info, storage, records }: MoveSource,
      sync: Sync,
      options: Parameters<typeof moveIn>[2],
    ) {
      const { signIn } = sync.session;
      await sync.run();
      const source = { records, history: storage.history, blobs: services.openBlobStore(info.database) };
      const profile = await moveIn(source, sync, options);

      const { resume, standalone, eraseStandalone } = launch.getState();
      await resume({ ...signIn, profile });
      if (profile.userId !== signIn.profile.userId)
        await leftovers.erase(serverInfo(signIn, services).database);
      if (info.database === standalone?.database && storage.damaged.length === 0) await eraseStandalone();
    },

    /** Fills a database of its own first, so a copy that fails halfway changes nothing. */
    async copyToStandalone(workspace: Workspace, onProgress?: OnProgress) {
      const info = { ...newStandaloneInfo(services), userId: workspace.info.userId };
      await leftovers.note(info.database);
      await workspace.sync?.run();
      await fill(info, workspace, onProgress).catch(async (error: unknown) => {
        await leftovers.erase(info.database);
        throw error;
      });

      const { standalone: replaced, switchTo } = launch.getState();
      await switchTo(await openWorkspace(info, services));
      await leftovers.keep(info.database);
      if (replaced) await leftovers.erase(replaced.database);
    },
  };
}
