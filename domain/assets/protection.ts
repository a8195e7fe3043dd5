import type { Records } from '@/domain/records/Records';
import type { Values } from '@/domain/records/types';

import type { Asset, Goal } from './asset';

export type Need =
  { value: number; origin: 'own' | 'override' } | { value: number; origin: 'inherited'; from: Asset };

export const primariesOf = (asset: Pick<Asset, 'primaryIds'>, records: Records): Asset[] =>
  records.getMany('assets', asset.primaryIds).filter((linked) => linked.kind === 'primary');

export const secondariesOf = (asset: Asset, records: Records): readonly Asset[] =>
  records.where('assets', 'primaryIds', asset.id);

export const isOrphaned = (asset: Asset, records: Records): boolean =>
  asset.kind === 'secondary' && primariesOf(asset, records).length === 0;

/** A linked secondary asset inherits the highest need of its primaries, unless an override says otherwise. */
export function needOf(asset: Values<'assets'>, goal: Goal, records: Records): Need {
  const primaries = primariesOf(asset, records);
  if (primaries.length === 0) return { value: asset[goal], origin: 'own' };
  const override = asset[`${goal}Override`];
  if (override !== null) return { value: override, origin: 'override' };
  const from = primaries.reduce((highest, primary) => (primary[goal] > highest[goal] ? primary : highest));
  return { value: from[goal], origin: 'inherited', from };
}

export const effectiveNeeds = (asset: Values<'assets'>, records: Records): Record<Goal, number> => ({
  c: needOf(asset, 'c', records).value,
  i: needOf(asset, 'i', records).value,
  a: needOf(asset, 'a', records).value,
});

export const highestNeed = (asset: Values<'assets'>, records: Records): number =>
  Math.max(...Object.values(effectiveNeeds(asset, records)));
