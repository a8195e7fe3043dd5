import type { Texts } from './pair';

export const organisation = {
  one: ['Organisation', 'Organisation'],
  many: ['Organisation', 'Organisation'],
  fields: { name: ['Name of the organisation', 'Name der Organisation'], logo: ['Logo', 'Logo'] },
} satisfies Texts;

export const users = {
  one: ['Person', 'Person'],
  many: ['People', 'Personen'],
  count_one: ['1 person', '1 Person'],
  count_other: ['{{count, number}} people', '{{count, number}} Personen'],
  new: ['New person', 'Neue Person'],
  search: ['Search people', 'Personen durchsuchen'],
  empty: ['No people yet', 'Noch keine Personen'],
  purpose: [
    'People own assets, risks and measures. They need no account for that.',
    'Personen verantworten Werte, Risiken und Maßnahmen. Ein Konto brauchen sie dafür nicht.',
  ],
  fields: {
    displayName: ['Name', 'Name'],
    function: ['Function', 'Funktion'],
    role: ['Role', 'Rolle'],
    active: ['Active', 'Aktiv'],
  },
  roles: {
    officer: ['ISMS officer', 'ISB'],
    riskOwner: ['Risk owner', 'Risikoeigentümer'],
    auditor: ['Auditor', 'Auditor(in)'],
    management: ['Management', 'Geschäftsführung'],
  },
} satisfies Texts;
