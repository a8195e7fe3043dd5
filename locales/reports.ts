import type { Texts } from './pair';

export const reports = {
  many: ['Reports', 'Berichte'],
  formats: { pdf: ['PDF', 'PDF'], xlsx: ['Excel', 'Excel'] },
  exportPdf: ['Export PDF', 'PDF exportieren'],
  exported: ['Report created', 'Bericht erstellt'],
  notExported: ['The report could not be created', 'Der Bericht konnte nicht erstellt werden'],

  asOf: ['As of', 'Stand'],
  draft: ['Draft', 'Entwurf'],
  approvedBy: ['Approved by', 'Freigegeben von'],
  approvedAt: ['Approved on', 'Freigegeben am'],
  filter: ['Filter', 'Filter'],
  filtered: ['filtered', 'gefiltert'],
  since: ['Since {{date}}', 'Seit {{date}}'],
  page: ['Page {{page}} of {{pages}}', 'Seite {{page}} von {{pages}}'],
  noEntries: ['No entries.', 'Keine Einträge.'],
  evidence: ['Evidence', 'Nachweise'],

  logo: {
    damaged: [
      'The logo’s file is damaged. Choose another one in the settings.',
      'Die Logodatei ist beschädigt. Wählen Sie in den Einstellungen eine andere.',
    ],
  },

  soa: {
    purpose: [
      'Which controls apply, why, and how far they are implemented.',
      'Welche Controls gelten, warum, und wie weit sie umgesetzt sind.',
    ],
    excluded: ['Excluded', 'Ausgeschlossen'],
  },
} satisfies Texts;
