import { toBase64 } from '@exodus/bytes/base64.js';

import { filesIn, filesInHistory, type Gaps, missingFileNames } from '@/domain/backup/contents';
import { type Origin, partBytes, withoutEmptyFields } from '@/domain/backup/format';
import { isHistoryEntry } from '@/domain/backup/history';
import type { HistoryEntry } from '@/domain/history/entry';
import { kinds } from '@/domain/records/descriptions';
import type { StoredFile } from '@/domain/records/files';
import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';
import { parseRecord } from '@/domain/records/validation';
import type { BlobStore, Bytes } from '@/lib/blobs/BlobStore';
import type { OnProgress } from '@/lib/pause';

import { writeJson } from './writeJson';

export interface BackupSource {
  origin: Origin;
  records: Records;
  /** In batches. */
  history: Iterable<readonly HistoryEntry[]> | AsyncIterable<readonly HistoryEntry[]>;
  blobs: Pick<BlobStore, 'get'>;
}

interface Listeners {
  onProgress?: OnProgress;
  onGaps?: (gaps: Gaps) => void;
}

/** What a record weighs beside the files, for the progress. */
const recordBytes = 1_000;

/** The bytes of a backup, a part at a time. At most one attachment is in memory. */
export function writeBackup(
  { origin, records, history, blobs }: BackupSource,
  { onProgress, onGaps }: Listeners = {},
): AsyncGenerator<Bytes> {
  // Files that only the history names are not known yet, and so weigh nothing.
  const sizes = new Map(filesIn(records).map(({ hash, size }) => [hash, size]));
  const formerFiles: StoredFile[] = [];
  const weightOf = (kind: Kind) => records.stored(kind).stored.length * recordBytes;
  const weights = [...kinds.map(weightOf), ...sizes.values()];
  const total = weights.reduce((sum, weight) => sum + weight, 1);
  let done = 0;
  const advance = (weight: number) => onProgress?.((done += weight) / total);

  // What a restore would refuse is set aside, so that one bad entry cannot make the whole backup worthless.
  const unreadable: unknown[] = [];
  const setAside = (entry: unknown) => void unreadable.push(entry);

  function* recordsOf(kind: Kind) {
    for (const record of records.stored(kind).stored) {
      if (parseRecord(kind, record).problem) setAside({ kind, record });
      else yield withoutEmptyFields(kind, record);
    }
    advance(weightOf(kind));
  }

  async function* historyEntries() {
    for await (const batch of history) {
      const entries = batch.filter((entry) => isHistoryEntry(entry) || setAside(entry));
      formerFiles.push(...filesInHistory(entries));
      yield entries;
    }
  }

  async function* fileParts() {
    const written = new Set<string>();
    for (const { hash } of filesIn(records, formerFiles)) {
      // A failing disk or server is when a backup is needed most, so such a file is named and passed over.
      const bytes = await blobs.get(hash).catch(() => undefined);
      for (let start = 0; bytes && start < bytes.length; start += partBytes)
        yield [{ hash, size: bytes.length, start, data: toBase64(bytes.subarray(start, start + partBytes)) }];
      if (bytes) written.add(hash);
      advance(sizes.get(hash) ?? 0);
    }
    onGaps?.({ missingFiles: missingFileNames(records, written), unreadable: unreadable.length });
  }

  return writeJson(
    { workspace: origin },
    {
      ...Object.fromEntries(kinds.map((kind) => [kind, [recordsOf(kind)]])),
      history: historyEntries(),
      unreadable: [unreadable],
      files: fileParts(),
    },
  );
}
