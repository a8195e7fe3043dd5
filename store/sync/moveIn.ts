import type { MovePart } from '@/domain/api/move';
import { filesIn } from '@/domain/backup/contents';
import { Failure } from '@/domain/failure';
import { kinds } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { entryOf } from '@/domain/records/types';
import { inBatches } from '@/domain/sync/batches';
import { Refusal } from '@/domain/writing/edit';
import { failedWith, type OnProgress } from '@/lib/backend/Backend';

import type { Workspace } from '../openWorkspace';
import type { Sync } from './openSync';

export const storedEntries = (records: Records) =>
  kinds.flatMap((kind) => records.stored(kind).stored.map((record) => entryOf(kind, record)));

async function partsOf({ isms, history }: Workspace): Promise<MovePart[]> {
  const entries = [];
  for await (const batch of history.all()) entries.push(batch);
  return [
    ...[...inBatches(storedEntries(isms.getState().records))].map((records) => ({ records, history: [] })),
    ...[...inBatches(entries.flat())].map((batch) => ({ records: [], history: batch })),
  ];
}

interface MoveOptions {
  /** The officer's own person in the workspace, if they are in it. */
  userId?: string;
  onProgress?: OnProgress;
}

/** Sends a whole workspace to an empty organisation, where all of it appears at once or none. */
export async function moveIn(
  source: Workspace,
  { session, blobs }: Sync,
  { userId, onProgress }: MoveOptions,
) {
  const { backend } = session;
  const [files, parts] = [filesIn(source.isms.getState().records), await partsOf(source)];
  let done = 0;
  const advance = () => onProgress?.((done += 1) / (files.length + parts.length + 1));

  try {
    const { moveId } = await backend.call('POST /moves');
    for (const { hash, name } of files) {
      if ((await blobs.send([hash], source.blobs)).size > 0)
        throw new Failure('problems.fileRefused', { name });
      advance();
    }
    for (const [index, part] of parts.entries()) {
      await backend.call('PUT /moves/:moveId/parts/:index', part, { moveId, index: String(index) });
      advance();
    }
    // Finishing can be repeated, and a large workspace can outlast the time for one call.
    const finish = () =>
      backend.call('POST /moves/:moveId/finish', { parts: parts.length, userId }, { moveId });
    return await finish().catch(finish);
  } catch (error) {
    throw failedWith(error, 'moveInvalid') && error.reply?.problem
      ? new Refusal([error.reply.problem])
      : error;
  }
}
