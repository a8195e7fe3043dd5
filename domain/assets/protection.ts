import { cached, derived } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import type { Table } from '@/domain/records/Table';
import type { Values } from '@/domain/records/types';

import { type Asset, type Goal, maxPrimaryLinks } from './asset';

export type Need =
  { value: number; origin: 'own' | 'override' } | { value: number; origin: 'inherited'; from: Asset };

const primariesByIds = derived((_assets: Table<Asset>) => new WeakMap<readonly string[], readonly Asset[]>());

/** Kept until an asset changes, since each protection need of each risk's assets asks for them. */
export const primariesOf = ({ primaryIds }: Pick<Asset, 'primaryIds'>, records: Records): readonly Asset[] =>
  cached(primariesByIds(records.stored('assets')), primaryIds, () =>
    records.getMany('assets', primaryIds).filter((linked) => linked.kind === 'primary'),
  );

export const secondariesOf = (asset: Asset, records: Records): readonly Asset[] =>
  records.where('assets', 'primaryIds', asset.id);

export const isOrphaned = (asset: Asset, records: Records): boolean =>
  asset.kind === 'secondary' && primariesOf(asset, records).length === 0;

export const hasRoomForPrimary = (asset: Pick<Asset, 'primaryIds'>, records: Records): boolean =>
  primariesOf(asset, records).length < maxPrimaryLinks;

/** The secondaries that deleting this primary would leave without one. */
export const orphanedWithout = (primary: Asset, records: Records): Asset[] =>
  secondariesOf(primary, records).filter((secondary) => primariesOf(secondary, records).length === 1);

/** The primary that hands its need down: the one whose need is highest. */
export const sourceOf = (asset: Pick<Asset, 'primaryIds'>, goal: Goal, records: Records): Asset | undefined =>
  primariesOf(asset, records).reduce<Asset | undefined>(
    (highest, each) => (highest && highest[goal] >= each[goal] ? highest : each),
    undefined,
  );

/** A linked secondary asset inherits the highest need of its primaries, unless an override says otherwise. */
export function needOf(asset: Values<'assets'>, goal: Goal, records: Records): Need {
  const from = sourceOf(asset, goal, records);
  if (!from) return { value: asset[goal], origin: 'own' };
  const override = asset[`${goal}Override`];
  if (override !== null) return { value: override, origin: 'override' };
  return { value: from[goal], origin: 'inherited', from };
}

export const effectiveNeeds = (asset: Values<'assets'>, records: Records): Record<Goal, number> => ({
  c: needOf(asset, 'c', records).value,
  i: needOf(asset, 'i', records).value,
  a: needOf(asset, 'a', records).value,
});

const highestNeeds = derived((_assets: Table<Asset>) => new WeakMap<object, number>());

export const highestNeed = (asset: Values<'assets'>, records: Records): number =>
  cached(highestNeeds(records.stored('assets')), asset, () =>
    Math.max(...Object.values(effectiveNeeds(asset, records))),
  );
