import clsx from 'clsx';
import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useTextScale, useWidth, useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import type { CheckResult } from '@/domain/readiness/results';

const stateTones = { met: 'success', open: 'warning', noData: 'neutral' } as const;

interface Props {
  title: string;
  results: readonly CheckResult[];
  onOpen: (checkId: string) => void;
}

export function ClauseCard({ title, results, onOpen }: Props) {
  const { t } = useWording();
  const isWide = useWidth() !== 'phone';
  const textScale = useTextScale();
  return (
    <View
      role="group"
      aria-label={title}
      className={clsx('rounded-2xl border border-line bg-surface px-4', isWide && 'flex-row gap-4')}
    >
      <Text role="heading" variant="strong" className={isWide ? 'w-1/4 py-3.5' : 'pt-3.5'}>
        {title}
      </Text>
      <View className={clsx(isWide && 'flex-1')}>
        {results.map(({ check, state, failing, answer }, index) => {
          const notes = present([
            answer?.reference,
            failing.length > 0 && t('readiness.failing', { count: failing.length }),
          ]);
          return (
            <Tap
              key={check.id}
              onPress={() => onOpen(check.id)}
              className={clsx(
                'min-h-12 content-center flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2.5',
                index > 0 && 'border-t border-line',
              )}
            >
              <View className="shrink grow" style={{ flexBasis: 170 * textScale }}>
                <Text>{t(check.text)}</Text>
                {notes.length > 0 && (
                  <Text variant="caption" numberOfLines={2}>
                    {notes.join(' · ')}
                  </Text>
                )}
              </View>
              {answer ? (
                <Tag tone="info" label={t('outsideAnswers.tag')} />
              ) : (
                <Tag tone={stateTones[state]} label={t(`readiness.states.${state}`)} />
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
