import { createStore } from 'zustand/vanilla';

import { dayOf, type Instant } from '@/domain/calendar';
import { historyEntry } from '@/domain/history/entry';
import type { Actor, Mode, Role } from '@/domain/permissions/actor';
import type { Isms } from '@/domain/records/Records';
import { entryOf } from '@/domain/records/types';
import type { Change } from '@/domain/writing/edit';
import type { OnProgress } from '@/lib/pause';
import type { Services } from '@/lib/services';
import type { History } from '@/lib/storage/HistoryLog';
import { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';

import { createDraftsStore } from './drafts';
import type { Session } from './session';
import { openSync, type Sync } from './sync/openSync';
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

export const openWorkspace = async (info: WorkspaceInfo, services: Services, session?: Session) =>
  workspaceOn(await WorkspaceStorage.open(services.openDatabase(info.database)), info, services, session);

/** Builds the stores that live for as long as a workspace is open. */
export async function workspaceOn(
  storage: WorkspaceStorage,
  info: WorkspaceInfo,
  services: Services,
  session?: Session,
) {
  const drafts = createDraftsStore(storage.database);
  await drafts.persist.rehydrate();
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

  const blobs = services.openBlobStore(info.database);

  // In server mode it is the server that keeps the history.
  const store = (changes: readonly Change[], onProgress: OnProgress): Promise<void> =>
    sync?.enqueue(changes, onProgress) ??
    storage.save(
      changes.map(({ kind, after }) => entryOf(kind, after)),
      changes.map((change) => historyEntry(change, actor.getState().role)),
      { onProgress },
    );
  const writer = createWriter({ services, isms, actor, store });
  const sync: Sync | undefined =
    session && (await openSync({ storage, blobs, isms, drafts, ...writer }, session, services));
  const history: History = sync?.history ?? storage.history;

  const stopClock = services.clock.onTick(() => {
    const today = dayOf(services.clock.now());
    if (today !== isms.getState().today) isms.setState({ today });
  });

  return {
    info,
    storage,
    /** Read history and files through these two: in server mode they fetch what the device lacks. */
    history,
    blobs: sync?.blobs.store ?? blobs,
    isms,
    actor,
    drafts,
    writer,
    /** Absent in standalone mode. */
    sync,
    close() {
      stopClock();
      sync?.stop();
      session?.close();
      return writer.close();
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

export async function eraseWorkspace(
  { database }: Pick<WorkspaceInfo, 'database'>,
  services: Services,
): Promise<void> {
  await Promise.all([services.openDatabase(database).clear(), services.openBlobStore(database).clear()]);
}
