import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/Checkbox';
import { CursorList } from '@/components/ui/CursorList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useWording } from '@/context/appearance';
import { linkCandidates } from '@/domain/lists/candidates';
import type { LinkField } from '@/domain/records/links';
import type { AnyValues, Entry } from '@/domain/records/types';
import { useBusy } from '@/hooks/useBusy';
import { useIsms } from '@/hooks/useIsms';

import { RecordSummary } from '../RecordLine';
import { useQuickCreate } from './useQuickCreate';

export type Targets = LinkField['targets'];

export interface PickerOptions {
  /** Narrows what can be chosen. */
  offers?: (entry: Entry) => boolean;
  /** Further values for a record that is created here. */
  createWith?: AnyValues;
}

interface Props extends PickerOptions {
  title: string;
  targets: Targets;
  chosen: readonly string[];
  /** Stays open, and each pick toggles. */
  multiple?: boolean;
  onPick: (id: string) => void;
  onClear?: () => void;
  onClose: () => void;
}

const keyOf = ({ record }: Entry) => record.id;

/** Finds a record to link, or creates it from the typed words without leaving the form. */
export function LinkPicker({
  title,
  targets,
  offers,
  createWith,
  chosen,
  multiple,
  onPick,
  onClear,
  onClose,
}: Props) {
  const { t, title: titleOf, label } = useWording();
  const { records } = useIsms();
  const [query, setQuery] = useState('');
  const [cursor, setCursor] = useState(0);

  const found = useMemo(() => linkCandidates(targets, query, records), [targets, query, records]);
  // What was chosen on opening leads the list. Later picks keep their place, so that no row moves under the finger.
  const [leadingIds] = useState(() => new Set(chosen));
  const shown = useMemo(() => {
    const offered = offers ? found.filter(offers) : found;
    if (query || leadingIds.size === 0) return offered;
    const leads = (entry: Entry) => leadingIds.has(keyOf(entry));
    return [...offered.filter(leads), ...offered.filter((entry) => !leads(entry))];
  }, [found, offers, query, leadingIds]);
  const onlyKind = targets !== 'any' && targets.length === 1 ? targets[0] : undefined;
  const typed = query.trim();
  const exists = shown
    .slice(0, 50)
    .some(({ kind, record }) => titleOf(kind, record, records).toLowerCase() === typed.toLowerCase());
  const quickCreate = useQuickCreate(onlyKind ?? 'users', onlyKind && !exists ? typed : '', createWith);

  function search(words: string) {
    setQuery(words);
    setCursor(0);
  }
  function pick(id: string) {
    onPick(id);
    if (!multiple) onClose();
  }
  const [create] = useBusy(async () => {
    const id = await quickCreate?.();
    if (!id) return;
    onPick(id);
    onClose();
  });
  function clear() {
    onClear?.();
    onClose();
  }

  const rowOf = (entry: Entry) => {
    const checked = chosen.includes(entry.record.id);
    return {
      role: multiple ? 'checkbox' : 'radio',
      'aria-checked': checked,
      onPress: () => pick(entry.record.id),
      children: (
        <>
          {multiple && <CheckMark checked={checked} />}
          <RecordSummary entry={entry} note={onlyKind ? undefined : t(`${entry.kind}.one`)} />
          {!multiple && checked && <Icon name="checkmark" color="accent" />}
        </>
      ),
    } as const;
  };

  return (
    <Sheet
      title={title}
      subtitle={multiple ? t('picker.selected', { count: chosen.length }) : undefined}
      fill
      light
      onClose={onClose}
      footer={
        multiple ? (
          <Button variant="primary" label={t('common.done')} onPress={onClose} />
        ) : (
          onClear && chosen.length > 0 && <Button label={t('picker.clear')} onPress={clear} />
        )
      }
    >
      <View className="gap-2 px-6 pb-2">
        <SearchField
          label={t(onlyKind ? 'picker.searchOrCreate' : 'common.search')}
          autoFocus
          value={query}
          onChange={search}
          onSubmitEditing={() => (shown[cursor] ? pick(shown[cursor].record.id) : create())}
        />
        {quickCreate && <Button icon="add" label={t('picker.create', { title: typed })} onPress={create} />}
      </View>
      {shown.length > 0 && (
        <CursorList
          {...{ keyOf, rowOf, query, cursor }}
          items={shown}
          nameOf={({ kind, record }) => label(kind, record, records)}
          onMove={setCursor}
        />
      )}
      {shown.length === 0 && !quickCreate && (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('list.noMatch')}
          text={typed || !onlyKind ? undefined : t('picker.typeToCreate')}
        />
      )}
    </Sheet>
  );
}
