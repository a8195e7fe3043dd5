import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/context/appearance';

import { PassphraseField } from './PassphraseField';

const minLength = 12;

/** Asks twice, since a typing error here would lock the backup for good. */
export function useNewPassphrase() {
  const { t } = useWording();
  const [passphrase, setPassphrase] = useState('');
  const [repeated, setRepeated] = useState('');
  const [tried, setTried] = useState(false);
  const isShort = passphrase.length < minLength;
  const differs = repeated !== passphrase;

  return {
    /** Answers with the passphrase, or shows what is wrong with it. */
    confirm() {
      setTried(true);
      return isShort || differs ? undefined : passphrase;
    },
    fields: (onSubmit: () => void) => (
      <>
        <PassphraseField
          label={t('backup.passphrase')}
          autoFocus
          value={passphrase}
          onChange={setPassphrase}
          error={tried && isShort ? t('backup.passphraseShort', { minLength }) : undefined}
        />
        <PassphraseField
          label={t('backup.repeatPassphrase')}
          value={repeated}
          onChange={setRepeated}
          onSubmitEditing={onSubmit}
          error={tried && differs ? t('backup.passphraseDiffers') : undefined}
        />
        <Notice text={t('backup.passphraseHint')} />
      </>
    ),
  };
}
