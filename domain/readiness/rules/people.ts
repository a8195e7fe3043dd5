import { isActionOpen } from '@/domain/actions/state';
import { keysOf } from '@/domain/collections';
import type { Role } from '@/domain/permissions/actor';
import { rule, stateFor } from '@/domain/readiness/rule';
import { describe } from '@/domain/records/descriptions';
import { ownerIdOf } from '@/domain/records/links';
import type { Records } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import { isClosed } from '@/domain/risks/state';

/** For how long a record of each kind needs someone to look after it. */
const whileOpen: { [K in Kind]?: (record: RecordOf<K>, records: Records) => boolean } = {
  assets: () => true,
  risks: (risk) => !isClosed(risk),
  measures: ({ status }) => status !== 'done',
  objectives: () => true,
  documents: () => true,
  incidents: ({ status }) => status === 'open',
  audits: ({ status }) => status === 'planned',
  actions: isActionOpen,
};

function openRecordsOf<K extends Kind>(kind: K, personId: string, records: Records): Entry[] {
  const { ownerField } = describe(kind);
  return (ownerField ? records.where(kind, ownerField, personId) : [])
    .filter((record) => whileOpen[kind]?.(record, records))
    .map((record) => entryOf(kind, record));
}

export const peopleRules = {
  rolesNamed: rule('users', ({ records }) => {
    const people = records.all('users');
    const isNamed = (role: Role) => people.some((person) => person.active && person.role === role);
    return { state: stateFor(people.length > 0, isNamed('officer') && isNamed('management')), failing: [] };
  }),
  nothingWithLeavers: rule('users', ({ records }) => {
    const kinds = keysOf(whileOpen);
    const anyOwned = kinds.some((kind) => records.all(kind).some((each) => ownerIdOf(entryOf(kind, each))));
    const failing = records
      .all('users')
      .filter(({ active }) => !active)
      .flatMap(({ id }) => kinds.flatMap((kind) => openRecordsOf(kind, id, records)));
    return { state: stateFor(anyOwned, failing.length === 0), failing };
  }),
};
