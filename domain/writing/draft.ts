import { fieldsOf } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { type AnyValues, type Kind, valueAt } from '@/domain/records/types';
import { idsIn, isEmpty, sameAt } from '@/domain/records/values';

import { type Edit, edit } from './edit';

/** A link to the drafted record that is stored on the other side, such as a control's measure. */
export interface BacklinkChange {
  kind: Kind;
  id: string;
  field: string;
  linked: boolean;
}

/** Unsaved input. It holds only what differs, so saving leaves every other field as it then stands. */
export interface Draft {
  values: AnyValues;
  backlinks: readonly BacklinkChange[];
  /** The record as it stood when typing began. Absent for a new one. */
  openedWith?: AnyValues;
}

export function differingValues(kind: Kind, values: object, base: object): AnyValues {
  const names = fieldsOf(kind).filter(({ name }) => !sameAt(values, base, name));
  return Object.fromEntries(names.map(({ name }) => [name, valueAt(values, name)]));
}

function withoutEmptyRows(kind: Kind, values: AnyValues): AnyValues {
  const tidied = { ...values };
  for (const { name, type } of fieldsOf(kind)) {
    if (type === 'rows' && name in values)
      tidied[name] = (values[name] as AnyValues[]).filter((row) => !Object.values(row).every(isEmpty));
  }
  return tidied;
}

export function draftEdits(kind: Kind, id: string, draft: Draft, records: Records): Edit[] {
  const relink = ({ kind: otherKind, id: otherId, field, linked }: BacklinkChange) => {
    const other = records.get(otherKind, otherId);
    if (!other) return [];
    const rest = idsIn(valueAt(other, field)).filter((each) => each !== id);
    return [edit(otherKind, otherId, { [field]: linked ? [...rest, id] : rest })];
  };
  return [edit(kind, id, withoutEmptyRows(kind, draft.values)), ...draft.backlinks.flatMap(relink)];
}
