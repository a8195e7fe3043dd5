import { annexACatalogue } from '@/domain/controls/annexA';
import { checkIdOf } from '@/domain/frameworks/grundschutz/requirementCheck';
import { edit, type WriteContext } from '@/domain/writing/edit';

import type { AssetKey } from './assets';
import type { Year } from './Year';

const plant: [AssetKey, division: string, zone: string, remoteMaintenance: boolean][] = [
  ['scada', 'Power', 'Control room', true],
  ['substations', 'Power', 'Field', true],
  ['telecontrol', 'Power', 'Field', false],
  ['pumps', 'Water', 'Waterworks', false],
];

/** BSI's catalogue is not bundled, so the utility's own topics stand as the modules. */
const modelling: [AssetKey, ...sections: string[]][] = [
  ['scada', 'Accounts', 'Networks'],
  ['serverRoom', 'Buildings', 'Equipment'],
  ['maker', 'Suppliers'],
];

const answers = { implemented: 'yes', partial: 'partly', notStarted: 'no' } as const;

const checkOf = (assetId: string, section: string, { records }: WriteContext) =>
  records.where('controls', 'section', section).map(({ id: controlId, implStatus }) =>
    edit('requirementChecks', checkIdOf({ assetId, controlId }), {
      assetId,
      controlId,
      status: answers[implStatus],
      measureIds: records.where('measures', 'controlIds', controlId).map(({ id }) => id),
    }),
  );

/** What the frameworks besides ISO/IEC 27001 ask for. */
export function frameworks(year: Year) {
  for (const [key, division, zone, remoteMaintenance] of plant)
    year.set(-341, 'grid', 'assets', key, {
      technology: 'ot',
      neededForOperation: true,
      division,
      zone,
      remoteMaintenance,
    });

  year.set(-165, 'grid', 'assets', 'routers', { criticalComponent: true });
  year.set(-165, 'grid', 'risks', 'flood routers', { tkgConcerns: ['disruption'] });
  year.set(-165, 'grid', 'risks', 'eavesdropping routers', { tkgConcerns: ['secrecy', 'personalData'] });
  year.set(-298, 'it', 'risks', 'phishing mail', {
    objectiveId: year.id('objectives', 'Fewer clicks on phishing mails'),
  });
  year.set(-298, 'it', 'risks', 'ransomware files', {
    approach: 'eventBased',
    riskSource: 'Criminal groups',
    consequence: 'No bills go out for weeks, and customer data is published.',
  });

  for (const [key, ...sections] of modelling) {
    year.set(-50, 'officer', 'assets', key, {
      modules: sections.map((section) => ({ section, catalogue: annexACatalogue })),
    });
    for (const section of sections)
      year.at(-7, 'officer', (scenario) =>
        scenario.write((context) => checkOf(year.id('assets', key), section, context)),
      );
  }
}
