import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useColors, useWording } from '@/context/appearance';
import { keysOf, mapValues } from '@/domain/collections';
import { countOf, figures, openByPhase, type Phase, totalOf } from '@/domain/dashboard/figures';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useIsms } from '@/hooks/useIsms';

import { useOpenSum } from './Breakdown';
import { NextStepLink } from './NextStep';
import { Wheel } from './Wheel';

export function CycleCard() {
  const { t } = useWording();
  const colors = useColors();
  const isms = useIsms();
  const openSum = useOpenSum();
  const totals = useHasPainted() ? mapValues(openByPhase, (parts) => totalOf(parts, isms)) : undefined;
  const openPhase = (phase: Phase) => openSum(t(`phases.${phase}`), openByPhase[phase]);
  const breakdownOf = (phase: Phase) =>
    openByPhase[phase]
      .filter((part) => countOf(part, isms) > 0)
      .map((part) =>
        t(`${figures[part].list.kind}.count`, { count: countOf(part, isms) }).replace(' ', '\u00A0'),
      )
      .join(', ');

  return (
    <Card large title={t('dashboard.cycle')} aside={<NextStepLink />} className="grow">
      <View className="grow flex-row flex-wrap content-center items-center justify-center gap-x-5 gap-y-3">
        <Wheel totals={totals} onPress={openPhase} />
        <View className="shrink grow basis-32 flex-row flex-wrap gap-x-2">
          {keysOf(openByPhase).map((phase) => (
            <Tap
              key={phase}
              onPress={() => openPhase(phase)}
              className="shrink grow basis-36 flex-row gap-2.5 rounded-lg py-1.5"
            >
              <View
                className="mt-[5px] h-2.5 w-2.5 rounded-[3px]"
                style={{ backgroundColor: colors[phase] }}
              />
              <View className="flex-1">
                <Text variant="strong">{t(`phases.${phase}`)}</Text>
                <Text variant="caption">
                  {totals ? breakdownOf(phase) || t('dashboard.nothingOpen') : '…'}
                </Text>
              </View>
            </Tap>
          ))}
        </View>
      </View>
    </Card>
  );
}
