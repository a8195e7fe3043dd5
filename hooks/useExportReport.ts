import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import type { ReportDefinition, ReportFormat, ReportSource } from '@/domain/reports/report';
import { saveReport } from '@/store/reportFiles';

import { useToast } from './useToast';

/** What differs from the present records in the app's language. */
export type OwnSource = Partial<ReportSource> | Promise<Partial<ReportSource>>;

/** Hands a report to the user as a file, or tells why not. */
export function useExportReport() {
  const services = useServices();
  const workspace = useWorkspace();
  const wording = useWording();
  const toast = useToast();

  return async (definition: ReportDefinition, format: ReportFormat, own: OwnSource = {}) => {
    try {
      const source = { isms: workspace.isms.getState(), wording, ...(await own) };
      const name = await saveReport(definition, format, source, { services, workspace });
      toast.show({ tone: 'success', title: wording.t('reports.exported'), detail: name });
    } catch (error) {
      toast.showError(wording.t('reports.notExported'), error);
    }
  };
}
