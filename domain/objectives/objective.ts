import type { Description } from '@/domain/records/description';
import { choice, date, line, link, number, preset, required, text } from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

export const objectiveFields = {
  ref: line(),
  text: required(line()),
  metric: line(),
  direction: preset(choice('objectives.directions', ['atLeast', 'atMost']), 'atLeast'),
  target: number(),
  unit: line(),
  baseline: number(),
  due: date(),
  ownerId: link('users'),
  plan: text(),
};

export type Objective = RecordOf<'objectives'>;

export const objectives: Description<'objectives'> = {
  fields: objectiveFields,
  numbering: { field: 'ref', prefix: 'O' },
  titleField: 'text',
  ownerField: 'ownerId',
};
