import type { Texts } from './pair';

export const measures = {
  one: ['Measure', 'Maßnahme'],
  many: ['Measures', 'Maßnahmen'],
  count_one: ['1 measure', '1 Maßnahme'],
  count_other: ['{{count, number}} measures', '{{count, number}} Maßnahmen'],
  new: ['New measure', 'Neue Maßnahme'],
  search: ['Search measures', 'Maßnahmen durchsuchen'],
  empty: ['No measures yet', 'Noch keine Maßnahmen'],
  purpose: [
    'A measure is the work that lowers a risk or implements a control, with a person and a date.',
    'Eine Maßnahme senkt ein Risiko oder setzt ein Control um, mit Zuständigkeit und Termin.',
  ],
  fields: {
    recurrence: ['Repeats', 'Wiederholung'],
    previousRoundId: ['Previous round', 'Vorige Runde'],
  },
  hints: {
    title: ['e.g. Require a second factor', 'z. B. Zweiten Faktor verlangen'],
  },
  statuses: {
    planned: ['Planned', 'Geplant'],
    inProgress: ['In progress', 'In Arbeit'],
    done: ['Done', 'Erledigt'],
    overdue: ['Overdue', 'Überfällig'],
  },
  recurrenceNote: [
    'Finishing one round plans the next.',
    'Ist eine Runde erledigt, wird die nächste geplant.',
  ],
  recurrences: {
    monthly: ['Monthly', 'Monatlich'],
    quarterly: ['Quarterly', 'Vierteljährlich'],
    halfYearly: ['Half-yearly', 'Halbjährlich'],
    yearly: ['Yearly', 'Jährlich'],
  },
} satisfies Texts;
