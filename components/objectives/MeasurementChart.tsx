import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { fonts } from '@/constants/fonts';
import { useColors, useWording } from '@/context/appearance';
import { chartOf } from '@/domain/objectives/chart';
import { seriesInWords, targetInWords } from '@/domain/objectives/inWords';
import type { Measurement } from '@/domain/objectives/measurement';
import type { Objective } from '@/domain/objectives/objective';

const height = 190;
const margin = { top: 10, right: 10, bottom: 28 };
const digitWidth = 7;
const mostDots = 60;

interface Props {
  objective: Objective;
  /** Oldest first. */
  measurements: readonly Measurement[];
}

export function MeasurementChart({ objective, measurements }: Props) {
  const wording = useWording();
  const { date, number } = wording;
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { points, ticks, targetY } = chartOf(measurements, objective.target);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const left = 14 + digitWidth * Math.max(...ticks.map(({ value }) => number(value).length));
  const across = (x: number) => left + x * (width - left - margin.right);
  const down = (y: number) => margin.top + (1 - y) * (height - margin.top - margin.bottom);
  const level = (y: number) => ({ x1: across(0), x2: across(1), y1: down(y), y2: down(y) });
  const label = { fill: colors.faint, fontFamily: fonts.body, fontSize: 11 };
  const dashed = { stroke: colors.success, strokeWidth: 2, strokeDasharray: '6 4' };
  const ends =
    first.date === last.date
      ? ([[first, 'middle']] as const)
      : ([
          [first, 'start'],
          [last, 'end'],
        ] as const);

  return (
    <View
      accessible
      role="img"
      aria-label={seriesInWords(objective, measurements, wording)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        {ticks.map(({ value, y }) => (
          <Fragment key={value}>
            <Line {...level(y)} stroke={colors.line} />
            <SvgText {...label} x={left - 10} y={down(y) + 4} textAnchor="end">
              {number(value)}
            </SvgText>
          </Fragment>
        ))}
        {ends.map(([point, anchor]) => (
          <SvgText key={anchor} {...label} x={across(point.x)} y={height - 8} textAnchor={anchor}>
            {date(point.date)}
          </SvgText>
        ))}
        {targetY !== null && <Line {...level(targetY)} {...dashed} />}
        <Polyline
          points={points.map(({ x, y }) => `${across(x)},${down(y)}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {(points.length > mostDots ? [last] : points).map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={across(x)}
            cy={down(y)}
            r={4}
            fill={colors.surface}
            stroke={colors.accent}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      {targetY !== null && (
        <View className="flex-row items-center justify-center gap-2">
          <Svg width={26} height={2}>
            <Line x1={0} x2={26} y1={1} y2={1} {...dashed} />
          </Svg>
          <Text variant="caption">{targetInWords(objective, wording)}</Text>
        </View>
      )}
    </View>
  );
}
