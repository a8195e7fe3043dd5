import type { Texts } from './pair';

export const iso27019 = {
  brings: [
    'Adds fields for control and telecontrol systems to assets, three checks and an OT inventory. Import the sector’s controls from your own copy as a second catalogue.',
    'Ergänzt Felder für die Leit- und Fernwirktechnik an den Werten, drei Prüfpunkte und ein OT-Verzeichnis. Importieren Sie die Controls der Branche aus Ihrem Exemplar als zweiten Katalog.',
  ],
  fields: {
    technology: ['IT or OT', 'IT oder OT'],
    division: ['Division', 'Sparte'],
    zone: ['Zone', 'Zone'],
    neededForOperation: ['Needed for safe operation', 'Für den sicheren Betrieb notwendig'],
    remoteMaintenance: ['Remote maintenance', 'Fernwartung'],
  },
  hints: {
    division: ['e.g. Electricity', 'z. B. Strom'],
    zone: ['e.g. Control network', 'z. B. Leitnetz'],
  },
  technologies: { it: ['IT', 'IT'], ot: ['OT', 'OT'] },
  checks: {
    classed: [
      'Every secondary asset is classed as IT or OT',
      'Jeder unterstützende Wert ist als IT oder OT eingeordnet',
    ],
    risks: [
      'Every asset needed for safe operation has a risk',
      'Jeder für den sicheren Betrieb notwendige Wert hat ein Risiko',
    ],
    catalogue: ['The SoA holds a second catalogue', 'Die SoA enthält einen zweiten Katalog'],
  },
  report: {
    title: ['OT inventory', 'OT-Verzeichnis'],
    purpose: [
      'The operational technology and whatever else safe operation needs, by division and zone.',
      'Die Betriebstechnik und was der sichere Betrieb sonst braucht, nach Sparte und Zone.',
    ],
  },
} satisfies Texts;
