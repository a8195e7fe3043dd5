import { present, unique } from '@/domain/collections';
import type { ListSpec } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';

const catalogueList = <K extends 'threats' | 'vulnerabilities'>(kind: K): ListSpec<K> => ({
  kind,
  facets: {
    linked: {
      label: 'threats.linked',
      values: { labels: 'answers', options: ['yes', 'no'] },
      of: ({ assetIds }, { records }) => (assetIds.some((id) => records.get('assets', id)) ? 'yes' : 'no'),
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
