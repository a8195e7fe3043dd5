import { actionsFrom } from '@/domain/actions/state';
import { clausesInShort } from '@/domain/audits/clauses';
import type { Finding } from '@/domain/audits/finding';
import { findingsOf, findingState } from '@/domain/audits/state';
import { sortedBy } from '@/domain/lists/sorting';
import { refOf } from '@/domain/records/titles';
import { isFilled } from '@/domain/records/values';

import { facts, heading, remark, table } from '../blocks';
import { type Count, counts, fieldsFor, refsOf } from '../fromRecords';
import type { ReportDefinition } from '../report';
import { statusTag } from '../tags';
import { actionsInWords } from './actionLog';

export const auditReport: ReportDefinition = {
  title: 'reports.audit.title',
  purpose: 'reports.audit.purpose',
  form: 'text',
  approves: 'audits',
  clauses: ['9.2'],
  body(source) {
    const { wording } = source;
    const { records } = source.isms;
    const { t } = wording;
    const audit = records.get('audits', source.subjectId);
    if (!audit) return [];
    const { fact, section } = fieldsFor('audits', source);
    const { label, column } = fieldsFor('findings', source);
    const findings = sortedBy(findingsOf(audit, records), refOf);

    return [
      heading(t('audits.one')),
      facts([
        ...(['kind', 'date', 'status', 'auditorId', 'scope', 'criteria'] as const).map((name) =>
          fact(audit, name),
        ),
        [t('audits.fields.clauses'), clausesInShort(audit.clauses, wording)],
        isFilled(audit.independenceNote) && fact(audit, 'independenceNote'),
      ]),
      heading(t('findings.many')),
      counts(
        findings,
        source,
        (['nonconformity', 'observation', 'opportunity'] as const).map((type): Count<Finding> => [
          `reports.audit.types.${type}`,
          (finding) => finding.type === type,
        ]),
      ),
      table(t('findings.many'), findings, [
        column('ref', 0),
        [label('type'), 0, (finding) => statusTag('findings.types', finding.type, wording)],
        column('grade', 'beneath'),
        column('text', 3),
        column('requirement', 'labelled'),
        [label('clauses'), 'labelled', (finding) => finding.clauses.join(', ')],
        [
          label('controlIds'),
          'labelled',
          (finding) => refsOf(records.getMany('controls', finding.controlIds)),
        ],
        [
          t('reports.audit.state'),
          2,
          (finding) => statusTag('findings.states', findingState(finding, records), wording),
        ],
        [t('actions.many'), 'beneath', (finding) => actionsInWords(actionsFrom(finding.id, records), source)],
      ]),
      findings.length > 0 && remark(t('reports.audit.legend', { date: wording.date(source.isms.today) })),
      ...section(audit, 'conclusion'),
    ];
  },
};
