import { dequal } from 'dequal/lite';

import { keysOf } from '@/domain/collections';
import { roles } from '@/domain/permissions/actor';
import type { Description } from '@/domain/records/description';
import {
  choice,
  date,
  group,
  instant,
  internal,
  line,
  link,
  links,
  managed,
  number,
  required,
  rows,
  text,
} from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import type { RecordOf } from '@/domain/records/types';
import { isEmpty, isFilled, sameAt } from '@/domain/records/values';

import { currentFacts } from './facts';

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

export type ReviewInput = keyof typeof reviewInputs;

export const reviewInputNames = keysOf(reviewInputs);

export const reviewFields = {
  ref: line(),
  title: line(),
  date: required(date()),
  attendees: links('users'),
  inputs: group(reviewInputs),
  decisions: rows({ text: text(), actionId: managed(link('actions')) }),
  finalisedAt: managed(instant()),
  finalisedBy: managed(link('users')),
  finalisedRole: managed(choice('users.roles', roles)),
  /** As they stood on finalising. Read them through `factsOf`. */
  facts: internal(
    group({ since: date(), figures: rows({ name: line(), current: number(), previous: number() }) }),
  ),
};

export type Review = RecordOf<'reviews'>;

export type Decision = Review['decisions'][number];

/** An imported decision holds only its text, so its action is the review's one that says the same. */
export const actionOf = ({ text: words, actionId }: Decision, reviewId: string, records: Records) =>
  records.get('actions', actionId) ??
  records.where('actions', 'sourceId', reviewId).find((action) => action.text === words);

export const isFinalised = (review: Review): boolean => review.finalisedAt !== null;

export const missingInputs = ({ inputs }: Pick<Review, 'inputs'>): ReviewInput[] =>
  reviewInputNames.filter((name) => isEmpty(inputs[name]));

export const hasDecision = ({ decisions }: Pick<Review, 'decisions'>): boolean =>
  decisions.some((decision) => isFilled(decision.text));

export const managementAttended = ({ attendees }: Review, records: Records): boolean =>
  records.getMany('users', attendees).some(({ role }) => role === 'management');

const decided = (review: Review) => review.decisions.map((decision) => decision.text);

/** A decision may still raise its action afterwards, since that alters nothing that was said. */
const keepsMinutes = (before: Review, after: Review) =>
  ['deleted', ...keysOf(reviewFields)].every((name) =>
    name === 'decisions' ? dequal(decided(before), decided(after)) : sameAt(before, after, name),
  );

export const reviews: Description<'reviews'> = {
  fields: reviewFields,
  numbering: { field: 'ref', prefix: 'MR' },
  titleField: 'title',
  isFinal: isFinalised,
  settle: ({ before, after }, context) =>
    isFinalised(after) && !before?.finalisedAt
      ? {
          finalisedBy: context.actor.id,
          finalisedRole: context.actor.role,
          facts: currentFacts(after, context),
        }
      : {},
  rules: ({ before, after }) => [
    before !== undefined && isFinalised(before) && !keepsMinutes(before, after) && { code: 'frozen' },
  ],
};
