import { present } from '@/domain/collections';
import { type ListSpec, optionsOf } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';
import { answerOf } from '@/domain/wording/values';

import { deadlinesOf, outstandingOf, wasSentLate } from './deadlines';
import { incidentFields, incidentTime } from './incident';

export const incidentList: ListSpec<'incidents'> = {
  kind: 'incidents',
  facets: {
    status: {
      label: 'fields.status',
      values: optionsOf(incidentFields.status),
      of: (incident) => incident.status,
    },
    reports: {
      label: 'incidents.fields.reports',
      values: { labels: 'incidents.flags', options: ['outstanding', 'sentLate'] },
      of: (incident) =>
        present([
          outstandingOf(incident).length > 0 && 'outstanding',
          deadlinesOf(incident).some(wasSentLate) && 'sentLate',
        ]),
    },
    owner: { label: 'fields.ownerId', values: 'users', of: (incident) => incident.ownerId, rare: true },
    regime: {
      label: 'incidents.fields.regimes',
      values: optionsOf(incidentFields.regimes),
      of: (incident) => incident.regimes,
      rare: true,
    },
    personalData: {
      label: 'incidents.fields.personalData',
      values: { labels: 'answers', options: ['yes', 'no', 'undecided'] },
      of: (incident) => answerOf(incident.personalData),
      rare: true,
    },
  },
  sorts: {
    date: {
      label: 'list.sorts.newest',
      key: (incident) => Date.parse(incidentTime(incident)),
      descending: true,
    },
    ...commonSorts('incidents'),
  },
};
