import { createStore } from 'zustand/vanilla';

import type { Role } from '@/domain/permissions/actor';
import { edit } from '@/domain/writing/edit';
import type { Services } from '@/lib/services';
import type { Database } from '@/lib/storage/Database';

import { openWorkspace, type Workspace, type WorkspaceInfo } from './openWorkspace';

export type Stage =
  | { name: 'loading' | 'firstLaunch' | 'elsewhere' }
  | { name: 'failed'; error: unknown }
  | { name: 'open'; workspace: Workspace };

interface LaunchState {
  stage: Stage;
  start: (options?: { takeOver: boolean }) => Promise<void>;
  /** Makes this the device's workspace, or with none returns to the first launch. Erases nothing. */
  switchTo: (workspace: Workspace | undefined) => Promise<void>;
  createStandalone: (names: { organisation: string; user: string }) => Promise<void>;
  actAs: (role: Role) => Promise<void>;
}

const pointerKey = 'workspace';

export const newStandaloneInfo = ({ newId, clock }: Services): WorkspaceInfo => ({
  id: newId(),
  database: `bergfried-${newId()}`,
  mode: 'standalone',
  createdAt: clock.now().toISOString(),
  userId: newId(),
  role: 'officer',
});

/** Which workspace is open on this device, and how far opening it has come. */
export const createLaunchStore = (device: Database, services: Services) =>
  createStore<LaunchState>((set, get) => {
    function enter(stage: Stage) {
      const previous = get().stage;
      if (previous.name === 'open') previous.workspace.close();
      set({ stage });
    }

    return {
      stage: { name: 'loading' },

      async start({ takeOver } = { takeOver: false }) {
        const standAside = () => enter({ name: 'elsewhere' });
        try {
          if (!(await services.writerLock.acquire({ takeOver, onLost: standAside }))) return standAside();
          const pointer = await device.getItem(pointerKey);
          if (!pointer) return enter({ name: 'firstLaunch' });
          enter({
            name: 'open',
            workspace: await openWorkspace(JSON.parse(pointer) as WorkspaceInfo, services),
          });
        } catch (error) {
          enter({ name: 'failed', error });
        }
      },

      async switchTo(workspace) {
        await (workspace
          ? device.setItem(pointerKey, JSON.stringify(workspace.info))
          : device.removeItem(pointerKey));
        enter(workspace ? { name: 'open', workspace } : { name: 'firstLaunch' });
      },

      async createStandalone({ organisation, user }) {
        const workspace = await openWorkspace(newStandaloneInfo(services), services);
        await workspace.writer.write([
          edit('organisation', 'organisation', { name: organisation }),
          edit('users', workspace.info.userId, { displayName: user, role: 'officer' }),
        ]);
        await get().switchTo(workspace);
      },

      async actAs(role) {
        const { stage } = get();
        if (stage.name !== 'open') return;
        stage.workspace.actor.setState({ role });
        await device.setItem(pointerKey, JSON.stringify({ ...stage.workspace.info, role }));
      },
    };
  });
