import { unique } from '@/domain/collections';
import { chosenFrameworks } from '@/domain/frameworks/frameworks';
import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';

import { acceptanceLog } from './definitions/acceptanceLog';
import { actionLog } from './definitions/actionLog';
import { assetInventory } from './definitions/assetInventory';
import { auditProgramme } from './definitions/auditProgramme';
import { auditReport } from './definitions/auditReport';
import { documentListReport } from './definitions/documentList';
import { incidentRegisterReport } from './definitions/incidentRegister';
import { objectivesReport } from './definitions/objectives';
import { reviewMinutes } from './definitions/reviewMinutes';
import { riskMethodReport } from './definitions/riskMethod';
import { riskRegisterReport } from './definitions/riskRegister';
import { scopeReport } from './definitions/scope';
import { soaReport } from './definitions/soa';
import { measurePlan, treatmentPlan } from './definitions/treatmentPlan';
import type { ReportDefinition } from './report';

/** What every ISMS has, whichever frameworks it follows. */
const commonReports: readonly ReportDefinition[] = [
  scopeReport,
  riskMethodReport,
  assetInventory,
  riskRegisterReport,
  treatmentPlan,
  acceptanceLog,
  soaReport,
  objectivesReport,
  measurePlan,
  documentListReport,
  incidentRegisterReport,
  auditProgramme,
  auditReport,
  reviewMinutes,
  actionLog,
];

/** The menus, the reports screen and the audit pack all read this. */
export const reportCatalogue = (records: Records): ReportDefinition[] =>
  unique([...commonReports, ...chosenFrameworks(records).flatMap(({ reports }) => reports)]);

/** A document has none: what is approved of it are its files. */
export const reportApproving = (kind: Kind): ReportDefinition | undefined =>
  commonReports.find((report) => report.approves === kind);
