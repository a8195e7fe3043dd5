import { addToGroup, present } from '@/domain/collections';
import { type AnyValues, valueAt } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';
import { inSteps, type Steps } from '@/domain/steps';
import { problemInWords } from '@/domain/wording/errors';
import { type Edit, edit, type RecordProblem, Refusal } from '@/domain/writing/edit';

import { type Item, type Job, leaveOut, remaining } from '../job';
import { awaitedEdits } from '../links/awaited';
import { isBare } from '../links/placeholders';
import { linkTargetsOf, targetsOf } from '../targets';

function forEachLink({ values }: Item, { kind }: Job, visit: (id: string) => void): void {
  for (const { name } of linkTargetsOf(kind)) idsIn(values[name]).forEach(visit);
}

const arrives = ({ existing }: Item, { kind }: Job) =>
  existing && (existing.deleted || isBare(kind, existing));

/** Adds the rows to the lists of other records that they name. `linking` are the rows that gain a link. */
function backlinkEdits(items: readonly Item[], { kind, records }: Job, linking: Set<Item>): Edit[] {
  return targetsOf(kind).flatMap(({ name, backlink }) => {
    if (!backlink) return [];
    const heldBy = (id: string) => idsIn(valueAt(records.get(backlink.kind, id) ?? {}, backlink.field));
    const added = new Map<string, string[]>();
    for (const item of items) {
      for (const id of idsIn(item.values[name]).filter((other) => !heldBy(other).includes(item.id))) {
        addToGroup(added, id, item.id);
        linking.add(item);
      }
    }
    return [...added].map(([id, ids]) =>
      edit(backlink.kind, id, { [backlink.field]: [...heldBy(id), ...ids] }),
    );
  });
}

/** The write for the rows that are still in, with only the placeholders that those rows need. */
export function* editsFor(
  changes: ReadonlyMap<Item, AnyValues>,
  placeholders: ReadonlyMap<string, Edit>,
  job: Job,
): Steps<{ edits: Edit[]; writing: Set<Item> }> {
  const items = remaining([...changes.keys()]);
  const writing = new Set(
    items.filter((item) => !item.existing || Object.keys(changes.get(item) ?? {}).length > 0),
  );
  const needed = new Set<string>();
  yield* inSteps(items, [0, 1], (item) => forEachLink(item, job, (id) => needed.add(id)));
  const edits = [
    ...[...placeholders.values()].filter(({ id }) => needed.has(id)),
    ...awaitedEdits(
      items.filter((item) => !item.existing || arrives(item, job)),
      job,
    ),
    ...[...writing].map((item) => ({
      ...edit(job.kind, item.id, changes.get(item) ?? {}),
      arrives: arrives(item, job),
    })),
    ...backlinkEdits(items, job, writing),
  ];
  yield 1;
  return { edits, writing };
}

/** Refuses the rows that break a rule, and then those that link to one of them. */
export function refuseRows(items: readonly Item[], problems: readonly RecordProblem[], job: Job): void {
  const { wording } = job;
  const byId = new Map(items.map((item) => [item.id, item]));
  const linkers = new Map<string, Item[]>();
  for (const item of items) forEachLink(item, job, (id) => addToGroup(linkers, id, item));

  const refused = new Set<Item>();
  for (const problem of problems) {
    const own = byId.get(problem.id);
    const field = wording.field(problem.kind, problem.field ?? '');
    const cause =
      problem.code === 'required'
        ? wording.t('importing.refused.missing', { field })
        : problemInWords(problem, wording);
    for (const item of own ? [own] : (linkers.get(problem.id) ?? [])) {
      leaveOut(item, 'refused', present([!own && wording.t(`${problem.kind}.one`), cause]).join(' – '));
      refused.add(item);
    }
  }
  if (refused.size === 0) throw new Refusal(problems);

  for (const { id, line, existing } of refused) {
    for (const item of existing && !existing.deleted ? [] : remaining(linkers.get(id) ?? [])) {
      leaveOut(item, 'refused', wording.t('importing.refused.linksRefused', { line }));
      refused.add(item);
    }
  }
}
