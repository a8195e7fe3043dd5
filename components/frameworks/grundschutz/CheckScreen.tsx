import { clsx } from 'clsx';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { routes } from '@/constants/routes';
import { useTextScale, useWidth, useWording } from '@/context/appearance';
import { useIsms } from '@/hooks/useIsms';
import { useOffer } from '@/hooks/useOffer';
import { useOpen } from '@/hooks/useOpen';
import { useParams } from '@/hooks/useParams';

import { CheckDetail } from './CheckDetail';
import { Checklist } from './Checklist';
import { TargetList } from './TargetList';

const { icon } = routes.requirementChecks;

function Precondition({ route }: { route: 'scope' | 'assets' }) {
  const { t } = useWording();
  const open = useOpen();
  return (
    <Page title={t('requirementChecks.many')}>
      <EmptyState icon={icon} title={t(`requirementChecks.first.${route}`)}>
        <Button
          variant="primary"
          label={t('readiness.goTo', { name: t(`routes.${route}`) })}
          onPress={() => open.screen(route)}
        />
      </EmptyState>
    </Page>
  );
}

/** Assets, one asset's requirements and one answer. The last two of these that are open show, or the last one on a phone. */
export function CheckScreen() {
  const { t } = useWording();
  const { records } = useIsms();
  const [params, setParams] = useParams();
  const width = useWidth();
  const textScale = useTextScale();
  const check = records.get('requirementChecks', params.id);
  const asset = records.get('assets', check?.assetId ?? params.asset);
  if (!useOffer('requirementChecks')) return <Precondition route="scope" />;
  if (records.all('assets').length === 0) return <Precondition route="assets" />;

  const isPhone = width === 'phone';
  const show = (assetId?: string) => setParams({ asset: assetId, id: undefined, tab: undefined });
  return (
    <View className="flex-1 flex-row bg-surface dark:bg-canvas">
      <View
        className={clsx(
          isPhone ? 'flex-1' : 'w-[36%] border-r border-line',
          (check ?? (isPhone && asset)) && 'hidden',
        )}
        style={!isPhone && { maxWidth: 320 * textScale }}
      >
        <TargetList selectedId={asset?.id} onSelect={show} />
      </View>
      <View className={clsx('flex-1', isPhone && (check ?? !asset) && 'hidden')}>
        {asset ? (
          <Checklist key={asset.id} asset={asset} onClose={() => show()} />
        ) : (
          <EmptyState
            icon={icon}
            tone="neutral"
            title={t('requirementChecks.chooseAsset')}
            text={t('requirementChecks.chooseAssetHint')}
          />
        )}
      </View>
      {check && (
        <View
          className={clsx(
            'bg-canvas',
            width === 'desk' ? 'w-[42%]' : 'flex-1',
            !isPhone && 'border-l border-line',
          )}
        >
          <CheckDetail check={check} onClose={() => show(asset?.id)} />
        </View>
      )}
    </View>
  );
}
