import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { present, unique } from '@/domain/collections';
import { useToast } from '@/hooks/useToast';
import { exportDamaged } from '@/store/backup/exportDamaged';

export function DamageNotice() {
  const { t } = useWording();
  const workspace = useWorkspace();
  const services = useServices();
  const { showError } = useToast();
  const parts = unique(workspace.storage.damaged.map(({ part }) => part));
  if (parts.length === 0) return null;

  const names = parts
    .filter((part) => part !== 'queue')
    .map((part) => t(part === 'history' ? 'damage.history' : `${part}.many`));
  const sentences = present([
    names.length > 0 && t('damage.notice', { names: names.join(', ') }),
    parts.includes('queue') && t('damage.queue'),
  ]);
  const save = () =>
    exportDamaged(workspace, services).catch((error: unknown) => showError(t('errors.notSaved'), error));
  return (
    <Notice
      tone="danger"
      text={sentences.join(' ')}
      action={<Button variant="link" label={t('damage.save')} onPress={save} />}
    />
  );
}
