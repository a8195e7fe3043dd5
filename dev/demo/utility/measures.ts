import { keysOf } from '@/domain/collections';
import type { Measure } from '@/domain/measures/measure';
import type { MeasureKey } from '@/domain/starter/content/measures';

import type { Person } from './people';
import type { When, Year } from './Year';

type ByMeasure<Value> = Partial<Record<MeasureKey, Value>>;

/** Who took on which of the starter measures, and when each is due. */
// prettier-ignore
const plans: Partial<Record<Person, ByMeasure<When>>> = {
  director: { policy: -300, roles: -295, projects: -150 },
  officer: { warnings: -285, reporting: -275, incidentPlan: -240, legalRegister: -225, classify: -190,
    lessons: -175, continuity: 24 },
  it: { backup: -290, antiMalware: -282, inventory: -265, mfa: -215, passwords: -205, encryption: -198,
    manageDevices: -185, adminAccounts: -165, leastRights: -155, cloudRules: -140, reviewRights: -135,
    patching: -110, transfer: -95, capacity: -88, restoreTest: -80, changes: -62, approvedSoftware: -45,
    logging: -12, hardening: 5, testSystem: 75, securityTests: 40 },
  grid: { remoteMaintenance: -210, maintenance: -145, floodProtection: -105, runbooks: -70, deputies: -20,
    segmentation: 33, redundancy: 120 },
  sales: { privacy: -230, retention: 55 },
  finance: { fourEyes: -260, vetSuppliers: -178, contracts: -115, reviewSuppliers: -5, exitPlan: 150 },
  staff: { usageRules: -255, training: -235, screening: -220, remoteWork: -195, leavers: -75, clearDesk: -58 },
  sites: { entry: -278, visitors: -268, fireProtection: -245, power: -200, disposal: -172, cooling: -125,
    cabling: -52, alarm: 12, siting: 90 },
};

/** Every other measure was done when it fell due. */
const underWay: MeasureKey[] = [
  'logging',
  'deputies',
  'reviewSuppliers',
  'hardening',
  'alarm',
  'continuity',
  'segmentation',
];

const recurrences: ByMeasure<Measure['recurrence']> = {
  policy: 'yearly',
  training: 'yearly',
  power: 'yearly',
  reviewSuppliers: 'yearly',
  reviewRights: 'halfYearly',
  restoreTest: 'quarterly',
};

export function measures(year: Year) {
  for (const who of keysOf(plans)) {
    for (const [key, due] of Object.entries(plans[who] ?? {}) as [MeasureKey, When][]) {
      year.adopt(-315, 'measures', key, {
        responsibleId: year.person(who),
        due: year.day(due),
        recurrence: recurrences[key],
      });
      if (underWay.includes(key)) year.set(due - 60, who, 'measures', key, { status: 'inProgress' });
      else if (due < 0) {
        year.set(due - 14, who, 'measures', key, { status: 'inProgress' });
        year.set(due - 2, who, 'measures', key, { status: 'done' });
      }
    }
  }
}
