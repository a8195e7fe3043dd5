import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { unique } from '@/domain/collections';
import { useToast } from '@/hooks/useToast';
import { exportDamaged } from '@/store/backup/exportDamaged';

export function DamageNotice() {
  const { t } = useWording();
  const workspace = useWorkspace();
  const services = useServices();
  const { showError } = useToast();
  const names = unique(
    workspace.storage.damaged.map(({ kind }) => t(kind ? `${kind}.many` : 'damage.history')),
  );
  if (names.length === 0) return null;

  const save = () =>
    exportDamaged(workspace, services).catch((error: unknown) => showError(t('errors.notSaved'), error));
  return (
    <Notice
      tone="danger"
      text={t('damage.notice', { names: names.join(', ') })}
      action={<Button variant="link" label={t('damage.save')} onPress={save} />}
    />
  );
}
