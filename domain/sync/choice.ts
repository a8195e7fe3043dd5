import type { Row } from '@/domain/api/sync';
import { describe, fieldsOf } from '@/domain/records/descriptions';
import { type AnyValues, entryOf, type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import { type Change, edit, type WriteContext } from '@/domain/writing/edit';
import { planOrRefuse } from '@/domain/writing/plan';

import type { Copy } from './copy';
import type { Versions } from './merge';

export interface Conflict extends Versions {
  mine: RecordOf;
  row: Row;
}

export const conflictOf = ({ kind, record, queued }: Copy): Conflict | undefined =>
  queued?.theirs && { kind, base: queued.base, mine: record, theirs: queued.theirs.data, row: queued.theirs };

/**
 * An internal value stays mine if I renewed it and the chosen values are those it stood for. So a risk
 * that was rated and accepted here stays accepted when a colleague only mended its title.
 */
function withOwnInternals({ kind, base, mine, theirs }: Conflict, chosen: RecordOf, context: WriteContext) {
  const settledOnMine = {
    ...mine,
    ...describe<Kind>(kind).settle?.({ kind, before: mine, after: chosen }, context),
  };
  const holds = (side: object, settled: object, name: string) =>
    !(base && sameAt(base, side, name)) && sameAt(side, settled, name);
  const own = fieldsOf(kind).filter(
    ({ name, internal }) => internal && holds(mine, settledOnMine, name) && !holds(theirs, chosen, name),
  );
  return { ...chosen, ...Object.fromEntries(own.map(({ name }) => [name, valueAt(mine, name)])) };
}

/** The chosen values as a write on top of the server's version, checked like any other. */
export function planChoice(conflict: Conflict, values: AnyValues, context: WriteContext): Change[] {
  const { kind, theirs } = conflict;
  const records = context.records.with([entryOf(kind, theirs)]);
  return planOrRefuse([edit(kind, theirs.id, values)], { ...context, records }).changes.map((change) =>
    change.after.id === theirs.id
      ? { ...change, after: withOwnInternals(conflict, change.after, context) }
      : change,
  );
}
