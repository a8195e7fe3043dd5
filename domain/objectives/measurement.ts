import type { Description } from '@/domain/records/description';
import { date, line, link, number, required } from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

export const measurementFields = {
  objectiveId: required(link('objectives')),
  date: required(date()),
  value: required(number()),
  note: line(),
};

export type Measurement = RecordOf<'measurements'>;

export const measurements: Description<'measurements'> = {
  fields: measurementFields,
  defaultTitle: ({ objectiveId }, records) => records.get('objectives', objectiveId)?.text ?? '',
  parentField: 'objectiveId',
  // Otherwise the owner of one objective could move a value onto another's.
  rules: ({ before, after }) => [
    before !== undefined &&
      before.objectiveId !== after.objectiveId && { field: 'objectiveId', code: 'invalid' },
  ],
};
