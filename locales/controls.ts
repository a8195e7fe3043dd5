import type { Texts } from './pair';

const statuses = {
  notStarted: ['Not started', 'Nicht begonnen'],
  partial: ['Partial', 'Teilweise'],
  implemented: ['Implemented', 'Umgesetzt'],
} satisfies Texts;

export const controls = {
  one: ['Control', 'Control'],
  many: ['Controls', 'Controls'],
  count_one: ['1 control', '1 Control'],
  count_other: ['{{count, number}} controls', '{{count, number}} Controls'],
  new: ['New control', 'Neues Control'],
  search: ['Search controls', 'Controls durchsuchen'],
  empty: ['No controls yet', 'Noch keine Controls'],
  purpose: [
    'The statement of applicability says which controls apply to you, why, and how far they are implemented. Annex A of ISO/IEC 27001 lists 93 controls.',
    'Die Erklärung zur Anwendbarkeit hält fest, welche Controls für Sie gelten, warum, und wie weit sie umgesetzt sind. Anhang A der ISO/IEC 27001 nennt 93 Controls.',
  ],
  title: ['Statement of applicability', 'Erklärung zur Anwendbarkeit'],
  fields: {
    ref: ['Identifier', 'Kennung'],
    applicable: ['Applicable', 'Anwendbar'],
    inclusionReasons: ['Reasons for inclusion', 'Gründe für die Aufnahme'],
    implStatus: ['Implementation status', 'Umsetzungsstatus'],
    catalogue: ['Catalogue', 'Katalog'],
    section: ['Section', 'Abschnitt'],
    externalId: ['External id', 'Externe Kennung'],
  },
  inclusionReasons: {
    risk: ['Risk', 'Risiko'],
    law: ['Law', 'Gesetz'],
    contract: ['Contract', 'Vertrag'],
    business: ['Business need', 'Geschäftlicher Bedarf'],
  },
  hints: {
    ref: ['e.g. A.5.1', 'z. B. A.5.1'],
    catalogue: ['e.g. ISO/IEC 27001', 'z. B. ISO/IEC 27001'],
    justification: [
      'Why it applies or not, e.g. We develop no software.',
      'Warum es gilt oder nicht, z. B. Wir entwickeln keine Software.',
    ],
  },
  statuses,
  standings: {
    ...statuses,
    undecided: ['Undecided', 'Offen'],
    excluded: ['Not applicable', 'Nicht anwendbar'],
  },
  tally: {
    implemented: ['{{count, number}} implemented', '{{count, number}} umgesetzt'],
    partial: ['{{count, number}} partial', '{{count, number}} teilweise'],
    notStarted: ['{{count, number}} not started', '{{count, number}} nicht begonnen'],
    undecided: ['{{count, number}} undecided', '{{count, number}} offen'],
    excluded: ['{{count, number}} not applicable', '{{count, number}} nicht anwendbar'],
  },
  flags: {
    noMeasure: ['No measure', 'Keine Maßnahme'],
    noReason: ['No reason given', 'Ohne Begründung'],
  },
  table: { status: ['Implementation', 'Umsetzung'], none: ['None', 'Keine'] },
  next: ['Next', 'Weiter'],
  saveAndNext: ['Save and go to the next control', 'Speichern und weiter zum nächsten Control'],
  untitled: ['No title yet', 'Noch ohne Titel'],
  byCatalogue: ['by catalogue', 'nach Katalog'],
  whyIncluded: [
    'An auditor also asks why a control is included. Choose a reason or write a justification.',
    'Im Audit wird auch gefragt, warum ein Control aufgenommen wurde. Wählen Sie einen Grund oder schreiben Sie eine Begründung.',
  ],
  noMeasures: {
    yes: [
      'No measure is linked. An applicable control stays flagged until it has one.',
      'Keine Maßnahme verknüpft. Ein anwendbares Control bleibt markiert, bis es eine hat.',
    ],
    no: [
      'No measure is linked. An excluded control needs none.',
      'Keine Maßnahme verknüpft. Ein ausgeschlossenes Control braucht keine.',
    ],
    undecided: ['No measure is linked yet.', 'Noch keine Maßnahme verknüpft.'],
  },
  annexA: {
    create: ['Create the 93 identifiers', 'Die 93 Kennungen anlegen'],
    complete_one: ['Add the missing Annex A identifier', 'Fehlende Kennung aus Anhang A ergänzen'],
    complete_other: [
      'Add {{count}} missing Annex A identifiers',
      '{{count}} fehlende Kennungen aus Anhang A ergänzen',
    ],
    done: ['Annex A has its 93 identifiers', 'Anhang A hat seine 93 Kennungen'],
    titles: [
      'The titles are licensed text: import them from your copy of the standard.',
      'Die Titel sind lizenzpflichtig: Importieren Sie sie aus Ihrem Exemplar der Norm.',
    ],
  },
} satisfies Texts;
