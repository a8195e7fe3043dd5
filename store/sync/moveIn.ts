import type { MovePart } from '@/domain/api/move';
import { pushLimits } from '@/domain/api/sync';
import { filesIn, filesInHistory } from '@/domain/backup/contents';
import { Failure } from '@/domain/failure';
import type { HistoryEntry } from '@/domain/history/entry';
import { kinds } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { type Entry, entryOf } from '@/domain/records/types';
import { inBatches } from '@/domain/sync/batches';
import { Refusal } from '@/domain/writing/edit';
import { failedWith } from '@/lib/backend/Backend';
import type { BlobStore } from '@/lib/blobs/BlobStore';
import type { OnProgress } from '@/lib/pause';
import type { History } from '@/lib/storage/HistoryLog';

import type { Sync } from './openSync';

/** Parts under way at once, so that device, server and database work side by side. */
const lanes = 3;

/** Together they are no larger than a push, so a slow line has as much time for them. */
const partBytes = pushLimits.bytes / lanes;

/** In the progress, a file counts as this many records. */
const fileWeight = 500;

export const storedEntries = (records: Records) =>
  kinds.flatMap((kind) => records.stored(kind).stored.map((record) => entryOf(kind, record)));

function* partsOf(entries: Entry[], history: HistoryEntry[]): Generator<MovePart> {
  for (const batch of inBatches(entries, partBytes)) yield { records: batch, history: [] };
  for (const batch of inBatches(history, partBytes)) yield { records: [], history: batch };
}

interface MoveOptions {
  /** The officer's own person in the workspace, if they are in it. */
  userId?: string;
  onProgress?: OnProgress;
}

/** Sends a whole workspace to an empty organisation, where all of it appears at once or none. */
export async function moveIn(
  source: { records: Records; history: History; blobs: BlobStore },
  { session, blobs }: Sync,
  { userId, onProgress }: MoveOptions,
) {
  const { backend } = session;
  const { records } = source;
  const pages = [];
  for await (const page of source.history.all()) pages.push(page);
  const [entries, history] = [storedEntries(records), pages.flat()];
  const files = filesIn(records, filesInHistory(history));
  const total = files.length * fileWeight + entries.length + history.length + 1;
  let done = 0;
  const advance = (by: number) => onProgress?.((done += by) / total);

  try {
    const { moveId } = await backend.call('POST /moves');
    const hashes = files.map(({ hash }) => hash);
    const refusedHashes = await blobs.send(hashes, source.blobs, () => advance(fileWeight));
    const refused = files.find(({ hash }) => refusedHashes.has(hash));
    if (refused) throw new Failure('problems.fileStopsMove', { name: refused.name });

    const unsent = partsOf(entries, history);
    let parts = 0;
    // A lane that fails closes the generator, which ends the others too.
    async function lane() {
      for (const part of unsent) {
        await backend.call('PUT /moves/:moveId/parts/:index', part, { moveId, index: String(parts++) });
        advance(part.records.length + part.history.length);
      }
    }
    await Promise.all(Array.from({ length: lanes }, lane));

    // Finishing can be repeated, and a large workspace can outlast the time for one call.
    const finish = () => backend.call('POST /moves/:moveId/finish', { parts, userId }, { moveId });
    return await finish().catch(finish);
  } catch (error) {
    throw failedWith(error, 'moveInvalid') && error.reply?.problem
      ? new Refusal([error.reply.problem])
      : error;
  }
}
