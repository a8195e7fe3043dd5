import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useWording } from '@/context/appearance';
import { keysOf } from '@/domain/collections';
import { heatMaps } from '@/domain/dashboard/heatMap';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';
import { useParams } from '@/hooks/useParams';

import { HeatGrid } from './HeatGrid';

export function HeatMapCard() {
  const { t } = useWording();
  const open = useOpen();
  const [params, setParams] = useParams();
  const shown = params.rating === 'residual' ? 'residual' : 'firstRating';
  const { cells, unrated } = heatMaps[shown](useIsms());
  return (
    <Card
      large
      title={t('dashboard.heatMap')}
      className="grow"
      aside={
        <View
          role="radiogroup"
          aria-label={t('dashboard.heatMap')}
          className="shrink flex-row flex-wrap gap-x-1.5"
        >
          {keysOf(heatMaps).map((rating) => (
            <Chip
              key={rating}
              role="radio"
              label={t(`risks.${rating}`)}
              selected={rating === shown}
              onPress={() => setParams({ rating })}
            />
          ))}
        </View>
      }
    >
      <HeatGrid cells={cells} />
      {unrated.count > 0 && (
        <Button
          variant="link"
          label={t('dashboard.unrated', { risks: t('risks.count', { count: unrated.count }) })}
          onPress={() => open.list(unrated.selection)}
          className="-mx-2 -my-3 self-end"
        />
      )}
    </Card>
  );
}
