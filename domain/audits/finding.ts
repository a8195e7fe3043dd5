import type { Description } from '@/domain/records/description';
import { choice, line, link, links, preset, required, text } from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

import { clauses } from './clauses';

export const findingFields = {
  ref: line(),
  auditId: required(link('audits')),
  type: preset(choice('findings.types', ['nonconformity', 'observation', 'opportunity']), 'nonconformity'),
  grade: choice('findings.grades', ['major', 'minor']),
  text: required(text()),
  requirement: text(),
  clauses: clauses(),
  controlIds: links('controls'),
};

export type Finding = RecordOf<'findings'>;

export const findings: Description<'findings'> = {
  fields: findingFields,
  numbering: { field: 'ref', prefix: 'F' },
  titleField: 'text',
  settle: ({ after }) => (after.type === 'nonconformity' ? {} : { grade: null }),
};

/** The text that names a finding's type, together with its grade if it has one. */
export const findingClass = ({ type, grade }: Finding) =>
  grade ? (`findings.graded.${grade}` as const) : (`findings.types.${type}` as const);
