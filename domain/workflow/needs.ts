import { isActionOverdue } from '@/domain/actions/action';
import { isEffective } from '@/domain/actions/state';
import type { Asset } from '@/domain/assets/asset';
import { isOrphaned, secondariesOf } from '@/domain/assets/protection';
import { lacksInclusionReason } from '@/domain/controls/control';
import { latestMeasurement } from '@/domain/objectives/progress';
import { rules } from '@/domain/readiness/iso27001';
import { among } from '@/domain/readiness/rule';
import { isDecided, lacksExclusionReason } from '@/domain/readiness/rules/controls';
import {
  internalAudits,
  isCompleteAndCurrent,
  isDoneAndCurrent,
  isMeasurable,
} from '@/domain/readiness/rules/evaluation';
import { liveRisks } from '@/domain/readiness/rules/risks';
import type { Isms } from '@/domain/records/Records';
import { isFilled } from '@/domain/records/values';
import { residualScoreOf } from '@/domain/risks/rating';
import { isLinkedToAsset } from '@/domain/threats/list';

const primaries = among('assets', ({ kind }) => kind === 'primary');

const isThreatened = (primary: Asset, { records }: Isms) =>
  [primary, ...secondariesOf(primary, records)].some(
    ({ id }) => records.where('threats', 'assetIds', id).length > 0,
  );

/** The rules of the readiness checks, and those that only a first pass through the cycle needs. */
export const needs = {
  ...rules,
  statementWritten: among('scope').every(({ statement }) => isFilled(statement)),
  frameworkChosen: among('scope').every(({ frameworks }) => isFilled(frameworks)),
  primaryAdded: primaries.some(),
  secondaryAdded: among('assets', ({ kind }) => kind === 'secondary').some(),
  assetsOwned: among('assets').every(({ ownerId }) => ownerId !== null),
  assetsLinked: among('assets').none((asset, { records }) => isOrphaned(asset, records)),
  threatLinked: among('threats').some(isLinkedToAsset),
  vulnerabilityLinked: among('vulnerabilities').some(isLinkedToAsset),
  primariesThreatened: primaries.every(isThreatened),
  riskAdded: liveRisks.some(),
  risksHaveOptions: liveRisks.every(({ treatment }) => treatment !== null),
  residualsRated: liveRisks.every((risk) => residualScoreOf(risk) !== null),
  controlsAdded: among('controls').some(),
  controlsDecided: among('controls').every(isDecided),
  controlsJustified: among('controls', isDecided).none(
    (control) => lacksInclusionReason(control) || lacksExclusionReason(control),
  ),
  objectivesMeasurable: among('objectives').every(isMeasurable),
  measurementsLogged: among('objectives').every(
    (objective, { records }) => latestMeasurement(objective, records) !== undefined,
  ),
  auditDone: internalAudits.some(isDoneAndCurrent),
  reviewHeld: among('reviews').some(isCompleteAndCurrent),
  actionEffective: among('actions').some(isEffective),
  actionsOnTime: among('actions').none((action, { today }) => isActionOverdue(action, today)),
};
