import { addToGroup } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';

import type { Asset } from './asset';
import { primariesOf } from './protection';

/** Stands where a primary's id would, for the secondaries that have none. */
const unlinkedGroup = 'unlinked';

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

      /** It passes the filters itself, rather than only holding secondaries that do. */
      matches: boolean;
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

  const rows: TreeRow[] = [];
  function addGroup(group: string, primary?: Asset) {
    const secondaries = members.get(group) ?? [];
    const parent = { key: group, group, children: secondaries.length, folded: folded.has(group) };
    rows.push(
      primary
        ? { type: 'primary', asset: primary, matches: matching.has(group), ...parent }
        : { type: 'unlinked', ...parent },
    );
    if (parent.folded) return;
    for (const asset of secondaries)
      rows.push({
        type: 'secondary',
        key: `${group}/${asset.id}`,
        group,
        asset,
        last: asset === secondaries.at(-1),
      });
  }

  for (const asset of sorted) if (matching.has(asset.id) || members.has(asset.id)) addGroup(asset.id, asset);
  if (members.has(unlinkedGroup)) addGroup(unlinkedGroup);
  return rows;
}
