import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { floating } from '@/constants/colors';
import { useWording } from '@/context/appearance';
import type { Asset } from '@/domain/assets/asset';
import type { Drop } from '@/domain/assets/drop';
import type { AssetRow } from '@/domain/assets/tree';

import { TypeIcon } from '../AssetSummary';
import type { RowDrag } from './rowDrag';

interface Props {
  drag: RowDrag<AssetRow>;
  asset: Asset;
  height: number;
  drop: Drop | undefined;
}

/** The dragged asset, with what letting go would do. It is narrow so that the row below can still be read. */
export function LiftedRow({ drag, asset, height, drop }: Props) {
  const { t } = useWording();
  const top = useStore(drag.store, ({ pointer, listHeight }) =>
    Math.max(0, Math.min(listHeight - height, pointer - height / 2)),
  );

  function outcome() {
    if (!drop) return t('assets.tree.over.nothing');
    if (drop.type === 'move') return t(`assets.tree.over.${drop.side}`, { name: drop.neighbour.name });
    const { name } = asset.kind === 'primary' ? drop.asset : drop.primary;
    return t(`assets.tree.over.${drop.type}`, { name });
  }

  return (
    <View
      pointerEvents="none"
      className="absolute right-2 top-0 w-3/5 py-1.5"
      style={{ height, transform: [{ translateY: top }] }}
    >
      <View
        className="grow justify-center rounded-2xl border border-line bg-surface px-3 dark:bg-field"
        style={floating}
      >
        <View className="flex-row items-center gap-2">
          <TypeIcon asset={asset} />
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {asset.name}
          </Text>
        </View>
        <Text
          role="status"
          variant="caption"
          color={drop && (drop.type === 'refuse' ? 'danger' : 'accent')}
          numberOfLines={1}
        >
          {outcome()}
        </Text>
      </View>
    </View>
  );
}
