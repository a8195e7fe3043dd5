import type { Asset } from '@/domain/assets/asset';
import { templateValues } from '@/domain/assets/assetTemplate';
import { search, searchPatterns } from '@/domain/lists/search';
import { inNumberOrder } from '@/domain/lists/sorting';
import { blankValues } from '@/domain/records/descriptions';
import type { Values } from '@/domain/records/types';
import { adopt, type Offer, offerOf, type StarterOffers } from '@/domain/starter/offers';
import type { Edit } from '@/domain/writing/edit';

/** Keeps a round short enough for one sitting, and its address short enough for any server. */
export const mostAssets = 30;

/** A heading, an asset, or a template in the shape of the asset that it would become. */
export type AssetLine = { id: 'existing' | 'templates' } | (Values<'assets'> & Pick<Asset, 'id'>);

/** A template, and for a starter one the asset that it would become. */
type TemplateChoice = Offer<'assetTemplates'> & { asset?: Offer<'assets'> };

/** The user's own templates and then the typical ones, without those that have become an asset already. */
function unusedTemplates({ assetTemplates, assets, records }: StarterOffers): TemplateChoice[] {
  const typical = Object.entries(assetTemplates).map(([key, template]) => ({
    ...template,
    asset: assets[key],
  }));
  const typicalIds = new Set(typical.map(({ id }) => id));
  const own = inNumberOrder('assetTemplates', records)
    .filter(({ id }) => !typicalIds.has(id))
    .map((template): TemplateChoice => offerOf('assetTemplates', template));
  return [...own, ...typical].filter(
    ({ values, asset }) => !asset?.exists && records.where('assets', 'name', values.name).length === 0,
  );
}

export function assetLines(query: string, offers: StarterOffers): AssetLine[] {
  const { records } = offers;
  const patterns = searchPatterns(query);
  const templates = unusedTemplates(offers)
    .filter(({ values }) => patterns.every((pattern) => pattern.test(`${values.name} ${values.type}`)))
    .map(({ id, values }) => ({ ...blankValues('assets'), ...templateValues(values), id }));
  const under = (id: 'existing' | 'templates', lines: readonly AssetLine[]) =>
    lines.length > 0 ? [{ id }, ...lines] : [];
  return [
    ...under('existing', search('assets', inNumberOrder('assets', records), query, records)),
    ...under('templates', templates),
  ];
}

export const assetsFrom = (
  templateIds: readonly string[],
  offers: StarterOffers,
  newId: () => string,
): Edit[] =>
  unusedTemplates(offers)
    .filter(({ id }) => templateIds.includes(id))
    .flatMap(({ values, asset }) =>
      adopt({
        kind: 'assets',
        id: asset?.id ?? newId(),
        exists: false,
        values: {
          ...(asset?.values ?? blankValues('assets')),
          ...templateValues(values),
          ownerId: offers.ownerId,
        },
      }),
    );
