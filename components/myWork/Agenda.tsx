import { useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { VirtualList } from '@/components/ui/VirtualList';
import { useWording } from '@/context/appearance';
import { type AgendaLine, agendaOf, type Period } from '@/domain/myWork/agenda';
import type { Task } from '@/domain/myWork/task';
import { useNow } from '@/hooks/useNow';

import { TaskRow } from './TaskRow';

const periodTones: Partial<Record<Period, Tone>> = { overdue: 'danger', today: 'accent' };

function PeriodHeading({ period, count }: { period: Period; count: number }) {
  const { t, number } = useWording();
  return (
    <View className="flex-row items-center gap-2 pb-2 pt-3">
      <Text role="heading" variant="heading">
        {t(`myWork.periods.${period}`)}
      </Text>
      <Tag tone={periodTones[period]} label={number(count)} />
    </View>
  );
}

const keyOf = (line: AgendaLine) => line.key;

const renderLine = (line: AgendaLine) =>
  line.type === 'heading' ? <PeriodHeading period={line.key} count={line.count} /> : <TaskRow task={line} />;

export function Agenda({ tasks, isOneDay }: { tasks: readonly Task[]; isOneDay: boolean }) {
  const { t } = useWording();
  const now = useNow();
  const lines = useMemo(() => agendaOf(tasks, now), [tasks, now]);
  if (lines.length === 0)
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t(isOneDay ? 'myWork.emptyDay' : 'myWork.empty')}
        text={t('myWork.emptyHint')}
      />
    );
  return <VirtualList items={lines} keyOf={keyOf} renderItem={renderLine} rowHeight={72} endSpace={96} />;
}
