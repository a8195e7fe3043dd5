import { clsx } from 'clsx';
import { useCallback, useMemo, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { useWidth, useWording } from '@/context/appearance';
import { mapValues } from '@/domain/collections';
import { searchTexts } from '@/domain/lists/search';
import { select } from '@/domain/lists/select';
import { mayAdd } from '@/domain/permissions/grants';
import type { Records } from '@/domain/records/Records';
import { useActor } from '@/hooks/useActor';
import { useInBackground } from '@/hooks/useInSlices';
import { useIsms } from '@/hooks/useIsms';
import { useShortcut } from '@/hooks/useShortcut';
import { unsavedId } from '@/store/drafts';

import { type ListProps, type RegisterKind, useFrame } from '../register';
import { FilterBar } from './FilterBar';
import { ListHeader } from './ListHeader';
import { FirstRecordPrompt, NoMatch } from './Prompts';
import { RecordList } from './RecordList';
import { SiblingTabs } from './SiblingTabs';
import { TicksContext, useTicks } from './ticks';
import { UnsavedRow } from './UnsavedRow';
import { useSelection } from './useSelection';

export function ListPane<K extends RegisterKind>({
  register,
  selectedId,
  onSelect,
}: Omit<ListProps<K>, 'selection' | 'shown'>) {
  const { list, siblings, Summary, List = RecordList } = register;
  const kind: RegisterKind = list.kind;
  const { t } = useWording();
  const isms = useIsms();
  const isPhone = useWidth() === 'phone';
  const { selection, setFilters, setQuery } = useSelection(list);
  const shown = useMemo(() => select(selection, isms), [selection, isms]);
  const hasRecords = isms.records.all(kind).length > 0;
  // So that the first letter of a search is answered as quickly as the next.
  const readTexts = useCallback((records: Records) => searchTexts.readAhead(kind, records), [kind]);
  useInBackground(readTexts, isms.records);

  const { BulkBar } = useFrame();
  const ticks = useTicks();
  const searchField = useRef<TextInput>(null);
  const creation = {
    label: t(`${kind}.new`),
    disabled: !mayAdd(useActor(), kind),
    onPress: () => onSelect(unsavedId),
  };
  useShortcut('search', () => searchField.current?.focus());
  useShortcut(creation.disabled ? undefined : 'new', creation.onPress);

  function clearAll() {
    setQuery('');
    setFilters(mapValues(list.facets, () => undefined));
  }

  return (
    <View role="region" aria-label={t(`${kind}.many`)} className="flex-1">
      <View className={clsx('gap-2 border-line px-4 pt-4', (hasRecords || !siblings) && 'border-b pb-2')}>
        <ListHeader
          register={register}
          selection={selection}
          shownCount={shown.length}
          creation={isPhone ? undefined : creation}
          onSort={(sort) => setFilters({ sort })}
        />
        {siblings && <SiblingTabs siblings={siblings} current={kind} />}
        {hasRecords && Summary && <Summary selection={selection} />}
        {hasRecords && (
          <FilterBar selection={selection} onChange={setFilters}>
            <View className="mr-1 flex-1">
              <SearchField
                ref={searchField}
                label={t(`${kind}.search`)}
                placeholder={t('common.search')}
                shortcut="search"
                value={selection.filters.q ?? ''}
                onChange={setQuery}
                onSubmitEditing={() =>
                  shown[0] && onSelect((shown.find(({ id }) => id === selectedId) ?? shown[0]).id)
                }
              />
            </View>
            <IconButton
              icon="checkbox-outline"
              expanded={ticks.ids !== undefined}
              label={t('bulk.start')}
              disabled={creation.disabled}
              onPress={() => ticks.set(ticks.ids ? undefined : new Set())}
            />
          </FilterBar>
        )}
      </View>
      <UnsavedRow kind={kind} selected={selectedId === unsavedId} onPress={creation.onPress} />
      {ticks.ids && hasRecords && <BulkBar kind={kind} shown={shown} ticks={ticks} />}
      {shown.length > 0 && (
        <TicksContext value={ticks}>
          <List
            register={register}
            selection={selection}
            shown={shown}
            selectedId={selectedId}
            onSelect={onSelect}
          />
        </TicksContext>
      )}
      {shown.length === 0 &&
        (hasRecords ? (
          <NoMatch onClear={clearAll} />
        ) : (
          <FirstRecordPrompt register={register} creation={creation} />
        ))}
      {isPhone && hasRecords && !ticks.ids && <FloatingButton {...creation} />}
    </View>
  );
}
