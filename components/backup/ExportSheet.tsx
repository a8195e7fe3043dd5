import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { type Gaps, hasGaps } from '@/domain/backup/contents';
import { errorInWords } from '@/domain/wording/errors';
import { useBusy } from '@/hooks/useBusy';
import { useToast } from '@/hooks/useToast';

import { BackupGaps } from './BackupGaps';
import { DamageNotice } from './DamageNotice';
import { useNewPassphrase } from './useNewPassphrase';
import { useProgress } from './useProgress';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const wording = useWording();
  const { t } = wording;
  const { exportFrom } = useStores().backups.getState();
  const workspace = useWorkspace();
  const toast = useToast();
  const { share, onProgress } = useProgress();
  const [isProtected, setProtected] = useState(false);
  const [failure, setFailure] = useState('');
  const [gaps, setGaps] = useState<Gaps>();
  const newPassphrase = useNewPassphrase();

  const [start, busy] = useBusy(async () => {
    const passphrase = isProtected ? newPassphrase.confirm() : '';
    if (passphrase === undefined) return;
    setFailure('');
    try {
      const found = await exportFrom(workspace, { passphrase, onProgress });
      if (hasGaps(found) || workspace.storage.damaged.length > 0) return setGaps(found);
      toast.show({ tone: 'success', title: t('backup.exported'), detail: t('backup.keepElsewhere') });
      onClose();
    } catch (error) {
      setFailure(errorInWords(error, wording));
    }
  });

  if (gaps) {
    const done = <Button variant="primary" label={t('common.done')} onPress={onClose} />;
    return (
      <Sheet title={t('backup.exportedWithGaps')} onClose={onClose} footer={done}>
        <DamageNotice />
        <BackupGaps gaps={gaps} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('backup.export')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button variant="primary" label={t('backup.startExport')} disabled={busy} onPress={start} />
        </>
      }
    >
      <Text color="muted">{t('backup.exportHint')}</Text>
      <Checkbox label={t('backup.protect')} value={isProtected} readOnly={busy} onChange={setProtected} />
      {isProtected && newPassphrase.fields(() => start())}
      {busy && <ProgressBar label={t('backup.exporting')} share={share} />}
      {failure ? <Notice tone="danger" text={failure} /> : null}
    </Sheet>
  );
}
