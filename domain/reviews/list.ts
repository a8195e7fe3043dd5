import type { ListSpec } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';

import { isFinalised, type Review } from './review';

export const reviewStatus = (review: Review) => (isFinalised(review) ? 'finalised' : 'open');

export const reviewList: ListSpec<'reviews'> = {
  kind: 'reviews',
  facets: {
    status: {
      label: 'fields.status',
      values: { labels: 'reviews.statuses', options: ['open', 'finalised'] },
      of: reviewStatus,
    },
    attendee: { label: 'reviews.fields.attendees', values: 'users', of: (review) => review.attendees },
  },
  sorts: {
    date: { label: 'list.sorts.newest', key: (review) => review.date, descending: true },
    ...commonSorts('reviews'),
  },
};
