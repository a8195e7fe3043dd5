import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { mayActAs } from '@/domain/permissions/grants';
import { isEmpty } from '@/domain/records/values';
import { errorInWords } from '@/domain/wording/errors';
import { useActor } from '@/hooks/useActor';
import { useBusy } from '@/hooks/useBusy';
import { useParams } from '@/hooks/useParams';
import { useToast } from '@/hooks/useToast';

import { useStanding } from './useStanding';

function KeyEntry() {
  const wording = useWording();
  const { t } = wording;
  const { licence } = useStores();
  const toast = useToast();
  const [{ focus }] = useParams();
  const [key, setKey] = useState('');
  const [refusal, setRefusal] = useState<unknown>();

  function type(text: string) {
    setKey(text);
    setRefusal(undefined);
  }
  const [activate] = useBusy(async () => {
    try {
      await licence.getState().activate(key);
      type('');
      toast.show({ tone: 'success', title: t('licence.activated') });
    } catch (error) {
      setRefusal(error);
    }
  });

  return (
    <>
      <TextField
        label={t('licence.key')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={focus === 'licence'}
        value={key}
        onChange={type}
        onSubmitEditing={() => activate()}
        error={refusal === undefined ? undefined : errorInWords(refusal, wording)}
      />
      <ButtonRow>
        <Button icon="key-outline" label={t('licence.activate')} disabled={isEmpty(key)} onPress={activate} />
      </ButtonRow>
    </>
  );
}

const tones = { licensed: 'success', trial: 'accent', readOnly: 'warning' } as const;

export function LicenceSection() {
  const { t } = useWording();
  const standing = useStanding();
  // Entering a key is the way out of read-only mode.
  const mayEnter = mayActAs({ ...useActor(), readOnly: false }, 'officer');
  if (!standing) return null;

  const tag = standing.name === 'licensed' || standing.name === 'trial' ? standing.name : 'readOnly';
  return (
    <Card large title={t('licence.title')} aside={<Tag tone={tones[tag]} label={t(`licence.tags.${tag}`)} />}>
      <Text color="muted">{standing.text}</Text>
      {mayEnter ? <KeyEntry /> : <Text variant="caption">{t('licence.officerOnly')}</Text>}
    </Card>
  );
}
