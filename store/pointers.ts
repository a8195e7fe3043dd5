import { Failure } from '@/domain/failure';
import type { Network } from '@/lib/backend/Backend';
import type { SignIn } from '@/lib/backend/signIn';
import type { Database } from '@/lib/storage/Database';

import type { WorkspaceInfo } from './openWorkspace';

/** What the device opens at the start: the server of the last sign-in, or else its standalone workspace. */
export function createPointers(device: Database, network: Network) {
  async function read<Value>(key: string) {
    const text = await device.getItem(key);
    try {
      return text ? (JSON.parse(text) as Value) : undefined;
    } catch (cause) {
      throw new Failure('errors.storageUnreadable', undefined, { cause });
    }
  }
  const write = (key: string, value: object | undefined) =>
    value ? device.setItem(key, JSON.stringify(value)) : device.removeItem(key);

  // One that cannot be read costs no more than signing in again.
  const lastSignIn = () => read<SignIn>('signIn').catch(() => undefined);

  async function setSignIn(next: SignIn | undefined) {
    const last = await lastSignIn();
    await write('signIn', next);
    // Signing out must work offline too. The server then lets the token run out.
    if (last?.token && last.token !== next?.token)
      network
        .connect(last)
        .call('POST /auth/logout')
        .catch(() => undefined);
  }

  return {
    read: async () => ({ standalone: await read<WorkspaceInfo>('workspace'), last: await lastSignIn() }),
    setStandalone: (info: WorkspaceInfo | undefined) => write('workspace', info),
    setSignIn,
    signOut: ({ address, profile }: SignIn) => setSignIn({ address, profile }),
  };
}
