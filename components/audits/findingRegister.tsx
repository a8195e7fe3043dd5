import { RaisedActions } from '@/components/actions/ActionLines';
import { RaiseButton } from '@/components/actions/RaiseButton';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { RowText } from '@/components/workbench/list/Row';
import { RecordLine } from '@/components/workbench/RecordLine';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { raiseFromFinding } from '@/domain/actions/raise';
import { clausesInShort } from '@/domain/audits/clauses';
import { findingClass } from '@/domain/audits/finding';
import { findingList } from '@/domain/audits/list';
import { findingState } from '@/domain/audits/state';
import { useIsms } from '@/hooks/useIsms';

import { FindingFields } from './FindingFields';

const { Field } = formFor('findings');

const stateTones = { needsAction: 'danger', open: 'warning', closed: 'success', noted: 'neutral' } as const;

function FindingStatus({ record }: RecordProps<'findings'>) {
  const { t } = useWording();
  const state = findingState(record, useIsms().records);
  return <Tag tone={stateTones[state]} label={t(`findings.states.${state}`)} />;
}

function FindingRow({ record }: RecordProps<'findings'>) {
  const wording = useWording();
  const { t, title } = wording;
  const { records } = useIsms();
  const audit = records.get('audits', record.auditId);
  return (
    <RowText
      title={record.text}
      caption={[
        record.ref,
        clausesInShort(record.clauses, wording),
        audit && title('audits', audit, records),
      ]}
    >
      <Tag tone={record.type === 'nonconformity' ? 'danger' : 'info'} label={t(findingClass(record))} />
      <FindingStatus record={record} />
    </RowText>
  );
}

function FindingForm({ record }: Partial<RecordProps<'findings'>>) {
  const { t, date } = useWording();
  const audit = useIsms().records.get('audits', record?.auditId);
  return (
    <>
      {audit ? (
        <Card title={t('audits.one')} className="!gap-0 !pb-1">
          <RecordLine
            entry={{ kind: 'audits', record: audit }}
            note={audit.date ? date(audit.date) : undefined}
          />
        </Card>
      ) : (
        <Field name="auditId" />
      )}
      <FindingFields />
      <RaisedActions />
      <Field name="controlIds" />
      <More>
        {audit && <Field name="auditId" />}
        <Field name="ref" />
      </More>
    </>
  );
}

export const findingRegister: Register<'findings'> = {
  list: findingList,
  Row: FindingRow,
  rowHeight: 117,
  Form: FindingForm,
  Status: FindingStatus,
  FormActions: () => <RaiseButton kind="findings" raise={raiseFromFinding} />,
  siblings: ['audits', 'findings'],
};
