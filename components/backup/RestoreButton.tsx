import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useToast } from '@/hooks/useToast';
import type { PickedFile } from '@/lib/files/Files';

import { RestoreSheet, type RestoreSheetProps } from './RestoreSheet';

/** Needs no open workspace, so the first launch offers it too. */
export function RestoreButton({
  current,
  whenChecked,
  ...button
}: Pick<RestoreSheetProps, 'current' | 'whenChecked'> &
  Partial<Pick<ButtonProps, 'label' | 'variant' | 'disabled'>>) {
  const { t } = useWording();
  const { files } = useServices();
  const { showError } = useToast();
  const [file, setFile] = useState<PickedFile>();

  // Any type, since many of Android's file providers do not know JSON's.
  const pick = () =>
    files.pick().then(
      ([picked]) => setFile(picked),
      (error: unknown) => showError(t('backup.notRestored'), error),
    );

  return (
    <>
      <Button icon="refresh-outline" label={t('backup.restore')} onPress={pick} {...button} />
      {file && (
        <RestoreSheet
          file={file}
          current={current}
          whenChecked={whenChecked}
          onClose={() => setFile(undefined)}
        />
      )}
    </>
  );
}
