import { useEffect, useEffectEvent, useRef } from 'react';

import type { VirtualListRef } from '@/components/ui/VirtualList';
import { useWidth } from '@/context/appearance';
import type { Selection } from '@/domain/lists/list';
import type { Kind } from '@/domain/records/types';
import { useListKeys } from '@/hooks/useListKeys';

/** Props for a register's `VirtualList`: each search starts at the top, and the selected record comes into view. */
export function useListView<K extends Kind, Item>(
  selection: Selection<K>,
  selectedId: string | undefined,
  items: readonly Item[],
  recordIdOf: (item: Item) => string | null,
  onSelect: (id: string) => void,
) {
  useListKeys(items, recordIdOf, selectedId, onSelect);
  const ref = useRef<VirtualListRef>(null);
  const isPhone = useWidth() === 'phone';

  const isSelected = (item: Item) => recordIdOf(item) === selectedId;
  const targetIndex = selectedId ? items.findIndex(isSelected) : -1;

  const revealSelected = useEffectEvent(() => {
    if (!selectedId || isPhone || !ref.current) return;
    // A tree may show a record several times. The row that was pressed is the one in view.
    const { start, end } = ref.current.getState();
    const inView = items.slice(start, end + 1).findIndex(isSelected);
    const index = inView >= 0 ? start + inView : targetIndex;
    if (index >= 0) void ref.current.scrollIndexIntoView({ index, animated: false });
  });
  useEffect(() => {
    if (ref.current?.getState().scroll) void ref.current.scrollToOffset({ offset: 0, animated: false });
  }, [selection]);
  useEffect(() => revealSelected(), [selectedId]);

  return { ref, items, targetIndex, endSpace: isPhone ? 96 : 0 };
}
