import type { Texts } from './pair';

export const objectives = {
  one: ['Objective', 'Ziel'],
  many: ['Objectives', 'Ziele'],
  count_one: ['1 objective', '1 Ziel'],
  count_other: ['{{count, number}} objectives', '{{count, number}} Ziele'],
  new: ['New objective', 'Neues Ziel'],
  search: ['Search objectives', 'Ziele durchsuchen'],
  empty: ['No objectives yet', 'Noch keine Ziele'],
  purpose: [
    'An objective says what you want to reach by when, and how you measure it.',
    'Ein Ziel hält fest, was Sie bis wann erreichen wollen und woran Sie es messen.',
  ],
  fields: {
    text: ['Objective', 'Ziel'],
    metric: ['Metric', 'Kennzahl'],
    direction: ['Direction', 'Richtung'],
    target: ['Target value', 'Zielwert'],
    unit: ['Unit', 'Einheit'],
    baseline: ['Baseline', 'Ausgangswert'],
    plan: ['Plan', 'Vorgehen'],
  },
  directions: { atLeast: ['At least', 'Mindestens'], atMost: ['At most', 'Höchstens'] },
  progress: ['Progress', 'Fortschritt'],
  percent: ['{{percent}} %', '{{percent}} %'],
  states: {
    met: ['Met', 'Erreicht'],
    notMet: ['Not met', 'Nicht erreicht'],
    unmeasured: ['Not measured', 'Nicht gemessen'],
    noTarget: ['No target', 'Ohne Zielwert'],
  },
  trends: {
    better: ['Improving', 'Verbessert'],
    worse: ['Worsening', 'Verschlechtert'],
    steady: ['Unchanged', 'Unverändert'],
  },
  measured: ['Current measurement', 'Aktueller Messwert'],
  overdue: ['Overdue', 'Überfällig'],
} satisfies Texts;

export const measurements = {
  one: ['Measurement', 'Messwert'],
  many: ['Measurements', 'Messwerte'],
  fields: { objectiveId: ['Objective', 'Ziel'], value: ['Measured value', 'Messwert'] },
} satisfies Texts;
