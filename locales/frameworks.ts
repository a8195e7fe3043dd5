import { grundschutz } from './grundschutz';
import { iso27001 } from './iso27001';
import { iso27005 } from './iso27005';
import { iso27019 } from './iso27019';
import { iso31000 } from './iso31000';
import type { Texts } from './pair';
import { tkg } from './tkg';

export { requirementChecks } from './grundschutz';

export const frameworks = {
  importCatalogue: ['Import a catalogue', 'Katalog importieren'],
  iso27001,
  iso27005,
  iso31000,
  iso27019,
  grundschutz,
  tkg,
} satisfies Texts;
