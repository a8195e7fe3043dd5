import type { HistoryEntry } from '@/domain/history/entry';
import { describe, kinds } from '@/domain/records/descriptions';
import { eachFileOnce, type StoredFile } from '@/domain/records/files';
import { fileFieldsOf, filesOf } from '@/domain/records/links';
import type { Records } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import { type Entry, entryOf } from '@/domain/records/types';

/** What a backup cannot bring back. */
export interface Gaps {
  missingFiles: string[];
  /** How many stored records and history entries were malformed. */
  unreadable: number;
  /** So the history is only what the device had fetched before. */
  serverOutOfReach?: boolean;
}

export const hasGaps = ({ missingFiles, unreadable, serverOutOfReach = false }: Gaps): boolean =>
  serverOutOfReach || missingFiles.length + unreadable > 0;

const holdersOfFiles = (records: Records): Entry[] =>
  kinds
    .filter((kind) => fileFieldsOf(kind).length > 0)
    .flatMap((kind) => records.stored(kind).stored.map((record) => entryOf(kind, record)));

/** What earlier states of records held, and still open. */
export const filesInHistory = (history: readonly HistoryEntry[]): StoredFile[] =>
  history.flatMap(({ kind, fields }) =>
    fileFieldsOf(kind).flatMap((name) => (fields[name]?.[0] ?? []) as StoredFile[]),
  );

/** Each file once, the `former` ones too. Those of deleted records count, since deleting can be undone. */
export const filesIn = (records: Records, former: readonly StoredFile[] = []): StoredFile[] =>
  eachFileOnce([...former, ...holdersOfFiles(records).flatMap(filesOf)]);

/** Such as "Policy.pdf (D-004)", for each attachment that a user can see and whose bytes are not there. */
export const missingFileNames = (records: Records, present: ReadonlySet<string>): string[] =>
  holdersOfFiles(records).flatMap((entry) => {
    const ref = refOf(entry.record);
    return filesOf(entry)
      .filter(({ hash }) => !entry.record.deleted && !present.has(hash))
      .map(({ name }) => (ref ? `${name} (${ref})` : name));
  });

/** Nothing but what the first launch creates: the organisation and one person. */
export const isUntouched = (records: Records): boolean =>
  kinds.every((kind) => records.all(kind).length <= (kind === 'organisation' || kind === 'users' ? 1 : 0));

/** How many records of each register there are now, and would be after a restore. */
export const compareCounts = (current: Records | undefined, restored: Records) =>
  kinds
    .filter((kind) => describe(kind).lifetime !== 'single')
    .map((kind) => ({ kind, current: current?.all(kind).length, restored: restored.all(kind).length }))
    .filter((counts) => counts.current || counts.restored);
