import type { Texts } from './pair';

export const controls = {
  one: ['Control', 'Control'],
  many: ['Controls', 'Controls'],
  count_one: ['1 control', '1 Control'],
  count_other: ['{{count, number}} controls', '{{count, number}} Controls'],
  new: ['New control', 'Neues Control'],
  search: ['Search controls', 'Controls durchsuchen'],
  empty: ['No controls yet', 'Noch keine Controls'],
  purpose: [
    'The statement of applicability says which controls apply to you, why, and how far they are implemented.',
    'Die Erklärung zur Anwendbarkeit hält fest, welche Controls für Sie gelten, warum, und wie weit sie umgesetzt sind.',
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
  statuses: {
    notStarted: ['Not started', 'Nicht begonnen'],
    partial: ['Partial', 'Teilweise'],
    implemented: ['Implemented', 'Umgesetzt'],
  },
} satisfies Texts;
