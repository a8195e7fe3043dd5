import { createStore } from 'zustand/vanilla';

import type { Gaps } from '@/domain/backup/contents';
import { isMoment } from '@/domain/backup/format';
import type { Instant } from '@/domain/calendar';
import type { PickedFile } from '@/lib/files/Files';
import type { Services } from '@/lib/services';
import type { Database } from '@/lib/storage/Database';
import type { Workspace } from '@/store/openWorkspace';

import { type BackupOptions, exportBackup } from './exportBackup';
import { createLeftovers } from './leftovers';
import { lastBackupKey, type Launch, prepareRestore, type Restore } from './prepareRestore';

interface BackupsState {
  /** Of the open workspace: null if there has been none, undefined until that is known. */
  lastBackupAt?: Instant | null;
  exportFrom: (workspace: Workspace, options?: BackupOptions) => Promise<Gaps>;
  prepareRestore: (file: PickedFile, options?: BackupOptions) => Promise<Restore>;
  /** Erases the workspace and returns to the first launch. */
  reset: (workspace: Workspace) => Promise<void>;
}

export function createBackupsStore(device: Database, launch: Launch, services: Services) {
  const leftovers = createLeftovers(device, services);

  const backups = createStore<BackupsState>((set) => ({
    async exportFrom(workspace, options = {}) {
      const { exportedAt, gaps } = await exportBackup(workspace, services, options);
      set({ lastBackupAt: exportedAt });
      // The backup is made, even if storage is too full to note its date.
      await workspace.storage.database.setItem(lastBackupKey, exportedAt).catch(() => undefined);
      return gaps;
    },
    prepareRestore: (file, options = {}) => prepareRestore(file, options, { launch, leftovers, services }),
    async reset({ info }) {
      // Where storage is too full even for the note, erasing matters all the more.
      await leftovers.note(info.database).catch(() => undefined);
      await launch.getState().switchTo(undefined);
      await leftovers.erase(info.database);
    },
  }));

  async function clearUp() {
    await leftovers.eraseAllBut(launch.getState().standalone?.database);
    services.files.removeCopies();
  }

  async function readLastBackup(workspace: Workspace | undefined) {
    backups.setState({ lastBackupAt: undefined });
    const stored = await workspace?.storage.database.getItem(lastBackupKey);
    backups.setState({ lastBackupAt: isMoment(stored) ? stored : null });
  }

  launch.subscribe(({ stage }, { stage: before }) => {
    if (stage === before || (stage.name !== 'open' && stage.name !== 'firstLaunch')) return;
    const workspace = stage.name === 'open' ? stage.workspace : undefined;
    const hasJustStarted = before.name === 'loading' || before.name === 'elsewhere';
    // Neither may keep the app from starting, and the next start tries again.
    void Promise.allSettled([readLastBackup(workspace), hasJustStarted && clearUp()]);
  });

  return backups;
}
