import { type Gaps, missingFileNames } from '@/domain/backup/contents';
import { type Origin, parseOrigin } from '@/domain/backup/format';
import { isHistoryEntry } from '@/domain/backup/history';
import { Failure } from '@/domain/failure';
import type { HistoryEntry } from '@/domain/history/entry';
import { isKind } from '@/domain/records/descriptions';
import { Records } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind } from '@/domain/records/types';
import { parseRecord } from '@/domain/records/validation';
import type { BlobStore } from '@/lib/blobs/BlobStore';
import type { PickedFile } from '@/lib/files/Files';
import type { OnProgress } from '@/lib/pause';
import type { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';

import { fileJoiner } from './fileJoiner';
import { damagedAt, type Item } from './item';
import type { Lock } from './passphrase';
import { readItems } from './readItems';

export interface BackupContents {
  origin: Origin;
  records: Records;
  gaps: Gaps;
}

/** Empty storage, which the caller erases if reading fails. */
interface Target {
  storage: Pick<WorkspaceStorage, 'save'>;
  blobs: Pick<BlobStore, 'put'>;
}

const maxRecords = 500_000;
const batches = { records: 8_000, history: 100_000 };

function entryIn(kind: Kind, item: Item): Entry {
  const { record, problem } = parseRecord(kind, item.value);
  if (record) return entryOf(kind, record);
  throw damagedAt({ ...item, section: problem.field ? `${kind}.${problem.field}` : kind });
}

/** Checks every item of a backup and stores it. A damaged attachment gets another hash, and so counts as missing. */
export async function readBackup(
  file: PickedFile,
  { storage, blobs }: Target,
  lock: Lock,
  onProgress?: OnProgress,
): Promise<BackupContents> {
  const workspace = new Map<string | number, unknown>();
  const entries = new Map<string, Entry>();
  const unstored: Entry[] = [];
  const history: HistoryEntry[] = [];
  const hashes = new Set<string>();
  const joinFile = fileJoiner();
  let unreadable = 0;

  let storing = Promise.resolve();

  /** The disk writes while the parsing goes on. A failure shows when `storing` is next awaited. */
  function store(...batch: Parameters<typeof storage.save>) {
    storing = storing.then(() => storage.save(...batch));
    storing.catch(() => undefined);
  }

  async function take(items: readonly Item[]) {
    for (const item of items) {
      const { section, key, value } = item;
      if (isKind(section)) {
        const entry = entryIn(section, item);
        if (entries.has(entry.record.id)) throw damagedAt(item);
        entries.set(entry.record.id, entry);
        unstored.push(entry);
      } else if (section === 'history' && isHistoryEntry(value)) {
        history.push(value);
      } else if (section === 'files') {
        const bytes = joinFile(item);
        if (bytes) hashes.add(await blobs.put(bytes));
      } else if (section === 'workspace' && workspace.size < 4) {
        workspace.set(key, value);
      } else if (section === 'unreadable') {
        unreadable += 1;
      } else throw damagedAt(item);
    }
    if (entries.size > maxRecords) throw new Failure('backup.errors.tooMany', { limit: maxRecords });
  }

  try {
    for await (const items of readItems(file, lock, onProgress)) {
      await take(items);
      const section = items.at(-1)?.section;
      if (unstored.length >= (isKind(section) ? batches.records : 1)) store(unstored.splice(0), []);
      // The records stay in memory in any case. The history must not pile up there.
      if (history.length >= batches.history) await storing;
      if (history.length >= (section === 'history' ? batches.history : 1)) store([], history.splice(0));
    }
    if (unstored.length + history.length > 0) store(unstored, history);
  } finally {
    await storing;
  }

  const origin = parseOrigin(Object.fromEntries(workspace));
  if (!origin) throw damagedAt({ section: 'workspace', key: 0 });
  const records = new Records().with(entries.values());
  return { origin, records, gaps: { missingFiles: missingFileNames(records, hashes), unreadable } };
}
