import { cataloguesOf } from '@/domain/controls/control';
import { among, rule, stateFor } from '@/domain/readiness/rule';
import { hasRisk } from '@/domain/readiness/rules/risks';

import { checksOf, type Framework } from '../framework';
import { otInventory } from './otInventory';

export const iso27019: Framework = {
  checks: checksOf('iso27019', {
    classed: among('assets', ({ kind }) => kind === 'secondary').every(
      ({ technology }) => technology !== null,
    ),
    risks: among('assets', (asset) => asset.neededForOperation).every(hasRisk),
    catalogue: rule('controls', ({ records }) => {
      const { length } = cataloguesOf(records);
      return { state: stateFor(length > 0, length > 1), failing: [] };
    }),
  }),
  reports: [otInventory],
  offers: ['catalogueImport'],
};
