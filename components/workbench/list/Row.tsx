import { clsx } from 'clsx';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { CheckMark } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { tintClass } from '@/components/ui/tones';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import type { Kind } from '@/domain/records/types';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useSyncState } from '@/hooks/useSyncState';

import { PersonAvatar } from '../PersonAvatar';
import { TicksContext } from './ticks';

interface ButtonProps {
  /** The record that the row ticks while several are being selected. */
  recordId?: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

const rowClass = (isMarked: boolean) =>
  clsx('border-b border-line', isMarked ? 'bg-accent-tint' : 'web:hover:bg-drawer');

export function RowButton({ recordId, selected, onPress, children }: ButtonProps) {
  const ticks = useContext(TicksContext);
  if (recordId && ticks?.ids) {
    const checked = ticks.ids.has(recordId);
    return (
      <Tap
        role="checkbox"
        aria-checked={checked}
        onPress={() => ticks.toggle(recordId)}
        className={clsx('flex-row items-center pl-4', rowClass(checked))}
      >
        <CheckMark checked={checked} />
        <View className="flex-1">{children}</View>
      </Tap>
    );
  }
  return (
    <Tap aria-current={selected} onPress={onPress} className={rowClass(selected)}>
      {children}
    </Tap>
  );
}

const syncLooks = {
  pending: { name: 'cloud-upload-outline', color: 'info' },
  conflict: { name: 'git-compare-outline', color: 'warning' },
  refused: { name: 'alert-circle-outline', color: 'danger' },
} as const;

/** On a record's row: a dot for unsaved changes, and a sign for saved ones that the server does not have. */
export function DraftMark({ kind, id }: { kind: Kind; id: string }) {
  const { t } = useWording();
  const hasDraft = useHasDraft(kind, id);
  const syncState = useSyncState(id);
  return (
    <>
      {hasDraft && (
        <View
          role="img"
          aria-label={t('list.draft')}
          className="absolute left-1 top-[18px] h-2 w-2 rounded-full bg-warning"
        />
      )}
      {syncState !== 'synced' && (
        <View
          role="img"
          aria-label={t(`sync.states.${syncState}`)}
          className={clsx(
            'absolute right-0 top-0 rounded-bl-lg px-1 py-0.5',
            tintClass[syncLooks[syncState].color],
          )}
        >
          <Icon size={14} {...syncLooks[syncState]} />
        </View>
      )}
    </>
  );
}

interface TextProps {
  title: string;
  caption: readonly (string | false | null | undefined)[];
  personId?: string | null;
  /** Tags. */
  children?: ReactNode;
}

/** The usual row: a title, a line of facts, and tags with the person at their end. */
export function RowText({ title, caption, personId, children }: TextProps) {
  return (
    <View className="flex-row items-end gap-2 px-4 py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {present(caption).join(' · ')}
        </Text>
        {children && <View className="mt-1.5 flex-row flex-wrap items-center gap-1.5">{children}</View>}
      </View>
      <PersonAvatar id={personId} />
    </View>
  );
}
