import { Columns } from '@/components/ui/Columns';
import { DueDate } from '@/components/ui/DueDate';
import { Tag } from '@/components/ui/Tag';
import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { actionFlags, actionList } from '@/domain/actions/list';
import { actionStatus, isIneffective, nextDateOf } from '@/domain/actions/state';
import { useIsms } from '@/hooks/useIsms';

import { ActionSource } from './ActionSource';
import { EffectivenessCheck } from './EffectivenessCheck';
import { FollowUpButton, FollowUps } from './FollowUps';

const { Field, useValues } = formFor('actions');

const statusTones = {
  open: 'neutral',
  overdue: 'danger',
  done: 'info',
  verified: 'success',
  ineffective: 'warning',
} as const;

function ActionStatus({ record }: RecordProps<'actions'>) {
  const { t } = useWording();
  const { today } = useIsms();
  const status = isIneffective(record) ? 'ineffective' : actionStatus(record, today);
  return <Tag tone={statusTones[status]} label={t(`actions.statuses.${status}`)} />;
}

function ActionRow({ record }: RecordProps<'actions'>) {
  const { t } = useWording();
  const isms = useIsms();
  const nextDate = nextDateOf(record);
  return (
    <RowText
      title={record.text}
      caption={[record.ref, t(`actions.kinds.${record.kind}`), t(`actions.sources.${record.source}`)]}
      personId={record.responsibleId}
    >
      <ActionStatus record={record} />
      {actionFlags(record, isms).map((flag) => (
        <Tag key={flag} tone="danger" label={t(`actions.flags.${flag}`)} />
      ))}
      {nextDate !== null && <DueDate day={nextDate} today={isms.today} />}
    </RowText>
  );
}

function ActionForm({ record }: Partial<RecordProps<'actions'>>) {
  const { kind, status, correction } = useValues('kind', 'status', 'correction');
  return (
    <>
      <Field name="text" />
      <ActionSource />
      <Columns>
        <Field name="responsibleId" />
        <Field name="due" />
      </Columns>
      <Columns minWidth={300}>
        <Field name="kind" />
        <Field name="status" />
      </Columns>
      {status !== 'open' && <Field name="completedOn" />}
      <Columns>
        <Field name="rootCause" />
        {(kind === 'corrective' || correction !== '') && <Field name="correction" />}
      </Columns>
      <EffectivenessCheck />
      <FollowUps />
      <More>
        <Field
          name="followsActionId"
          offers={(entry) =>
            entry.kind === 'actions' && entry.record !== record && isIneffective(entry.record)
          }
        />
        <Columns>
          <Field name="raisedOn" />
          <Field name="ref" />
        </Columns>
      </More>
    </>
  );
}

export const actionRegister: Register<'actions'> = {
  list: actionList,
  Row: ActionRow,
  rowHeight: 97,
  Form: ActionForm,
  Status: ActionStatus,
  FormActions: FollowUpButton,
};
