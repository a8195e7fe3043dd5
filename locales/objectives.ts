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
  percent: ['{{percent}} % reached', '{{percent}} % erreicht'],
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
  aims: {
    atLeast: ['target at least {{target}}', 'Ziel mindestens {{target}}'],
    atMost: ['target at most {{target}}', 'Ziel höchstens {{target}}'],
  },
  hints: {
    text: ['e.g. Fewer people fall for phishing', 'z. B. Seltener auf Phishing hereinfallen'],
    metric: ['e.g. Click rate in simulations', 'z. B. Klickrate in Simulationen'],
    unit: ['e.g. %', 'z. B. %'],
    baseline: ['At the start', 'Stand zu Beginn'],
    plan: [
      'What will be done, with which means, and how is the result judged?',
      'Was wird mit welchen Mitteln getan, und wie wird das Ergebnis bewertet?',
    ],
  },
} satisfies Texts;

export const measurements = {
  one: ['Measurement', 'Messwert'],
  many: ['Measurements', 'Messwerte'],
  fields: { objectiveId: ['Objective', 'Ziel'], value: ['Measured value', 'Messwert'] },
  log: ['Log measurement', 'Messwert erfassen'],
  edit: ['Edit {{name}}', '{{name}} bearbeiten'],
  none: [
    'Log the first value to see the progress and a chart.',
    'Erfassen Sie den ersten Wert, um Fortschritt und Verlauf zu sehen.',
  ],
  outdated: [
    'The latest value is older than the review interval. Please measure again.',
    'Der letzte Wert ist älter als das Prüfintervall. Bitte messen Sie erneut.',
  ],
  valueOn: ['{{value}} on {{date}}', '{{value}} am {{date}}'],
  series_one: ['Chart of one measurement: {{last}}', 'Diagramm mit einem Messwert: {{last}}'],
  series_other: [
    'Chart of {{count, number}} measurements: from {{first}} to {{last}}',
    'Diagramm mit {{count, number}} Messwerten: von {{first}} bis {{last}}',
  ],
} satisfies Texts;
