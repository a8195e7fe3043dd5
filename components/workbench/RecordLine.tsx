import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useTextScale, useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { refOf } from '@/domain/records/titles';
import type { Entry } from '@/domain/records/types';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

import { PersonAvatar } from './PersonAvatar';
import { useRegister } from './register';

interface Props {
  entry: Entry;
  /** Follows the number, such as the kind where a list mixes them. */
  note?: string;
}

/** A record of any kind in one line: title, number and status. */
export function RecordSummary({ entry: { kind, record }, note }: Props) {
  const { title } = useWording();
  const { records } = useIsms();
  const register = useRegister(kind);
  const textScale = useTextScale();
  const caption = present([refOf(record), note]).join(' · ');
  return (
    <View className="min-h-12 flex-1 flex-row items-center gap-2.5 py-2">
      <PersonAvatar id={record.id} besideName />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: 160 * textScale }}>
          <Text numberOfLines={3}>{title(kind, record, records)}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        {register?.Status && <register.Status record={record} />}
      </View>
    </View>
  );
}

/** A summary that opens its record. `trailing` stands beside it in place of the arrow. */
export function RecordLine({ trailing, ...props }: Props & { trailing?: ReactNode }) {
  const open = useOpen();
  return (
    <View className="flex-row items-center">
      <Tap
        role="link"
        onPress={() => open.record(props.entry)}
        className="flex-1 flex-row items-center gap-2 rounded-lg"
      >
        <RecordSummary {...props} />
        {!trailing && <Icon name="chevron-forward" size={16} />}
      </Tap>
      {trailing}
    </View>
  );
}
