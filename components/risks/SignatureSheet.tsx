import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NoteSheet } from '@/components/ui/NoteSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Signer } from '@/components/workbench/Signer';
import { useWording } from '@/context/appearance';
import { signatureOf } from '@/domain/organisation/signature';
import { residualScoreOf, scoreOf } from '@/domain/risks/rating';
import { accept, mayDecide, signingVerdict } from '@/domain/risks/signing';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

import { RatingWarnings } from './RiskNotices';
import { ScoreTag } from './RiskTags';
import { TreatmentRequestSheet } from './TreatmentRequestSheet';

export function SignatureSheet({ riskId, onClose }: { riskId: string; onClose: () => void }) {
  const { t, label, longDate, problem } = useWording();
  const { records, today } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const [requesting, setRequesting] = useState(false);
  const risk = records.get('risks', riskId);
  if (!risk) return null;
  if (requesting) return <TreatmentRequestSheet risk={risk} onClose={onClose} />;

  const residual = residualScoreOf(risk);
  const obstacle = signingVerdict(actor, risk, residual, records);

  return (
    <NoteSheet
      title={t('acceptances.action')}
      subtitle={label('risks', risk, records)}
      label={t('fields.justification')}
      placeholder={t('acceptances.why')}
      confirmLabel={t('acceptances.sign')}
      blocked={obstacle !== false}
      onConfirm={(justification) =>
        write((context) => [accept(risk, justification, context)], t('acceptances.done'))
      }
      onClose={onClose}
    >
      <Card title={t('acceptances.fields.residualScore')} aside={<ScoreTag score={residual} />}>
        <View className="flex-row items-center gap-3">
          <Signer signature={signatureOf(actor, records)} when={longDate(today)} />
        </View>
        <Text variant="caption">{t('acceptances.final')}</Text>
      </Card>
      <RatingWarnings score={scoreOf(risk)} residual={residual} />
      {obstacle && obstacle.code !== 'aboveThreshold' && <Notice tone="warning" text={problem(obstacle)} />}
      {obstacle && obstacle.code === 'aboveThreshold' && actor.mode === 'standalone' && (
        <Text variant="caption">{t('acceptances.switchRole')}</Text>
      )}
      {mayDecide(actor, risk) && (
        <Button
          variant="link"
          icon="chatbox-ellipses-outline"
          label={t('risks.request.instead')}
          onPress={() => setRequesting(true)}
          className="-my-2 self-start"
        />
      )}
    </NoteSheet>
  );
}
