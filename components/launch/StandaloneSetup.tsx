import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { isEmpty } from '@/domain/records/values';
import { useBusy } from '@/hooks/useBusy';
import { useToast } from '@/hooks/useToast';

export function StandaloneSetup() {
  const { t } = useWording();
  const { launch } = useStores();
  const { showError } = useToast();
  const [organisation, setOrganisation] = useState('');
  const [user, setUser] = useState('');
  const [tried, setTried] = useState(false);
  const errorFor = (value: string) => (tried && isEmpty(value) ? t('problems.required') : undefined);

  const [create] = useBusy(async () => {
    setTried(true);
    if (isEmpty(organisation) || isEmpty(user)) return;
    await launch
      .getState()
      .createStandalone({ organisation, user })
      .catch((error: unknown) => showError(t('errors.notSaved'), error));
  });

  return (
    <>
      <TextField
        label={t('launch.organisation')}
        autoComplete="organization"
        value={organisation}
        onChange={setOrganisation}
        onSubmitEditing={() => create()}
        error={errorFor(organisation)}
      />
      <TextField
        label={t('launch.yourName')}
        autoComplete="name"
        value={user}
        onChange={setUser}
        onSubmitEditing={() => create()}
        error={errorFor(user)}
      />
      <Button variant="primary" label={t('launch.start')} onPress={create} />
      <Text variant="caption" className="text-center">
        {t('launch.staysHere')}
      </Text>
    </>
  );
}
