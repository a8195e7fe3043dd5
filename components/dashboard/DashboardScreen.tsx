import type { ComponentType } from 'react';

import { SearchEverything } from '@/components/palette/SearchEverything';
import { Columns } from '@/components/ui/Columns';
import { Page } from '@/components/ui/Page';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { organisationName } from '@/domain/organisation/organisation';
import { unbroken } from '@/domain/wording/typography';
import { useIsms } from '@/hooks/useIsms';

import { CycleCard } from './CycleCard';
import { HeatMapCard } from './HeatMapCard';
import { DeadlinesCard, ObjectivesCard } from './ListCards';
import { StartHere } from './NextStep';
import { OverdueCard } from './OverdueCard';
import { Tiles } from './Tiles';

export function DashboardScreen({ notices }: { notices: readonly ComponentType[] }) {
  const { t, longDate } = useWording();
  const { records, today } = useIsms();
  return (
    <Page
      title={t('routes.dashboard')}
      subtitle={present([organisationName(records), unbroken(longDate(today))]).join(' · ')}
      actions={<SearchEverything />}
    >
      {notices.map((Notice, index) => (
        <Notice key={index} />
      ))}
      <StartHere />
      <DeadlinesCard />
      <Tiles />
      <Columns minWidth={360}>
        <CycleCard />
        <HeatMapCard />
      </Columns>
      <Columns minWidth={360}>
        <OverdueCard />
        <ObjectivesCard />
      </Columns>
    </Page>
  );
}
