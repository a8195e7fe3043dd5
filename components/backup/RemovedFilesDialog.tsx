import { Loading } from '@/components/history/Loading';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { FileList } from '@/components/workbench/files/FileList';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { useFetched } from '@/hooks/useFetched';
import { useToast } from '@/hooks/useToast';
import { eraseRemovedFiles, findRemovedFiles } from '@/store/removedFiles';

export function RemovedFilesDialog({ onClose }: { onClose: () => void }) {
  const { t } = useWording();
  const workspace = useWorkspace();
  const toast = useToast();
  const { value, ...loading } = useFetched(() => findRemovedFiles(workspace));
  const { hashes = [], named = [] } = value ?? {};
  const unnamed = hashes.length - named.length;

  const erase = () =>
    eraseRemovedFiles(workspace, hashes).then(
      (count) => {
        toast.show({ tone: 'success', title: t('files.removed.erased', { count }) });
        onClose();
      },
      (error: unknown) => toast.showError(t('files.removed.notErased'), error),
    );

  return (
    <ConfirmDialog
      title={t('files.removed.title')}
      text={t('files.removed.warning')}
      icon="trash-outline"
      destructive
      confirmLabel={t('files.removed.erase')}
      disabled={hashes.length === 0}
      onConfirm={erase}
      onClose={onClose}
    >
      {!value && <Loading {...loading} />}
      {named.length > 0 && <FileList files={named} />}
      {unnamed > 0 && <Text>{t('files.removed.neverSaved', { count: unnamed })}</Text>}
      {value?.hashes.length === 0 && <Text>{t('files.removed.none')}</Text>}
    </ConfirmDialog>
  );
}
