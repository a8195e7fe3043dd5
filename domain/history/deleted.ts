import { search } from '@/domain/lists/search';
import type { Actor } from '@/domain/permissions/actor';
import { permissionProblem } from '@/domain/permissions/writes';
import type { Records } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind } from '@/domain/records/types';

/** The deleted records of some kinds that match a search, last deleted first. */
export const deletedRecords = (among: readonly Kind[], query: string, records: Records): Entry[] =>
  among
    .flatMap((kind) => {
      const deleted = records.stored(kind).stored.filter((record) => record.deleted);
      return search(kind, deleted, query, records).map((record) => entryOf(kind, record));
    })
    .sort((one, other) => Date.parse(other.record.updatedAt) - Date.parse(one.record.updatedAt));

export const mayRestore = (actor: Actor, { kind, record }: Entry, records: Records): boolean =>
  !permissionProblem({ kind, before: record, after: { ...record, deleted: false } }, records, actor);
