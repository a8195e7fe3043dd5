import { View } from 'react-native';

import { RaisedActions } from '@/components/actions/ActionLines';
import { RaiseButton } from '@/components/actions/RaiseButton';
import { Columns } from '@/components/ui/Columns';
import { Tag } from '@/components/ui/Tag';
import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { raiseFromIncident } from '@/domain/actions/raise';
import { outstandingOf } from '@/domain/incidents/deadlines';
import { incidentTime } from '@/domain/incidents/incident';
import { incidentList } from '@/domain/incidents/list';

import { Countdown } from './Countdown';
import { Reporting } from './Reporting';

const { Field } = formFor('incidents');

function IncidentStatus({ record }: RecordProps<'incidents'>) {
  const { t } = useWording();
  const { status } = record;
  const [next] = outstandingOf(record);
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <Tag tone={status === 'open' ? 'info' : 'success'} label={t(`incidents.statuses.${status}`)} />
      {next && <Countdown deadline={next} />}
    </View>
  );
}

function IncidentRow({ record }: RecordProps<'incidents'>) {
  const { instant } = useWording();
  return (
    <RowText
      title={record.title}
      caption={[record.ref, instant(incidentTime(record))]}
      personId={record.ownerId}
    >
      <IncidentStatus record={record} />
    </RowText>
  );
}

function IncidentForm() {
  return (
    <>
      <Field name="title" />
      <Columns minWidth={300}>
        <Field name="occurredAt" />
        <Field name="awareAt" />
      </Columns>
      <Columns>
        <Field name="description" />
        <Field name="effect" />
      </Columns>
      <Columns>
        <Field name="ownerId" />
        <Field name="status" />
      </Columns>
      <Field name="personalData" />
      <Reporting />
      <Field name="assetIds" />
      <Field name="riskIds" />
      <Field name="lessons" />
      <RaisedActions />
      <More>
        <Field name="ref" />
      </More>
    </>
  );
}

export const incidentRegister: Register<'incidents'> = {
  list: incidentList,
  Row: IncidentRow,
  rowHeight: 97,
  Form: IncidentForm,
  Status: IncidentStatus,
  FormActions: () => <RaiseButton kind="incidents" raise={raiseFromIncident} />,
};
