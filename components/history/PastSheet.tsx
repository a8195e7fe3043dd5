import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';

import { ScoreTag } from '@/components/risks/RiskTags';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Signer } from '@/components/workbench/Signer';
import { useWording } from '@/context/appearance';
import { dayOf, type Instant } from '@/domain/calendar';
import type { HistoryEntry } from '@/domain/history/entry';
import { acceptanceAt, endOf, recordAt } from '@/domain/history/past';
import { type Entry, entryOf } from '@/domain/records/types';
import { residualScoreOf, scoreOf } from '@/domain/risks/rating';
import type { Risk } from '@/domain/risks/risk';
import { useIsms } from '@/hooks/useIsms';

import { RecordValues } from './RecordValues';

const CalendarSheet = lazy(() => import('@/components/ui/CalendarSheet'));

interface Past {
  moment: Instant;
  history: readonly HistoryEntry[];
}

function RiskStanding({ risk, moment, history }: Past & { risk: Risk }) {
  const { t, instant } = useWording();
  const acceptance = acceptanceAt(moment, risk, history, useIsms().records);
  const score = (label: string, value: number | null) => (
    <View className="items-start gap-1">
      <Text variant="caption">{label}</Text>
      <ScoreTag score={value} />
    </View>
  );
  return (
    <Card>
      <Columns minWidth={110}>
        {score(t('risks.firstRating'), scoreOf(risk))}
        {score(t('risks.residual'), residualScoreOf(risk))}
      </Columns>
      {acceptance?.acceptedAt ? (
        <View className="flex-row flex-wrap items-center gap-3">
          <Signer signature={acceptance} when={instant(acceptance.acceptedAt)} />
          <Tag tone="success" label={t('risks.states.accepted')} />
        </View>
      ) : (
        <Text variant="caption">{t('history.notAccepted')}</Text>
      )}
    </Card>
  );
}

/** A record as it stood at an earlier moment, or at the end of any day that is picked. */
export function PastSheet({
  entry,
  history,
  onClose,
  ...opened
}: Past & { entry: Entry; onClose: () => void }) {
  const { t, label, instant } = useWording();
  const { records } = useIsms();
  const [moment, setMoment] = useState(opened.moment);
  const [picking, setPicking] = useState(false);
  const record = recordAt(moment, entry.record, history);
  const past = record && entryOf(entry.kind, record);

  return (
    <Sheet
      title={label(entry.kind, record ?? entry.record, records)}
      subtitle={t('history.asOf', { when: instant(moment) })}
      footer={
        <Button
          icon="calendar-clear-outline"
          label={t('history.otherDay')}
          onPress={() => setPicking(true)}
        />
      }
      light
      onClose={onClose}
    >
      {!past && <Notice tone="neutral" text={t('history.notYet')} />}
      {past?.record.deleted && <Notice tone="neutral" text={t('history.wasDeleted')} />}
      {past?.kind === 'risks' && <RiskStanding risk={past.record} moment={moment} history={history} />}
      {past && <RecordValues kind={past.kind} values={past.record} />}
      {picking && (
        <Suspense>
          <CalendarSheet
            title={t('history.otherDay')}
            day={dayOf(moment)}
            onPick={(day) => setMoment(endOf(day))}
            onClose={() => setPicking(false)}
          />
        </Suspense>
      )}
    </Sheet>
  );
}
