import { ReportsPanel } from '@/components/reports/ReportsPanel';
import { Page } from '@/components/ui/Page';
import { Tabs } from '@/components/ui/Tabs';
import { useWording } from '@/context/appearance';
import { useParams } from '@/hooks/useParams';

import { ChecksPanel } from './ChecksPanel';

const tabs = ['checks', 'reports'] as const;

export function ReadinessScreen() {
  const { t } = useWording();
  const [params, setParams] = useParams();
  const tab = params.tab === 'reports' ? 'reports' : 'checks';
  return (
    <Page title={t('routes.readiness')}>
      <Tabs
        tabs={tabs.map((value) => ({ value, label: t(`readiness.tabs.${value}`) }))}
        value={tab}
        onChange={(chosen) => setParams({ tab: chosen })}
      />
      {tab === 'checks' ? <ChecksPanel /> : <ReportsPanel />}
    </Page>
  );
}
