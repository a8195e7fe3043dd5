import type { actionFields } from '@/domain/actions/action';
import type { approvalFields } from '@/domain/approvals/approval';
import type { assetFields } from '@/domain/assets/asset';
import type { assetTemplateFields } from '@/domain/assets/assetTemplate';
import type { auditFields } from '@/domain/audits/audit';
import type { findingFields } from '@/domain/audits/finding';
import type { Instant } from '@/domain/calendar';
import type { controlFields } from '@/domain/controls/control';
import type { documentFields } from '@/domain/documents/document';
import type { requirementCheckFields } from '@/domain/frameworks/grundschutz/requirementCheck';
import type { incidentFields } from '@/domain/incidents/incident';
import type { measureFields } from '@/domain/measures/measure';
import type { measurementFields } from '@/domain/objectives/measurement';
import type { objectiveFields } from '@/domain/objectives/objective';
import type { organisationFields } from '@/domain/organisation/organisation';
import type { userFields } from '@/domain/organisation/user';
import type { outsideAnswerFields } from '@/domain/readiness/outsideAnswer';
import type { reviewFields } from '@/domain/reviews/review';
import type { acceptanceFields } from '@/domain/risks/acceptance';
import type { criteriaFields } from '@/domain/risks/criteria';
import type { riskFields } from '@/domain/risks/risk';
import type { scopeFields, scopeVersionFields } from '@/domain/scope/scope';
import type { threatFields } from '@/domain/threats/threat';

import type { ValuesOfFields } from './fields';

export interface FieldsByKind {
  organisation: typeof organisationFields;
  users: typeof userFields;
  criteria: typeof criteriaFields;
  scope: typeof scopeFields;
  scopeVersions: typeof scopeVersionFields;
  assets: typeof assetFields;
  assetTemplates: typeof assetTemplateFields;
  threats: typeof threatFields;
  vulnerabilities: typeof threatFields;
  controls: typeof controlFields;
  measures: typeof measureFields;
  risks: typeof riskFields;
  acceptances: typeof acceptanceFields;
  requirementChecks: typeof requirementCheckFields;
  objectives: typeof objectiveFields;
  measurements: typeof measurementFields;
  audits: typeof auditFields;
  findings: typeof findingFields;
  reviews: typeof reviewFields;
  incidents: typeof incidentFields;
  actions: typeof actionFields;
  documents: typeof documentFields;
  approvals: typeof approvalFields;
  outsideAnswers: typeof outsideAnswerFields;
}

export type Kind = keyof FieldsByKind;

export interface Stamp {
  readonly id: string;
  readonly updatedAt: Instant;
  readonly updatedBy: string;
  readonly deleted: boolean;
}

type Mapped<Extra> = { [K in Kind]: ValuesOfFields<FieldsByKind[K]> & Extra };

// As interfaces, so that a record of a generic kind is assignable to a record of any kind.
interface ValuesByKind extends Mapped<unknown> {}
interface RecordsByKind extends Mapped<Stamp> {}

export type Values<K extends Kind> = ValuesByKind[K];

export type RecordOf<K extends Kind = Kind> = RecordsByKind[K];

export type FieldName<K extends Kind> = { [Each in Kind]: keyof FieldsByKind[Each] }[K] & string;

/** A record with its kind, for code that serves every kind. Testing `kind` narrows `record`. */
export type Entry<K extends Kind = Kind> = { [Each in K]: { kind: Each; record: RecordOf<Each> } }[K];

export const entryOf = <K extends Kind>(kind: K, record: RecordOf<K>) => ({ kind, record }) as Entry;

/** Values by field name, as code that walks a description sees them. */
export type AnyValues = Readonly<Record<string, unknown>>;

export const valueAt = (values: object, name: string): unknown => (values as AnyValues)[name];
