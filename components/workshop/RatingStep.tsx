import { useState } from 'react';

import type { Starter } from '@/components/starter/useStarter';
import { Button } from '@/components/ui/Button';
import { useWording } from '@/context/appearance';
import { risksToRate } from '@/domain/workshop/rating';
import { useShortcut } from '@/hooks/useShortcut';

import { Outcome } from './Outcome';
import { RiskRating } from './RiskRating';
import { StepFrame } from './StepFrame';

interface Props {
  starter: Starter;
  assetIds: readonly string[];
  onBack: () => void;
}

export function RatingStep({ starter, assetIds, onBack }: Props) {
  const { t } = useWording();
  // Fixed on arrival, so that a risk keeps its place once it is rated.
  const [riskIds] = useState(() => risksToRate(assetIds, starter.offers).map(({ id }) => id));
  const [wanted, setWanted] = useState(0);
  const risks = starter.offers.records.getMany('risks', riskIds);
  const index = Math.min(wanted, risks.length);
  const risk = risks[index];

  const previous = () => setWanted(Math.max(0, index - 1));
  const next = () => setWanted(index + 1);
  useShortcut('ArrowLeft', previous);
  useShortcut('ArrowRight', next);

  return (
    <StepFrame
      step="rating"
      share={(index + 1) / (risks.length + 1)}
      footer={
        <>
          <Button
            label={t('common.back')}
            shortcut={index > 0 ? 'ArrowLeft' : undefined}
            onPress={index > 0 ? previous : onBack}
          />
          {risk && (
            <Button
              variant="primary"
              label={t(index + 1 < risks.length ? 'workshop.rating.next' : 'workshop.rating.finish')}
              shortcut="ArrowRight"
              onPress={next}
            />
          )}
        </>
      }
    >
      {risk ? (
        <RiskRating
          key={risk.id}
          starter={starter}
          risk={risk}
          place={t('workshop.rating.place', { number: index + 1, total: risks.length })}
        />
      ) : (
        <Outcome starter={starter} risks={risks} />
      )}
    </StepFrame>
  );
}
