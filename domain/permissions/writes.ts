import { approvalVerdict } from '@/domain/approvals/permission';
import { unique } from '@/domain/collections';
import type { Verdict } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';
import { entryOf, type Kind } from '@/domain/records/types';
import { finalisingVerdict } from '@/domain/reviews/finalising';
import { criteriaFields } from '@/domain/risks/criteria';
import { acceptanceVerdict, mayDecide } from '@/domain/risks/signing';
import { changesOnly } from '@/domain/writing/changedFields';
import type { Change } from '@/domain/writing/edit';

import type { Actor } from './actor';
import { grantOf, mayActAs, mayEdit } from './grants';

type ByKind<Result> = { [K in Kind]?: (change: Change<K>, records: Records, actor: Actor) => Result };

const movedIds = (before: readonly string[], after: readonly string[]) => {
  const [had, has] = [new Set(before), new Set(after)];
  return unique([...before, ...after]).filter((id) => had.has(id) !== has.has(id));
};

function requestsTreatment(change: Change<'risks'>, actor: Actor): boolean {
  const { before, after } = change;
  return (
    before !== undefined &&
    after.treatmentRequestedBy === actor.id &&
    changesOnly(change, ['treatmentRequest', 'treatmentRequestedBy']) &&
    mayDecide(actor, before)
  );
}

function linksNextRound(change: Change<'risks'>, records: Records, actor: Actor): boolean {
  const linked = change.before?.measureIds ?? [];
  const isOwnNextRound = (id: string) => {
    const round = records.stored('measures').get(id);
    return (
      round?.previousRoundId != null &&
      // Undoing deletes the round, and only then may its link go too.
      linked.includes(id) === round.deleted &&
      linked.includes(round.previousRoundId) &&
      mayEdit(actor, entryOf('measures', round), records)
    );
  };
  const moved = movedIds(linked, change.after.measureIds);
  return changesOnly(change, ['measureIds']) && moved.length > 0 && moved.every(isOwnNextRound);
}

/** Narrow changes that are open to people who may not edit the record. */
const allowances: ByKind<boolean> = {
  risks: (change, records, actor) =>
    requestsTreatment(change, actor) || linksNextRound(change, records, actor),
  documents: (change, records, actor) => {
    const moved = movedIds(change.before?.linkedIds ?? [], change.after.linkedIds).map((id) =>
      records.find(id),
    );
    return (
      changesOnly(change, ['linkedIds']) &&
      moved.length > 0 &&
      moved.every((entry) => entry !== undefined && mayEdit(actor, entry, records))
    );
  },
};

/** Changes that need more than the right to edit the record. */
const reservations: ByKind<Verdict> = {
  risks: ({ before, after }, _records, actor) =>
    before !== undefined &&
    (before.ownerId !== after.ownerId || before.deleted !== after.deleted) &&
    !mayActAs(actor, 'officer') && { field: 'ownerId', code: 'officerOnly' },
  criteria: ({ before, after }, _records, actor) =>
    after.acceptThreshold > (before?.acceptThreshold ?? criteriaFields.acceptThreshold.blank) &&
    !mayActAs(actor, 'management') && { field: 'acceptThreshold', code: 'managementOnly' },
  acceptances: ({ after }, records, actor) => acceptanceVerdict(after, records, actor),
  approvals: ({ after }, records, actor) => approvalVerdict(after, records, actor),
  reviews: (change, _records, actor) => finalisingVerdict(change, actor),
};

function isGranted({ kind, before, after }: Change, records: Records, actor: Actor): boolean {
  if (!before && grantOf(actor, kind) === 'add') return true;
  // "Own" is judged on the stored record, so that nobody gains one by naming themselves its owner.
  return mayEdit(actor, entryOf(kind, before ?? after), records);
}

export function permissionProblem<K extends Kind>(
  change: Change<K>,
  records: Records,
  actor: Actor,
): Verdict {
  if (actor.readOnly) return { code: 'readOnly' };
  if (!isGranted(change, records, actor) && !allowances[change.kind]?.(change, records, actor))
    return { code: 'forbidden' };
  return reservations[change.kind]?.(change, records, actor) ?? false;
}
