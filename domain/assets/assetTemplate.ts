import { dequal } from 'dequal/lite';

import { keysOf, pick } from '@/domain/collections';
import type { Description } from '@/domain/records/description';
import type { Records } from '@/domain/records/Records';
import type { RecordOf, Values } from '@/domain/records/types';
import { type Edit, edit, type WriteContext } from '@/domain/writing/edit';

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

const templateFrom = (asset: Asset, records: Records): Values<'assetTemplates'> => ({
  ...templateValues(asset),
  ...effectiveNeeds(asset, records),
});

/** Adds nothing if the very same template exists. */
export function saveAsTemplate(assetId: string, { records, newId }: WriteContext): Edit[] {
  const asset = records.get('assets', assetId);
  if (!asset) return [];
  const values = templateFrom(asset, records);
  const exists = records
    .where('assetTemplates', 'name', values.name)
    .some((template) => dequal(templateValues(template), values));
  return exists ? [] : [edit('assetTemplates', newId(), values)];
}
