import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useTextScale } from '@/context/appearance';

import { useReveal } from './useReveal';

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** No row is lower. */
  rowHeight: number;
  endSpace: number;
  /** The row to keep in view. */
  cursor: number;
  /** Each search starts at the top. */
  query: string;
}

/** Below a low sheet's title and search field. */
const heightInView = 388;

/** For a few dozen rows in a sheet, where it is twice as quick as a `VirtualList`. Scrolling draws the rest. */
export function PlainList<Item>({ items, renderItem, rowHeight, endSpace, cursor, query }: Props<Item>) {
  const { scroll, content, reveal } = useReveal();
  const marked = useRef<View>(null);
  const isScrolled = useRef(false);
  const [wholeFor, setWholeFor] = useState<string>();
  const firstRows = Math.ceil((heightInView * useTextScale()) / rowHeight);
  const shown = wholeFor === query || cursor >= firstRows ? items : items.slice(0, firstRows);

  useEffect(() => {
    if (cursor > 0) reveal(marked.current, endSpace);
    else if (isScrolled.current) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [cursor, query, endSpace, scroll, reveal]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y > 0;
        if (isScrolled.current) setWholeFor(query);
      }}
    >
      <View
        ref={content}
        role="list"
        style={{ paddingBottom: (items.length - shown.length) * rowHeight + endSpace }}
      >
        {shown.map((item, index) => (
          <View
            key={index}
            ref={index === cursor ? marked : undefined}
            role="listitem"
            aria-posinset={index + 1}
            aria-setsize={items.length}
          >
            {renderItem(item, index)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
