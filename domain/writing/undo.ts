import { describe, isFinal } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { type Kind, valueAt } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';

import { changedFields } from './changedFields';
import { type Change, type Edit, edit } from './edit';

export interface Undo {
  edits: Edit[];
  /** Fields that were changed again since, and so stay as they are. */
  kept: { kind: Kind; id: string; field: string }[];
}

/** The server may have renumbered a record, which is no edit of anyone's. */
const editedNames = (change: Change) =>
  changedFields(change)
    .filter((field) => !field.internal && field.name !== describe(change.kind).numbering?.field)
    .map((field) => field.name);

/** Undoing is a new edit. It reverts only what still holds the values that the changes wrote. */
export function planUndo(changes: readonly Change[], records: Records): Undo {
  const undo: Undo = { edits: [], kept: [] };
  for (const change of changes) {
    const { kind, before, after } = change;
    const current = records.stored(kind).get(after.id);
    if (!current || describe(kind).lifetime === 'frozen') continue;

    const changedSince = current === after ? [] : editedNames({ kind, before: after, after: current });
    const written = before ? editedNames(change) : [];
    const kept = before ? written.filter((name) => changedSince.includes(name)) : changedSince;
    undo.kept.push(...kept.map((field) => ({ kind, id: after.id, field })));

    if (before) {
      const reverted = [...written, 'deleted'].filter((name) => sameAt(after, current, name));
      undo.edits.push(
        edit(kind, after.id, Object.fromEntries(reverted.map((name) => [name, valueAt(before, name)]))),
      );
    } else if (kept.length === 0) {
      undo.edits.push(edit(kind, after.id, { deleted: true }));
    }
  }
  return undo;
}

/** A signature stays, and a record that exists once cannot be taken away again. */
export const canUndo = (changes: readonly Change[]): boolean =>
  changes.length > 0 &&
  changes.every(({ kind, before, after }) => {
    if (isFinal(kind, after)) return false;
    const { lifetime } = describe(kind);
    return lifetime !== 'frozen' && (lifetime !== 'single' || before !== undefined);
  });
