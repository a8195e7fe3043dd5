import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/context/appearance';

import { Button } from './Button';

const step = 50;

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  first?: number;
}

/** Rows inside a card or a sheet, parted by hairlines. A long list shows its start and grows on request. */
export function ShortList<Item>({ items, keyOf, renderItem, first = 8 }: Props<Item>) {
  const { t } = useWording();
  const [shown, setShown] = useState(first);
  return (
    <View>
      {items.slice(0, shown).map((item, index) => (
        <View key={keyOf(item)} className={index > 0 ? 'border-t border-line' : undefined}>
          {renderItem(item)}
        </View>
      ))}
      {items.length > shown && (
        <Button
          variant="link"
          label={t('common.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + step)}
        />
      )}
    </View>
  );
}
