import type { Description } from '@/domain/records/description';
import {
  date,
  group,
  instant,
  line,
  link,
  links,
  managed,
  required,
  rows,
  text,
} from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

/** The inputs of clause 9.3. */
export const reviewInputs = {
  earlierDecisions: text(),
  contextChanges: text(),
  partyNeeds: text(),
  deviations: text(),
  measurements: text(),
  auditResults: text(),
  objectives: text(),
  feedback: text(),
  risks: text(),
  opportunities: text(),
};

export const reviewFields = {
  ref: line(),
  title: line(),
  date: required(date()),
  attendees: links('users'),
  inputs: group(reviewInputs),
  decisions: rows({ text: text(), actionId: managed(link('actions')) }),
  finalisedAt: managed(instant()),
  finalisedBy: managed(link('users')),
};

export type Review = RecordOf<'reviews'>;

export const reviews: Description<'reviews'> = {
  fields: reviewFields,
  numbering: { field: 'ref', prefix: 'MR' },
  titleField: 'title',
};
