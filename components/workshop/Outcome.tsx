import { AnnexAButton } from '@/components/soa/AnnexAActions';
import { LateControlLinks } from '@/components/starter/LateControlLinks';
import type { Starter } from '@/components/starter/useStarter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroll } from '@/components/ui/Page';
import { useWording } from '@/context/appearance';
import { scoreOf } from '@/domain/risks/rating';
import type { Risk } from '@/domain/risks/risk';
import { hasMeasure } from '@/domain/risks/state';
import { useOpen } from '@/hooks/useOpen';

export function Outcome({ starter, risks }: { starter: Starter; risks: readonly Risk[] }) {
  const { t } = useWording();
  const open = useOpen();
  const { records } = starter.offers;
  const rated = risks.filter((risk) => scoreOf(risk) !== null).length;
  const treated = risks.filter((risk) => hasMeasure(risk, records)).length;
  const isComplete = rated === risks.length;

  return (
    <Scroll>
      <LateControlLinks starter={starter} />
      <EmptyState
        icon={isComplete ? 'checkmark-done-outline' : 'hourglass-outline'}
        tone={isComplete ? 'success' : 'warning'}
        title={
          risks.length > 0
            ? t('workshop.outcome.tally', { rated, treated, count: risks.length })
            : t('workshop.outcome.nothingLeft')
        }
        text={t('workshop.outcome.next')}
      >
        <Button
          variant="primary"
          label={t('workshop.outcome.openRisks')}
          onPress={() => open.screen('risks')}
        />
        {records.all('controls').length === 0 && <AnnexAButton />}
        <Button label={t('workshop.outcome.again')} onPress={() => open.screen('workshop')} />
      </EmptyState>
    </Scroll>
  );
}
