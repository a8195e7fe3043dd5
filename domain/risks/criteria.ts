import { type Day, monthsLater } from '@/domain/calendar';
import { derived } from '@/domain/collections';
import { frameworkFields } from '@/domain/frameworks/fields';
import type { Description } from '@/domain/records/description';
import { blanksOf, group, line, number, preset, text } from '@/domain/records/fields';
import type { Isms, Records } from '@/domain/records/Records';
import type { Values } from '@/domain/records/types';

/** A step without a label of its own shows the built-in one, in the reader's language. */
const step = () => group({ label: line(), definition: text() });
const scale = () => group({ step1: step(), step2: step(), step3: step(), step4: step(), step5: step() });

export const maxReviewMonths = 60;

export const criteriaFields = {
  acceptThreshold: preset(number({ min: 1, max: 25, whole: true }), 6),
  reviewMonths: preset(number({ min: 1, max: maxReviewMonths, whole: true }), 12),
  likelihood: scale(),
  impact: scale(),
  ...frameworkFields('criteria'),
};

export type Criteria = Values<'criteria'>;

export const criteria: Description<'criteria'> = { fields: criteriaFields, lifetime: 'single' };

const defaultCriteria = blanksOf(criteriaFields);

export const criteriaOf = (records: Records): Criteria =>
  records.get('criteria', 'criteria') ?? defaultCriteria;

/** The first day that still lies within the review interval. */
export const currentSince = derived(({ records, today }: Isms) =>
  monthsLater(today, -criteriaOf(records).reviewMonths),
);

export const isCurrent = (day: Day | null, isms: Isms): boolean => day !== null && day >= currentSince(isms);
