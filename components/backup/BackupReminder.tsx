import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { isBackupDue } from '@/domain/backup/rules';
import { dayOf } from '@/domain/calendar';
import { useIsms } from '@/hooks/useIsms';

import { ExportSheet } from './ExportSheet';

export function BackupReminder() {
  const { t, date } = useWording();
  const { lastBackupAt } = useStore(useStores().backups);
  const { mode, createdAt } = useWorkspace().info;
  const isms = useIsms();
  const showDialog = useShowDialog();
  if (mode === 'server' || lastBackupAt === undefined || !isBackupDue(lastBackupAt ?? createdAt, isms))
    return null;

  return (
    <Notice
      tone="warning"
      icon="archive-outline"
      text={
        lastBackupAt ? t('backup.reminder', { date: date(dayOf(lastBackupAt)) }) : t('backup.firstReminder')
      }
      action={
        <Button
          variant="link"
          label={t('backup.export')}
          onPress={() => showDialog((close) => <ExportSheet onClose={close} />)}
        />
      }
    />
  );
}
