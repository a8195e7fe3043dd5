import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';

import type { Profile } from '@/domain/api/auth';
import type { SignIn } from '@/lib/backend/signIn';
import type { Services } from '@/lib/services';

import type { WorkspaceInfo } from './openWorkspace';

/** Each server, organisation and user has a database of its own, so no queue leaves under another's token. */
export function serverInfo({ address, profile }: SignIn, { clock }: Services): WorkspaceInfo {
  const { organisationId, userId, role } = profile;
  const hash = bytesToHex(sha256(utf8ToBytes(JSON.stringify([address, organisationId, userId]))));
  return {
    id: organisationId,
    database: `bergfried-${hash.slice(0, 32)}`,
    mode: 'server',
    createdAt: clock.now().toISOString(),
    userId,
    role,
  };
}

interface Listeners {
  onSignedOut: () => void;
  /** A required step is done, or the account became another person's when a workspace moved in. */
  onRenewed: (signIn: SignIn) => Promise<void>;
}

/** A signed-in user's line to their server. */
export function createSession(signIn: SignIn, { network }: Services, { onSignedOut, onRenewed }: Listeners) {
  const { address, token } = signIn;
  const profile = createStore<Profile>(() => signIn.profile);

  /** A session that is about to be replaced keeps its step, so that no screen opens on it and loses its calls. */
  async function adopt(now: Profile) {
    const before = profile.getState();
    if (now.userId !== before.userId || (before.requiredStep && !now.requiredStep))
      await onRenewed({ ...signIn, profile: now });
    else profile.setState(now);
  }

  const calls = new AbortController();
  const backend = network.connect({
    address,
    token,
    signal: calls.signal,
    onTurnedAway(reason) {
      if (reason !== 'signedOut') profile.setState({ requiredStep: reason });
      else if (!calls.signal.aborted) onSignedOut();
    },
  });
  return {
    signIn,
    profile,
    backend,
    adopt,
    /** Where the server cannot be asked, the profile stays as it is known. */
    refresh: () => backend.call('GET /auth/profile').then(adopt, () => undefined),
    close: () => calls.abort(),
  };
}

export type Session = ReturnType<typeof createSession>;
