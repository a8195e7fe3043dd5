import { clsx } from 'clsx';
import { Fragment, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { useColors, useWording } from '@/context/appearance';
import { chainOf } from '@/domain/connections/chain';
import { layOutChain } from '@/domain/connections/layout';
import type { Entry } from '@/domain/records/types';
import { useIsms } from '@/hooks/useIsms';

import { ChainBox } from './ChainBox';

const boxWidths = { least: 150, most: 260 };
const fewestBoxes = 3;
const edgeHeight = 36;

function arrow(from: number, to: number): string {
  const end = edgeHeight - 1;
  return `M${from} 0C${from} ${end * 0.6} ${to} ${end * 0.2} ${to} ${end - 5}V${end}`;
}

/** The stages one below the other, so that the chain fits a narrow pane and a phone. */
export function Chain({ start }: { start: Entry<'risks' | 'controls'> }) {
  const { t } = useWording();
  const { records } = useIsms();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const most = Math.max(fewestBoxes, Math.floor(width / boxWidths.least));
  // Narrower boxes would break long words, so they go one below the other and share one arrow.
  const isStacked = width < fewestBoxes * boxWidths.least;

  const rows = useMemo(() => layOutChain(chainOf(start, records), most), [start, records, most]);
  const drawn = rows.flatMap(({ boxes }) => boxes.filter((box) => box.length === 1).flat());
  const boxWidth = (count: number) => (isStacked ? width : Math.min(boxWidths.most, width / count));
  const centre = (index: number, count: number) =>
    width / 2 + (isStacked ? 0 : (index + 0.5 - count / 2) * boxWidth(count));

  return (
    <Card title={t('connections.chain')}>
      <View
        className={clsx('-mx-1', width === 0 && 'min-h-[480px]')}
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      >
        {width > 0 &&
          rows.map(({ stage, boxes, above, edges }) => (
            <Fragment key={stage.name}>
              {edges.length > 0 && (
                <Svg aria-hidden width={width} height={edgeHeight} fill="none" strokeWidth={1.5}>
                  {edges.map(({ from, to, isDirect }) => {
                    const end = centre(to, boxes.length);
                    const stroke = isDirect ? colors.accent : colors.faint;
                    return (
                      <Fragment key={`${from}-${to}`}>
                        <Path
                          d={arrow(centre(from, above.length), end)}
                          stroke={stroke}
                          strokeDasharray={isDirect ? undefined : '3 4'}
                        />
                        <Path d={`M${end - 4} ${edgeHeight - 6}l4 5l4 -5`} stroke={stroke} />
                      </Fragment>
                    );
                  })}
                </Svg>
              )}
              <View
                role="group"
                aria-label={t(`connections.stages.${stage.name}`)}
                className={isStacked ? 'gap-1' : 'flex-row justify-center'}
              >
                {boxes.map((box, index) => (
                  <View key={index} className="px-1" style={{ width: boxWidth(boxes.length) }}>
                    <ChainBox
                      stage={stage}
                      box={box}
                      drawn={drawn}
                      isStart={box[0]?.record === start.record}
                    />
                  </View>
                ))}
              </View>
            </Fragment>
          ))}
      </View>
    </Card>
  );
}
