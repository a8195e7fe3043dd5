import { View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { fonts } from '@/constants/fonts';
import { useColors, useWording } from '@/context/appearance';
import type { HeatMap } from '@/domain/dashboard/heatMap';
import { ratingSteps } from '@/domain/risks/rating';
import { useOpen } from '@/hooks/useOpen';

const rowHeight = 47;
const height = rowHeight * ratingSteps.length;

const placeOf = ({ likelihood, impact }: { likelihood: number; impact: number }) =>
  ({
    x: `${(impact - 1) * 20}%`,
    y: height - likelihood * rowHeight,
    width: '20%',
    height: rowHeight,
  }) as const;

function LikelihoodAxis() {
  const { t } = useWording();
  const type = {
    fill: useColors().faint,
    fontFamily: fonts.body,
    fontSize: 12,
    textAnchor: 'middle',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={38} height={height}>
        <SvgText {...type} transform={`translate(12 ${height / 2}) rotate(-90)`}>
          {t('risks.fields.likelihood')}
        </SvgText>
        {ratingSteps.map((step) => (
          <SvgText key={step} {...type} x={28} y={height - (step - 0.5) * rowHeight + 4}>
            {step}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

/** Each cell that holds risks is a button whose name says the same as its place and colour. */
export function HeatGrid({ cells }: Pick<HeatMap, 'cells'>) {
  const { t, number } = useWording();
  const colors = useColors();
  const open = useOpen();
  return (
    <View className="flex-row">
      <LikelihoodAxis />
      <View className="flex-1">
        <Svg aria-hidden width="100%" height={height}>
          {cells.map((cell, index) => (
            <Rect
              key={index}
              {...placeOf(cell)}
              rx={12}
              fill={colors[`heat-${cell.level}`]}
              fillOpacity={cell.count > 0 ? 1 : 0.45}
              stroke={colors.surface}
              strokeWidth={5}
            />
          ))}
        </Svg>
        {cells.map(({ count, level, selection, ...steps }, index) => {
          if (count === 0) return null;
          const { x, y, ...size } = placeOf(steps);
          const words = { level: t(`risks.levels.${level}`), risks: t('risks.count', { count }) };
          return (
            <Tap
              key={index}
              aria-label={t('dashboard.cell', { ...steps, ...words })}
              onPress={() => open.list(selection)}
              className="absolute items-center justify-center rounded-xl"
              style={{ left: x, top: y, ...size }}
            >
              <Text variant="strong">{number(count)}</Text>
            </Tap>
          );
        })}
        <View aria-hidden className="flex-row flex-wrap pt-1">
          {ratingSteps.map((step) => (
            <Text key={step} variant="caption" className="w-1/5 text-center">
              {step}
            </Text>
          ))}
          <Text variant="caption" className="w-full text-center">
            {t('risks.fields.impact')}
          </Text>
        </View>
      </View>
    </View>
  );
}
