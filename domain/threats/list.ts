import { present, unique } from '@/domain/collections';
import type { ListSpec } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';
import type { Isms } from '@/domain/records/Records';

import type { Threat } from './threat';

export const isLinkedToAsset = ({ assetIds }: Pick<Threat, 'assetIds'>, { records }: Isms): boolean =>
  assetIds.some((id) => records.get('assets', id));

const catalogueList = <K extends 'threats' | 'vulnerabilities'>(kind: K): ListSpec<K> => ({
  kind,
  facets: {
    linked: {
      label: 'threats.linked',
      values: { labels: 'answers', options: ['yes', 'no'] },
      of: (record, isms) => (isLinkedToAsset(record, isms) ? 'yes' : 'no'),
    },
    type: {
      label: 'threats.assetType',
      values: 'text',
      of: ({ assetIds }, { records }) =>
        unique(present(records.getMany('assets', assetIds).map(({ type }) => type))),
    },
  },
  sorts: commonSorts(kind),
});

export const threatList = catalogueList('threats');
export const vulnerabilityList = catalogueList('vulnerabilities');
