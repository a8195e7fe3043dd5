import type { Audit } from '@/domain/audits/audit';
import { type Clause, clauseNumbers, clausesInShort } from '@/domain/audits/clauses';
import { auditList } from '@/domain/audits/list';
import { auditStatus, findingsOf } from '@/domain/audits/state';
import { groupBy } from '@/domain/collections';
import { sortedBy } from '@/domain/lists/sorting';

import { type ColumnOf, heading, remark, table } from '../blocks';
import { fieldsFor, listed, refsOf } from '../fromRecords';
import type { ReportDefinition, ReportSource } from '../report';
import { statusTag } from '../tags';

/** Two certification cycles, which is as many columns as a page takes. */
const yearsShown = 6;

function coverage(audits: readonly Audit[], { wording }: ReportSource) {
  const internal = audits.filter((audit) => audit.kind === 'internal');
  const years = sortedBy([...groupBy(internal, (audit) => audit.date?.slice(0, 4) ?? '')], ([year]) => year);

  const yearColumn = ([year, held]: [string, Audit[]]): ColumnOf<Clause> => [
    year,
    1,
    (clause) => {
      const covering = held.filter((audit) => audit.clauses.includes(clause));
      const status = covering.some((audit) => audit.status === 'done') ? 'done' : 'planned';
      const { text, tone } = statusTag('audits.statuses', status, wording);
      const refs = refsOf(covering.filter((audit) => audit.status === status));
      return refs && { text: `${text}: ${refs}`, tone };
    },
  ];

  return table(wording.t('reports.programme.coverage'), clauseNumbers, [
    [wording.t('reports.clause'), 1, (clause) => wording.option('clauses', clause)],
    ...years.slice(-yearsShown).map(yearColumn),
  ]);
}

export const auditProgramme: ReportDefinition = {
  title: 'reports.programme.title',
  purpose: 'reports.programme.purpose',
  form: 'table',
  list: auditList,
  clauses: ['9.2'],
  body(source) {
    const { isms, wording } = source;
    const { t } = wording;
    const { label, column } = fieldsFor('audits', source);
    const audits = listed(auditList, source);
    return [
      heading(t('audits.many')),
      table(t('audits.many'), audits, [
        column('ref', 0),
        column('date', 0),
        column('title', 3),
        column('scope', 'labelled'),
        column('kind', 0),
        column('auditorId', 0),
        [label('clauses'), 2, (audit) => clausesInShort(audit.clauses, wording)],
        [t('findings.many'), 0, (audit) => findingsOf(audit, isms.records).length],
        [
          label('status'),
          0,
          (audit) => statusTag('audits.statuses', auditStatus(audit, isms.today), wording),
        ],
      ]),
      heading(t('reports.programme.coverage')),
      coverage(audits, source),
      remark(t('reports.programme.legend')),
    ];
  },
};
