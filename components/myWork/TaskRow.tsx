import { View } from 'react-native';

import { Countdown } from '@/components/incidents/Countdown';
import { ScoreTag } from '@/components/risks/RiskTags';
import { DueDate } from '@/components/ui/DueDate';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { PersonAvatar } from '@/components/workbench/PersonAvatar';
import { useTextScale, useWording } from '@/context/appearance';
import { taskCaption, taskTitle } from '@/domain/myWork/inWords';
import type { Task } from '@/domain/myWork/task';
import { residualScoreOf } from '@/domain/risks/rating';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

import { UsualStep } from './UsualStep';

function Urgency({ task }: { task: Task }) {
  const { today } = useIsms();
  if (task.type === 'report') return <Countdown deadline={task.deadline} />;
  if (task.due !== null) return <DueDate day={task.due} today={today} />;
  return task.entry?.kind === 'risks' && <ScoreTag score={residualScoreOf(task.entry.record)} />;
}

export function TaskRow({ task }: { task: Task }) {
  const wording = useWording();
  const open = useOpen();
  const textScale = useTextScale();
  const title = taskTitle(task, useIsms().records, wording);

  function show() {
    if (task.entry) open.record(task.entry);
    else if (task.type === 'approve') open.screen(task.subject.kind);
  }

  return (
    <View className="mb-2 flex-row flex-wrap items-center justify-end rounded-2xl border border-line bg-surface pr-3">
      <Tap
        role="link"
        onPress={show}
        className="shrink grow flex-row flex-wrap items-center gap-x-3 gap-y-1 rounded-2xl py-3 pl-4 pr-3"
        style={{ flexBasis: 180 * textScale }}
      >
        <View className="shrink grow basis-64">
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{taskCaption(task, wording)}</Text>
        </View>
        <View className="max-w-full flex-row flex-wrap items-center gap-2">
          <Urgency task={task} />
          <PersonAvatar id={task.personId} />
        </View>
      </Tap>
      {/* Rows are recycled, and a busy button must not pass to the next task. */}
      <UsualStep key={task.key} task={task} title={title} />
    </View>
  );
}
