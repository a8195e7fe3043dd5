import { Button } from '@/components/ui/Button';
import { useWording } from '@/context/appearance';
import type { ReportDefinition, ReportSource } from '@/domain/reports/report';
import { useExportReport } from '@/hooks/useExportReport';

type Props = { report: ReportDefinition } & Pick<ReportSource, 'filters' | 'subjectId'>;

export function ExportPdfButton({ report, ...source }: Props) {
  const { t } = useWording();
  const exportReport = useExportReport();
  return (
    <Button
      icon="download-outline"
      label={t('reports.formats.pdf')}
      name={t('reports.exportPdf')}
      onPress={() => exportReport(report, 'pdf', source)}
    />
  );
}
