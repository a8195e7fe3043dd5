import { View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useWidth, useWording } from '@/context/appearance';
import { dayOf } from '@/domain/calendar';
import { present } from '@/domain/collections';
import { nameOf } from '@/domain/organisation/user';
import { refOf } from '@/domain/records/titles';
import type { Entry } from '@/domain/records/types';
import { useIsms } from '@/hooks/useIsms';
import { useShortcut } from '@/hooks/useShortcut';
import { startFocusAt } from '@/lib/keyboard/focus';

import { useRegister } from '../register';
import { RecordActions } from './RecordActions';

const longTitle = 48;

function Heading({ caption, title }: { caption: string; title: string }) {
  const isRoomy = useWidth() === 'desk' && title.length <= longTitle;
  return (
    <View ref={startFocusAt} accessible className="shrink grow basis-52">
      <Text variant="caption">{caption}</Text>
      <Text role="heading" variant={isRoomy ? 'title' : 'heading'} numberOfLines={3}>
        {title}
      </Text>
    </View>
  );
}

function RecordHeading({ entry: { kind, record }, isSidePane }: { entry: Entry; isSidePane?: boolean }) {
  const { t, date, title } = useWording();
  const { records, today } = useIsms();
  const register = useRegister(kind);
  const day = dayOf(record.updatedAt);
  const when = day === today ? t('detail.changedToday') : t('detail.changedOn', { date: date(day) });
  const hasRoom = useWidth() === 'desk' && !isSidePane;
  const changed = hasRoom ? t('detail.changedBy', { when, name: nameOf(record.updatedBy, records) }) : when;
  return (
    <>
      <Heading caption={present([refOf(record), changed]).join(' · ')} title={title(kind, record, records)} />
      {register?.Status && <register.Status record={record} />}
    </>
  );
}

export interface DetailHeaderProps {
  entry: Entry | undefined;
  /** The heading until the record is first saved. */
  newTitle: string;
  newCaption?: string;
  /** Offers to close the detail beside a list too, not only on a phone. */
  closable?: boolean;
  onClose?: () => void;
}

export function DetailHeader({ entry, newTitle, newCaption, closable, onClose }: DetailHeaderProps) {
  const { t } = useWording();
  const isPhone = useWidth() === 'phone';
  useShortcut(onClose && 'Escape', () => onClose?.());
  return (
    <View className="min-h-[52px] flex-row items-center gap-1">
      {onClose && isPhone && <BackButton onPress={onClose} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        {entry ? (
          <RecordHeading entry={entry} isSidePane={closable} />
        ) : (
          <Heading caption={newCaption ?? t('detail.notSavedYet')} title={newTitle} />
        )}
      </View>
      <View className="-mr-2 flex-row">
        {entry && <RecordActions entry={entry} onDeleted={onClose} />}
        {onClose && closable && !isPhone && (
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        )}
      </View>
    </View>
  );
}
