import { signatureFields } from '@/domain/organisation/signature';
import type { Description } from '@/domain/records/description';
import {
  date,
  group,
  instant,
  internal,
  line,
  link,
  links,
  number,
  preset,
  required,
  text,
} from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

import { assessmentFields } from './assessment';
import { residualScoreOf } from './rating';

const score = () => preset(number({ min: 1, max: 25, whole: true }), 25);

export const acceptanceFields = {
  riskId: required(link('risks')),
  assessmentId: internal(required(line())),
  justification: required(text()),
  acceptedBy: required(link('users')),
  acceptedAt: required(instant()),
  validUntil: required(date()),
  ...signatureFields,
  // The risk and the criteria as they were signed.
  residualScore: score(),
  threshold: score(),
  riskTitle: text(),
  assessment: group(assessmentFields),
  measureIds: links('measures'),
};

export type Acceptance = RecordOf<'acceptances'>;

export const acceptances: Description<'acceptances'> = {
  fields: acceptanceFields,
  titleField: 'riskTitle',
  parentField: 'riskId',
  lifetime: 'frozen',
  rules: ({ after }) => [
    after.residualScore !== residualScoreOf(after.assessment) && { field: 'residualScore', code: 'invalid' },
  ],
};
