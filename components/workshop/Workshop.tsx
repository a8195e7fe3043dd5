import { useMemo, useState } from 'react';

import { useStarter } from '@/components/starter/useStarter';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { unique } from '@/domain/collections';
import { joinValues, splitValues } from '@/domain/lists/list';
import { mayAdd } from '@/domain/permissions/grants';
import type { Ticks } from '@/domain/workshop/newRisks';
import { useIsms } from '@/hooks/useIsms';
import { useParams } from '@/hooks/useParams';

import { AssetStep } from './AssetStep';
import { RatingStep } from './RatingStep';
import { ThreatStep } from './ThreatStep';

/** The step and the chosen assets are in the address, so a reload carries on with the risks that are unrated. */
export function Workshop() {
  const { t } = useWording();
  const starter = useStarter();
  const [{ step, assets }, setParams] = useParams();
  const [ticks, setTicks] = useState<Ticks>(new Map());
  const { records } = useIsms();
  const assetIds = useMemo(
    () => unique(splitValues(assets)).filter((id) => records.get('assets', id)),
    [assets, records],
  );
  if (!starter) return null;

  const { actor } = starter.offers;
  if (!mayAdd(actor, 'risks')) {
    return (
      <Page title={t('routes.workshop')}>
        <EmptyState
          icon={routes.workshop.icon}
          tone="neutral"
          title={t('detail.viewOnly')}
          text={t(actor.readOnly ? 'problems.readOnly' : 'workshop.notYourRole')}
        />
      </Page>
    );
  }

  const shared = { starter, assetIds };
  if (assetIds.length > 0 && step === 'rating')
    return <RatingStep {...shared} onBack={() => setParams({ step: 'threats' })} />;
  if (assetIds.length > 0 && step === 'threats') {
    return (
      <ThreatStep
        {...shared}
        ticks={ticks}
        onTicks={setTicks}
        onBack={() => setParams({ step: undefined })}
        onDone={() => setParams({ step: 'rating' })}
      />
    );
  }
  return <AssetStep {...shared} onDone={(ids) => setParams({ step: 'threats', assets: joinValues(ids) })} />;
}
