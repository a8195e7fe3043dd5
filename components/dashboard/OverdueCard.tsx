import { View } from 'react-native';

import { DueDate } from '@/components/ui/DueDate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ShortList } from '@/components/ui/ShortList';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { PersonAvatar } from '@/components/workbench/PersonAvatar';
import { useWording } from '@/context/appearance';
import { overdueFigures } from '@/domain/dashboard/figures';
import { overdueWork } from '@/domain/dashboard/overdue';
import type { Entry } from '@/domain/records/types';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

import { useOpenSum } from './Breakdown';
import { ListCard } from './ListCards';

function OverdueLine({ entry }: { entry: Entry<'measures' | 'actions'> }) {
  const { kind, record } = entry;
  const { t, title } = useWording();
  const { records, today } = useIsms();
  const open = useOpen();
  return (
    <Tap
      role="link"
      onPress={() => open.record(entry)}
      className="flex-row items-center gap-2.5 rounded-lg py-3"
    >
      <PersonAvatar id={record.responsibleId} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-52">
          <Text variant="strong" numberOfLines={2}>
            {title(kind, record, records)}
          </Text>
          <Text variant="caption">{[record.ref, t(`${kind}.one`)].join(' · ')}</Text>
        </View>
        {record.due !== null && <DueDate day={record.due} today={today} />}
      </View>
    </Tap>
  );
}

export function OverdueCard() {
  const { t } = useWording();
  const openSum = useOpenSum();
  const longest = overdueWork(useIsms()).slice(0, 5);
  const title = t('dashboard.overdue');
  if (longest.length === 0)
    return (
      <ListCard title={title}>
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('dashboard.nothingOverdue')}
          text={t('dashboard.overdueHint')}
        />
      </ListCard>
    );
  return (
    <ListCard title={title} onViewAll={() => openSum(title, overdueFigures)}>
      <ShortList
        items={longest}
        keyOf={({ record }) => record.id}
        renderItem={(entry) => <OverdueLine entry={entry} />}
      />
    </ListCard>
  );
}
