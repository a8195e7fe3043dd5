import { actionList } from '@/domain/actions/list';
import { assetList } from '@/domain/assets/list';
import { auditList, findingList } from '@/domain/audits/list';
import { mapValues } from '@/domain/collections';
import { controlList } from '@/domain/controls/list';
import { documentsPastReview } from '@/domain/documents/list';
import { incidentList } from '@/domain/incidents/list';
import { type Selection, selection } from '@/domain/lists/list';
import { count } from '@/domain/lists/select';
import { measureList } from '@/domain/measures/list';
import { objectiveList } from '@/domain/objectives/list';
import type { Isms } from '@/domain/records/Records';
import { remembered } from '@/domain/records/remembered';
import { reviewList } from '@/domain/reviews/list';
import { riskList } from '@/domain/risks/list';

/** Each number on the dashboard counts one of these lists and opens the same. */
export const figures = {
  highRisks: selection(riskList, { level: 'high', open: 'yes' }),
  overdueMeasures: selection(measureList, { status: 'overdue' }),
  overdueActions: selection(actionList, { status: 'overdue' }),
  applicableControls: selection(controlList, { applicable: 'yes' }),
  implementedControls: selection(controlList, { status: 'implemented' }),

  unacceptedRisks: selection(riskList, { state: 'identified,assessed,inTreatment' }),
  undecidedControls: selection(controlList, { applicable: 'undecided' }),
  orphanedAssets: selection(assetList, { flag: 'orphaned' }),
  openMeasures: selection(measureList, { status: 'planned,inProgress,overdue' }),
  unimplementedControls: selection(controlList, { status: 'notStarted,partial' }),
  documentsPastReview,
  openIncidents: selection(incidentList, { status: 'open' }),
  plannedAudits: selection(auditList, { status: 'planned' }),
  openReviews: selection(reviewList, { status: 'open' }),
  unmeasuredObjectives: selection(objectiveList, { measured: 'no' }),
  findingsWithoutAction: selection(findingList, { state: 'needsAction' }),
  openActions: selection(actionList, { open: 'yes' }),
};

export type Figure = keyof typeof figures;

export const overdueFigures: readonly Figure[] = ['overdueMeasures', 'overdueActions'];

export const openByPhase = {
  plan: ['unacceptedRisks', 'undecidedControls', 'orphanedAssets'],
  do: ['openMeasures', 'unimplementedControls', 'documentsPastReview', 'openIncidents'],
  check: ['plannedAudits', 'openReviews', 'unmeasuredObjectives'],
  act: ['findingsWithoutAction', 'openActions'],
} satisfies Record<string, Figure[]>;

export type Phase = keyof typeof openByPhase;

const counters = mapValues(figures, (each: Selection) => remembered((isms: Isms) => count(each, isms)));

export const countOf = (figure: Figure, isms: Isms): number => counters[figure](isms);

export const totalOf = (parts: readonly Figure[], isms: Isms): number =>
  parts.reduce((sum, part) => sum + countOf(part, isms), 0);
