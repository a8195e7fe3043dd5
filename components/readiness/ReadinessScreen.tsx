import { ReportsPanel } from '@/components/reports/ReportsPanel';
import { Page } from '@/components/ui/Page';
import { useWording } from '@/context/appearance';

export function ReadinessScreen() {
  const { t } = useWording();
  return (
    <Page title={t('routes.readiness')}>
      <ReportsPanel />
    </Page>
  );
}
