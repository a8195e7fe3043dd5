import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useShowDialog } from '@/components/ui/DialogHost';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuItem } from '@/components/ui/Menu';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Tabs } from '@/components/ui/Tabs';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { useWording } from '@/context/appearance';
import { deletedRecords, mayRestore } from '@/domain/history/deleted';
import type { Selection } from '@/domain/lists/list';
import { nameOf } from '@/domain/organisation/user';
import { kinds } from '@/domain/records/descriptions';
import type { Entry, Kind } from '@/domain/records/types';
import { edit } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

import { RecordHistory } from './historyTab';

function DeletedLine({ entry }: { entry: Entry }) {
  const { kind, record } = entry;
  const { t, label, instant } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const showDialog = useShowDialog();
  const name = label(kind, record, records);
  const caption = t('history.deleted.by', {
    kind: t(`${kind}.one`),
    when: instant(record.updatedAt),
    name: nameOf(record.updatedBy, records),
  });
  const showHistory = (close: () => void) => (
    <Sheet title={name} subtitle={caption} light onClose={close}>
      <RecordHistory entry={entry} />
    </Sheet>
  );

  return (
    <View className="mx-6 flex-row items-center gap-2 border-b border-line">
      <Tap onPress={() => showDialog(showHistory)} className="flex-1 rounded-lg py-3">
        <Text numberOfLines={2}>{name}</Text>
        <Text variant="caption">{caption}</Text>
      </Tap>
      <Button
        variant="link"
        label={t('history.deleted.restore')}
        name={t('history.deleted.restoreNamed', { name })}
        disabled={!mayRestore(actor, entry, records)}
        onPress={() => write([edit(kind, record.id, { deleted: false })], t('history.events.restored'), name)}
      />
    </View>
  );
}

const keyOf = ({ record }: Entry) => record.id;
const renderItem = (entry: Entry) => <DeletedLine entry={entry} />;

function DeletedSheet({ kind, onClose }: { kind: Kind; onClose: () => void }) {
  const { t } = useWording();
  const { records } = useIsms();
  const [query, setQuery] = useState('');
  const [among, setAmong] = useState<Kind | 'all'>(kind);
  const found = useMemo(
    () => deletedRecords(among === 'all' ? kinds : [among], query, records),
    [among, query, records],
  );
  return (
    <Sheet title={t('history.deleted.title')} fill light onClose={onClose}>
      <View className="gap-1 px-6">
        <SearchField label={t('history.deleted.search')} value={query} onChange={setQuery} />
        <Tabs
          tabs={[
            { value: kind, label: t(`${kind}.many`) },
            { value: 'all', label: t('history.deleted.everywhere') },
          ]}
          value={among}
          onChange={setAmong}
        />
      </View>
      {found.length > 0 ? (
        <VirtualList items={found} keyOf={keyOf} renderItem={renderItem} rowHeight={64} />
      ) : (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t(query ? 'list.noMatch' : 'history.deleted.none')}
          text={t('history.deleted.purpose')}
        />
      )}
    </Sheet>
  );
}

export function DeletedRecordsItem({ selection }: { selection: Selection }) {
  const { t } = useWording();
  const showDialog = useShowDialog();
  return (
    <MenuItem
      icon="trash-bin-outline"
      label={t('history.deleted.title')}
      onPress={() => showDialog((close) => <DeletedSheet kind={selection.list.kind} onClose={close} />)}
    />
  );
}
