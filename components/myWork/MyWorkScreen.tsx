import clsx from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PageHeader, useGutter } from '@/components/ui/Page';
import { Sheet } from '@/components/ui/Sheet';
import { useTextScale, useWidth, useWording } from '@/context/appearance';
import { useHasPainted } from '@/hooks/useHasPainted';
import { rememberRow } from '@/lib/keyboard/focus';

import { Agenda } from './Agenda';
import { CalendarExport } from './CalendarExport';
import { MonthCalendar } from './MonthCalendar';
import { TaskFilters } from './TaskFilters';
import { useTasks } from './useTasks';

export function MyWorkScreen() {
  const { t } = useWording();
  const isPhone = useWidth() === 'phone';
  const [showsCalendar, setShowsCalendar] = useState(false);
  const textScale = useTextScale();
  const view = useTasks();
  const hasPainted = useHasPainted();

  // A finished task takes the focus with it. The list places its rows a frame later.
  const moveFocusOn = useRef<() => void>(undefined);
  useEffect(() => {
    const frame = requestAnimationFrame(() => moveFocusOn.current?.());
    return () => cancelAnimationFrame(frame);
  }, [view.tasks]);

  const calendar = (
    <>
      <MonthCalendar
        tasks={view.onAnyDay}
        picked={view.day}
        onPick={(day) => {
          view.filter({ day });
          setShowsCalendar(false);
        }}
      />
      <CalendarExport tasks={view.tasks} />
    </>
  );

  return (
    <View className={clsx('flex-1 gap-2 bg-canvas pt-4', useGutter())}>
      <PageHeader
        title={t('routes.myWork')}
        subtitle={t('myWork.count', { count: view.tasks.length })}
        actions={
          isPhone && (
            <IconButton
              icon="calendar-outline"
              label={t('common.pickDate')}
              onPress={() => setShowsCalendar(true)}
            />
          )
        }
      />
      <View className="flex-1 flex-row gap-6">
        <View
          role="region"
          aria-label={t('routes.myWork')}
          onFocus={() => (moveFocusOn.current = rememberRow())}
          className="flex-1"
        >
          <TaskFilters view={view} />
          <Agenda key={view.key} tasks={view.tasks} isOneDay={view.day !== undefined} />
        </View>
        {!isPhone && (
          <ScrollView className="grow-0" style={{ width: 326 * textScale }} contentContainerClassName="pb-4">
            {hasPainted && <Card>{calendar}</Card>}
          </ScrollView>
        )}
      </View>
      {isPhone && showsCalendar && (
        <Sheet title={t('myWork.calendar')} light onClose={() => setShowsCalendar(false)}>
          {calendar}
        </Sheet>
      )}
    </View>
  );
}
