import { useSyncExternalStore } from 'react';

import { useWorkspace } from '@/context/workspace';
import type { SyncState } from '@/domain/sync/copy';

const never = () => () => undefined;

/** A save that goes straight through is not worth showing as pending. */
export function useSyncState(id: string): SyncState {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync?.status.subscribe ?? never, () => {
    const state = sync?.stateOf(id) ?? 'synced';
    return state === 'pending' && !sync?.status.getState().delayed ? 'synced' : state;
  });
}
