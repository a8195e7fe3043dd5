import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { Fact } from '@/domain/reviews/facts';

const figureColumn = 'min-w-12 text-right';

export function FactTable({ label, facts }: { label: string; facts: readonly Fact[] }) {
  const { t, number } = useWording();
  const inWords = (figure: number | null) => (figure === null ? '–' : number(figure));
  return (
    <View role="table" aria-label={label} className="grow gap-1.5">
      <View role="row" className="flex-row gap-1 px-[15px] pt-px">
        <Text role="columnheader" variant="caption" className="flex-1">
          {t('reviews.facts')}
        </Text>
        <Text role="columnheader" variant="caption" className={figureColumn}>
          {t('reviews.thisPeriod')}
        </Text>
        <Text role="columnheader" variant="caption" className={figureColumn}>
          {t('reviews.previousPeriod')}
        </Text>
      </View>
      <View role="rowgroup" className="grow gap-1 rounded-2xl border border-line bg-surface px-3.5 py-3">
        {facts.map(({ name, current, previous }) => (
          <View key={name} role="row" className="flex-row items-baseline gap-1">
            <Text role="rowheader" variant="caption" color="muted" className="flex-1">
              {t(`reviews.figures.${name}`)}
            </Text>
            <Text role="cell" variant="strong" className={figureColumn}>
              {inWords(current)}
            </Text>
            <Text role="cell" variant="caption" className={figureColumn}>
              {inWords(previous)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
