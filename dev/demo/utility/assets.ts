import type { UsualType } from '@/domain/assets/usualTypes';
import { wordingFor } from '@/domain/wording/wording';
import type { EditValues } from '@/domain/writing/edit';

import type { Person } from './people';
import type { Year } from './Year';

type Primary = [name: string, UsualType, owner: Person, c: number, i: number, a: number, rationale: string];

// prettier-ignore
const primaries = {
  power: ['Power grid control', 'process', 'grid', 2, 4, 4, 'A wrong switching command endangers people.'],
  water: ['Water supply', 'process', 'grid', 2, 4, 3, 'The reservoir lasts for 18 hours.'],
  fibre: ['Fibre services', 'process', 'grid', 3, 2, 3, 'Emergency calls run over our lines.'],
  customers: ['Customer and meter data', 'information', 'sales', 3, 3, 2, 'It shows who is at home, and when.'],
  money: ['Financial records', 'information', 'finance', 2, 3, 2, 'Energy is bought in large single payments.'],
  personnel: ['Personnel records', 'information', 'staff', 3, 2, 1, 'They hold pay and health data.'],
} satisfies Record<string, Primary>;

/** For the goals that the general rationale does not explain. */
// prettier-ignore
const goalRationales: Record<string, EditValues<'assets'>> = {
  power: { cRationale: 'Switching states are no secret.', aRationale: 'Faults must be cleared within minutes.' },
  water: { cRationale: 'Levels and flows are no secret.', iRationale: 'Wrong dosing makes the water unsafe.' },
  fibre: { cRationale: 'Calls and traffic are secret by law.', iRationale: 'A wrong setting is soon noticed.' },
  customers: { iRationale: 'Every bill depends on it.', aRationale: 'Billing can wait a week.' },
  money: { cRationale: 'The annual accounts are published.', aRationale: 'Payments can be made at the bank.' },
  personnel: { iRationale: 'Staff check their own payslips.', aRationale: 'They are needed once a month.' },
};

type Secondary = [name: string, UsualType, owner: Person, ...serves: (keyof typeof primaries)[]];

const secondaries = {
  scada: ['Grid control system', 'ot', 'grid', 'power', 'water'],
  substations: ['Substation remote units', 'ot', 'grid', 'power'],
  pumps: ['Waterworks controllers', 'ot', 'grid', 'water'],
  telecontrol: ['Telecontrol network', 'network', 'grid', 'power', 'water'],
  controlRoom: ['Control room', 'site', 'sites', 'power', 'water'],
  engineers: ['Control room engineers', 'people', 'grid', 'power'],
  maker: ['Control system maker', 'supplier', 'grid', 'power'],
  routers: ['Fibre core routers', 'network', 'grid', 'fibre'],
  billing: ['Billing system', 'application', 'sales', 'customers', 'money'],
  portal: ['Customer portal', 'application', 'sales', 'customers'],
  mail: ['Mail and collaboration', 'cloud', 'it', 'customers', 'personnel'],
  files: ['File server', 'server', 'it', 'customers', 'money', 'personnel'],
  backup: ['Backup system', 'server', 'it', 'customers', 'money'],
  laptops: ['Laptops and tablets', 'device', 'it', 'customers'],
  serverRoom: ['Server room', 'site', 'sites', 'fibre', 'customers'],
  provider: ['IT service provider', 'supplier', 'it', 'money'],
  archive: ['Paper archive', 'media', 'staff', 'personnel'],
} satisfies Record<string, Secondary>;

export type AssetKey = keyof typeof primaries | keyof typeof secondaries;

export function assets(year: Year) {
  const named = (name: string, type: UsualType, owner: Person) => ({
    name,
    type: wordingFor('en').t(`assets.types.${type}`),
    ownerId: year.person(owner),
  });

  for (const [key, [name, type, owner, c, i, a, rationale]] of Object.entries(primaries))
    year.set(-345, 'officer', 'assets', key, {
      ...named(name, type, owner),
      c,
      i,
      a,
      rationale,
      ...goalRationales[key],
    });
  for (const [key, [name, type, owner, ...serves]] of Object.entries(secondaries)) {
    const primaryIds = serves.map((primary) => year.id('assets', primary));
    year.set(-342, owner, 'assets', key, {
      ...named(name, type, owner),
      kind: 'secondary',
      technology: 'it',
      primaryIds,
    });
  }
  year.set(-168, 'officer', 'assets', 'serverRoom', {
    aOverride: 4,
    aOverrideReason: 'cumulation',
    aRationale: 'The fibre core and all office servers would fail together.',
  });

  for (const key of ['controlSystem', 'fileServer', 'laptops']) year.adopt(-344, 'assetTemplates', key);
}
