import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { tintClass, type Tone, toneColor } from '@/components/ui/tones';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { type Asset, type Goal, goals } from '@/domain/assets/asset';
import { effectiveNeeds } from '@/domain/assets/protection';
import { type UsualType, usualTypeOf } from '@/domain/assets/usualTypes';
import { present } from '@/domain/collections';
import type { Values } from '@/domain/records/types';
import { useIsms } from '@/hooks/useIsms';

export const typeIcons: Record<UsualType, IconName> = {
  information: 'document-text-outline',
  process: 'sync-outline',
  application: 'apps-outline',
  cloud: 'cloud-outline',
  server: 'server-outline',
  device: 'laptop-outline',
  network: 'git-network-outline',
  ot: 'hardware-chip-outline',
  media: 'file-tray-full-outline',
  site: 'business-outline',
  people: 'people-outline',
  supplier: 'briefcase-outline',
};

const needTones: Partial<Record<number, Tone>> = { 3: 'warning', 4: 'danger' };

export function TypeIcon({ asset }: { asset: Pick<Asset, 'kind' | 'type' | 'name'> }) {
  const type = usualTypeOf(asset);
  return (
    <Icon
      name={type ? typeIcons[type] : 'cube-outline'}
      size={18}
      color={asset.kind === 'primary' ? 'accent' : 'muted'}
    />
  );
}

/** Such as C3 I2 A4. The letters are the same in German. */
export function NeedTags({ record: needs }: { record: Record<Goal, number> }) {
  const { t } = useWording();
  const inWords = goals.map((goal) => `${t(`assets.fields.${goal}`)} ${needs[goal]}`).join(', ');
  return (
    <View role="img" aria-label={inWords} className="flex-row gap-1">
      {goals.map((goal) => {
        const tone = needTones[needs[goal]] ?? 'neutral';
        return (
          <Text
            key={goal}
            variant="tag"
            color={toneColor(tone)}
            className={clsx('min-w-7 overflow-hidden rounded-md px-1 py-px text-center', tintClass[tone])}
          >
            {goal.toUpperCase() + needs[goal]}
          </Text>
        );
      })}
    </View>
  );
}

export function AssetNeeds({ record }: { record: Values<'assets'> }) {
  return <NeedTags record={effectiveNeeds(record, useIsms().records)} />;
}

export function AssetSummary({ record, faint }: RecordProps<'assets'> & { faint?: boolean }) {
  return (
    <View className="flex-1 gap-1">
      <View className="flex-row items-center gap-2">
        <TypeIcon asset={record} />
        <Text
          variant={record.kind === 'primary' ? 'strong' : 'body'}
          color={faint ? 'faint' : 'ink'}
          numberOfLines={1}
          className="flex-1"
        >
          {record.name}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <AssetNeeds record={record} />
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {present([record.ref, record.type]).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
