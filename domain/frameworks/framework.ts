import type { Check } from '@/domain/readiness/check';
import type { Rule } from '@/domain/readiness/rule';
import type { ReportDefinition } from '@/domain/reports/report';
import type { TextKey } from '@/locales';

import type { FrameworkId } from './fields';

/** A button, picker or screen that is there only for the frameworks that name it. */
export type Offer = 'annexA' | 'clausePicker' | 'catalogueImport' | 'requirementChecks';

/** What choosing a framework switches on, besides its fields. */
export interface Framework {
  checks: readonly Check[];
  reports: readonly ReportDefinition[];
  offers: readonly Offer[];
}

type CheckName<Id extends string, Key = TextKey> = Key extends `frameworks.${Id}.checks.${infer Name}`
  ? Name
  : never;

/** The checks stand under the framework's name. There is one for each of its texts under `checks`. */
export const checksOf = <Id extends FrameworkId>(id: Id, rules: Record<CheckName<Id>, Rule>): Check[] =>
  Object.entries<Rule>(rules).map(([name, rule]) => ({
    id: `${id}.${name}`,
    clause: `scope.frameworks.${id as FrameworkId}`,
    text: `frameworks.${id}.checks.${name}` as TextKey,
    rule,
  }));
