import { type ListSpec, optionsOf, yesOrNo } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';

import { auditFields } from './audit';
import { findingFields } from './finding';
import { auditStatus, findingState, findingStates } from './state';

export const auditList: ListSpec<'audits'> = {
  kind: 'audits',
  facets: {
    status: { label: 'fields.status', values: optionsOf(auditFields.status), of: (audit) => audit.status },
    kind: { label: 'fields.kind', values: optionsOf(auditFields.kind), of: (audit) => audit.kind },
    year: { label: 'audits.year', values: 'text', of: (audit) => audit.date?.slice(0, 4) ?? null },
    auditor: {
      label: 'audits.fields.auditorId',
      values: 'users',
      of: (audit) => audit.auditorId,
      rare: true,
    },
    clause: {
      label: 'fields.clauses',
      values: optionsOf(auditFields.clauses),
      of: (audit) => audit.clauses,
      rare: true,
    },
    overdue: yesOrNo(
      'audits.statuses.overdue',
      (audit, { today }) => auditStatus(audit, today) === 'overdue',
    ),
  },
  sorts: {
    date: { label: 'list.sorts.newest', key: (audit) => audit.date, descending: true },
    ...commonSorts('audits'),
  },
};

export const findingList: ListSpec<'findings'> = {
  kind: 'findings',
  facets: {
    state: {
      label: 'fields.status',
      values: { labels: 'findings.states', options: findingStates },
      of: (finding, { records }) => findingState(finding, records),
    },
    type: { label: 'fields.type', values: optionsOf(findingFields.type), of: (finding) => finding.type },
    audit: {
      label: 'audits.one',
      values: 'audits',
      of: (finding, { records }) => records.get('audits', finding.auditId)?.id ?? null,
    },
    grade: {
      label: 'findings.fields.grade',
      values: optionsOf(findingFields.grade),
      of: (finding) => finding.grade,
      rare: true,
    },
    clause: {
      label: 'fields.clauses',
      values: optionsOf(findingFields.clauses),
      of: (finding) => finding.clauses,
      rare: true,
    },
  },
  sorts: {
    date: {
      label: 'list.sorts.newest',
      key: (finding, { records }) => records.get('audits', finding.auditId)?.date ?? null,
      descending: true,
    },
    ...commonSorts('findings'),
  },
};
