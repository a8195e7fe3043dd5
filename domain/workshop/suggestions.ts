import type { Asset } from '@/domain/assets/asset';
import { type UsualType, usualTypeOf } from '@/domain/assets/usualTypes';
import { present } from '@/domain/collections';
import { sortedBy } from '@/domain/lists/sorting';
import type { Records } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import type { Risk } from '@/domain/risks/risk';
import { type Offer, offerOf, type StarterOffers } from '@/domain/starter/offers';

/** A threat to an asset, which one tick turns into a risk. */
export interface Suggestion {
  key: string;
  asset: Asset;
  threat: Offer<'threats'>;
  vulnerabilities: Offer<'vulnerabilities'>[];
  /** The vulnerability that is known to go with the threat, if any is. */
  likeliestId: string | null;
  /** The risk that covers it already. */
  risk: Risk | undefined;
}

export const distinct = <Item extends { id: string }>(items: readonly Item[]): Item[] => [
  ...new Map(items.map((item) => [item.id, item])).values(),
];

export const risksOn = ({ id }: Asset, records: Records): Risk[] => [
  ...records.where('risks', 'assetId', id),
  ...records.where('risks', 'furtherAssetIds', id),
];

/** The starter vulnerabilities that let a threat in, on an asset of this type or, without one, of any. */
export function waysIn(threatId: string | null, type: UsualType | undefined, offers: StarterOffers) {
  const keys = Object.values(offers.threats).find(({ id }) => id === threatId)?.item.vulnerabilities ?? [];
  return present(keys.map((key) => offers.vulnerabilities[key])).filter(
    ({ item }) => !type || item.types.includes(type),
  );
}

/** The threats that are linked to the asset, then those that fit its type. An unknown type is offered them all. */
export function suggestionsFor(asset: Asset, offers: StarterOffers): Suggestion[] {
  const { records } = offers;
  const linked = <K extends 'threats' | 'vulnerabilities'>(kind: K) =>
    sortedBy(records.where(kind, 'assetIds', asset.id), refOf).map((record) => offerOf(kind, record));
  const type = usualTypeOf(asset);
  const fitting = type
    ? present(offers.threatsByType[type].map((key) => offers.threats[key]))
    : Object.values(offers.threats);
  const known = linked('vulnerabilities');
  const risks = new Map(risksOn(asset, records).map((risk) => [risk.threatId, risk]));

  return distinct([...linked('threats'), ...fitting]).map((threat) => {
    const usual = waysIn(threat.id, type, offers);
    const likeliest = usual.find(({ id }) => known.some((each) => each.id === id)) ?? usual[0];
    return {
      key: `${asset.id}/${threat.id}`,
      asset,
      threat,
      vulnerabilities: distinct([...usual, ...known]),
      likeliestId: likeliest?.id ?? null,
      risk: risks.get(threat.id),
    };
  });
}
