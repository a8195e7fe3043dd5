import { Button } from '@/components/ui/Button';
import { useShowDialog } from '@/components/ui/DialogHost';
import { MenuItem } from '@/components/ui/Menu';
import { useWording } from '@/context/appearance';
import type { Selection } from '@/domain/lists/list';
import { mayActAs } from '@/domain/permissions/grants';
import type { Kind } from '@/domain/records/types';
import { useActor } from '@/hooks/useActor';
import { useToast } from '@/hooks/useToast';

/** The props of any button that starts an import. The flow is loaded on first use. */
export function useImportAction(kind: Kind) {
  const { t } = useWording();
  const showDialog = useShowDialog();
  const toast = useToast();
  return {
    icon: 'download-outline',
    disabled: !mayActAs(useActor(), 'officer'),
    onPress: () =>
      import('./ImportSheet').then(
        ({ ImportSheet }) => showDialog((close) => <ImportSheet kind={kind} onClose={close} />),
        (error: unknown) => toast.showError(t('importing.failed'), error),
      ),
  } as const;
}

export function ImportMenuItem({ selection }: { selection: Selection }) {
  const { t } = useWording();
  return <MenuItem {...useImportAction(selection.list.kind)} label={t('importing.action')} />;
}

export function ImportButton({ kind }: { kind: Kind }) {
  const { t } = useWording();
  return <Button {...useImportAction(kind)} label={t('importing.fromSpreadsheet')} />;
}
