import { present } from '@/domain/collections';
import type { Description } from '@/domain/records/description';
import { choice, date, link, links, required, text } from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

export const checkStatuses = ['yes', 'partly', 'no', 'dispensable'] as const;

export type CheckStatus = (typeof checkStatuses)[number];

export const requirementCheckFields = {
  assetId: required(link('assets')),
  controlId: required(link('controls')),
  status: choice('requirementChecks.statuses', checkStatuses),
  note: text(),
  checkedOn: date(),
  measureIds: links('measures'),
};

export type RequirementCheck = RecordOf<'requirementChecks'>;

export const checkIdOf = (pair: { assetId: string | null; controlId: string | null }): string =>
  `${pair.assetId}:${pair.controlId}`;

/** How far one asset meets one requirement. */
export const requirementChecks: Description<'requirementChecks'> = {
  fields: requirementCheckFields,
  idOf: checkIdOf,
  parentField: 'assetId',
  defaultTitle({ assetId, controlId }, records) {
    const control = records.get('controls', controlId);
    const requirement = present([control?.ref, control?.title]).join(' ');
    return present([requirement, records.get('assets', assetId)?.name]).join(' – ');
  },
  settle({ before, after }, { today }) {
    const isAnswered = after.status !== (before?.status ?? null);
    const isDatedByHand = after.checkedOn !== (before?.checkedOn ?? null);
    return isAnswered && !isDatedByHand ? { checkedOn: after.status && today } : {};
  },
};
