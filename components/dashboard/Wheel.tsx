import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useColors, useWording } from '@/context/appearance';
import { keysOf } from '@/domain/collections';
import type { Phase } from '@/domain/dashboard/figures';

const [outer, inner, gap] = [118, 58, 2];
const size = 2 * outer;

/** Clockwise from the top: the side of the centre on which each phase lies. */
const quadrants = { plan: [1, -1], do: [1, 1], check: [-1, 1], act: [-1, -1] } as const;

function segment([x, y]: readonly [number, number]): string {
  const clockwise = x * y < 0 ? 1 : 0;
  return [
    `M ${x * gap} ${y * outer}`,
    `A ${outer} ${outer} 0 0 ${clockwise} ${x * outer} ${y * gap}`,
    `L ${x * inner} ${y * gap}`,
    `A ${inner} ${inner} 0 0 ${1 - clockwise} ${x * gap} ${y * inner} Z`,
  ].join(' ');
}

/** Where a quadrant's box begins, so that its middle is the middle of the segment. */
const offset = (side: number) => outer / 2 + (side * (outer + inner)) / 2 / Math.SQRT2;

/** One picture to assistive technology. The legend beside it has the same buttons. */
export function Wheel({
  totals,
  onPress,
}: {
  /** Absent while they are being counted. */
  totals: Record<Phase, number> | undefined;
  onPress: (phase: Phase) => void;
}) {
  const { t, number } = useWording();
  const colors = useColors();
  const phases = keysOf(quadrants);
  const total = phases.reduce((sum, phase) => sum + (totals?.[phase] ?? 0), 0);
  const shown = (phase?: Phase) => (totals ? number(phase ? totals[phase] : total) : '…');
  const inWords = phases.map((phase) => `${t(`phases.${phase}`)} ${shown(phase)}`).join(', ');
  return (
    <View role="img" accessible aria-label={t('dashboard.wheel', { phases: inWords })}>
      <Svg width={size} height={size} viewBox={`${-outer} ${-outer} ${size} ${size}`}>
        {phases.map((phase) => (
          <Path key={phase} d={segment(quadrants[phase])} fill={colors[phase]} />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="title" allowFontScaling={false} className="!text-[28px]">
          {shown()}
        </Text>
        <Text variant="caption" allowFontScaling={false}>
          {t('dashboard.openItems', { count: total })}
        </Text>
      </View>
      {phases.map((phase) => {
        const [left, top] = quadrants[phase].map(offset);
        return (
          <Pressable
            key={phase}
            tabIndex={-1}
            onPress={() => onPress(phase)}
            className="absolute items-center justify-center active:opacity-70"
            style={{ left, top, width: outer, height: outer }}
          >
            <Text variant="heading" color="white" allowFontScaling={false}>
              {shown(phase)}
            </Text>
            <Text
              variant="tag"
              color="white"
              allowFontScaling={false}
              className="!text-[11px] !leading-[14px]"
            >
              {t(`phases.${phase}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
