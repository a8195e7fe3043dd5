import { present } from '@/domain/collections';
import { blankRecord } from '@/domain/records/blanks';
import { describe } from '@/domain/records/descriptions';
import { createNumberer, isNumberTaken } from '@/domain/records/numbering';
import type { Verdict } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';
import { entryOf, type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import { isEmpty, sameAt } from '@/domain/records/values';
import { atOnce, inSteps, type Steps } from '@/domain/steps';

import { changesOnly } from './changedFields';
import { checkChange } from './check';
import { type Change, type Edit, edit, type RecordProblem, Refusal, type WriteContext } from './edit';

export interface Plan {
  edits: readonly Edit[];
  context: WriteContext;
  /** As they stand once the changes are stored. */
  records: Records;
  changes: Change[];
  /** The write may be stored only if there are none. */
  problems: RecordProblem[];
}

const combined = (earlier: Edit, next: Edit): Edit => ({
  ...edit(next.kind, next.id, { ...earlier.values, ...next.values }),
  isUpkeep: earlier.isUpkeep && next.isUpkeep,
});

function mergedByRecord(edits: readonly Edit[]): Edit[] {
  const merged = new Map<string, Edit>();
  for (const next of edits) {
    const earlier = merged.get(next.id);
    merged.set(next.id, earlier ? combined(earlier, next) : next);
  }
  return [...merged.values()];
}

function changeFor<K extends Kind>(
  { kind, id, values, arrives, isUpkeep }: Edit<K>,
  context: WriteContext,
): Change<K> {
  const before = context.records.stored(kind).get(id);
  const edited: Record<string, unknown> = Object.assign(blankRecord(kind), before);
  for (const name in values) {
    const value = valueAt(values, name);
    if (value !== undefined) edited[name] = typeof value === 'string' ? value.trim() : value;
  }
  const after = Object.assign(edited, {
    id,
    updatedAt: context.now,
    updatedBy: context.actor.id,
  }) as unknown as RecordOf<K>;
  const change = { kind, before, after };
  if (isUpkeep) return change;
  Object.assign(after, describe(kind).settle?.(arrives ? { ...change, before: undefined } : change, context));
  return change;
}

export const applied = (records: Records, changes: readonly Change[]) =>
  records.with(changes.map(({ kind, after }) => entryOf(kind, after)));

function lacksNumber({ kind, after }: Change): boolean {
  const { numbering } = describe(kind);
  return numbering !== undefined && isEmpty(valueAt(after, numbering.field));
}

function numbered(changes: Change[], records: Records): Change[] {
  const kinds = new Set(changes.filter(lacksNumber).map(({ kind }) => kind));
  if (kinds.size === 0) return changes;
  const withNextNumber = createNumberer(
    applied(
      records,
      changes.filter((change) => kinds.has(change.kind) && !lacksNumber(change)),
    ),
  );
  return changes.map((change) =>
    lacksNumber(change) ? { ...change, after: withNextNumber(change.kind, change.after) } : change,
  );
}

/** Not part of `checkChange`, because the server renumbers where the app refuses. */
function numberVerdict({ kind, before, after }: Change, records: Records): Verdict {
  const field = describe(kind).numbering?.field;
  if (!field || (before && sameAt(before, after, field))) return false;
  return isNumberTaken(kind, after, records) && { field, code: 'numberTaken' };
}

function* planEdits(edits: readonly Edit[], context: WriteContext): Steps<Omit<Plan, 'edits' | 'context'>> {
  const wanted = yield* inSteps(mergedByRecord(edits), [0, 0.4], (each) => {
    const change = changeFor(each, context);
    return !changesOnly(change, []) && change;
  });
  const changes = numbered(present(wanted), context.records);
  const records = applied(context.records, changes);
  yield 0.5;
  const problems = yield* inSteps(changes, [0.5, 1], (change) =>
    present([...checkChange(change, records, context.actor), numberVerdict(change, records)]).map(
      (problem) => ({
        ...problem,
        kind: change.kind,
        id: change.after.id,
      }),
    ),
  );
  return { records, changes, problems: problems.flat() };
}

/** Each sees what the earlier ones did, since two may add to the same list of links. */
function followUpsOf(changes: readonly Change[], { records, ...context }: WriteContext): Edit[] {
  return changes.flatMap((change) => {
    const edits = describe(change.kind).followUps?.(change, { ...context, records }) ?? [];
    if (edits.length > 0)
      records = applied(
        records,
        edits.map((each) => changeFor(each, { ...context, records })),
      );
    return edits;
  });
}

/** Works out all that a write would do: merge, stamp, settle, number and check. It stores nothing. */
export function* planInSteps(edits: readonly Edit[], context: WriteContext): Steps<Plan> {
  const plan = { edits, context, ...(yield* planEdits(edits, context)) };
  if (plan.problems.length > 0) return plan;
  const arriving = new Set(edits.filter((each) => each.arrives).map((each) => each.id));
  const followUps = followUpsOf(
    plan.changes.filter((change) => !arriving.has(change.after.id)),
    { ...context, records: plan.records },
  );
  return followUps.length > 0 ? { ...plan, ...(yield* planEdits([...edits, ...followUps], context)) } : plan;
}

export const planWrite = (edits: readonly Edit[], context: WriteContext): Plan =>
  atOnce(planInSteps(edits, context));

export function planOrRefuse(edits: readonly Edit[], context: WriteContext): Plan {
  const plan = planWrite(edits, context);
  if (plan.problems.length > 0) throw new Refusal(plan.problems);
  return plan;
}
