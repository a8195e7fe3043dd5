import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor, useField } from '@/components/workbench/form/Field';
import { AnswerInput } from '@/components/workbench/inputs/ChoiceInputs';
import { useWording } from '@/context/appearance';
import { raiseFollowUp } from '@/domain/actions/raise';
import { followUpsOf } from '@/domain/actions/state';
import { useIsms } from '@/hooks/useIsms';

import { ActionLines } from './ActionLines';
import { RaiseButton } from './RaiseButton';

const { Field, useValues } = formFor('actions');

function FollowUps({ isNeeded }: { isNeeded: boolean }) {
  const { t } = useWording();
  const followUps = followUpsOf(useEditor(), useIsms().records);
  if (followUps.length > 0) {
    return (
      <Card title={t('actions.followUps')} className="!gap-0 !pb-1">
        <ActionLines actions={followUps} />
      </Card>
    );
  }
  if (!isNeeded) return null;
  return (
    <Notice
      tone="warning"
      text={t('actions.needsFollowUp')}
      action={
        <RaiseButton kind="actions" raise={raiseFollowUp} variant="link" label={t('actions.raiseFollowUp')} />
      }
    />
  );
}

export function EffectivenessCheck() {
  const { t } = useWording();
  const { change } = useEditor();
  const { status, effective } = useValues('status', 'effective');
  const input = useField('effective');
  const isDone = status !== 'open';
  const answer = (given: boolean | null) =>
    change({ effective: given, status: given === null ? 'done' : 'verified' });

  return (
    <>
      <Card title={t('actions.check')}>
        {!isDone && <Text variant="caption">{t('actions.checkHint')}</Text>}
        <Columns>
          <Field name="verifyOn" />
          {isDone && <AnswerInput {...input} value={effective} onChange={answer} />}
        </Columns>
        {status === 'verified' && (
          <Columns>
            <Field name="verifiedBy" />
            <Field name="verifiedOn" />
          </Columns>
        )}
        <Field name="note" />
      </Card>
      <FollowUps isNeeded={isDone && effective === false} />
    </>
  );
}
