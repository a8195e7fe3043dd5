import { present } from '@/domain/collections';
import type { Actor } from '@/domain/permissions/actor';
import { permissionProblem } from '@/domain/permissions/writes';
import { describe } from '@/domain/records/descriptions';
import { linksTo } from '@/domain/records/links';
import type { Problem, Verdict } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';
import { entryOf, type Kind } from '@/domain/records/types';
import { fieldProblems } from '@/domain/records/validation';

import type { Change } from './edit';

function lifetimeVerdict({ kind, before, after }: Change, records: Records): Verdict {
  switch (describe(kind).lifetime) {
    case 'frozen':
      return (before !== undefined || after.deleted) && { code: 'frozen' };
    case 'single':
      return (after.id !== kind || after.deleted) && { code: 'permanent' };
    case 'permanent':
      return after.deleted && linksTo(entryOf(kind, after), records).length > 0 && { code: 'permanent' };
    case undefined:
      return false;
  }
}

function idVerdict<K extends Kind>({ kind, after }: Change<K>): Verdict {
  return after.id !== (describe(kind).idOf?.(after) ?? after.id) && { code: 'invalid' };
}

/** For a change whose fields have each been checked, as `parseRecord` does. `records` already holds the change. */
export function checkRules<K extends Kind>(change: Change<K>, records: Records, actor: Actor): Problem[] {
  const refusal =
    idVerdict(change) || lifetimeVerdict(change, records) || permissionProblem(change, records, actor);
  return refusal ? [refusal] : present(describe(change.kind).rules?.(change, records) ?? []);
}

/** All that the app and the server both check of every change. */
export function checkChange<K extends Kind>(change: Change<K>, records: Records, actor: Actor): Problem[] {
  const malformed = fieldProblems(change.kind, change.after, change.before);
  // The rules may rely on types, but an empty field should not hide their messages from the form.
  if (malformed.some(({ code }) => code !== 'required')) return malformed;
  return [...malformed, ...checkRules(change, records, actor)];
}
