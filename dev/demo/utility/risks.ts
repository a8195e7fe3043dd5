import { type Goal, goals } from '@/domain/assets/asset';
import { groupBy, unique } from '@/domain/collections';
import type { Risk } from '@/domain/risks/risk';
import { accept, requestTreatment } from '@/domain/risks/signing';
import type { threats } from '@/domain/starter/content/threats';
import { vulnerabilities, type VulnerabilityKey } from '@/domain/starter/content/vulnerabilities';

import type { AssetKey } from './assets';
import type { Person } from './people';
import type { When, Year } from './Year';

type Rating = [likelihood: number, impact: number];

/** A row ends where the work on the risk has got to. */
type Row = [
  keyof typeof threats,
  AssetKey,
  VulnerabilityKey,
  owner: Person,
  first?: Rating,
  treatment?: Risk['treatment'],
  residual?: Rating,
  acceptedBecause?: string,
];

// prettier-ignore
const rows: Row[] = [
  ['ransomware', 'files', 'weakBackup', 'it', [4, 5], 'modify', [2, 3], 'We can restore within a day.'],
  ['intrusion', 'scada', 'flatNetwork', 'grid', [4, 5], 'modify', [1, 5]],
  ['supplyChain', 'maker', 'openRemoteAccess', 'grid', [3, 5], 'modify', [2, 4], 'We cannot do without the maker.'],
  ['phishing', 'mail', 'untrained', 'it', [5, 3], 'modify', [3, 2], 'Some clicks will always happen.'],
  ['accountTakeover', 'mail', 'noSecondFactor', 'it', [4, 4], 'modify', [2, 3], 'A password alone opens nothing.'],
  ['exploit', 'portal', 'unpatched', 'sales', [4, 3], 'modify', [2, 3], 'Updates follow within two weeks.'],
  ['forgedMessages', 'telecontrol', 'plainTransfer', 'grid', [2, 5], 'modify', [1, 5], 'All links are encrypted.'],
  ['breakdown', 'substations', 'unsupported', 'grid', [4, 4], 'modify', [2, 3]],
  ['storm', 'pumps', 'exposedPlace', 'sites', [3, 5], 'modify', [2, 3]],
  ['absence', 'engineers', 'keyPerson', 'grid', [3, 4], 'modify', [2, 2]],
  ['powerCut', 'controlRoom', 'noEmergencyPower', 'sites', [2, 5], 'modify', [1, 3], 'The generator runs 72 hours.'],
  ['fire', 'serverRoom', 'noFireProtection', 'sites', [2, 4], 'share', [1, 4], 'The rest is insured.'],
  ['heat', 'serverRoom', 'weakCooling', 'sites', [3, 3], 'modify', [1, 3], 'The second unit takes over.'],
  ['burglary', 'substations', 'openDoors', 'sites', [3, 3], 'modify', [2, 2]],
  ['paymentFraud', 'money', 'noSecondCheck', 'finance', [3, 4], 'modify', [1, 4], 'Two people release each payment.'],
  ['theft', 'laptops', 'plainStorage', 'it', [4, 3], 'modify', [4, 1], 'Only the hardware is lost.'],
  ['insider', 'billing', 'broadRights', 'sales', [2, 4], 'modify', [1, 4], 'Rights are checked twice a year.'],
  ['unauthorisedUse', 'files', 'staleAccounts', 'it', [3, 3], 'modify', [1, 3], 'Accounts end with the contract.'],
  ['flood', 'routers', 'noFloodProtection', 'grid', [4, 3], 'share', [3, 3], 'More filtering costs more than it saves.'],
  ['lineDown', 'telecontrol', 'singlePoint', 'grid', [3, 4], 'modify', [2, 2]],
  ['providerFails', 'provider', 'lockIn', 'it', [2, 4], 'modify', [2, 3]],
  ['dataLoss', 'backup', 'untestedRestore', 'it', [3, 4], 'modify', [1, 4], 'The last restore took five hours.'],
  ['privacyBreach', 'customers', 'keptForever', 'sales', [3, 3], 'modify', [1, 3]],
  ['leak', 'personnel', 'papersInView', 'staff', [3, 2], 'modify', [2, 2], 'The cabinets are locked.'],
  ['water', 'archive', 'exposedPlace', 'staff', [1, 2], 'retain', [1, 2], 'What matters has been scanned.'],
  ['shortage', 'portal', 'noHeadroom', 'sales', [3, 1], 'retain', [3, 1], 'Readings can wait a day.'],
  ['lost', 'laptops', 'publicWork', 'it', [2, 2], 'retain', [2, 2], 'A lost tablet is wiped from afar.'],
  ['eavesdropping', 'routers', 'openCables', 'grid', [1, 4], 'retain', [1, 4], 'Tapping a fibre sets off an alarm.'],
  ['mistake', 'scada', 'untestedChanges', 'grid', [3, 4]],
  ['corruption', 'billing', 'untestedChanges', 'sales', [2, 3]],
  ['malware', 'pumps', 'noMalwareProtection', 'grid', [2, 5]],
  ['tampering', 'pumps', 'weakPasswords', 'grid', [3, 5], 'avoid', [1, 1]],
  ['leak', 'mail', 'openCloud', 'it', [3, 3], 'avoid', [1, 1]],
  ['outsideTools', 'customers', 'shadowIt', 'sales'],
  ['sabotage', 'routers', 'openCables', 'grid'],
];

