import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ShortList } from '@/components/ui/ShortList';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { RecordProps } from '@/components/workbench/register';
import { Signer } from '@/components/workbench/Signer';
import { useWording } from '@/context/appearance';
import type { Acceptance } from '@/domain/risks/acceptance';
import { acceptancesOf, acceptanceStanding, standingAcceptance } from '@/domain/risks/state';
import { useIsms } from '@/hooks/useIsms';

const standingTones = { valid: 'success', renew: 'warning', none: 'neutral' } as const;

/** Every signature that the risk ever got, newest first. */
export function AcceptanceList({ record: risk }: RecordProps<'risks'>) {
  const { t, date, instant } = useWording();
  const isms = useIsms();
  const acceptances = acceptancesOf(risk, isms.records);
  if (acceptances.length === 0) return null;

  function renderItem(acceptance: Acceptance) {
    const { assessment, residualScore, threshold, validUntil, acceptedAt } = acceptance;
    const standing =
      acceptance === standingAcceptance(risk, isms.records) ? acceptanceStanding(risk, isms) : 'none';
    return (
      <View className="gap-2 py-3">
        <View className="flex-row items-center gap-3">
          <Signer signature={acceptance} when={acceptedAt ? instant(acceptedAt) : ''} />
          <Tag tone={standingTones[standing]} label={t(`acceptances.standing.${standing}`)} />
        </View>
        <Text selectable>{acceptance.justification}</Text>
        <Text variant="caption">
          {t('acceptances.asSigned', {
            likelihood: assessment.resLikelihood ?? '',
            impact: assessment.resImpact ?? '',
            score: residualScore,
            threshold,
            until: validUntil ? date(validUntil) : '',
          })}
        </Text>
      </View>
    );
  }

  return (
    <Card title={t('acceptances.many')} className="!gap-0 !pb-1">
      <ShortList items={acceptances} keyOf={({ id }) => id} renderItem={renderItem} first={3} />
    </Card>
  );
}
