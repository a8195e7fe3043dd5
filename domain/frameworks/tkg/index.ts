import { among, rule, stateFor } from '@/domain/readiness/rule';
import { isFilled } from '@/domain/records/values';
import { isClosed } from '@/domain/risks/state';
import { scopeOf } from '@/domain/scope/scope';

import { checksOf, type Framework } from '../framework';
import { changedSinceSubmission } from './contents';
import { tkgConcerns } from './fields';
import { securityConcept } from './securityConcept';

const scope = among('scope');

export const tkg: Framework = {
  checks: checksOf('tkg', {
    contacts: scope.every(
      ({ securityOfficerId, euContact }, { records }) =>
        records.get('users', securityOfficerId)?.active === true && isFilled(euContact),
    ),
    described: scope.every(({ networks, services, tkgCatalogue, catalogueEdition }) =>
      [networks + services, tkgCatalogue, catalogueEdition].every(isFilled),
    ),
    concerns: rule('risks', ({ records }) => {
      const hasRisk = (concern: string) => !records.where('risks', 'tkgConcerns', concern).every(isClosed);
      return { state: stateFor(records.all('risks').length > 0, tkgConcerns.every(hasRisk)), failing: [] };
    }),
    unchanged: rule('scope', (isms) => {
      const failing = changedSinceSubmission(isms);
      return { state: stateFor(scopeOf(isms.records).submittedOn !== null, failing.length === 0), failing };
    }),
  }),
  reports: [securityConcept],
  offers: ['catalogueImport'],
};
