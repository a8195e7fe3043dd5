import { derived, unique } from '@/domain/collections';
import { sortedBy } from '@/domain/lists/sorting';
import type { Records } from '@/domain/records/Records';
import { type Edit, edit } from '@/domain/writing/edit';

import type { Asset } from './asset';
import { primariesOf, secondariesOf } from './protection';

export type Side = 'before' | 'after';

const ownNumber = /^AS-(\d{1,9})$/;
const firstImportedPlace = -1e6;
const smallestGap = 1e-6;

const importedPlaces = derived((stored: readonly Asset[]) => {
  const imported = sortedBy(
    stored.filter(({ ref }) => !ownNumber.test(ref)),
    ({ ref }) => ref,
  );
  return new Map(imported.map(({ id }, index) => [id, firstImportedPlace + index]));
});

/** Until it is moved an asset stands at its number, so adding or deleting another shifts nothing. */
export const placeOf = (asset: Asset, records: Records): number =>
  asset.sortIndex ??
  Number(ownNumber.exec(asset.ref)?.[1] ?? importedPlaces(records.stored('assets').stored).get(asset.id));

/** Of the assets that share a level of the tree with this one, the nearest on that side. */
export function neighbourOf(asset: Asset, side: Side, records: Records): Asset | undefined {
  const primaries = primariesOf(asset, records);
  const peers =
    primaries.length > 0
      ? unique(primaries.flatMap((primary) => secondariesOf(primary, records)))
      : records
          .all('assets')
          .filter((other) => other.kind === asset.kind && primariesOf(other, records).length === 0);
  const inOrder = sortedBy(peers, (peer) => placeOf(peer, records));
  return inOrder[inOrder.findIndex(({ id }) => id === asset.id) + (side === 'after' ? 1 : -1)];
}

/** Writes one record, unless the gap is used up: then the assets that follow make room. */
export function moveEdits(moved: Asset, side: Side, neighbour: Asset, records: Records): Edit[] {
  const others = sortedBy(
    records.all('assets').filter(({ id }) => id !== moved.id),
    (asset) => placeOf(asset, records),
  );
  const places = others.map((asset) => placeOf(asset, records));
  const start = others.findIndex(({ id }) => id === neighbour.id) + (side === 'after' ? 1 : 0);
  const lower = places[start - 1] ?? placeOf(neighbour, records) - 1;
  const gapUpTo = (end: number) => ((places[end] ?? Math.floor(lower) + 1) - lower) / (end - start + 2);

  let end = start;
  while (end < others.length && gapUpTo(end) < smallestGap) end++;
  const gap = Math.max(gapUpTo(end), smallestGap);
  return [moved, ...others.slice(start, end)].map(({ id }, index) =>
    edit('assets', id, { sortIndex: lower + gap * (index + 1) }),
  );
}
