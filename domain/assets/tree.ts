import { addToGroup } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';

import type { Asset } from './asset';
import { primariesOf } from './protection';

/** Stands where a primary's id would, for the secondaries that have none. */
export const unlinkedGroup = 'unlinked';

interface Placed {
  key: string;
  /** The primary that the row is, or stands under. */
  group: string;
}

interface Parent extends Placed {
  children: number;
  folded: boolean;
}

export type AssetRow =
  | (Parent & {
      type: 'primary';
      asset: Asset;
      /** Or else it only holds secondaries that do. */ matches: boolean;
    })
  | (Placed & { type: 'secondary'; asset: Asset; last: boolean });

export type TreeRow = AssetRow | (Parent & { type: 'unlinked' });

/**
 * The tree as a flat list. A secondary stands under each of its primaries, which are kept for it even where the
 * filters leave them out. `sorted` is every asset, and `shown` is those that pass the filters.
 */
export function treeRows(
  sorted: readonly Asset[],
  shown: readonly Asset[],
  folded: ReadonlySet<string>,
  records: Records,
): TreeRow[] {
  const matching = new Set<string>();
  const members = new Map<string, Asset[]>();
  for (const asset of shown) {
    const primaries = primariesOf(asset, records);
    if (asset.kind === 'primary') matching.add(asset.id);
    else if (primaries.length === 0) addToGroup(members, unlinkedGroup, asset);
    else for (const { id } of primaries) addToGroup(members, id, asset);
  }

  const parent = (group: string): Parent => ({
    key: group,
    group,
    children: members.get(group)?.length ?? 0,
    folded: folded.has(group),
  });
  const withChildren = (row: TreeRow & Parent): TreeRow[] => [
    row,
    ...(row.folded ? [] : (members.get(row.group) ?? [])).map((asset, index): TreeRow => ({
      type: 'secondary',
      key: `${row.group}/${asset.id}`,
      group: row.group,
      asset,
      last: index === row.children - 1,
    })),
  ];

  return sorted
    .filter(({ id }) => matching.has(id) || members.has(id))
    .flatMap((asset) =>
      withChildren({ ...parent(asset.id), type: 'primary', asset, matches: matching.has(asset.id) }),
    )
    .concat(members.has(unlinkedGroup) ? withChildren({ ...parent(unlinkedGroup), type: 'unlinked' }) : []);
}
