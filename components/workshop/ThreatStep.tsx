import { type Dispatch, type SetStateAction, useCallback, useMemo } from 'react';

import { AssetNeeds } from '@/components/assets/AssetSummary';
import type { Starter } from '@/components/starter/useStarter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Page';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { usualTypeOf } from '@/domain/assets/usualTypes';
import { risksFrom, type Ticks } from '@/domain/workshop/newRisks';
import { risksToRate } from '@/domain/workshop/rating';
import { suggestionsFor } from '@/domain/workshop/suggestions';

import { StepFrame } from './StepFrame';
import { SuggestionRow } from './SuggestionRow';

interface Props {
  starter: Starter;
  assetIds: readonly string[];
  ticks: Ticks;
  onTicks: Dispatch<SetStateAction<Ticks>>;
  onBack: () => void;
  onDone: () => void;
}

export function ThreatStep({ starter: { offers, write }, assetIds, ticks, onTicks, onBack, onDone }: Props) {
  const { t } = useWording();
  const cards = useMemo(
    () =>
      offers.records
        .getMany('assets', assetIds)
        .map((asset) => ({ asset, suggestions: suggestionsFor(asset, offers) })),
    [offers, assetIds],
  );
  const count = cards
    .flatMap(({ suggestions }) => suggestions)
    .filter(({ key, risk }) => ticks.has(key) && !risk).length;

  const tick = useCallback(
    (key: string, vulnerabilityId: string | null | undefined) =>
      onTicks((current) => {
        const next = new Map(current);
        if (vulnerabilityId === undefined) next.delete(key);
        else next.set(key, vulnerabilityId);
        return next;
      }),
    [onTicks],
  );

  async function proceed() {
    const done = count > 0 ? t('starter.added', { amount: t('risks.count', { count }) }) : undefined;
    if (await write((current, newId) => risksFrom(assetIds, ticks, current, newId), done)) onDone();
  }

  return (
    <StepFrame
      step="threats"
      footer={
        <>
          <Button label={t('common.back')} onPress={onBack} />
          <Button
            variant="primary"
            label={count > 0 ? t('workshop.threats.create', { count }) : t('common.continue')}
            disabled={count === 0 && risksToRate(assetIds, offers).length === 0}
            onPress={proceed}
          />
        </>
      }
    >
      <Scroll>
        <Columns minWidth={380}>
          {cards.map(({ asset, suggestions }) => (
            <Card key={asset.id} title={asset.name} aside={<AssetNeeds record={asset} />} className="grow">
              {!usualTypeOf(asset) && <Notice text={t('workshop.threats.unknownType')} />}
              <ShortList
                first={5}
                items={suggestions}
                keyOf={({ key }) => key}
                renderItem={(each) => (
                  <SuggestionRow suggestion={each} tick={ticks.get(each.key)} onTick={tick} />
                )}
              />
            </Card>
          ))}
        </Columns>
        <Text variant="caption">{t('starter.origin')}</Text>
      </Scroll>
    </StepFrame>
  );
}
