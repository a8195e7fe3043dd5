import type { Records } from '@/domain/records/Records';
import { type Edit, edit } from '@/domain/writing/edit';

import type { Asset } from './asset';
import { moveEdits, type Side } from './order';
import { hasRoomForPrimary } from './protection';
import type { AssetRow, TreeRow } from './tree';

export type Drop =
  | { type: 'link' | 'unlink' | 'refuse'; asset: Asset; primary: Asset }
  | { type: 'move'; asset: Asset; side: Side; neighbour: Asset };

/** Where a dragged row is held: over a row, and in which quarter of it, from 0 at the top to 3. */
interface Hover {
  row: TreeRow;
  quarter: number;
  downwards: boolean;
  /** Past the first or the last row, which `row` then is. */
  beyond?: boolean;
}

function linking(asset: Asset, primary: Asset, records: Records): Drop | undefined {
  if (asset.primaryIds.includes(primary.id)) return undefined;
  return { type: hasRoomForPrimary(asset, records) ? 'link' : 'refuse', asset, primary };
}

/** Near an edge it goes between the rows. In the middle it takes the other's place. */
function moving(asset: Asset, neighbour: Asset, { quarter, downwards }: Hover): Drop | undefined {
  const isAfter = quarter === 3 || (quarter > 0 && downwards);
  return asset.id === neighbour.id
    ? undefined
    : { type: 'move', asset, neighbour, side: isAfter ? 'after' : 'before' };
}

/** What letting go would do. Like reorders like, and a primary and a secondary link whichever is dragged. */
export function dropFor({ asset, group }: AssetRow, hover: Hover, records: Records): Drop | undefined {
  const { row, beyond } = hover;
  const head = records.get('assets', row.group);
  if (asset.kind === 'primary') {
    if (row.type === 'secondary' && !beyond) return linking(row.asset, asset, records);
    return head && moving(asset, head, hover);
  }
  if (row.group === group) return row.type === 'secondary' ? moving(asset, row.asset, hover) : undefined;
  if (beyond) return undefined;
  if (head) return linking(asset, head, records);
  const primary = records.get('assets', group);
  return primary && { type: 'unlink', asset, primary };
}

export type Mark = Side | 'target' | 'refused';

/** How a row shows the drop: a line where the asset would go, or a frame around what it would be linked to. */
export function markOn(row: TreeRow, lifted: AssetRow, drop: Drop): Mark | undefined {
  const shows = ({ id }: Asset) => row.type !== 'unlinked' && row.asset.id === id;
  if (drop.type === 'unlink') return row.type === 'unlinked' ? 'target' : undefined;
  if (drop.type !== 'move') {
    if (!shows(lifted.type === 'primary' ? drop.asset : drop.primary)) return undefined;
    return drop.type === 'link' ? 'target' : 'refused';
  }
  if (lifted.type === 'secondary')
    return row.group === lifted.group && shows(drop.neighbour) ? drop.side : undefined;
  const endsGroup = row.type === 'secondary' ? row.last : row.folded || row.children === 0;
  const isEdge = drop.side === 'before' ? row.type === 'primary' : endsGroup;
  return row.group === drop.neighbour.id && isEdge ? drop.side : undefined;
}

export function dropEdits(drop: Drop, records: Records): Edit[] {
  const asset = records.get('assets', drop.asset.id);
  if (!asset || drop.type === 'refuse') return [];
  if (drop.type === 'move') return moveEdits(asset, drop.side, drop.neighbour, records);
  const others = asset.primaryIds.filter((id) => id !== drop.primary.id);
  return [
    edit('assets', asset.id, { primaryIds: drop.type === 'link' ? [...others, drop.primary.id] : others }),
  ];
}
