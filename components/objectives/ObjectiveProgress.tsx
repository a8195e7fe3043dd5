import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { progressInWords, standingInWords } from '@/domain/objectives/inWords';
import { progressOf } from '@/domain/objectives/progress';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

const stateTones = { met: 'success', notMet: 'accent', unmeasured: 'neutral', noTarget: 'neutral' } as const;

export function ObjectiveStatus({ record }: RecordProps<'objectives'>) {
  const wording = useWording();
  const progress = progressOf(record, useIsms().records);
  return <Tag tone={stateTones[progress.state]} label={progressInWords(progress, wording)} />;
}

/** Full or empty where there is no start to count from. */
export function ObjectiveBar({ record }: RecordProps<'objectives'>) {
  const { t } = useWording();
  const { state, percent } = progressOf(record, useIsms().records);
  const share = state === 'met' ? 1 : (percent ?? 0) / 100;
  return <ProgressBar label={t('objectives.progress')} share={share} tone={stateTones[state]} />;
}

/** An objective and how far it has come, away from its own screen. A tap opens it. */
export function ObjectiveLine({ record }: RecordProps<'objectives'>) {
  const wording = useWording();
  const { records } = useIsms();
  const open = useOpen();
  return (
    <Tap
      role="link"
      onPress={() => open.record({ kind: 'objectives', record })}
      className="gap-2 rounded-lg py-3"
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-44">
          <Text variant="strong" numberOfLines={2}>
            {record.text}
          </Text>
          <Text variant="caption">{standingInWords(record, records, wording)}</Text>
        </View>
        <ObjectiveStatus record={record} />
      </View>
      <ObjectiveBar record={record} />
    </Tap>
  );
}
