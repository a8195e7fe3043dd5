import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type Ref, useCallback, useMemo, useState } from 'react';
import { Platform, type ScrollViewProps, View } from 'react-native';

export type VirtualListRef = LegendListRef;

interface Props<Item> extends Pick<ScrollViewProps, 'onScroll' | 'scrollEnabled'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** An estimate is enough. */
  rowHeight: number;
  initialIndex?: number;
  /** The row that the list is about to be scrolled to through its `ref`. */
  targetIndex?: number;
  /** Room at the end, such as for the floating button. */
  endSpace?: number;
  /** The keys that the list's screen binds itself. The arrow keys then move no focus here. */
  ownKeys?: string;
  ref?: Ref<VirtualListRef>;
}

/**
 * Legend List places every row that it is given, after each change of order or height.
 * So while the list is near its top, it gets only these, and empty room stands for the rest.
 */
const firstRows = 200;
const topRows = firstRows / 2;

/** In a browser, Legend List would write this into the page as an attribute. */
const tapsBesideKeyboard = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' as const } });

const itself = (key: string) => key;

/** Draws only the rows in view, however long the list. */
export function VirtualList<Item>({
  items,
  keyOf,
  renderItem,
  rowHeight,
  initialIndex = 0,
  targetIndex = 0,
  onScroll,
  endSpace = 0,
  ownKeys,
  ...props
}: Props<Item>) {
  const [hasLeftTop, setHasLeftTop] = useState(false);
  // With too little room, a jump to the end would stop short of the last row.
  const [tallest, setTallest] = useState(rowHeight);
  const isWhole = hasLeftTop || targetIndex > topRows || initialIndex > 0;
  // Given keys instead of items, it keeps those places when a save changes a row but not the order.
  const keys = useMemo(
    () => (isWhole ? items : items.slice(0, firstRows)).map(keyOf),
    [items, keyOf, isWhole],
  );
  const withheld = items.length - keys.length;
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
        onItemSizeChanged={({ size }) => {
          if (withheld > 0 && size > tallest) setTallest((known) => Math.max(known, size));
        }}
        onScroll={(event) => {
          const { y } = event.nativeEvent.contentOffset;
          setHasLeftTop(y > (hasLeftTop ? 0 : topRows * rowHeight));
          onScroll?.(event);
        }}
        estimatedItemSize={rowHeight}
        initialScrollIndex={initialIndex || undefined}
        drawDistance={rowHeight}
        recycleItems
        {...tapsBesideKeyboard}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: withheld * tallest + endSpace }}
        {...props}
      />
    </View>
  );
}
