import { Columns } from '@/components/ui/Columns';
import { DueDate } from '@/components/ui/DueDate';
import { Tag } from '@/components/ui/Tag';
import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { auditList } from '@/domain/audits/list';
import { auditStatus, findingsOf, isFindingOpen } from '@/domain/audits/state';
import { useIsms } from '@/hooks/useIsms';

import { AuditFindings } from './AuditFindings';
import { ClausesField } from './ClausesField';

const { Field, useValues } = formFor('audits');

const statusTones = { planned: 'neutral', overdue: 'danger', done: 'success' } as const;
const asAuditor = { role: 'auditor' };

function AuditStatus({ record }: RecordProps<'audits'>) {
  const { t } = useWording();
  const status = auditStatus(record, useIsms().today);
  return <Tag tone={statusTones[status]} label={t(`audits.statuses.${status}`)} />;
}

function AuditRow({ record }: RecordProps<'audits'>) {
  const { t, title } = useWording();
  const { records, today } = useIsms();
  const findings = findingsOf(record, records);
  const open = findings.filter((finding) => isFindingOpen(finding, records)).length;
  return (
    <RowText
      title={title('audits', record, records)}
      caption={[
        record.ref,
        t(`audits.kinds.${record.kind}`),
        findings.length > 0 && t('findings.count', { count: findings.length }),
      ]}
      personId={record.auditorId}
    >
      <AuditStatus record={record} />
      {open > 0 && <Tag tone="warning" label={t('findings.stillOpen', { count: open })} />}
      {record.date !== null && <DueDate day={record.date} today={today} settled={record.status === 'done'} />}
    </RowText>
  );
}

function AuditForm() {
  const { auditorId, independenceNote } = useValues('auditorId', 'independenceNote');
  const auditsOwnWork = useIsms().records.get('users', auditorId)?.role === 'officer';
  return (
    <>
      <Columns>
        <Field name="title" />
        <Field name="kind" />
      </Columns>
      <Columns>
        <Field name="date" />
        <Field name="auditorId" createWith={asAuditor} />
      </Columns>
      {(auditsOwnWork || independenceNote !== '') && <Field name="independenceNote" />}
      <Columns>
        <Field name="scope" />
        <Field name="criteria" />
      </Columns>
      <Columns>
        <ClausesField />
        <Field name="status" />
      </Columns>
      <AuditFindings />
      <Field name="conclusion" />
      <More>
        <Field name="ref" />
      </More>
    </>
  );
}

export const auditRegister: Register<'audits'> = {
  list: auditList,
  Row: AuditRow,
  rowHeight: 97,
  Form: AuditForm,
  Status: AuditStatus,
  siblings: ['audits', 'findings'],
};
