import type { StoreApi } from 'zustand/vanilla';

import type { Isms } from '@/domain/records/Records';
import { following } from '@/domain/sync/openForm';
import type { Change, WriteContext } from '@/domain/writing/edit';
import { failedWith } from '@/lib/backend/Backend';
import { createServerBlobs } from '@/lib/backend/serverBlobs';
import { createServerLicence } from '@/lib/backend/serverLicence';
import type { BlobStore } from '@/lib/blobs/BlobStore';
import type { OnProgress } from '@/lib/pause';
import type { Services } from '@/lib/services';
import { SyncLedger } from '@/lib/storage/SyncLedger';
import type { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';

import { type createDraftsStore, draftKey } from '../drafts';
import type { Session } from '../session';
import type { InTurn } from '../writer';
import { createDecisions } from './decisions';
import { pull, reconcile } from './pull';
import { push } from './push';
import { createReplica } from './replica';
import { createRunner } from './runner';
import { createServerHistory } from './serverHistory';
import { createStatusStore } from './status';

interface LocalParts {
  storage: WorkspaceStorage;
  blobs: BlobStore;
  isms: StoreApi<Isms>;
  drafts: ReturnType<typeof createDraftsStore>;
  inTurn: InTurn;
  context: () => WriteContext;
}

/** Ties a workspace to its server. */
export async function openSync(local: LocalParts, session: Session, { network, clock }: Services) {
  const { database } = local.storage;
  const { backend } = session;
  const { role } = session.profile.getState();
  const status = createStatusStore();
  const replica = createReplica({ ...local, status, ledger: await SyncLedger.open(local.storage) });
  const blobs = createServerBlobs(local.blobs, backend, (transfer) => status.setState({ transfer }));
  const parts = { replica, status, backend, blobs, context: local.context };
  const { history, forget: forgetHistory } = createServerHistory(parts, database, role);

  const exchange = () => push(parts).then(() => pull(parts));

  async function recover(error: unknown) {
    if (!failedWith(error, 'unknownAnchor')) throw error;
    await forgetHistory();
    await reconcile(parts);
    await exchange();
  }

  const report = (error?: unknown) => {
    if (error !== status.getState().error) status.setState({ error });
  };
  const runner = createRunner(() => exchange().catch(recover).then(report, report), network);

  async function enqueue(changes: readonly Change[], onProgress: OnProgress) {
    await replica.enqueue(changes, onProgress);
    const { drafts, keep } = local.drafts.getState();
    for (const change of changes) {
      const key = draftKey(change.kind, change.after.id);
      const draft = drafts[key];
      if (draft) keep(key, following(draft, change));
    }
    runner.runSoon();
  }

  return {
    session,
    status,
    history,
    blobs,
    licence: createServerLicence(backend, database, clock),
    enqueue,
    stateOf: replica.stateOf,
    run: runner.run,
    start() {
      void session.refresh();
      runner.start();
    },
    stop: runner.stop,
    ...createDecisions(parts, runner.runSoon),
  };
}

export type Sync = Awaited<ReturnType<typeof openSync>>;
