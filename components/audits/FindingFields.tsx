import { Columns } from '@/components/ui/Columns';
import { formFor } from '@/components/workbench/form/Field';

import { ClausesField } from './ClausesField';

const { Field, useValues } = formFor('findings');

export function FindingFields() {
  const { type } = useValues('type');
  return (
    <>
      <Field name="text" />
      <Field name="type" />
      <Columns minWidth={300}>
        {type === 'nonconformity' && <Field name="grade" />}
        <ClausesField />
      </Columns>
      <Field name="requirement" />
    </>
  );
}
