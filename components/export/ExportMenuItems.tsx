import { recordCount } from '@/components/import/recordCount';
import { MenuItem } from '@/components/ui/Menu';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import type { Selection } from '@/domain/lists/list';
import { count } from '@/domain/lists/select';
import { useIsms } from '@/hooks/useIsms';
import { useToast } from '@/hooks/useToast';
import type { SpreadsheetFormat } from '@/lib/spreadsheet/formats';

/** Open to every role, and in read-only mode. */
export function ExportMenuItems({ selection }: { selection: Selection }) {
  const wording = useWording();
  const { t } = wording;
  const { files } = useServices();
  const isms = useIsms();
  const toast = useToast();

  async function exportAs(format: SpreadsheetFormat) {
    const records = recordCount(selection.list.kind, count(selection, isms), wording);
    toast.show({ tone: 'info', title: t('exporting.running', { records }) });
    try {
      const { registerFile } = await import('@/lib/spreadsheet/registerFile');
      await files.save(await registerFile(selection, format, isms, wording));
      toast.show({ tone: 'success', title: t('exporting.done', { records }) });
    } catch (error) {
      toast.showError(t('exporting.failed'), error);
    }
  }

  return (
    <>
      <MenuItem icon="grid-outline" label={t('exporting.xlsx')} onPress={() => exportAs('xlsx')} />
      <MenuItem icon="document-outline" label={t('exporting.csv')} onPress={() => exportAs('csv')} />
    </>
  );
}
