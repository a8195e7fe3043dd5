import { View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { DueDate } from '@/components/ui/DueDate';
import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { standingInWords } from '@/domain/objectives/inWords';
import { objectiveList } from '@/domain/objectives/list';
import { progressOf } from '@/domain/objectives/progress';
import { useIsms } from '@/hooks/useIsms';

import { Measurements } from './Measurements';
import { ObjectiveBar, ObjectiveStatus } from './ObjectiveProgress';

const { Field } = formFor('objectives');

function ObjectiveRow({ record }: RecordProps<'objectives'>) {
  const wording = useWording();
  const { records, today } = useIsms();
  const isMet = progressOf(record, records).state === 'met';
  return (
    <RowText
      title={record.text}
      caption={[record.ref, standingInWords(record, records, wording)]}
      personId={record.ownerId}
    >
      <View aria-hidden className="mb-0.5 w-full">
        <ObjectiveBar record={record} />
      </View>
      <ObjectiveStatus record={record} />
      {record.due !== null && <DueDate day={record.due} today={today} settled={isMet} />}
    </RowText>
  );
}

function ObjectiveForm({ record }: Partial<RecordProps<'objectives'>>) {
  return (
    <>
      <Columns>
        <Field name="text" />
        <Field name="metric" />
      </Columns>
      <Columns>
        <Field name="direction" />
        <Columns minWidth={110}>
          <Field name="target" />
          <Field name="unit" />
        </Columns>
      </Columns>
      <Columns>
        <Field name="ownerId" />
        <Columns minWidth={155}>
          <Field name="baseline" />
          <Field name="due" />
        </Columns>
      </Columns>
      {record && <Measurements record={record} />}
      <Field name="plan" />
      <More>
        <Field name="ref" />
      </More>
    </>
  );
}

export const objectiveRegister: Register<'objectives'> = {
  list: objectiveList,
  Row: ObjectiveRow,
  rowHeight: 113,
  Form: ObjectiveForm,
  Status: ObjectiveStatus,
};
