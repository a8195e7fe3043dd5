import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import type { Kind } from '@/domain/records/types';
import { useHasDraft } from '@/hooks/useHasDraft';

import { PersonAvatar } from '../PersonAvatar';

export function RowButton({
  selected,
  onPress,
  children,
}: {
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}) {
  return (
    <Tap
      aria-current={selected}
      onPress={onPress}
      className={clsx('border-b border-line', selected ? 'bg-accent-tint' : 'web:hover:bg-drawer')}
    >
      {children}
    </Tap>
  );
}

/** A dot on the row of a record that has unsaved changes. */
export function DraftMark({ kind, id }: { kind: Kind; id: string }) {
  const { t } = useWording();
  if (!useHasDraft(kind, id)) return null;
  return (
    <View
      role="img"
      aria-label={t('list.draft')}
      className="absolute left-1 top-[18px] h-2 w-2 rounded-full bg-warning"
    />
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
