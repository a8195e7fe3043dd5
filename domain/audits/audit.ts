import type { Description } from '@/domain/records/description';
import { choice, date, line, link, preset, required, text } from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

import { clauses } from './clauses';

export const auditFields = {
  ref: line(),
  title: line(),
  kind: preset(
    choice('audits.kinds', ['internal', 'certification', 'surveillance', 'supplier', 'authority']),
    'internal',
  ),
  date: required(date()),
  scope: text(),
  auditorId: link('users'),
  status: preset(choice('audits.statuses', ['planned', 'done']), 'planned'),
  criteria: text(),
  clauses: clauses(),
  conclusion: text(),
  /** Why the audit is impartial although the officer carries it out. */
  independenceNote: text(),
};

export type Audit = RecordOf<'audits'>;

export const audits: Description<'audits'> = {
  fields: auditFields,
  numbering: { field: 'ref', prefix: 'AU' },
  titleField: 'title',
  ownerField: 'auditorId',
};
