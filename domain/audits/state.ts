import { actionsFrom, isActionOpen, isEffective } from '@/domain/actions/state';
import type { Day } from '@/domain/calendar';
import { isPastDue } from '@/domain/measures/due';
import type { Records } from '@/domain/records/Records';

import type { Audit } from './audit';
import type { Finding } from './finding';

export const auditStatus = (audit: Audit, today: Day) =>
  audit.status === 'planned' && isPastDue(audit.date, today) ? 'overdue' : audit.status;

export const findingsOf = (audit: Pick<Audit, 'id'>, records: Records): readonly Finding[] =>
  records.where('findings', 'auditId', audit.id);

export const findingStates = ['needsAction', 'open', 'closed', 'noted'] as const;

type FindingState = (typeof findingStates)[number];

/** Only a nonconformity demands an action. A finding closes once its actions have proved effective. */
export function findingState(finding: Finding, records: Records): FindingState {
  const actions = actionsFrom(finding.id, records);
  if (actions.length === 0) return finding.type === 'nonconformity' ? 'needsAction' : 'noted';
  return actions.some(isEffective) && !actions.some((action) => isActionOpen(action, records))
    ? 'closed'
    : 'open';
}

export const isFindingOpen = (finding: Finding, records: Records): boolean =>
  ['needsAction', 'open'].includes(findingState(finding, records));
