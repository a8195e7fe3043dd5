import { View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { type Deadline, deadlineState } from '@/domain/incidents/deadlines';
import type { Incident } from '@/domain/incidents/incident';
import { countdownInWords } from '@/domain/incidents/inWords';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';

const stateTones = {
  sent: 'success',
  sentLate: 'warning',
  running: 'warning',
  overdue: 'danger',
  atOnce: 'danger',
  waiting: 'neutral',
} as const;

export function Countdown({ deadline }: { deadline: Deadline }) {
  const wording = useWording();
  const now = useNow();
  return (
    <Tag tone={stateTones[deadlineState(deadline, now)]} label={countdownInWords(deadline, now, wording)} />
  );
}

/** One of `nextDeadlines`, away from the incident's own screen. A tap opens the incident. */
export function DeadlineLine({ incident, deadline }: { incident: Incident; deadline: Deadline }) {
  const { t } = useWording();
  const open = useOpen();
  const facts = [
    incident.ref,
    t(`incidents.stages.${deadline.stage}`),
    t(`incidents.regimes.${deadline.regime}`),
  ];
  return (
    <Tap
      role="link"
      onPress={() => open.record({ kind: 'incidents', record: incident })}
      className="min-h-12 flex-row flex-wrap items-center gap-x-3 gap-y-1 rounded-lg py-2.5"
    >
      <View className="shrink grow basis-44">
        <Text variant="strong" numberOfLines={2}>
          {incident.title}
        </Text>
        <Text variant="caption">{facts.join(' · ')}</Text>
      </View>
      <Countdown deadline={deadline} />
    </Tap>
  );
}
