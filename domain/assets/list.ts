import { frameworkFacets } from '@/domain/frameworks/facets';
import { type ListSpec, optionsOf } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';

import { assetFields } from './asset';
import { placeOf } from './order';
import { highestNeed, isOrphaned } from './protection';

const kindFacet = {
  label: 'fields.kind',
  values: optionsOf(assetFields.kind),
  of: ({ kind }: { kind: string }) => kind,
} as const;

export const assetList: ListSpec<'assets'> = {
  kind: 'assets',
  facets: {
    kind: kindFacet,
    type: { label: 'fields.type', values: 'text', of: (asset) => asset.type },
    owner: { label: 'list.owner', values: 'users', of: (asset) => asset.ownerId },
    need: {
      label: 'assets.need',
      values: { labels: 'assets.needs', options: ['4', '3', '2', '1'] },
      of: (asset, { records }) => String(highestNeed(asset, records)),
      rare: true,
    },
    flag: {
      label: 'list.flag',
      values: { labels: 'assets.flags', options: ['orphaned'] },
      of: (asset, { records }) => (isOrphaned(asset, records) ? 'orphaned' : null),
      rare: true,
    },
    ...frameworkFacets('assets'),
  },
  sorts: {
    own: { label: 'assets.sorts.own', key: (asset, { records }) => placeOf(asset, records) },
    need: {
      label: 'assets.sorts.need',
      key: (asset, { records }) => highestNeed(asset, records),
      descending: true,
    },
    ...commonSorts('assets'),
  },
};

const { title, changed } = commonSorts('assetTemplates');

export const assetTemplateList: ListSpec<'assetTemplates'> = {
  kind: 'assetTemplates',
  facets: { kind: kindFacet },
  sorts: { title, changed },
};
