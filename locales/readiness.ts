import type { Texts } from './pair';

export const readiness = {
  tabs: { checks: ['Readiness checks', 'Prüfpunkte'], reports: ['Reports', 'Berichte'] },
  states: { met: ['Met', 'Erfüllt'], open: ['Open', 'Offen'], noData: ['No data', 'Keine Daten'] },
  all: ['All', 'Alle'],
  summary: ['{{met}} of {{total}} checks met', '{{met}} von {{total}} Prüfpunkten erfüllt'],
  ofThemOutside: ['{{count}} kept outside the app', '{{count}} außerhalb der App geführt'],
  limits: [
    'These checks see whether your records are complete. Whether your ISMS meets a standard is for an auditor to judge.',
    'Die Prüfpunkte zeigen, ob Ihre Einträge vollständig sind. Ob Ihr ISMS eine Norm erfüllt, beurteilt erst ein Audit.',
  ],
  noneInState: ['No check is in this state.', 'Kein Prüfpunkt hat diesen Status.'],
  failing_one: ['1 record to look at', '1 Eintrag zu bearbeiten'],
  failing_other: ['{{count, number}} records to look at', '{{count, number}} Einträge zu bearbeiten'],
  missing: ['Missing: {{list}}', 'Es fehlen: {{list}}'],
  explanations: {
    met: ['Your records show this.', 'Ihre Einträge belegen das.'],
    open: ['Your records do not show this yet.', 'Ihre Einträge belegen das noch nicht.'],
    noData: [
      'There are no records yet that could show this.',
      'Es gibt noch keine Einträge, die das belegen könnten.',
    ],
  },
  goTo: ['Go to {{name}}', 'Zu „{{name}}“'],
  clauses: {
    assessment: ['6.1.2 Assessing risks', '6.1.2 Risiken beurteilen'],
    treatment: ['6.1.3 Treating risks', '6.1.3 Risiken behandeln'],
    soa: ['6.1.3 Statement of applicability', '6.1.3 Erklärung zur Anwendbarkeit'],
  },
} satisfies Texts;

export const outsideAnswers = {
  one: ['Kept outside the app', 'Außerhalb der App geführt'],
  many: ['Checks kept outside the app', 'Außerhalb der App geführte Prüfpunkte'],
  fields: { reference: ['Reference', 'Fundstelle'] },
  hints: {
    reference: ['e.g. Personnel files', 'z. B. Personalakten'],
  },
  tag: ['Kept outside', 'Extern geführt'],
  why: [
    'If you keep this elsewhere, say where an auditor finds it. The check then counts as met.',
    'Wenn Sie das anderswo führen, nennen Sie die Fundstelle für das Audit. Der Prüfpunkt gilt dann als erfüllt.',
  ],
  save: ['Save reference', 'Fundstelle speichern'],
  saved: ['Reference saved', 'Fundstelle gespeichert'],
  withdraw: ['Remove reference', 'Fundstelle entfernen'],
  withdrawn: ['Reference removed', 'Fundstelle entfernt'],
} satisfies Texts;
