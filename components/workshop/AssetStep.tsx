import { clsx } from 'clsx';
import { useMemo, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { AssetNeeds, NeedTags } from '@/components/assets/AssetSummary';
import { TickRow } from '@/components/starter/TickRow';
import type { Starter } from '@/components/starter/useStarter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGutter } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { idOf } from '@/components/workbench/list/RecordList';
import { useWording } from '@/context/appearance';
import { toggled } from '@/domain/collections';
import {
  type AssetLine,
  assetLines,
  assetsFrom,
  mostAssets,
  previewAssets,
} from '@/domain/workshop/newAssets';
import { useShortcut } from '@/hooks/useShortcut';

import { StepFrame } from './StepFrame';

interface Props {
  starter: Starter;
  assetIds: readonly string[];
  onDone: (assetIds: string[]) => void;
}

export function AssetStep({ starter: { offers, write }, assetIds, onDone }: Props) {
  const { t } = useWording();
  const gutter = useGutter();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(assetIds);
  const lines = useMemo(() => assetLines(query, offers), [query, offers]);
  const searchField = useRef<TextInput>(null);
  useShortcut('search', () => searchField.current?.focus());
  const previews = previewAssets(chosen, offers);
  const isFull = chosen.length >= mostAssets;

  async function proceed() {
    const existing = chosen.filter((id) => offers.records.get('assets', id));
    const count = chosen.length - existing.length;
    const done = count > 0 ? t('starter.added', { amount: t('assets.count', { count }) }) : undefined;
    const created = await write((current, newId) => assetsFrom(chosen, current, newId), done);
    if (created) onDone([...existing, ...created.map(({ after }) => after.id)]);
  }

  function renderAsset(line: Extract<AssetLine, { name: string }>) {
    const planned = previews.get(line.id);
    const names = planned?.primaries.map(({ name }) => name).join(', ');
    return (
      <TickRow
        title={line.name}
        caption={[
          line.ref,
          line.type || t(`assets.kinds.${line.kind}`),
          names && t('workshop.assets.supports', { names }),
        ]}
        checked={chosen.includes(line.id)}
        disabled={isFull && !chosen.includes(line.id)}
        onPress={() => setChosen(toggled(chosen, line.id))}
      >
        {planned ? <NeedTags record={planned.needs} /> : <AssetNeeds record={line} />}
      </TickRow>
    );
  }

  const renderItem = (line: AssetLine) => (
    <View className={gutter}>
      {'name' in line ? (
        renderAsset(line)
      ) : (
        <Text role="heading" variant="strong" className="border-b border-line px-2 pb-2 pt-4">
          {t(`workshop.assets.${line.id}`)}
        </Text>
      )}
    </View>
  );

  return (
    <StepFrame
      step="assets"
      footer={
        <>
          <Text variant="caption" className="flex-1">
            {t(isFull ? 'workshop.assets.full' : 'picker.selected', { count: chosen.length })}
          </Text>
          <Button
            variant="primary"
            label={t('common.continue')}
            disabled={chosen.length === 0}
            onPress={proceed}
          />
        </>
      }
    >
      <View className={clsx('pb-1 pt-3', gutter)}>
        <SearchField
          ref={searchField}
          label={t('workshop.assets.search')}
          shortcut="search"
          value={query}
          onChange={setQuery}
        />
      </View>
      {lines.length > 0 ? (
        <VirtualList items={lines} keyOf={idOf} renderItem={renderItem} rowHeight={56} endSpace={16} />
      ) : (
        <EmptyState icon="search-outline" tone="neutral" title={t('list.noMatch')} />
      )}
    </StepFrame>
  );
}
