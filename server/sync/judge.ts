import { dequal } from 'dequal/lite';

import type { PushedChange, PushRequest } from '@/domain/api/sync';
import { shallowCopy } from '@/domain/collections';
import { historyEntry } from '@/domain/history/entry';
import type { Actor } from '@/domain/permissions/actor';
import { isKind } from '@/domain/records/descriptions';
import { isId } from '@/domain/records/fields';
import type { Problem, Verdict } from '@/domain/records/problem';
import { entryOf, valueAt } from '@/domain/records/types';
import { parseRecord } from '@/domain/records/validation';
import { checkRules } from '@/domain/writing/check';
import type { Change } from '@/domain/writing/edit';

import { type Answer, answerOf, applied } from './answers';
import { createRenumberer, isReservedId } from './identity';
import type { Ledger } from './Ledger';

/** The types say what a change should be. Nothing but its `changeId` has been checked yet. */
function malformedPart({ collection, id, baseRev, data }: PushedChange): string | undefined {
  if (!isKind(collection)) return 'collection';
  if (!isId(id) || isReservedId(collection, id)) return 'id';
  if (baseRev !== null && !isId(baseRev)) return 'baseRev';
  if (typeof data !== 'object' || data === null || Array.isArray(data)) return 'data';
  return (data.id ?? id) === id ? undefined : 'id';
}

const isMarked = (record?: object) => record !== undefined && valueAt(record, 'recordedBeforeMove') === true;

/** Takes the changes of one push in turn, and adds to the ledger those that pass. */
export function createJudge(ledger: Ledger, accountHolders: ReadonlySet<string>, { receipts }: PushRequest) {
  const renumbered = createRenumberer(ledger.records);

  const serverVerdict = ({ before, after }: Change): Verdict =>
    (isMarked(after) && !isMarked(before) && { code: 'notYourSignature' }) ||
    (after.deleted && accountHolders.has(after.id) && { code: 'permanent' });

  return (pushed: PushedChange, actor: Actor): Answer => {
    const { changeId, collection: kind, id, baseRev, data } = pushed;
    const refused = (reason: Problem) => answerOf({ changeId, outcome: 'refused', reason });

    const field = malformedPart(pushed);
    if (field) return refused({ field, code: 'invalid' });
    const stored = ledger.rowOf(id);
    if (stored && stored.collection !== kind) return refused({ field: 'id', code: 'invalid' });
    if (stored && stored.rev !== baseRev) return answerOf({ changeId, outcome: 'conflict', row: stored });
    if (!stored && baseRev !== null) return refused({ code: 'unknownRecord' });

    const stamp = { id, deleted: data.deleted ?? false, updatedAt: ledger.nextStamp(), updatedBy: actor.id };
    const parsed = parseRecord(kind, data, stamp);
    if (parsed.problem) return refused(parsed.problem);

    const before = stored?.data;
    const after = renumbered({ kind, before, after: parsed.record }, ledger.records);
    const change = { kind, before, after };
    ledger.put(kind, id, after);
    const problem = checkRules(change, ledger.records, actor)[0] ?? serverVerdict(change);
    if (problem) {
      ledger.put(kind, id, before);
      return refused(problem);
    }
    const history = [JSON.stringify(historyEntry(change, actor.role))];
    const { row, rev } = ledger.append(entryOf(kind, after), history, changeId);
    const { updatedAt, updatedBy } = after;
    return receipts && dequal(after, Object.assign(shallowCopy(data), { updatedAt, updatedBy }))
      ? answerOf({ changeId, outcome: 'applied', rev, updatedAt, updatedBy })
      : applied(changeId, row);
  };
}
