import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
import { type ScrollViewProps, View } from 'react-native';

export type VirtualListRef = LegendListRef;

interface Props<Item> extends Pick<ScrollViewProps, 'onScroll' | 'scrollEnabled'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** An estimate is enough. */
  rowHeight: number;
  initialIndex?: number;
  /** Room at the end, such as for the floating button. */
  endSpace?: number;
  /** The keys that the list's screen binds itself. The arrow keys then move no focus here. */
  ownKeys?: string;
  ref?: Ref<VirtualListRef>;
}

/** Draws only the rows in view, however long the list. */
export function VirtualList<Item>({
  items,
  keyOf,
  renderItem,
  rowHeight,
  initialIndex,
  endSpace = 0,
  ownKeys,
  ...props
}: Props<Item>) {
  return (
    <View role="list" aria-keyshortcuts={ownKeys} className="flex-1">
      <LegendList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View role="listitem" aria-posinset={index + 1} aria-setsize={items.length}>
            {renderItem(item, index)}
          </View>
        )}
        extraData={renderItem}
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
