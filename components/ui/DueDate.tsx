import { View } from 'react-native';

import { useWording } from '@/context/appearance';
import { type Day, daysBetween } from '@/domain/calendar';
import type { Wording } from '@/domain/wording/wording';

import { Icon } from './Icon';
import { Text } from './Text';

function inWords(day: Day, distance: number, { t, date }: Wording): string {
  if (distance < -1) return t('days.ago', { count: -distance });
  return [t('days.yesterday'), t('days.today'), t('days.tomorrow')][distance + 1] ?? date(day);
}

/** Red when past and violet today. Once `settled`, it is a plain date. */
export function DueDate({ day, today, settled }: { day: Day; today: Day; settled?: boolean }) {
  const wording = useWording();
  const distance = settled ? Infinity : daysBetween(today, day);
  const color = (['danger', 'accent', 'faint'] as const)[Math.sign(distance) + 1];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="calendar-clear-outline" size={14} color={color} />
      <Text variant="tag" color={color}>
        {inWords(day, distance, wording)}
      </Text>
    </View>
  );
}
