import { Columns } from '@/components/ui/Columns';
import { NumberField } from '@/components/ui/NumberField';
import { formFor, useField } from '@/components/workbench/form/Field';
import { RecordSheet } from '@/components/workbench/form/RecordSheet';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { targetInWords } from '@/domain/objectives/inWords';
import type { Measurement } from '@/domain/objectives/measurement';
import type { Objective } from '@/domain/objectives/objective';
import { useIsms } from '@/hooks/useIsms';

const { Field, useValues } = formFor('measurements');

function ValueField() {
  return <NumberField {...useField('value')} {...useValues('value')} autoFocus />;
}

interface Props {
  objective: Objective;
  /** Absent for a new one. */
  measurement: Measurement | undefined;
  onClose: () => void;
}

export function MeasurementSheet({ objective, measurement, onClose }: Props) {
  const wording = useWording();
  const { today } = useIsms();
  return (
    <RecordSheet
      kind="measurements"
      record={measurement}
      parentId={objective.id}
      preset={{ objectiveId: objective.id, date: today }}
      title={wording.t(measurement ? 'measurements.one' : 'measurements.log')}
      subtitle={present([objective.metric || objective.text, targetInWords(objective, wording)]).join(' · ')}
      onClose={onClose}
    >
      <Columns>
        <ValueField />
        <Field name="date" />
      </Columns>
      <Field name="note" />
    </RecordSheet>
  );
}
