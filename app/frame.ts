import { actionRegister } from '@/components/actions/actionRegister';
import { ApprovalSection } from '@/components/approvals/ApprovalSection';
import { assetRegister, assetTemplateRegister } from '@/components/assets/assetRegisters';
import { auditRegister } from '@/components/audits/auditRegister';
import { findingRegister } from '@/components/audits/findingRegister';
import { BulkBar } from '@/components/bulk/BulkBar';
import { DuplicateItem } from '@/components/bulk/DuplicateItem';
import { connectionsTab } from '@/components/connections/connectionsTab';
import { documentRegister } from '@/components/documents/documentRegister';
import { evidenceTab } from '@/components/evidence/evidenceTab';
import { ExportMenuItems } from '@/components/export/ExportMenuItems';
import { FrameworkSections } from '@/components/frameworks/FrameworkSections';
import { OpenCheckItem } from '@/components/frameworks/grundschutz/CheckActions';
import { DeletedRecordsItem } from '@/components/history/DeletedRecords';
import { historyTab } from '@/components/history/historyTab';
import { ImportButton, ImportMenuItem } from '@/components/import/ImportActions';
import { incidentRegister } from '@/components/incidents/incidentRegister';
import { measureRegister } from '@/components/measures/measureRegister';
import { objectiveRegister } from '@/components/objectives/objectiveRegister';
import { userRegister } from '@/components/people/userRegister';
import { ListReportsItem, RecordReportItem } from '@/components/reports/ReportMenus';
import { reviewRegister } from '@/components/reviews/reviewRegister';
import { riskRegister } from '@/components/risks/riskRegister';
import { controlRegister } from '@/components/soa/controlRegister';
import { StarterButton, StarterMenuItem } from '@/components/starter/StarterActions';
import { threatRegister, vulnerabilityRegister } from '@/components/threats/threatRegisters';
import type { Frame } from '@/components/workbench/register';
import { WorkshopButton, WorkshopListItem, WorkshopRecordItem } from '@/components/workshop/WorkshopActions';

/** Every register, and what features add to all of them. */
export const frame: Frame = {
  registers: {
    assets: assetRegister,
    assetTemplates: assetTemplateRegister,
    threats: threatRegister,
    vulnerabilities: vulnerabilityRegister,
    risks: riskRegister,
    measures: measureRegister,
    controls: controlRegister,
    documents: documentRegister,
    objectives: objectiveRegister,
    incidents: incidentRegister,
    audits: auditRegister,
    findings: findingRegister,
    reviews: reviewRegister,
    actions: actionRegister,
    users: userRegister,
  },
  tabs: [connectionsTab, evidenceTab, historyTab],
  listMenus: [
    WorkshopListItem,
    StarterMenuItem,
    ListReportsItem,
    ImportMenuItem,
    ExportMenuItems,
    DeletedRecordsItem,
  ],
  recordMenus: [OpenCheckItem, WorkshopRecordItem, RecordReportItem, DuplicateItem],
  BulkBar,
  emptyActions: [WorkshopButton, StarterButton, ImportButton],
  formSections: [FrameworkSections, ApprovalSection],
};
