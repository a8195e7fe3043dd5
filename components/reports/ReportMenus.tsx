import { useShowDialog } from '@/components/ui/DialogHost';
import { MenuItem } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useWording } from '@/context/appearance';
import { filtersInWords } from '@/domain/lists/inWords';
import type { Selection } from '@/domain/lists/list';
import type { Entry } from '@/domain/records/types';
import { reportApproving, reportCatalogue } from '@/domain/reports/catalogue';
import { useExportReport } from '@/hooks/useExportReport';
import { useIsms } from '@/hooks/useIsms';

import { ReportCard } from './ReportCard';

/** The reports on a register's list, as it is filtered. */
export function ListReportsItem({ selection }: { selection: Selection }) {
  const wording = useWording();
  const { records } = useIsms();
  const showDialog = useShowDialog();
  const reports = reportCatalogue(records).filter(({ list }) => list?.kind === selection.list.kind);
  if (reports.length === 0) return null;

  const title = wording.t('reports.many');
  const sheet = (close: () => void) => (
    <Sheet
      light
      size="small"
      title={title}
      subtitle={filtersInWords(selection, wording, records).join(' · ')}
      onClose={close}
    >
      {reports.map((report) => (
        <ReportCard key={report.title} report={report} source={() => ({ filters: selection.filters })} />
      ))}
    </Sheet>
  );
  return <MenuItem icon="document-text-outline" label={title} onPress={() => showDialog(sheet)} />;
}

/** The report on one record, such as an audit or the scope. The SoA is about all controls, and so about none of them. */
export function RecordReportItem({ entry: { kind, record } }: { entry: Entry }) {
  const { t } = useWording();
  const exportReport = useExportReport();
  const report = kind !== 'controls' && reportApproving(kind);
  if (!report) return null;
  return (
    <MenuItem
      icon="document-text-outline"
      label={t('reports.inFormat', { title: t(report.title), format: t('reports.formats.pdf') })}
      onPress={() => exportReport(report, 'pdf', { subjectId: record.id })}
    />
  );
}
