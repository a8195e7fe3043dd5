import { createStore } from 'zustand/vanilla';

import type { Role } from '@/domain/permissions/actor';
import { edit } from '@/domain/writing/edit';
import { type Credentials, type SignIn, signIn } from '@/lib/backend/signIn';
import type { Services } from '@/lib/services';
import type { Database } from '@/lib/storage/Database';

import { eraseWorkspace, openWorkspace, type Workspace, type WorkspaceInfo } from './openWorkspace';
import { createPointers } from './pointers';
import { createSession, serverInfo } from './session';

export interface SignedOut {
  last?: SignIn;
  /** It was the server that ended the session. */
  expired?: boolean;
  /** The device no longer holds that account's copy. */
  erased?: boolean;
}

export type Stage =
  | { name: 'loading' | 'elsewhere' }
  | ({ name: 'firstLaunch' } & SignedOut)
  | { name: 'failed'; error: unknown }
  | { name: 'open'; workspace: Workspace };

export type SignOutKind = 'here' | 'everywhere' | 'erase';

interface LaunchState {
  stage: Stage;
  /** True from the moment that the start finds a workspace to read. */
  hasFoundWorkspace?: boolean;
  /** The device's standalone workspace, which stays while a server's is open. */
  standalone?: WorkspaceInfo;
  start: (options?: { takeOver: boolean }) => Promise<void>;
  /** Makes this the device's workspace, or with none returns to the first launch. Erases nothing. */
  switchTo: (workspace: Workspace | undefined) => Promise<void>;
  createStandalone: (names: { organisation: string; user: string }) => Promise<void>;
  actAs: (role: Role) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Opens the workspace of someone who is signed in. */
  resume: (signIn: SignIn) => Promise<void>;
  signOut: (kind: SignOutKind) => Promise<void>;
  leaveServer: () => Promise<void>;
  /** Once it has moved to a server. */
  eraseStandalone: () => Promise<void>;
}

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
    const pointers = createPointers(device, services.network);
    const standAside = () => enter({ name: 'elsewhere' });

    function current(): Workspace | undefined {
      const { stage } = get();
      return stage.name === 'open' ? stage.workspace : undefined;
    }

    /** Ends once the workspace that was open has finished its last write. */
    async function enter(stage: Stage) {
      const closing = current()?.close();
      set({ stage });
      current()?.sync?.start();
      await closing;
    }

    async function showSignIn(last: SignIn, expired?: boolean) {
      await pointers.signOut(last);
      await enter({ name: 'firstLaunch', last, expired });
    }

    async function storedStage(): Promise<Stage> {
      const { standalone, last } = await pointers.read();
      set({ standalone, hasFoundWorkspace: Boolean(last ? last.token : standalone) });
      if (last?.token) {
        const session = createSession(last, services, {
          onSignedOut: () => void showSignIn(last, true),
          onRenewed: get().resume,
        });
        return {
          name: 'open',
          workspace: await openWorkspace(serverInfo(last, services), services, session),
        };
      }
      if (last || !standalone) return { name: 'firstLaunch', last };
      return { name: 'open', workspace: await openWorkspace(standalone, services) };
    }

    return {
      stage: { name: 'loading' },

      async start({ takeOver } = { takeOver: false }) {
        try {
          if (!(await services.writerLock.acquire({ takeOver, onLost: standAside }))) return standAside();
          await current()?.close();
          await enter(await storedStage());
        } catch (error) {
          await enter({ name: 'failed', error });
        }
      },

      async switchTo(workspace) {
        await pointers.setSignIn(undefined);
        await pointers.setStandalone(workspace?.info);
        set({ standalone: workspace?.info });
        await enter(workspace ? { name: 'open', workspace } : { name: 'firstLaunch' });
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
        const workspace = current();
        if (workspace?.info.mode !== 'standalone') return;
        workspace.actor.setState({ role });
        await pointers.setStandalone({ ...workspace.info, role });
      },

      signIn: async (credentials) => get().resume(await signIn(credentials, services.network)),
      resume: (next) => pointers.setSignIn(next).then(() => get().start()),
      leaveServer: () => pointers.setSignIn(undefined).then(() => get().start()),

      async signOut(kind) {
        const { stage } = get();
        const session = current()?.sync?.session;
        const last = stage.name === 'firstLaunch' ? stage.last : session?.signIn;
        if (!last) return;
        if (kind === 'everywhere') await session?.backend.call('POST /auth/logout-everywhere');
        if (kind !== 'erase') return showSignIn(last);
        await current()?.close();
        await eraseWorkspace(serverInfo(last, services), services);
        await pointers.setSignIn(undefined);
        await enter({ name: 'firstLaunch', last, erased: true });
      },

      async eraseStandalone() {
        const { standalone } = get();
        await pointers.setStandalone(undefined);
        set({ standalone: undefined });
        if (standalone) await eraseWorkspace(standalone, services);
      },
    };
  });
