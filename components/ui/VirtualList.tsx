import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type Ref, useCallback, useMemo, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';

import { useHasPainted } from '@/hooks/useHasPainted';

export type VirtualListRef = LegendListRef;

interface Props<Item> extends Pick<ScrollViewProps, 'onScroll' | 'scrollEnabled'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** An estimate is enough. */
  rowHeight: number;
  initialIndex?: number;
  /** For a list that is scrolled to some row as soon as it appears. */
  startsWhole?: boolean;
  /** Room at the end, such as for the floating button. */
  endSpace?: number;
  /** The keys that the list's screen binds itself. The arrow keys then move no focus here. */
  ownKeys?: string;
  ref?: Ref<VirtualListRef>;
}

/** Legend List works out a place for every row that it is given, so it gets the rest after the first paint. */
const firstRows = 200;

const itself = (key: string) => key;

/** Draws only the rows in view, however long the list. */
export function VirtualList<Item>({
  items,
  keyOf,
  renderItem,
  rowHeight,
  initialIndex,
  startsWhole,
  endSpace = 0,
  ownKeys,
  ...props
}: Props<Item>) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const canWait = items.length > firstRows && !startsWhole && !initialIndex;
  const isWhole = useHasPainted(hasLoaded) || !canWait;
  // Given keys instead of items, it keeps those places when a save changes a row but not the order.
  const keys = useMemo(
    () => (isWhole ? items : items.slice(0, firstRows)).map(keyOf),
    [items, keyOf, isWhole],
  );
  const renderRow = useCallback(
    ({ index }: { index: number }) =>
      items[index] !== undefined && (
        <View role="listitem" aria-posinset={index + 1} aria-setsize={items.length}>
          {renderItem(items[index], index)}
        </View>
      ),
    [items, renderItem],
  );

  return (
    <View role="list" aria-keyshortcuts={ownKeys} className="flex-1">
      <LegendList
        data={keys}
        keyExtractor={itself}
        renderItem={renderRow}
        extraData={renderRow}
        onLoad={() => setHasLoaded(true)}
        estimatedItemSize={rowHeight}
        initialScrollIndex={initialIndex}
        drawDistance={rowHeight}
        recycleItems
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: endSpace }}
        {...props}
      />
    </View>
  );
}
