import { inNumberOrder } from '@/domain/lists/sorting';
import { linksFrom } from '@/domain/records/links';
import type { Records } from '@/domain/records/Records';
import { type Entry, entryOf, type FieldName, type Kind, type RecordOf } from '@/domain/records/types';
import { scopeVersionsOf } from '@/domain/scope/scope';

import type { Subject, SubjectKind } from './approval';

function distinct(entries: readonly Entry[]): Entry[] {
  const seen = new Set<RecordOf>();
  return entries.filter(({ record }) => !seen.has(record) && seen.add(record));
}

const entriesOf = <K extends Kind>(kind: K, found: readonly RecordOf<K>[]) =>
  found.map((record) => entryOf(kind, record));

/** The records that the subject's report reads. Printing an approved version runs that report over them. */
export function snapshotContents(subject: Subject, records: Records): Entry[] {
  const one = (kind: Kind, id: string = kind) => entriesOf(kind, records.getMany(kind, [id]));
  /** The entries, and the records of a kind that link to any of them. */
  const withLinking = <K extends Kind>(kind: K, field: FieldName<K>, entries: Entry[]) =>
    distinct([
      ...entries,
      ...entries.flatMap(({ record }) => entriesOf(kind, records.where(kind, field, record.id))),
    ]);

  const itself = one(subject.kind, subject.id);
  const cores: Record<SubjectKind, () => Entry[]> = {
    scope: () => [...itself, ...entriesOf('scopeVersions', scopeVersionsOf(records).slice(0, 1))],
    criteria: () => itself,
    documents: () => itself,
    controls() {
      const controls = entriesOf('controls', inNumberOrder('controls', records));
      return withLinking('risks', 'measureIds', withLinking('measures', 'controlIds', controls));
    },
    audits: () => withLinking('actions', 'sourceId', withLinking('findings', 'auditId', itself)),
    reviews: () => withLinking('actions', 'sourceId', itself),
  };
  const core = cores[subject.kind]();

  return distinct([
    ...(['organisation', 'scope', 'criteria'] as const).flatMap((kind) => one(kind)),
    ...entriesOf('users', records.all('users')),
    ...withLinking('documents', 'linkedIds', core),
    ...core.flatMap((entry) => linksFrom(entry, records)),
  ]);
}
