import { Columns } from '@/components/ui/Columns';
import { DueDate } from '@/components/ui/DueDate';
import { Tag } from '@/components/ui/Tag';
import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { Backlinks } from '@/components/workbench/links/Backlinks';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { compareNaturally } from '@/domain/lists/sorting';
import { measureList } from '@/domain/measures/list';
import { measureStatus } from '@/domain/measures/measure';
import { refOf } from '@/domain/records/titles';
import { useIsms } from '@/hooks/useIsms';

const { Field, useValues } = formFor('measures');

const statusTones = { planned: 'neutral', inProgress: 'info', done: 'success', overdue: 'danger' } as const;

function MeasureStatus({ record }: RecordProps<'measures'>) {
  const { t } = useWording();
  const status = measureStatus(record, useIsms().today);
  return <Tag tone={statusTones[status]} label={t(`measures.statuses.${status}`)} />;
}

function MeasureRow({ record }: RecordProps<'measures'>) {
  const { t } = useWording();
  const { records, today } = useIsms();
  const controls = records.getMany('controls', record.controlIds).map(refOf).sort(compareNaturally);
  const rhythm = record.recurrence && t(`measures.recurrences.${record.recurrence}`);
  return (
    <RowText
      title={record.title}
      caption={[record.ref, rhythm, controls.join(', ')]}
      personId={record.responsibleId}
    >
      <MeasureStatus record={record} />
      {record.due !== null && <DueDate day={record.due} today={today} settled={record.status === 'done'} />}
    </RowText>
  );
}

function MeasureForm({ record }: Partial<RecordProps<'measures'>>) {
  const { t } = useWording();
  const recurrence = <Field name="recurrence" note={t('measures.recurrenceNote')} />;
  const { status } = useValues('status');
  return (
    <>
      <Field name="title" />
      <Columns>
        <Field name="responsibleId" />
        <Field name="due" />
      </Columns>
      <Columns>
        <Field name="status" />
        {status === 'done' && <Field name="completedOn" />}
      </Columns>
      {record?.recurrence ? recurrence : null}
      <Backlinks kind="risks" field="measureIds" />
      <Field name="controlIds" />
      <Field name="description" />
      <More>
        {!record?.recurrence && recurrence}
        <Field name="ref" />
      </More>
    </>
  );
}

export const measureRegister: Register<'measures'> = {
  list: measureList,
  Row: MeasureRow,
  rowHeight: 97,
  Form: MeasureForm,
  Status: MeasureStatus,
};
