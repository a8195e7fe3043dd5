import { clsx } from 'clsx';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { ratingSteps } from '@/domain/risks/rating';

/** Shows which of the 25 ratings a threshold lets the officer accept. */
export function ThresholdMatrix({ threshold }: { threshold: number }) {
  const { t } = useWording();
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-col-reverse gap-1">
        {ratingSteps.map((row) => (
          <View key={row} className="flex-row gap-1">
            {ratingSteps.map((column) => {
              const isWithin = row * column <= threshold;
              return (
                <View
                  key={column}
                  className={clsx(
                    'min-h-7 flex-1 items-center justify-center rounded-lg border',
                    isWithin ? 'border-success bg-success-tint' : 'border-field bg-field',
                  )}
                >
                  <Text variant="tag" color={isWithin ? 'success' : 'muted'}>
                    {row * column}
                  </Text>
                </View>
              );
            })}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag tone="success" label={t('criteria.within')} />
        <Tag label={t('criteria.above')} />
      </View>
    </View>
  );
}
