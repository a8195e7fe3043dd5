import { type Day, daysLater } from '@/domain/calendar';
import { derived } from '@/domain/collections';
import { type ListSpec, optionsOf, selection } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';
import { isPastDue } from '@/domain/measures/due';
import type { Isms } from '@/domain/records/Records';

import { type Document, documentFields } from './document';

const reviewStates = ['overdue', 'soon', 'later'] as const;

const endOfSoon = derived(({ today }: Isms) => daysLater(today, 30));

export const isPastReview = (document: Document, today: Day): boolean =>
  isPastDue(document.reviewDate, today);

function reviewState(document: Document, isms: Isms): (typeof reviewStates)[number] | null {
  if (!document.reviewDate) return null;
  if (isPastReview(document, isms.today)) return 'overdue';
  return document.reviewDate <= endOfSoon(isms) ? 'soon' : 'later';
}

const { title, ...otherSorts } = commonSorts('documents');

export const documentList: ListSpec<'documents'> = {
  kind: 'documents',
  facets: {
    kind: { label: 'fields.kind', values: optionsOf(documentFields.kind), of: (document) => document.kind },
    review: {
      label: 'documents.review',
      values: { labels: 'documents.reviewStates', options: reviewStates },
      of: reviewState,
    },
    owner: { label: 'list.owner', values: 'users', of: (document) => document.ownerId },
    classification: {
      label: 'documents.fields.classification',
      values: optionsOf(documentFields.classification),
      of: (document) => document.classification,
      rare: true,
    },
  },
  sorts: {
    title,
    review: { label: 'documents.fields.reviewDate', key: (document) => document.reviewDate },
    ...otherSorts,
  },
};

export const documentsPastReview = selection(documentList, { review: 'overdue' });
