import type { Records } from '@/domain/records/Records';

import { chosenFrameworkIds } from './chosen';
import type { FrameworkId } from './fields';
import type { Framework, Offer } from './framework';
import { grundschutz } from './grundschutz';
import { iso27001 } from './iso27001';
import { iso27005 } from './iso27005';
import { iso27019 } from './iso27019';
import { iso31000 } from './iso31000';
import { tkg } from './tkg';

export const frameworks: Record<FrameworkId, Framework> = {
  iso27001,
  iso27005,
  iso31000,
  iso27019,
  grundschutz,
  tkg,
};

export const chosenFrameworks = (records: Records): Framework[] =>
  chosenFrameworkIds(records).map((id) => frameworks[id]);

export const isOffered = (offer: Offer, records: Records): boolean =>
  chosenFrameworks(records).some(({ offers }) => offers.includes(offer));
