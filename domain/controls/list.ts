import { present } from '@/domain/collections';
import { type ListSpec, optionsOf } from '@/domain/lists/list';
import { alphabetical, commonSorts } from '@/domain/lists/sorting';
import type { Isms } from '@/domain/records/Records';
import { answerOf } from '@/domain/wording/values';

import { type Control, controlFields, lacksInclusionReason, lacksMeasure } from './control';

export const controlFlags = (control: Control, { records }: Isms) =>
  present([
    lacksMeasure(control, records) && 'noMeasure',
    lacksInclusionReason(control) && 'noReason',
  ] as const);

export const controlList: ListSpec<'controls'> = {
  kind: 'controls',
  facets: {
    catalogue: { label: 'controls.fields.catalogue', values: 'text', of: (control) => control.catalogue },
    applicable: {
      label: 'controls.fields.applicable',
      values: { labels: 'answers', options: ['yes', 'no', 'undecided'] },
      of: (control) => answerOf(control.applicable),
    },
    status: {
      label: 'fields.status',
      values: optionsOf(controlFields.implStatus),
      of: (control) => (control.applicable ? control.implStatus : null),
    },
    flag: {
      label: 'list.flag',
      values: { labels: 'controls.flags', options: ['noMeasure', 'noReason'] },
      of: controlFlags,
      rare: true,
    },
    section: {
      label: 'controls.fields.section',
      values: 'text',
      of: (control) => control.section,
      rare: true,
    },
  },
  sorts: {
    catalogue: { label: 'controls.byCatalogue', key: (control) => alphabetical(control.catalogue) },
    ...commonSorts('controls'),
  },
};
