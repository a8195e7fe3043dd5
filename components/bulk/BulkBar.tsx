import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import type { BulkBarProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { useShortcut } from '@/hooks/useShortcut';

import { BulkMenu } from './BulkMenu';

/** Above a list whose rows are being ticked. A tick that a filter hides counts for nothing. */
export function BulkBar({ kind, shown, ticks: { ids, set } }: BulkBarProps) {
  const { t } = useWording();
  const chosenIds = useMemo(() => shown.map(({ id }) => id).filter((id) => ids?.has(id)), [shown, ids]);
  const count = chosenIds.length;
  const stop = () => set(undefined);
  useShortcut('Escape', stop);

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1 border-b border-line bg-drawer py-1.5 pl-3 pr-2">
      <View className="shrink grow basis-20">
        <Checkbox
          label={t('bulk.all', { count: shown.length })}
          value={count > 0 && count === shown.length}
          onChange={(all) => set(new Set(all ? shown.map(({ id }) => id) : []))}
        />
      </View>
      <Menu
        label={t('picker.selected', { count })}
        trigger={(open) => (
          <Button
            icon="create-outline"
            label={t('bulk.edit', { count })}
            disabled={count === 0}
            onPress={open}
          />
        )}
      >
        <BulkMenu kind={kind} ids={chosenIds} onDone={() => set(new Set())} />
      </Menu>
      <IconButton icon="close" label={t('bulk.stop')} onPress={stop} />
    </View>
  );
}
