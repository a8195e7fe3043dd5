import { type Asset, maxPrimaryLinks } from '@/domain/assets/asset';
import { templateValues } from '@/domain/assets/assetTemplate';
import { effectiveNeeds, primariesOf } from '@/domain/assets/protection';
import { present } from '@/domain/collections';
import { findIn } from '@/domain/lists/search';
import { inNumberOrder } from '@/domain/lists/sorting';
import { holdsAll, searchPatterns } from '@/domain/lists/words';
import { blankValues } from '@/domain/records/descriptions';
import { entryOf, type Values } from '@/domain/records/types';
import { adopt, type Offer, offerOf, type StarterOffers } from '@/domain/starter/offers';
import type { Edit } from '@/domain/writing/edit';

/** Keeps a round short enough for one sitting, and its address short enough for any server. */
export const mostAssets = 30;

/** A heading, an asset, or a template in the shape of the asset that it would become. */
export type AssetLine = { id: 'existing' | 'templates' } | (Values<'assets'> & Pick<Asset, 'id'>);

/** A template, and for a starter one the asset that it would become. */
type TemplateChoice = Offer<'assetTemplates'> & { asset?: StarterOffers['assets'][string] };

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
    .filter(({ values }) => holdsAll(patterns, `${values.name} ${values.type}`))
    .map(({ id, values }) => ({ ...blankValues('assets'), ...templateValues(values), id }));
  const under = (id: 'existing' | 'templates', lines: readonly AssetLine[]) =>
    lines.length > 0 ? [{ id }, ...lines] : [];
  return [...under('existing', findIn('assets', query, records)), ...under('templates', templates)];
}

/** The ticked templates as assets. A secondary stands under its usual primaries, or else under the ticked ones. */
function plannedAssets(
  tickedIds: readonly string[],
  offers: StarterOffers,
  idFor: (templateId: string) => string,
) {
  const { records, actor } = offers;
  const planned = unusedTemplates(offers)
    .filter(({ id }) => tickedIds.includes(id))
    .map(({ id, values, asset }) => ({
      templateId: id,
      id: asset?.id ?? idFor(id),
      supports: asset?.item.supports ?? [],
      values: { ...(asset?.values ?? blankValues('assets')), ...templateValues(values), ownerId: actor.id },
    }));
  const isStoredPrimary = (id: string) => records.get('assets', id)?.kind === 'primary';
  const ticked = [
    ...tickedIds.filter(isStoredPrimary),
    ...planned.filter(({ values }) => values.kind === 'primary').map(({ id }) => id),
  ];

  return planned.map(({ supports, values, ...ids }) => {
    const usual = present(supports.map((key) => offers.assets[key]?.id)).filter(
      (id) => ticked.includes(id) || isStoredPrimary(id),
    );
    const primaryIds = (usual.length > 0 ? usual : ticked).slice(0, maxPrimaryLinks);
    return { ...ids, values: values.kind === 'secondary' ? { ...values, primaryIds } : values };
  });
}

/** What `assetsFrom` would make of each ticked template, by the template's id. */
export function previewAssets(tickedIds: readonly string[], offers: StarterOffers) {
  const planned = plannedAssets(tickedIds, offers, (templateId) => templateId);
  const stamp = { updatedAt: '', updatedBy: offers.actor.id, deleted: false };
  const records = offers.records.with(
    planned.map(({ id, values }) => entryOf('assets', { ...values, ...stamp, id })),
  );
  return new Map(
    planned.map(({ templateId, values }) => [
      templateId,
      { needs: effectiveNeeds(values, records), primaries: primariesOf(values, records) },
    ]),
  );
}

export const assetsFrom = (
  tickedIds: readonly string[],
  offers: StarterOffers,
  newId: () => string,
): Edit[] =>
  plannedAssets(tickedIds, offers, () => newId()).flatMap(({ id, values }) =>
    adopt({ kind: 'assets', id, exists: false, values }),
  );
