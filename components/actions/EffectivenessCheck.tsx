import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor, useField } from '@/components/workbench/form/Field';
import { AnswerInput } from '@/components/workbench/inputs/ChoiceInputs';
import { useWording } from '@/context/appearance';

const { Field, useValues } = formFor('actions');

export function EffectivenessCheck() {
  const { t } = useWording();
  const { change } = useEditor();
  const { status, effective } = useValues('status', 'effective');
  const input = useField('effective');
  const isDone = status !== 'open';
  const answer = (given: boolean | null) =>
    change({ effective: given, status: given === null ? 'done' : 'verified' });

  return (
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
  );
}
