import { present } from '@/domain/collections';
import { frameworkFields } from '@/domain/frameworks/fields';
import { departure, departureFields } from '@/domain/frameworks/tkg/membership';
import type { Description } from '@/domain/records/description';
import { choice, date, internal, line, link, links, managed, preset, text } from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

import { assessmentFields } from './assessment';
import { riskRules, settleRisk } from './transitions';

export const riskStates = ['identified', 'assessed', 'inTreatment', 'accepted', 'closed'] as const;

export type RiskState = (typeof riskStates)[number];

export const riskFields = {
  ref: line(),
  title: line(),
  ...assessmentFields,
  measureIds: links('measures'),
  description: text(),
  existingControls: text(),
  assessedOn: date(),
  treatmentRequest: managed(text()),
  treatmentRequestedBy: managed(link('users')),
  /** A risk is closed for as long as it has one. */
  closedReason: text(),
  /** Read it through `stateOf`, which knows of signatures and deleted measures. */
  state: internal(preset(choice('risks.states', riskStates), 'identified')),
  /** Renewed whenever the assessment changes, so that changing it back revives no acceptance. */
  assessmentId: internal(line()),
  ...frameworkFields('risks'),
  ...departureFields,
};

export type Risk = RecordOf<'risks'>;

export const risks: Description<'risks'> = {
  fields: riskFields,
  numbering: { field: 'ref', prefix: 'R' },
  titleField: 'title',
  defaultTitle: (risk, records) =>
    present([records.get('threats', risk.threatId)?.title, records.get('assets', risk.assetId)?.name]).join(
      ' – ',
    ) || risk.ref,
  ownerField: 'ownerId',
  settle: (change, context) => ({ ...settleRisk(change, context), ...departure(change, context) }),
  rules: riskRules,
};
