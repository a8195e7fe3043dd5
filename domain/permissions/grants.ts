import { describe, isFinal } from '@/domain/records/descriptions';
import { ownerIdOf, parentOf } from '@/domain/records/links';
import type { Records } from '@/domain/records/Records';
import type { Entry, Kind } from '@/domain/records/types';

import type { Actor, Role } from './actor';

/** `all`: any record. `add`: add any, change one's own. `own`: one's own alone, new ones included. */
type Grant = 'all' | 'add' | 'own';
type Grants = Partial<Record<Role, Grant>>;

const officer: Grants = { officer: 'all' };
const leadership: Grants = { officer: 'all', management: 'all' };
const riskWork: Grants = { officer: 'all', riskOwner: 'add' };
const auditing: Grants = { officer: 'all', auditor: 'all' };
const everyone: Grants = { officer: 'all', riskOwner: 'add', auditor: 'add', management: 'add' };

/** Who may write what in server mode. It drives both the buttons and the server. Everyone reads everything. */
const grants: Record<Kind, Grants> = {
  organisation: officer,
  users: officer,
  criteria: leadership,
  scope: leadership,
  scopeVersions: leadership,
  assets: riskWork,
  assetTemplates: officer,
  threats: riskWork,
  vulnerabilities: riskWork,
  controls: officer,
  // A measure for one's own risk has to exist before the risk can link it.
  measures: { officer: 'all', riskOwner: 'add', auditor: 'own', management: 'own' },
  risks: riskWork,
  acceptances: { officer: 'add', riskOwner: 'add', management: 'add' },
  requirementChecks: { officer: 'all', riskOwner: 'own' },
  objectives: leadership,
  measurements: { ...leadership, riskOwner: 'own' },
  audits: auditing,
  findings: auditing,
  reviews: leadership,
  actions: { ...auditing, riskOwner: 'own', management: 'add' },
  documents: everyone,
  approvals: { officer: 'add', auditor: 'add', management: 'add' },
  incidents: everyone,
  outsideAnswers: officer,
};

export function grantOf(actor: Actor, kind: Kind): Grant | undefined {
  if (actor.readOnly) return undefined;
  return actor.mode === 'standalone' ? 'all' : grants[kind][actor.role];
}

/** Whether a role's reserved step (import, reassign a risk, raise the threshold) is open to the actor. */
export const mayActAs = (actor: Actor, role: Role): boolean =>
  !actor.readOnly && (actor.mode === 'standalone' || actor.role === role);

function isOwn(actor: Actor, entry: Entry, records: Records): boolean {
  if (ownerIdOf(parentOf(entry, records) ?? entry) === actor.id) return true;
  return (
    entry.kind === 'measures' &&
    actor.role === 'riskOwner' &&
    records.where('risks', 'measureIds', entry.record.id).some((risk) => risk.ownerId === actor.id)
  );
}

export const mayAdd = (actor: Actor, kind: Kind): boolean => grantOf(actor, kind) !== undefined;

/** For kinds that are "own" through their parent, as a measurement is through its objective. */
export const mayAddTo = (actor: Actor, kind: Kind, parent: Entry): boolean =>
  grantOf(actor, kind) === 'own' ? ownerIdOf(parent) === actor.id : mayAdd(actor, kind);

export function mayEdit(actor: Actor, entry: Entry, records: Records): boolean {
  const grant = grantOf(actor, entry.kind);
  return grant === 'all' || (grant !== undefined && isOwn(actor, entry, records));
}

export const mayDelete = (actor: Actor, entry: Entry, records: Records): boolean =>
  describe(entry.kind).lifetime === undefined &&
  !isFinal(entry.kind, entry.record) &&
  mayEdit(actor, entry, records) &&
  (entry.kind !== 'risks' || mayActAs(actor, 'officer'));
