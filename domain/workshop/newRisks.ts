import { groupBy, present, unique } from '@/domain/collections';
import { mayEdit } from '@/domain/permissions/grants';
import { adopt, type Offer, type StarterOffers } from '@/domain/starter/offers';
import { type Edit, edit } from '@/domain/writing/edit';

import { suggestionsFor } from './suggestions';

/** The ticked suggestions by their key, each with the id of its vulnerability. */
export type Ticks = ReadonlyMap<string, string | null>;

interface Use {
  offer: Offer<'threats' | 'vulnerabilities'>;
  assetId: string;
}

/** Adds each threat or vulnerability once, and links it to its assets where the user may. */
function catalogueEdits(uses: readonly Use[], { records, actor }: StarterOffers): Edit[] {
  return [...groupBy(uses, ({ offer }) => offer.id).values()].flatMap((same) => {
    const offer = same[0]?.offer;
    const stored = records.find(offer?.id);
    if (!offer || (stored && !mayEdit(actor, stored, records))) return [];
    const assetIds = unique([...offer.values.assetIds, ...same.map(({ assetId }) => assetId)]);
    return [...adopt(offer), edit(offer.kind, offer.id, { assetIds })];
  });
}

/** One risk for each tick, unless the asset has one for that threat by now. */
export function risksFrom(
  assetIds: readonly string[],
  ticks: Ticks,
  offers: StarterOffers,
  newId: () => string,
): Edit[] {
  const chosen = offers.records
    .getMany('assets', unique(assetIds))
    .flatMap((asset) => suggestionsFor(asset, offers))
    .filter(({ key, risk }) => ticks.has(key) && !risk)
    .map(({ key, asset, threat, vulnerabilities }) => ({
      asset,
      threat,
      vulnerability: vulnerabilities.find(({ id }) => id === ticks.get(key)),
    }));
  const uses = chosen.flatMap(({ asset, threat, vulnerability }) =>
    present([threat, vulnerability]).map((offer) => ({ offer, assetId: asset.id })),
  );

  return [
    ...catalogueEdits(uses, offers),
    ...chosen.map(({ asset, threat, vulnerability }) =>
      edit('risks', newId(), {
        assetId: asset.id,
        threatId: threat.id,
        vulnerabilityId: vulnerability?.id ?? null,
        ownerId: offers.ownerId ?? asset.ownerId,
      }),
    ),
  ];
}
