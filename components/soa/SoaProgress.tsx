import { clsx } from 'clsx';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { barClass } from '@/components/ui/tones';
import { useWording } from '@/context/appearance';
import { keysOf } from '@/domain/collections';
import { tallyControls } from '@/domain/controls/progress';
import type { Selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import { unbroken } from '@/domain/wording/typography';
import { useIsms } from '@/hooks/useIsms';

import { standingTones } from './ControlTags';

interface Props {
  selection: Selection<'controls'>;
  /** Beside the figures. */
  children: ReactNode;
}

/** How far the chosen catalogues are implemented. Excluded controls need no work, so the bar leaves them out. */
export function SoaProgress({ selection: { list, filters }, children }: Props) {
  const { t } = useWording();
  const isms = useIsms();
  const { catalogue } = filters;
  const tally = useMemo(
    () => tallyControls(select({ list, filters: { catalogue } }, isms)),
    [list, catalogue, isms],
  );
  const toDo = tally.implemented + tally.partial + tally.notStarted + tally.undecided;

  return (
    <View className="gap-1">
      <View
        role="progressbar"
        aria-label={t('controls.statuses.implemented')}
        aria-valuemin={0}
        aria-valuemax={toDo}
        aria-valuenow={tally.implemented}
        className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-field"
      >
        {(['implemented', 'partial'] as const).map((standing) => (
          <View
            key={standing}
            className={clsx(barClass[standingTones[standing]], tally[standing] === 0 && 'hidden')}
            style={{ width: `${(100 * tally[standing]) / (toDo || 1)}%` }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="caption" className="shrink grow-[999] basis-52 py-1.5">
          {keysOf(tally)
            .filter((standing) => tally[standing] > 0)
            .map((standing) => unbroken(t(`controls.tally.${standing}`, { count: tally[standing] })))
            .join(' · ')}
        </Text>
        <View className="shrink grow flex-row items-center justify-between gap-3">{children}</View>
      </View>
    </View>
  );
}
