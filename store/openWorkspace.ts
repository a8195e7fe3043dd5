import { createStore } from 'zustand/vanilla';

import { dayOf, type Instant } from '@/domain/calendar';
import type { Actor, Mode, Role } from '@/domain/permissions/actor';
import type { Isms } from '@/domain/records/Records';
import type { Services } from '@/lib/services';
import type { History } from '@/lib/storage/HistoryLog';
import { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';

import { createDraftsStore } from './drafts';
import { createWriter } from './writer';

/** What the device remembers of its workspace. Switching to another is one write of this. */
export interface WorkspaceInfo {
  id: string;
  /** The name of its database and blob store. */
  database: string;
  mode: Mode;
  createdAt: Instant;
  userId: string;
  role: Role;
}

/** Reads a workspace and builds the stores that live for as long as it is open. */
export async function openWorkspace(info: WorkspaceInfo, services: Services) {
  const database = services.openDatabase(info.database);
  const drafts = createDraftsStore(database);
  const [storage] = await Promise.all([WorkspaceStorage.open(database), drafts.persist.rehydrate()]);
  const isms = createStore<Isms>(() => ({
    records: storage.readRecords(),
    today: dayOf(services.clock.now()),
  }));
  const actor = createStore<Actor>(() => ({
    id: info.userId,
    role: info.role,
    mode: info.mode,
    readOnly: false,
  }));

  const history: History = storage.history;

  return {
    info,
    storage,
    /** Read history and files through these two: in server mode they fetch what the device lacks. */
    history,
    blobs: services.openBlobStore(info.database),
    isms,
    actor,
    drafts,
    writer: createWriter({ services, storage, isms, actor }),
    close: services.clock.onTick(() => {
      const today = dayOf(services.clock.now());
      if (today !== isms.getState().today) isms.setState({ today });
    }),
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

export async function eraseWorkspace(
  { database }: Pick<WorkspaceInfo, 'database'>,
  services: Services,
): Promise<void> {
  await Promise.all([services.openDatabase(database).clear(), services.openBlobStore(database).clear()]);
}
