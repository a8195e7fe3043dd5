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
  hints: { function: ['e.g. Head of IT', 'z. B. IT-Leitung'] },
  byName: ['by name', 'nach Name'],
  roleNote: [
    'The part that the person plays in the ISMS. It grants no rights: on a server, those belong to the account.',
    'Die Aufgabe der Person im ISMS. Rechte ergeben sich daraus nicht: Auf einem Server gehören sie zum Konto.',
  ],
  activeNote: [
    'Deactivate someone who leaves. Their name stays in records and history, and is no longer offered.',
    'Deaktivieren Sie, wer ausscheidet. Der Name bleibt in Einträgen und im Verlauf, wird aber nicht mehr angeboten.',
  ],
  deactivate: ['Deactivate', 'Deaktivieren'],
  deactivated: ['Deactivated', 'Deaktiviert'],
  reactivate: ['Reactivate', 'Wieder aktivieren'],
  reactivated: ['Reactivated', 'Wieder aktiviert'],
  stillOwns_one: [
    'One record still names this person as responsible. Hand it over if it is open.',
    'Ein Eintrag nennt diese Person noch als verantwortlich. Übergeben Sie ihn, falls er offen ist.',
  ],
  stillOwns_other: [
    '{{count, number}} records still name this person as responsible. Hand over those that are open.',
    '{{count, number}} Einträge nennen diese Person noch als verantwortlich. Übergeben Sie die offenen.',
  ],
  roles: {
    officer: ['ISMS officer', 'ISB'],
    riskOwner: ['Risk owner', 'Risikoeigentümer'],
    auditor: ['Auditor', 'Auditor(in)'],
    management: ['Management', 'Geschäftsführung'],
  },
} satisfies Texts;
