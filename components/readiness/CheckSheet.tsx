import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { OnShortcut } from '@/components/ui/OnShortcut';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useWording } from '@/context/appearance';
import { nameOf } from '@/domain/organisation/user';
import { mayAdd } from '@/domain/permissions/grants';
import { keepOutside, withdrawAnswer } from '@/domain/readiness/outsideAnswer';
import type { CheckResult } from '@/domain/readiness/results';
import { isEmpty } from '@/domain/records/values';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

import { RuleSheet } from './RuleSheet';

function ReferenceForm({ result: { check, answer } }: { result: CheckResult }) {
  const { t } = useWording();
  const write = useWrite();
  const [reference, setReference] = useState(answer?.reference ?? '');
  const [tried, setTried] = useState(false);

  async function save() {
    setTried(true);
    if (!isEmpty(reference)) await write([keepOutside(check.id, reference)], t('outsideAnswers.saved'));
  }

  return (
    <>
      <Text variant="caption">{t('outsideAnswers.why')}</Text>
      <TextField
        label={t('outsideAnswers.fields.reference')}
        placeholder={t('outsideAnswers.hints.reference')}
        value={reference}
        onChange={setReference}
        onSubmitEditing={save}
        error={tried && isEmpty(reference) ? t('problems.required') : undefined}
      />
      <ButtonRow>
        <Button label={t('outsideAnswers.save')} disabled={reference === answer?.reference} onPress={save} />
        {answer && (
          <Button
            variant="danger"
            label={t('outsideAnswers.withdraw')}
            onPress={() => write([withdrawAnswer(check.id)], t('outsideAnswers.withdrawn'))}
          />
        )}
      </ButtonRow>
      <OnShortcut shortcut="save" run={save} />
    </>
  );
}

export function CheckSheet({ result, onClose }: { result: CheckResult; onClose: () => void }) {
  const { check, state, answer } = result;
  const { t, instant } = useWording();
  const { records } = useIsms();
  const mayAnswer = mayAdd(useActor(), 'outsideAnswers');
  return (
    <RuleSheet rule={check.rule} title={t(check.clause)} subtitle={t(check.text)} onClose={onClose}>
      {(answer || (mayAnswer && state !== 'met')) && (
        <Card title={t('outsideAnswers.one')}>
          {mayAnswer ? (
            <ReferenceForm key={answer?.reference} result={result} />
          ) : (
            <Text>{answer?.reference}</Text>
          )}
          {answer && (
            <Text variant="caption">{`${nameOf(answer.updatedBy, records)} · ${instant(answer.updatedAt)}`}</Text>
          )}
        </Card>
      )}
    </RuleSheet>
  );
}
