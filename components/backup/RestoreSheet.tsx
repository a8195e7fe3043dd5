import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { isUntouched } from '@/domain/backup/contents';
import type { Records } from '@/domain/records/Records';
import { errorInWords } from '@/domain/wording/errors';
import { useToast } from '@/hooks/useToast';
import type { PickedFile } from '@/lib/files/Files';
import type { Restore } from '@/store/backup/prepareRestore';

import { PassphraseField } from './PassphraseField';
import { RestorePreview } from './RestorePreview';
import { useRestore } from './useRestore';

export interface RestoreSheetProps {
  file: PickedFile;
  /** What the restore would replace. */
  current?: Records;
  /** Shown for a sound backup in place of the offer to restore it. */
  whenChecked?: (restore: Restore, close: () => void) => ReactNode;
  onClose: () => void;
}

export function RestoreSheet({ file, current, whenChecked, onClose }: RestoreSheetProps) {
  const wording = useWording();
  const { t } = wording;
  const toast = useToast();
  const { step, share, unlock } = useRestore(file);
  const [passphrase, setPassphrase] = useState('');
  const atStake = current && !isUntouched(current) ? current : undefined;
  if (step.name === 'ready' && whenChecked) return whenChecked(step.restore, onClose);

  const apply = (restore: Restore) =>
    restore.apply().then(
      () => toast.show({ tone: 'success', title: t('backup.restored') }),
      (error: unknown) => toast.showError(t('backup.notRestored'), error),
    );

  const footer = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      {step.name === 'locked' && (
        <Button
          variant="primary"
          label={t('common.continue')}
          disabled={!passphrase}
          onPress={() => unlock(passphrase)}
        />
      )}
      {step.name === 'ready' && (
        <Button
          variant={atStake ? 'danger' : 'primary'}
          label={t(atStake ? 'backup.replace' : 'backup.startRestore')}
          onPress={() => apply(step.restore)}
        />
      )}
    </>
  );

  return (
    <Sheet title={t('backup.restore')} subtitle={file.name} onClose={onClose} footer={footer}>
      {step.name === 'checking' && (
        <>
          <Text color="muted">{t('backup.checking')}</Text>
          <ProgressBar label={t('backup.checking')} share={share} />
        </>
      )}
      {step.name === 'locked' && (
        <>
          <Text color="muted">{t('backup.errors.needsPassphrase')}</Text>
          <PassphraseField
            label={t('backup.passphrase')}
            autoFocus
            value={passphrase}
            onChange={setPassphrase}
            onSubmitEditing={() => unlock(passphrase)}
            error={step.wasWrong ? t('backup.errors.wrongPassphrase') : undefined}
          />
        </>
      )}
      {step.name === 'refused' && (
        <Notice tone="danger" text={`${errorInWords(step.error, wording)} ${t('backup.nothingChanged')}`} />
      )}
      {step.name === 'ready' && <RestorePreview backup={step.restore} current={atStake} />}
    </Sheet>
  );
}
