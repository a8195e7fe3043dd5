import { type RefObject, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { VirtualListRef } from '@/components/ui/VirtualList';
import { type Drop, dropFor } from '@/domain/assets/drop';
import type { AssetRow, TreeRow } from '@/domain/assets/tree';
import { mayAdd } from '@/domain/permissions/grants';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';

import { useCarryOut } from '../useCarryOut';
import { createRowDrag, type Held } from './rowDrag';

/** The row that is being dragged, and what letting go would do. */
export function useTreeDrag(
  list: RefObject<VirtualListRef | null>,
  rows: readonly TreeRow[],
  rowHeight: number,
) {
  const { records } = useIsms();
  const mayDrag = mayAdd(useActor(), 'assets');
  const carryOut = useCarryOut();
  const [drag] = useState(() => createRowDrag<AssetRow>(list));

  function dropAt({ row: lifted, from, to }: Held<AssetRow>): Drop | undefined {
    const wanted = Math.floor((4 * to) / rowHeight);
    const quarters = Math.max(0, Math.min(4 * rows.length - 1, wanted));
    const row = rows[Math.floor(quarters / 4)];
    const hover = { quarter: quarters % 4, downwards: to > from, beyond: wanted !== quarters };
    return row && dropFor(lifted, { row, ...hover }, records);
  }

  useEffect(() =>
    drag.store.setState({
      rowAt(offset) {
        const row = rows[Math.floor(offset / rowHeight)];
        return mayDrag && row?.type !== 'unlinked' ? row : undefined;
      },
      onDrop(held) {
        const drop = dropAt(held);
        if (drop) carryOut(drop);
      },
    }),
  );

  const lifted = useStore(drag.store, ({ held }) => held?.row);
  const drop = useStore(
    drag.store,
    useShallow(({ held }) => held && dropAt(held)),
  );
  return { drag, lifted, drop };
}
