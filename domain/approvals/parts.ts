import { derived, pick } from '@/domain/collections';
import { type Control, controlFields } from '@/domain/controls/control';
import { type Document, documentFields } from '@/domain/documents/document';
import type { Measure } from '@/domain/measures/measure';
import { fieldsOf, named, type NamedField } from '@/domain/records/descriptions';
import { links } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import { perRecord } from '@/domain/records/remembered';
import type { Kind } from '@/domain/records/types';
import { criteriaOf } from '@/domain/risks/criteria';
import { scopeOf } from '@/domain/scope/scope';

import type { Subject, SubjectKind } from './approval';

/** The fields of one record that an approval vouches for. */
export interface Part {
  kind: Kind;
  id: string;
  fields: readonly NamedField[];
  values: object;
}

/** Without the number, which the server may still change. */
const whole = (kind: Kind, id: string, values: object): Part => ({
  kind,
  id,
  fields: fieldsOf(kind).filter(({ name, internal }) => name !== 'ref' && !internal),
  values,
});

const soaColumns = named({
  ...pick(controlFields, [
    'ref',
    'title',
    'catalogue',
    'applicable',
    'justification',
    'inclusionReasons',
    'implStatus',
  ]),
  measureIds: links('measures'),
});

const soaRows = new WeakMap<Control, { measures: readonly Measure[]; part: Part }>();

/** The same object until the control or one of its measures changes, so that its hash is kept. */
function soaRow(control: Control, records: Records): Part {
  const measures = records.where('measures', 'controlIds', control.id);
  const known = soaRows.get(control);
  if (known?.measures.length === measures.length && measures.every((each, at) => each === known.measures[at]))
    return known.part;

  // The next round of a recurring measure is no new decision, so it asks for no new release.
  const linked = new Set<string | null>(measures.map(({ id }) => id));
  const measureIds = measures.filter((each) => !linked.has(each.previousRoundId)).map(({ id }) => id);
  const values = { ...control, measureIds: measureIds.sort() };
  const part: Part = { kind: 'controls', id: control.id, fields: soaColumns, values };
  soaRows.set(control, { measures, part });
  return part;
}

export const soaParts = perRecord('controls', (control, { records }) => soaRow(control, records));

/** Filing a document, citing it as evidence or setting its next review leaves its content as approved. */
const documentContent = derived((values: Document): Part => ({
  kind: 'documents',
  id: values.id,
  fields: named(
    pick(documentFields, ['title', 'kind', 'version', 'classification', 'address', 'attachments']),
  ),
  values,
}));

const partsByKind: Record<SubjectKind, (id: string, records: Records) => readonly Part[]> = {
  scope: (id, records) => [whole('scope', id, scopeOf(records))],
  criteria: (id, records) => [whole('criteria', id, criteriaOf(records))],
  controls: (_id, records) => soaParts({ records }),
  documents: (id, records) => records.getMany('documents', [id]).map(documentContent),
  audits: (id, records) => [
    ...records.getMany('audits', [id]).map((audit) => whole('audits', id, audit)),
    ...records.where('findings', 'auditId', id).map((finding) => whole('findings', finding.id, finding)),
  ],
  // Raising a decision's action afterwards alters nothing that was said.
  reviews: (id, records) =>
    records
      .getMany('reviews', [id])
      .map((review) =>
        whole('reviews', id, { ...review, decisions: review.decisions.map(({ text }) => ({ text })) }),
      ),
};

/** What is approved of a subject. A change to any of it calls for a new approval. */
export const approvedParts = ({ kind, id }: Subject, records: Records): readonly Part[] =>
  partsByKind[kind](id, records);
