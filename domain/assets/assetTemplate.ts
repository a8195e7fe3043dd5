import { keysOf, pick } from '@/domain/collections';
import type { Description } from '@/domain/records/description';
import type { Records } from '@/domain/records/Records';
import type { RecordOf, Values } from '@/domain/records/types';

import { type Asset, assetFields } from './asset';
import { effectiveNeeds } from './protection';

export const assetTemplateFields = pick(assetFields, ['name', 'kind', 'type', 'c', 'i', 'a', 'fields']);

export type AssetTemplate = RecordOf<'assetTemplates'>;

export const assetTemplates: Description<'assetTemplates'> = {
  fields: assetTemplateFields,
  titleField: 'name',
};

/** What an asset and a template share: no id, owner or links. */
export const templateValues = (source: Values<'assetTemplates'>): Values<'assetTemplates'> =>
  pick(source, keysOf(assetTemplateFields));

export const templateFrom = (asset: Asset, records: Records): Values<'assetTemplates'> => ({
  ...templateValues(asset),
  ...effectiveNeeds(asset, records),
});
