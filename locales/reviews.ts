import type { Texts } from './pair';

export const reviews = {
  one: ['Management review', 'Managementbewertung'],
  many: ['Management reviews', 'Managementbewertungen'],
  count_one: ['1 review', '1 Bewertung'],
  count_other: ['{{count, number}} reviews', '{{count, number}} Bewertungen'],
  new: ['New review', 'Neue Bewertung'],
  search: ['Search reviews', 'Bewertungen durchsuchen'],
  empty: ['No management reviews yet', 'Noch keine Managementbewertungen'],
  purpose: [
    'In a review, management looks at how the ISMS is doing and decides what should change.',
    'In der Managementbewertung prüft die Geschäftsführung, wie das ISMS läuft, und beschließt, was sich ändern soll.',
  ],
  fields: {
    attendees: ['Attendees', 'Teilnehmende'],
    inputs: ['Inputs', 'Eingaben'],
    'inputs.earlierDecisions': ['What became of earlier decisions', 'Stand früherer Beschlüsse'],
    'inputs.contextChanges': [
      'Changes inside and around the organisation',
      'Änderungen im internen und externen Umfeld',
    ],
    'inputs.partyNeeds': [
      'Changed needs of interested parties',
      'Geänderte Anforderungen interessierter Parteien',
    ],
    'inputs.deviations': ['Deviations and their remedies', 'Abweichungen und Korrekturmaßnahmen'],
    'inputs.measurements': ['What was measured', 'Kennzahlen und Messergebnisse'],
    'inputs.auditResults': ['What audits found', 'Auditergebnisse'],
    'inputs.objectives': ['How far objectives were reached', 'Zielerreichung'],
    'inputs.feedback': ['What interested parties told us', 'Rückmeldungen interessierter Parteien'],
    'inputs.risks': ['Risks and how treatment is going', 'Risikolage und Stand der Behandlung'],
    'inputs.opportunities': ['Where we could do better', 'Verbesserungsmöglichkeiten'],
    decisions: ['Decisions', 'Beschlüsse'],
    'decisions.text': ['Decision', 'Beschluss'],
    finalisedAt: ['Finalised on', 'Abgeschlossen am'],
    finalisedBy: ['Finalised by', 'Abgeschlossen von'],
  },
} satisfies Texts;
