import { approvalStanding } from '@/domain/approvals/standing';
import { among } from '@/domain/readiness/rule';
import { isEmpty, isFilled } from '@/domain/records/values';

const scope = among('scope');

export const scopeRules = {
  issuesNamed: scope.every(({ issuesInt, issuesExt }) => isFilled(issuesInt) && isFilled(issuesExt)),
  climateDecided: scope.every(({ climateRelevant }) => climateRelevant !== null),
  partiesNamed: scope.every(
    ({ parties }) =>
      parties.length > 0 && parties.every(({ name, requirement }) => isFilled(name) && isFilled(requirement)),
  ),
  scopeStated: scope.every(({ statement, interfaces }) => isFilled(statement) && isFilled(interfaces)),
  scopeExclusionsJustified: scope.none(
    ({ exclusions, exclusionReason }) => isFilled(exclusions) && isEmpty(exclusionReason),
  ),
  scopeApproved: scope.every((record, { records }) => approvalStanding(record, records) === 'approved'),
};
