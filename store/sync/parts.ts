import type { StoreApi } from 'zustand/vanilla';

import type { WriteContext } from '@/domain/writing/edit';
import type { Backend } from '@/lib/backend/Backend';
import type { ServerBlobs } from '@/lib/backend/serverBlobs';

import type { Replica } from './replica';
import type { SyncStatus } from './status';

/** What pushing and pulling work with. */
export interface SyncParts {
  replica: Replica;
  status: StoreApi<SyncStatus>;
  backend: Backend;
  blobs: ServerBlobs;
  context: () => WriteContext;
}
