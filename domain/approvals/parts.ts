import { pick } from '@/domain/collections';
import { controlFields } from '@/domain/controls/control';
import { documentFields } from '@/domain/documents/document';
import { inNumberOrder } from '@/domain/lists/sorting';
import { fieldsOf, named, type NamedField } from '@/domain/records/descriptions';
import { links } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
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

function soaTable(records: Records): Part[] {
  const fields = named({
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
  return inNumberOrder('controls', records).map((control) => {
    // The next round of a recurring measure is no new decision, so it asks for no new release.
    const measureIds = records
      .where('measures', 'controlIds', control.id)
      .filter(
        ({ previousRoundId }) => !records.get('measures', previousRoundId)?.controlIds.includes(control.id),
      )
      .map(({ id }) => id)
      .sort();
    return { kind: 'controls', id: control.id, fields, values: { ...control, measureIds } };
  });
}

const partsByKind: Record<SubjectKind, (id: string, records: Records) => Part[]> = {
  scope: (id, records) => [whole('scope', id, scopeOf(records))],
  criteria: (id, records) => [whole('criteria', id, criteriaOf(records))],
  controls: (_id, records) => soaTable(records),
  // Filing a document, citing it as evidence or setting its next review leaves its content as approved.
  documents: (id, records) =>
    records.getMany('documents', [id]).map((values) => ({
      kind: 'documents',
      id,
      fields: named(
        pick(documentFields, ['title', 'kind', 'version', 'classification', 'address', 'attachments']),
      ),
      values,
    })),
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
export const approvedParts = ({ kind, id }: Subject, records: Records): Part[] =>
  partsByKind[kind](id, records);
