import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { useOpen } from '@/hooks/useOpen';
import { useToast } from '@/hooks/useToast';

import { LastBackup } from './LastBackup';

export function ResetDialog({ onClose }: { onClose: () => void }) {
  const { t } = useWording();
  const { reset } = useStores().backups.getState();
  const workspace = useWorkspace();
  const open = useOpen();
  const { showError } = useToast();

  async function erase() {
    // The address outlives the workspace, and the next one should start on its dashboard.
    open.screen('dashboard');
    await reset(workspace).catch((error: unknown) => showError(t('backup.notReset'), error));
  }

  return (
    <ConfirmDialog
      title={t('backup.resetTitle')}
      text={t('backup.resetWarning')}
      icon="trash-outline"
      destructive
      confirmLabel={t('backup.erase')}
      onConfirm={erase}
      onClose={onClose}
    >
      <LastBackup />
    </ConfirmDialog>
  );
}
