import { cached } from '@/domain/collections';

import { describe, fieldsOf, kinds, type NamedField } from './descriptions';
import type { StoredFile } from './files';
import type { Records } from './Records';
import { type Entry, entryOf, type FieldName, type Kind, valueAt } from './types';
import { idsIn } from './values';

export type LinkField = Extract<NamedField, { targets: unknown }>;

/** The record at the other end of a link, and the name of the field that holds the link. */
export type Connection = Entry & { field: string };

const linkFields = new Map<Kind, LinkField[]>();

export const linkFieldsOf = (kind: Kind): LinkField[] =>
  cached(linkFields, kind, () => fieldsOf(kind).filter((field) => 'targets' in field));

export const mayLeadTo = ({ targets }: LinkField, kind: Kind): boolean =>
  targets === 'any' || targets.includes(kind);

export function linksFrom({ kind, record }: Entry, records: Records): Connection[] {
  const connections: Connection[] = [];
  for (const { name } of linkFieldsOf(kind)) {
    for (const id of idsIn(valueAt(record, name))) {
      const entry = records.find(id);
      if (entry) connections.push({ field: name, ...entry });
    }
  }
  return connections;
}

export function linksTo(target: Entry, records: Records): Connection[] {
  return kinds.flatMap((kind) =>
    linkFieldsOf(kind)
      .filter((field) => mayLeadTo(field, target.kind))
      .flatMap(({ name }) =>
        records
          .where(kind, name as FieldName<Kind>, target.record.id)
          .map((record) => ({ ...entryOf(kind, record), field: name })),
      ),
  );
}

export function parentOf({ kind, record }: Entry, records: Records): Entry | undefined {
  const { parentField } = describe(kind);
  return parentField && records.find(idsIn(valueAt(record, parentField))[0]);
}

export function ownerIdOf({ kind, record }: Entry): string | undefined {
  const { ownerField } = describe(kind);
  return ownerField && idsIn(valueAt(record, ownerField))[0];
}

const fileFields = new Map<Kind, string[]>();

export const fileFieldsOf = (kind: Kind): string[] =>
  cached(fileFields, kind, () => fieldsOf(kind).flatMap(({ type, name }) => (type === 'files' ? name : [])));

export const filesOf = ({ kind, record }: Entry): StoredFile[] =>
  fileFieldsOf(kind).flatMap((name) => valueAt(record, name) as StoredFile[]);
