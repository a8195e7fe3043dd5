import { groupBy } from '@/domain/collections';
import { linksTo } from '@/domain/records/links';
import type { Records } from '@/domain/records/Records';
import { type Entry, entryOf } from '@/domain/records/types';
import { isAccepted } from '@/domain/risks/state';
import type { Edit, RecordProblem, WriteContext } from '@/domain/writing/edit';
import { type Plan, planWrite } from '@/domain/writing/plan';

export interface BulkPreview {
  /** Those that pass the rules and change something. */
  edits: Edit[];
  /** One problem for each record that is left out. */
  refused: RecordProblem[];
  /** Risks whose acceptance the write would end. */
  unaccepted: Entry[];
  /** Records that would lose a link to a deleted one. */
  unlinked: Entry[];
}

function unacceptedBy({ changes, records }: Plan, earlier: Records): Entry[] {
  const ids = changes.map(({ after }) => after.id);
  const wasAccepted = earlier.getMany('risks', ids).filter((risk) => isAccepted(risk, earlier));
  return records
    .getMany(
      'risks',
      wasAccepted.map(({ id }) => id),
    )
    .filter((risk) => !isAccepted(risk, records))
    .map((risk) => entryOf('risks', risk));
}

function unlinkedBy({ changes, records }: Plan): Entry[] {
  const references = changes
    .filter(({ after }) => after.deleted)
    .flatMap(({ kind, after }) => linksTo(entryOf(kind, after), records));
  return [...new Map(references.map((entry) => [entry.record.id, entry])).values()];
}

/** A dry run that sets aside the records which the rules refuse, so that the rest can go in one write. */
export function previewBulk(wanted: readonly Edit[], context: WriteContext): BulkPreview {
  const plan = planWrite(wanted, context);
  const problems = groupBy(plan.problems, ({ id }) => id);
  if (problems.size > 0) {
    const passing = wanted.filter(({ id }) => !problems.has(id));
    // If only a follow-up is refused, there is no telling whose it is.
    const rest = previewBulk(passing.length < wanted.length ? passing : [], context);
    return {
      ...rest,
      refused: [...problems.values()].flatMap((own) => own.slice(0, 1)).concat(rest.refused),
    };
  }
  const changed = new Set(plan.changes.map(({ after }) => after.id));
  return {
    edits: wanted.filter(({ id }) => changed.has(id)),
    refused: [],
    unaccepted: unacceptedBy(plan, context.records),
    unlinked: unlinkedBy(plan),
  };
}
