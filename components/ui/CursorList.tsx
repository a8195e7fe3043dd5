import { clsx } from 'clsx';
import { type ReactNode, useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';

import { useShortcut } from '@/hooks/useShortcut';

import { PlainList } from './PlainList';
import { Tap } from './Tap';
import { Text } from './Text';
import { VirtualList, type VirtualListRef } from './VirtualList';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** What a screen reader says when the mark arrives. */
  nameOf: (item: Item) => string;
  rowOf: (item: Item) => PressableProps & { children: ReactNode };
  /** Each search starts at the top. */
  query: string;
  cursor: number;
  onMove: (cursor: number) => void;
  /** There are never more than a few dozen. */
  few?: boolean;
  rowHeight?: number;
}

/** The matches below a search field. The arrow keys move a mark through them while the typing goes on. */
export function CursorList<Item>({
  items,
  keyOf,
  nameOf,
  rowOf,
  query,
  cursor,
  onMove,
  few,
  rowHeight = 56,
}: Props<Item>) {
  const list = useRef<VirtualListRef>(null);

  function moveTo(index: number) {
    if (index < 0 || index >= items.length) return;
    onMove(index);
    void list.current?.scrollIndexIntoView({ index, animated: false });
  }
  useShortcut('ArrowUp', () => moveTo(cursor - 1));
  useShortcut('ArrowDown', () => moveTo(cursor + 1));
  useEffect(() => {
    if (list.current?.getState().scroll) void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const renderItem = (item: Item, index: number) => (
    <Tap
      {...rowOf(item)}
      className={clsx(
        'mx-3 min-h-12 flex-row items-center gap-3 rounded-2xl border px-3',
        index === cursor ? 'border-accent bg-accent-tint' : 'border-transparent web:hover:bg-drawer',
      )}
    />
  );
  const rows = { items, renderItem, rowHeight, endSpace: 12 };
  return (
    <>
      <Text aria-live="polite" className="absolute h-px w-px overflow-hidden opacity-0">
        {items[cursor] !== undefined && nameOf(items[cursor])}
      </Text>
      {few ? (
        <PlainList {...rows} cursor={cursor} query={query} />
      ) : (
        <VirtualList {...rows} ref={list} keyOf={keyOf} />
      )}
    </>
  );
}
