import clsx from 'clsx';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { solidClass } from '@/components/ui/tones';
import { useWording } from '@/context/appearance';
import { type Day, monthsLater } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { weeksAround } from '@/domain/myWork/agenda';
import type { Task } from '@/domain/myWork/task';
import { useIsms } from '@/hooks/useIsms';

interface Props {
  tasks: readonly Task[];
  picked: Day | undefined;
  /** Without a day when the picked one is pressed again. */
  onPick: (day?: Day) => void;
}

function DayCell({ day, today, tasks, picked, onPick }: Props & { day: Day; today: Day }) {
  const { t, longDate } = useWording();
  const isPicked = day === picked;
  return (
    <Tap
      role="checkbox"
      aria-checked={isPicked}
      aria-current={day === today ? 'date' : undefined}
      aria-label={`${longDate(day)}: ${t('myWork.count', { count: tasks.length })}`}
      onPress={() => onPick(isPicked ? undefined : day)}
      className={clsx(
        'min-h-11 flex-1 items-center justify-center rounded-xl',
        isPicked ? 'bg-brand' : day === today && 'bg-accent-tint',
      )}
    >
      <Text variant="label" color={isPicked ? 'white' : 'ink'}>
        {Number(day.slice(-2))}
      </Text>
      {tasks.length > 0 && (
        <View
          className={clsx(
            'absolute bottom-[5px] h-1.5 w-1.5 rounded-full',
            isPicked ? 'bg-white' : solidClass[day < today ? 'danger' : 'accent'],
          )}
        />
      )}
    </Tap>
  );
}

export function MonthCalendar({ tasks, ...choice }: Props) {
  const { t, formatDay } = useWording();
  const { today } = useIsms();
  const [shown, setShown] = useState(choice.picked ?? today);
  const byDay = useMemo(() => groupBy(tasks, ({ due }) => due), [tasks]);
  const weeks = weeksAround(shown);
  // Only the first and the last week can have gaps.
  const weekdays = weeks[1]?.map((day) => day && formatDay(day, 'cccccc'));
  return (
    <View role="group" aria-label={t('myWork.calendar')} className="-mx-2 -mt-2">
      <View className="flex-row items-center">
        <Text role="heading" aria-live="polite" variant="strong" className="flex-1 pl-3">
          {formatDay(shown, 'LLLL yyyy')}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('myWork.previousMonth')}
          onPress={() => setShown(monthsLater(shown, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('myWork.nextMonth')}
          onPress={() => setShown(monthsLater(shown, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weekdays?.map((name) => (
          <Text key={name} variant="caption" className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((day, column) =>
            day ? (
              <DayCell key={column} day={day} today={today} tasks={byDay.get(day) ?? []} {...choice} />
            ) : (
              <View key={column} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
