import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { DraftMark, RowButton } from '@/components/workbench/list/Row';
import { useWording } from '@/context/appearance';
import type { Mark } from '@/domain/assets/drop';
import type { TreeRow } from '@/domain/assets/tree';
import { mayAdd } from '@/domain/permissions/grants';
import { useActor } from '@/hooks/useActor';

import { AssetSummary } from '../AssetSummary';
import { gripWidth } from './dragGesture';

const marks: Record<Mark, string> = {
  before: 'inset-x-0 top-0 h-[3px] bg-accent',
  after: 'inset-x-0 bottom-0 h-[3px] bg-accent',
  target: 'inset-0.5 rounded-xl border-2 border-accent',
  refused: 'inset-0.5 rounded-xl border-2 border-danger',
};

interface Props {
  row: TreeRow;
  height: number;
  selected: boolean;
  lifted: boolean;
  mark: Mark | undefined;
  onSelect: (id: string) => void;
  onFold: (group: string) => void;
}

function Grip() {
  const mayDrag = mayAdd(useActor(), 'assets');
  return (
    <View
      className="items-center justify-center self-stretch web:cursor-grab web:[touch-action:none]"
      style={{ width: gripWidth }}
    >
      {mayDrag && <Icon name="reorder-two-outline" color="faint" />}
    </View>
  );
}

function Branch({ last }: { last: boolean }) {
  return (
    <View className="ml-2 mr-1.5 w-3 self-stretch">
      <View className="h-1/3 border-b-2 border-l-2 border-line" />
      {!last && <View className="grow border-l-2 border-line" />}
    </View>
  );
}

export const TreeLine = memo(function TreeLine({
  row,
  height,
  selected,
  lifted,
  mark,
  onSelect,
  onFold,
}: Props) {
  const { t, number } = useWording();
  return (
    <View className={clsx(lifted && 'opacity-40')} style={{ height }}>
      {row.type === 'unlinked' ? (
        <View className="grow justify-center border-b border-line bg-drawer pl-4 pr-16">
          <Text role="heading" variant="strong" color="warning">
            {t('assets.flags.orphaned')}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {t('assets.tree.unlinkedHint')}
          </Text>
        </View>
      ) : (
        <RowButton recordId={row.asset.id} selected={selected} onPress={() => onSelect(row.asset.id)}>
          <View
            className={clsx(
              'flex-row items-center',
              row.type === 'primary' && row.children > 0 ? 'pr-16' : 'pr-4',
            )}
            style={{ height: height - 1 }}
          >
            <Grip />
            {row.type === 'secondary' && <Branch last={row.last} />}
            <AssetSummary record={row.asset} faint={row.type === 'primary' && !row.matches} />
          </View>
          <DraftMark kind="assets" id={row.asset.id} />
        </RowButton>
      )}
      {row.type !== 'secondary' && row.children > 0 && (
        <Tap
          aria-label={
            row.type === 'primary'
              ? t('assets.tree.under', { name: row.asset.name })
              : t('assets.flags.orphaned')
          }
          aria-expanded={!row.folded}
          onPress={() => onFold(row.group)}
          className="absolute inset-y-0 right-0 min-w-14 flex-row items-center justify-end gap-1 pr-3"
        >
          <Text variant="caption">{number(row.children)}</Text>
          <Icon name={row.folded ? 'chevron-forward' : 'chevron-down'} size={16} />
        </Tap>
      )}
      {mark && <View pointerEvents="none" className={clsx('absolute', marks[mark])} />}
    </View>
  );
});
