import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { restoreObstacle } from '@/domain/backup/rules';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';

import { DamageNotice } from './DamageNotice';
import { ExportSheet } from './ExportSheet';
import { LastBackup } from './LastBackup';
import { RemovedFilesDialog } from './RemovedFilesDialog';
import { ResetDialog } from './ResetDialog';
import { RestoreButton } from './RestoreButton';

export function BackupSection() {
  const { t } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const showDialog = useShowDialog();
  const obstacle = restoreObstacle(actor, records);
  return (
    <Card large title={t('backup.title')}>
      <Text color="muted">{t('backup.purpose')}</Text>
      <DamageNotice />
      <LastBackup />
      <ButtonRow>
        <Button
          icon="download-outline"
          label={t('backup.export')}
          onPress={() => showDialog((close) => <ExportSheet onClose={close} />)}
        />
        <RestoreButton current={records} disabled={obstacle !== undefined} />
        {actor.mode === 'standalone' && (
          <>
            <Button
              icon="document-outline"
              label={t('files.removed.title')}
              onPress={() => showDialog((close) => <RemovedFilesDialog onClose={close} />)}
            />
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('backup.reset')}
              onPress={() => showDialog((close) => <ResetDialog onClose={close} />)}
            />
          </>
        )}
      </ButtonRow>
      {obstacle && <Text variant="caption">{t(`backup.obstacles.${obstacle}`)}</Text>}
    </Card>
  );
}
