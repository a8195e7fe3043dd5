import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';

export function LastBackup() {
  const { t, instant } = useWording();
  const { lastBackupAt } = useStore(useStores().backups);
  return (
    <Text variant="label">
      {lastBackupAt ? t('backup.last', { time: instant(lastBackupAt) }) : t('backup.never')}
    </Text>
  );
}
