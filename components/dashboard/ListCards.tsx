import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DeadlineLine } from '@/components/incidents/Countdown';
import { ObjectiveLine } from '@/components/objectives/ObjectiveProgress';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ShortList } from '@/components/ui/ShortList';
import { routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { nextDeadlines } from '@/domain/incidents/deadlines';
import { selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import { objectiveList } from '@/domain/objectives/list';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

interface Props {
  title: string;
  /** Absent while the list is empty. */
  onViewAll?: () => void;
  /** Other parts stand below it, and would jump if its rows came late. */
  atTop?: boolean;
  children: ReactNode;
}

/** The start of a list, and the way to the whole of it. */
export function ListCard({ title, onViewAll, atTop, children }: Props) {
  const { t } = useWording();
  const hasPainted = useHasPainted();
  const viewAll = onViewAll && (
    <Button
      variant="link"
      label={t('common.viewAll')}
      name={t('dashboard.viewAllOf', { name: title })}
      onPress={onViewAll}
      className="-mx-2"
    />
  );
  return (
    <Card large title={title} aside={viewAll} className="grow !gap-1 !pb-2">
      {(atTop || hasPainted) && children}
    </Card>
  );
}

const objectivesByDue = selection(objectiveList, { sort: 'due' });

export function ObjectivesCard() {
  const { t } = useWording();
  const open = useOpen();
  const objectives = select(objectivesByDue, useIsms()).slice(0, 4);
  if (objectives.length === 0)
    return (
      <ListCard title={t('routes.objectives')}>
        <EmptyState
          icon={routes.objectives.icon}
          title={t('objectives.empty')}
          text={t('objectives.purpose')}
        />
      </ListCard>
    );
  return (
    <ListCard title={t('routes.objectives')} onViewAll={() => open.list(objectivesByDue)}>
      <View>
        {objectives.map((objective) => (
          <ObjectiveLine key={objective.id} record={objective} />
        ))}
      </View>
    </ListCard>
  );
}

export function DeadlinesCard() {
  const { t } = useWording();
  const open = useOpen();
  const deadlines = nextDeadlines(useIsms().records);
  if (deadlines.length === 0) return null;
  return (
    <View>
      <ListCard
        atTop
        title={t('dashboard.deadlines')}
        onViewAll={() => open.screen('incidents', { reports: 'outstanding' })}
      >
        <ShortList
          items={deadlines}
          first={3}
          keyOf={({ incident }) => incident.id}
          renderItem={(next) => <DeadlineLine {...next} />}
        />
      </ListCard>
    </View>
  );
}
