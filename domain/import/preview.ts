import type { Control } from '@/domain/controls/control';
import { Failure } from '@/domain/failure';
import type { Records } from '@/domain/records/Records';
import type { AnyValues, Kind } from '@/domain/records/types';
import { inSteps, type Steps, within } from '@/domain/steps';
import type { Wording } from '@/domain/wording/wording';
import type { Change, WriteContext } from '@/domain/writing/edit';
import { type Plan, planInSteps } from '@/domain/writing/plan';

import { settleAssetKinds } from './edits/assetKinds';
import { editsFor, refuseRows } from './edits/edits';
import { changesFor } from './edits/update';
import { type Answers, Inquiry, type Question, type Switch } from './Inquiry';
import { type Item, type Job, remaining } from './job';
import { type UnchosenFrameworks, unchosenFrameworks } from './layout/frameworks';
import { guessedColumns, type Layout, proposeLayout, shownColumns } from './layout/layout';
import { Linker } from './links/Linker';
import { type Edition, matchControls, proposeCatalogue } from './matching/controls';
import { matchRecords } from './matching/records';
import { createRepeatCheck } from './rows/repeats';
import { createSorter } from './rows/sorter';
import type { Source } from './table';
import { kindsLinkedBy, linkTargetsOf } from './targets';
import { createValueReader } from './values/values';

/** A source, and all that the user has said about it. */
export interface ImportRequest {
  kind: Kind;
  source: Source;
  layout: Layout;
  answers: Answers;
  /** For controls, where the proposed one does not suit. */
  catalogue?: string;
}

export function proposeImport(kind: Kind, source: Source, records: Records): ImportRequest {
  if (source.fixed && kind !== 'controls') throw new Failure('importing.errors.onlyControls');
  return { kind, source, layout: proposeLayout(kind, source, records), answers: {} };
}

export const outcomes = ['new', 'changed', 'unchanged', 'skipped', 'refused'] as const;

export type Outcome = (typeof outcomes)[number];

export interface PreviewRow extends Pick<Item, 'line' | 'label' | 'remarks'> {
  outcome: Outcome;
  change?: Change;
}

export interface Preview {
  rows: Record<Outcome, PreviewRow[]>;
  /** Rows that are imported, with a remark. */
  toCheck: PreviewRow[];
  /** The names of the filled columns that are not imported. */
  ignored: string[];
  /** Columns that may hold something else, each with the field that it is read as. */
  guessed: string[];
  frameworks: UnchosenFrameworks;
  questions: Question[];
  switches: Switch[];
  catalogue?: string;
  gone: Control[];
  /** The whole import, as one write that breaks no rule. */
  plan: Plan;
}

function* readItems(job: Job): Steps<Item[]> {
  const rows = job.layout.table.rows.slice(job.layout.headerRow + 1);
  const sort = createSorter(job);
  const items = yield* inSteps(rows, [0, 0.15], (row, index) => sort(row, rows[index + 1]));
  yield* inSteps(remaining(items), [0.15, 0.2], createRepeatCheck(job));
  yield* inSteps(remaining(items), [0.2, 0.3], createValueReader(remaining(items), job));
  return items;
}

function match(items: readonly Item[], request: ImportRequest, job: Job): Edition & { catalogue?: string } {
  if (job.kind !== 'controls') return { gone: [], edits: matchRecords(items, job) };
  const catalogue = request.catalogue?.trim() ?? proposeCatalogue(items, request.source.name, job);
  for (const { values } of items) values.catalogue ??= catalogue;
  const isAsked = items.some(({ cells }) => !cells.catalogue);
  return { ...matchControls(items, job), catalogue: isAsked ? catalogue : undefined };
}

function outcomeOf(item: Item, isWritten: boolean): Outcome {
  if (item.left) return item.left;
  if (!item.existing || item.existing.deleted) return 'new';
  return isWritten ? 'changed' : 'unchanged';
}

function rowsOf(items: readonly Item[], writing: ReadonlySet<Item>, changes: readonly Change[]) {
  const planned = new Map(changes.map((change) => [change.after.id, change]));
  const rows: Preview['rows'] = { new: [], changed: [], unchanged: [], skipped: [], refused: [] };
  const toCheck: PreviewRow[] = [];
  for (const item of items) {
    const { line, label, remarks, id, left } = item;
    const row = {
      line,
      label,
      remarks,
      outcome: outcomeOf(item, writing.has(item)),
      change: planned.get(id),
    };
    rows[row.outcome].push(row);
    if (!left && remarks.length > 0) toCheck.push(row);
  }
  return { rows, toCheck };
}

/** Works out all that an import would do, and stores nothing. */
export function* previewImport(
  request: ImportRequest,
  context: WriteContext,
  wording: Wording,
): Steps<Preview> {
  const { kind, layout } = request;
  const inquiry = new Inquiry(request.answers);
  const job: Job = { ...context, kind, layout, inquiry, wording };
  const items = yield* readItems(job);

  // A row's links to other kinds help to find its record. Links within the kind need every row's record first.
  const linker = new Linker(job);
  const links = linkTargetsOf(kind).filter((target) => layout.columns.includes(target.name));
  const inward = links.filter((target) => kindsLinkedBy(target).includes(kind));
  const outward = links.filter((target) => !inward.includes(target));
  yield* inSteps(remaining(items), [0.3, 0.45], (item) =>
    outward.forEach((target) => linker.link(item, target)),
  );

  // Rows that wait for an answer claim their records too, so that those count neither as gone nor as missing.
  const named = items.filter((item) => !item.left || Object.keys(item.values).length > 0);
  const { edits: makingWay, ...edition } = match(named, request, job);
  yield* inSteps(named, [0.45, 0.5], (item) => (item.id = item.existing?.id ?? context.newId()));
  if (inward.length > 0) linker.include(named);
  yield* inSteps(remaining(items), [0.5, 0.55], (item) =>
    inward.forEach((target) => linker.link(item, target)),
  );
  linker.askForUnnamed(remaining(items));
  if (kind === 'assets') settleAssetKinds(remaining(items), job);

  const changes = new Map<Item, AnyValues>();
  yield* inSteps(remaining(items), [0.55, 0.65], (item) => changes.set(item, changesFor(item, job)));

  for (;;) {
    const { edits, writing } = yield* within([0.65, 0.7], editsFor(changes, linker.placeholders, job));
    const all = edits.length > 0 ? [...makingWay, ...edits] : [];
    const plan = yield* within([0.7, 1], planInSteps(all, context));
    if (plan.problems.length > 0) {
      refuseRows(remaining(items), plan.problems, job);
      continue;
    }
    const columns = shownColumns(layout, wording);
    return {
      ...edition,
      ...rowsOf(items, writing, plan.changes),
      ignored: request.source.fixed ? [] : columns.flatMap(({ name, target }) => (target ? [] : name)),
      guessed: request.source.fixed ? [] : guessedColumns(kind, layout, wording),
      frameworks: unchosenFrameworks(kind, columns, context.records),
      questions: [...inquiry.questions.values()],
      switches: [...inquiry.switches.values()],
      plan,
    };
  }
}
