import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Notice } from '@/components/ui/Notice';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor } from '@/components/workbench/form/Field';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { assessmentNames, sameAssessment } from '@/domain/risks/assessment';
import { isAccepted, isClosed } from '@/domain/risks/state';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';

import { SignatureSheet } from './SignatureSheet';

const { useValues } = formFor('risks');

/** Stands beside Save, so that the warning about ending an acceptance is in view when saving. */
export function AcceptButton({ record: risk }: Partial<RecordProps<'risks'>>) {
  const { t } = useWording();
  const { records } = useIsms();
  const { readOnly } = useActor();
  const editor = useEditor();
  const showDialog = useShowDialog();
  const assessment = useValues(...assessmentNames);
  if (risk && isClosed(risk)) return null;

  const accepted = risk !== undefined && isAccepted(risk, records);
  const endsAcceptance = accepted && !sameAssessment(risk, assessment);

  // A signature names stored values, so what the form shows is saved first.
  async function sign() {
    if (await editor.save()) showDialog((close) => <SignatureSheet riskId={editor.id} onClose={close} />);
  }

  return (
    <>
      {endsAcceptance && (
        <View className="w-full">
          <Notice tone="warning" text={t('risks.endsAcceptance')} />
        </View>
      )}
      <Button
        icon="create-outline"
        label={t(accepted && !endsAcceptance ? 'acceptances.renew' : 'acceptances.action')}
        disabled={readOnly}
        onPress={sign}
      />
    </>
  );
}
