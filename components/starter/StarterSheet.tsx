import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { VirtualList } from '@/components/ui/VirtualList';
import { idOf } from '@/components/workbench/list/RecordList';
import { useWording } from '@/context/appearance';
import { toggled, unique } from '@/domain/collections';
import { adoptAll, type StarterLine, starterLines } from '@/domain/starter/lines';
import type { StarterKind } from '@/domain/starter/starter';

import { LateControlLinks } from './LateControlLinks';
import { TickRow } from './TickRow';
import { useStarter } from './useStarter';

export function StarterSheet({ kind, onClose }: { kind: StarterKind; onClose: () => void }) {
  const wording = useWording();
  const { t } = wording;
  const starter = useStarter();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<readonly string[]>([]);
  const lines = useMemo(
    () => (starter ? starterLines(kind, query, starter.offers, wording) : []),
    [kind, query, starter, wording],
  );
  if (!starter) return null;

  const open = lines.filter(({ exists }) => !exists).map(idOf);
  const allChosen = open.length > 0 && open.every((id) => chosen.includes(id));
  const amount = t(`${kind}.count`, { count: chosen.length });
  const add = async () => {
    if (await starter.write((offers) => adoptAll(kind, chosen, offers), t('starter.added', { amount })))
      onClose();
  };
  const renderItem = ({ id, title, facts, exists }: StarterLine) => (
    <View className="px-5">
      <TickRow
        title={title}
        caption={[exists && t('starter.exists'), ...facts]}
        checked={exists || chosen.includes(id)}
        disabled={exists}
        onPress={() => setChosen(toggled(chosen, id))}
      />
    </View>
  );

  return (
    <Sheet
      title={t(`starter.offer.${kind}`)}
      subtitle={t('starter.origin')}
      fill
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={chosen.length > 0 ? t('starter.add', { amount }) : t('common.add')}
          disabled={chosen.length === 0}
          onPress={add}
        />
      }
    >
      <View className="gap-2 border-b border-line px-6 pb-1">
        {kind === 'measures' && <LateControlLinks starter={starter} />}
        <SearchField label={t('common.search')} value={query} onChange={setQuery} />
        <Checkbox
          label={t('starter.all')}
          value={allChosen}
          readOnly={open.length === 0}
          onChange={(all) =>
            setChosen(all ? unique([...chosen, ...open]) : chosen.filter((id) => !open.includes(id)))
          }
        />
      </View>
      {lines.length > 0 ? (
        <VirtualList items={lines} keyOf={idOf} renderItem={renderItem} rowHeight={60} />
      ) : (
        <EmptyState icon="search-outline" tone="neutral" title={t('list.noMatch')} />
      )}
    </Sheet>
  );
}
