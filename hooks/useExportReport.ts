import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import {
  composeReport,
  type ReportDefinition,
  type ReportFormat,
  type ReportSource,
} from '@/domain/reports/report';
import { renderReport, reportMimes } from '@/store/reportFiles';

import { useToast } from './useToast';

/**
 * Hands a report to the user as a file, or tells why not. It reads the present records unless `source` gives
 * others, as an approved version does with its `isms` and `approval`.
 */
export function useExportReport() {
  const { pdf, files } = useServices();
  const { isms, blobs } = useWorkspace();
  const wording = useWording();
  const toast = useToast();

  return async (definition: ReportDefinition, format: ReportFormat, source: Partial<ReportSource> = {}) => {
    try {
      const report = composeReport(definition, { isms: isms.getState(), wording, ...source });
      const name = `${report.fileName}.${format}`;
      const bytes = await renderReport(report, format, { pdf, blobs });
      await files.save({ name, mime: reportMimes[format], parts: [bytes] });
      toast.show({ tone: 'success', title: wording.t('reports.exported'), detail: name });
    } catch (error) {
      toast.showError(wording.t('reports.notExported'), error);
    }
  };
}
