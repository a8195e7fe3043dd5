import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageHeader, useGutter } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTextScale, useWidth, useWording } from '@/context/appearance';

const steps = ['assets', 'threats', 'rating'] as const;

interface Props {
  step: (typeof steps)[number];
  /** How much of the step is done, from 0 to 1. */
  share?: number;
  /** The way back, then the way on. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StepFrame({ step, share = 1, footer, children }: Props) {
  const { t } = useWording();
  const gutter = useGutter();
  const namesAll = useTextScale() === 1;
  const isPhone = useWidth() === 'phone';
  const reached = steps.indexOf(step);
  return (
    <View className="flex-1 bg-canvas">
      <View className={clsx('gap-3 pb-1 pt-4', gutter)}>
        <PageHeader title={t('routes.workshop')} subtitle={t(`workshop.${step}.task`)} />
        <View className="flex-row gap-2">
          {steps.map((each, index) => (
            <View key={each} className={clsx('grow gap-1.5', namesAll && !isPhone && 'basis-0')}>
              <ProgressBar
                label={t(`workshop.${each}.step`)}
                share={each === step ? share : Number(index < reached)}
              />
              <Text variant="label" color={each === step ? 'accent' : 'faint'}>
                {index + 1}. {(namesAll || each === step) && t(`workshop.${each}.step`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {children}
      {footer && (
        <View
          className={clsx(
            'flex-row flex-wrap items-center justify-between gap-2.5 border-t border-line bg-surface py-3',
            gutter,
          )}
        >
          {footer}
        </View>
      )}
    </View>
  );
}