// prettier-ignore
const threatsByGoal: Record<Goal, (keyof typeof threats)[]> = {
  c: ['ransomware', 'phishing', 'accountTakeover', 'exploit', 'theft', 'insider', 'unauthorisedUse', 'privacyBreach',
    'leak', 'lost', 'eavesdropping', 'outsideTools'],
  i: ['intrusion', 'supplyChain', 'accountTakeover', 'forgedMessages', 'burglary', 'paymentFraud', 'insider',
    'mistake', 'corruption', 'malware', 'tampering'],
  a: ['ransomware', 'intrusion', 'supplyChain', 'breakdown', 'storm', 'absence', 'powerCut', 'fire', 'heat', 'burglary',
    'flood', 'lineDown', 'providerFails', 'dataLoss', 'water', 'shortage', 'mistake', 'malware', 'sabotage'],
};

function catalogues(year: Year) {
  for (const [kind, column] of [
    ['threats', 0],
    ['vulnerabilities', 2],
  ] as const) {
    for (const [key, found] of groupBy(rows, (row) => row[column]))
      year.adopt(-338, kind, key, { assetIds: unique(found.map(([, asset]) => year.id('assets', asset))) });
  }
}

function register(year: Year) {
  rows.forEach(([threat, asset, vulnerability, owner, first, treatment, residual, reason], index) => {
    const key = `${threat} ${asset}`;
    const workshop: When = -335 + Math.floor(index / 9) * 4;
    year.set(first ? workshop : -6, 'officer', 'risks', key, {
      threatId: year.id('threats', threat),
      assetId: year.id('assets', asset),
      vulnerabilityId: year.id('vulnerabilities', vulnerability),
      ownerId: year.person(owner),
      affectedGoals: goals.filter((goal) => threatsByGoal[goal].includes(threat)),
    });
    if (first) year.set(workshop + 1, owner, 'risks', key, { likelihood: first[0], impact: first[1] });
    if (!residual) return;

    const helping: readonly string[] = treatment === 'retain' ? [] : vulnerabilities[vulnerability].measures;
    const measureIds = helping.map((measure) => year.id('measures', measure));
    year.set(workshop + 25, owner, 'risks', key, {
      treatment,
      measureIds,
      resLikelihood: residual[0],
      resImpact: residual[1],
    });
    if (!reason) return;

    year.at(-72 + index, owner, (scenario) =>
      scenario.write((context) => [accept(scenario.get('risks', year.id('risks', key)), reason, context)]),
    );
  });
}

function secondThoughts(year: Year) {
  year.set(-202, 'grid', 'risks', 'tampering pumps', { closedReason: 'The dial-in modems were removed.' });
  year.set(-138, 'it', 'risks', 'leak mail', {
    closedReason: 'Public links were switched off for everyone.',
  });
  // Yesterday's incident ends this risk's acceptance.
  year.set(-1, 'officer', 'risks', 'exploit portal', { likelihood: 5, resLikelihood: 3 });
  year.at(-15, 'grid', (scenario) => {
    const risk = scenario.get('risks', year.id('risks', 'mistake scada'));
    scenario.write([requestTreatment(risk, 'I cannot carry this without a test system.', scenario.actor)]);
  });
}

export function risks(year: Year) {
  for (const part of [catalogues, register, secondThoughts]) part(year);
}
