import { keysOf } from '@/domain/collections';
import type { TextKey } from '@/locales';

import type { Check } from './check';
import { controlRules } from './rules/controls';
import { documentRules } from './rules/documents';
import { evaluationRules } from './rules/evaluation';
import { improvementRules } from './rules/improvement';
import { peopleRules } from './rules/people';
import { riskRules } from './rules/risks';
import { scopeRules } from './rules/scope';
import { treatmentRules } from './rules/treatment';

export const rules = {
  ...scopeRules,
  ...peopleRules,
  ...riskRules,
  ...treatmentRules,
  ...controlRules,
  ...documentRules,
  ...evaluationRules,
  ...improvementRules,
};

const byClause = {
  'clauses.4.1': ['issuesNamed', 'climateDecided'],
  'clauses.4.2': ['partiesNamed'],
  'clauses.4.3': ['scopeStated', 'scopeExclusionsJustified', 'scopeApproved'],
  'clauses.5.2': ['policyApproved'],
  'clauses.5.3': ['rolesNamed', 'nothingWithLeavers'],
  'readiness.clauses.assessment': ['criteriaApproved', 'risksOwned', 'risksRated', 'keyAssetsAssessed'],
  'readiness.clauses.treatment': [
    'optionsChosen',
    'treatmentsHaveMeasures',
    'measuresPlanned',
    'residualsPlausible',
    'risksAccepted',
    'closedRisksAccepted',
  ],
  'readiness.clauses.soa': [
    'annexADecided',
    'exclusionsJustified',
    'inclusionsJustified',
    'exclusionsUnused',
    'controlsHaveMeasures',
    'implementationShown',
    'soaReleased',
  ],
  'clauses.6.2': ['objectivesPlanned'],
  'clauses.7.2': ['competenceShown'],
  'clauses.7.3': ['awarenessShown'],
  'clauses.7.5': ['documentsControlled', 'documentsReviewed'],
  'clauses.8.2': ['assessmentsCurrent'],
  'clauses.8.3': ['measuresOnTime', 'measuresDated'],
  'clauses.9.1': ['objectivesMeasured'],
  'clauses.9.2': ['auditConcluded', 'clausesAudited', 'auditorImpartial'],
  'clauses.9.3': ['reviewFinalised'],
  'clauses.10.1': ['improvementRaised'],
  'clauses.10.2': ['nonconformitiesActedOn', 'causesNamed', 'effectivenessChecked', 'failuresFollowedUp'],
} satisfies Partial<Record<TextKey, (keyof typeof rules)[]>>;

export const iso27001Checks: readonly Check[] = keysOf(byClause).flatMap((clause) =>
  byClause[clause].map((id) => ({ id, clause, text: `checks.${id}` as const, rule: rules[id] })),
);
