import { keysOf } from '@/domain/collections';
import type { Outcome, Rule } from '@/domain/readiness/rule';
import type { Isms, Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';

import { needs } from './needs';

interface Step {
  /** The kind whose screen "Go" opens. */
  module: Kind;
  hasStarted: (records: Records) => boolean;
  /** In the order in which one would see to them. */
  needs: readonly (keyof typeof needs)[];
}

const anyOf =
  (...kinds: Kind[]) =>
  (records: Records) =>
    kinds.some((kind) => records.all(kind).length > 0);

export const steps = {
  scope: {
    module: 'scope',
    hasStarted: anyOf('scope'),
    needs: ['statementWritten', 'issuesNamed', 'partiesNamed', 'frameworkChosen', 'scopeExclusionsJustified'],
  },
  assets: {
    module: 'assets',
    hasStarted: anyOf('assets'),
    needs: ['primaryAdded', 'secondaryAdded', 'assetsLinked', 'assetsOwned'],
  },
  threats: {
    module: 'threats',
    hasStarted: anyOf('threats', 'vulnerabilities'),
    needs: ['threatLinked', 'vulnerabilityLinked', 'primariesThreatened'],
  },
  assessment: {
    module: 'risks',
    hasStarted: anyOf('risks'),
    needs: ['riskAdded', 'assessmentsCurrent', 'risksOwned'],
  },
  treatment: {
    module: 'risks',
    hasStarted: (records) =>
      anyOf('measures')(records) || records.all('risks').some((risk) => risk.treatment ?? risk.resImpact),
    needs: ['risksHaveOptions', 'treatmentsHaveMeasures', 'residualsRated'],
  },
  acceptance: { module: 'risks', hasStarted: anyOf('acceptances'), needs: ['risksAccepted'] },
  soa: {
    module: 'controls',
    hasStarted: anyOf('controls'),
    needs: ['controlsAdded', 'controlsDecided', 'controlsJustified'],
  },
  objectives: {
    module: 'objectives',
    hasStarted: anyOf('objectives'),
    needs: ['objectivesMeasurable', 'measurementsLogged'],
  },
  audit: { module: 'audits', hasStarted: anyOf('audits'), needs: ['auditDone', 'nonconformitiesActedOn'] },
  review: { module: 'reviews', hasStarted: anyOf('reviews'), needs: ['reviewHeld'] },
  improvement: {
    module: 'actions',
    hasStarted: anyOf('actions'),
    needs: ['actionEffective', 'actionsOnTime'],
  },
} as const satisfies Record<string, Step>;

export type StepName = keyof typeof steps;

export const stepNames = keysOf(steps);

/** Something that a step still lacks. */
export interface Gap extends Outcome {
  name: (typeof steps)[StepName]['needs'][number];
  rule: Rule;
}

export interface StepProgress {
  name: StepName;
  state: 'notStarted' | 'inProgress' | 'done';
  gaps: Gap[];
}

export function stepProgress(name: StepName, isms: Isms): StepProgress {
  const step = steps[name];
  const gaps = step.needs
    .map((need) => ({ ...needs[need].judge(isms), name: need, rule: needs[need] }))
    .filter(({ state }) => state !== 'met');
  if (gaps.length === 0) return { name, state: 'done', gaps };
  return { name, state: step.hasStarted(isms.records) ? 'inProgress' : 'notStarted', gaps };
}

/** The first step that is not done. Those after it are not worked out. */
export function nextStep(isms: Isms): StepProgress | undefined {
  const name = stepNames.find((each) => stepProgress(each, isms).state !== 'done');
  return name && stepProgress(name, isms);
}
