import { isCheckLate, lacksFollowUp } from '@/domain/actions/state';
import { findingState } from '@/domain/audits/state';
import { among, rule } from '@/domain/readiness/rule';
import { isEmpty } from '@/domain/records/values';
import { isCurrent } from '@/domain/risks/criteria';

const actions = among('actions');

const findingsActedOn = among('findings').none(
  (finding, { records }) => findingState(finding, records) === 'needsAction',
);
const auditDone = among('audits', ({ status }) => status === 'done').some();

export const improvementRules = {
  improvementRaised: among('actions', ({ kind }) => kind === 'improvement').some(({ raisedOn }, isms) =>
    isCurrent(raisedOn, isms),
  ),
  // An audit that found nothing leaves nothing to act on.
  nonconformitiesActedOn: rule('findings', (isms) =>
    (isms.records.all('findings').length > 0 ? findingsActedOn : auditDone).judge(isms),
  ),
  causesNamed: actions.none(
    ({ kind, status, rootCause }) => kind === 'corrective' && status !== 'open' && isEmpty(rootCause),
  ),
  effectivenessChecked: actions.none((action, { today }) => isCheckLate(action, today)),
  failuresFollowedUp: actions.none((action, { records }) => lacksFollowUp(action, records)),
};
