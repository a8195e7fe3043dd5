import type { Pair, Texts } from './pair';

const parts = { label: ['Label', 'Bezeichnung'], definition: ['Definition', 'Definition'] } satisfies Texts;

const stepFields = ['likelihood', 'impact'].flatMap((scale) =>
  [1, 2, 3, 4, 5].flatMap((step): [string, Pair][] => [
    [`${scale}.step${step}`, [`Step ${step}`, `Stufe ${step}`]],
    [`${scale}.step${step}.label`, parts.label],
    [`${scale}.step${step}.definition`, parts.definition],
  ]),
);

export const criteria = {
  one: ['Risk criteria', 'Risikokriterien'],
  many: ['Risk criteria', 'Risikokriterien'],
  fields: {
    acceptThreshold: ['Risk acceptance threshold', 'Akzeptanzschwelle'],
    reviewMonths: ['Review interval in months', 'Prüfintervall in Monaten'],
    likelihood: ['Likelihood', 'Eintrittswahrscheinlichkeit'],
    impact: ['Impact', 'Schadensausmaß'],
    ...Object.fromEntries(stepFields),
  },
  parts,
  builtIn: ['Built-in risk criteria', 'Voreingestellte Risikokriterien'],
  inForce: ['In force until you change them', 'Gültig, bis Sie sie ändern'],
  acceptance: ['Acceptance and review', 'Akzeptanz und Überprüfung'],
  thresholdNote: [
    'The highest residual score that the ISMS officer may accept, from 1 to 25. Lowering it flags acceptances above it for renewal.',
    'Der höchste Restrisikowert, den die oder der ISB akzeptieren darf, von 1 bis 25. Wird er gesenkt, sind darüber liegende Akzeptanzen zu erneuern.',
  ],
  intervalNote: [
    'How long assessments, acceptances, audits and management reviews count as current.',
    'So lange gelten Bewertungen, Akzeptanzen, Audits und Managementbewertungen als aktuell.',
  ],
  within: ['The officer may accept', 'ISB darf akzeptieren'],
  above: ['Only risk owner or management', 'Nur Risikoeigentümer oder Geschäftsführung'],
  scaleNotes: {
    likelihood: [
      'Say how often each step happens, so that two people rate alike. An empty field keeps the words shown in grey.',
      'Beschreiben Sie, wie oft jede Stufe eintritt, damit zwei Personen gleich bewerten. Bei einem leeren Feld gilt der graue Text.',
    ],
    impact: [
      'Say what each step costs you, such as in money or hours of outage. An empty field keeps the words shown in grey.',
      'Beschreiben Sie, was jede Stufe Sie kostet, etwa in Euro oder Stunden Ausfall. Bei einem leeren Feld gilt der graue Text.',
    ],
  },
} satisfies Texts;

export const scales = {
  likelihood: {
    1: {
      label: ['Rare', 'Sehr selten'],
      definition: ['less than once in ten years', 'seltener als alle zehn Jahre'],
    },
    2: { label: ['Unlikely', 'Selten'], definition: ['once in ten years', 'etwa alle zehn Jahre'] },
    3: { label: ['Possible', 'Gelegentlich'], definition: ['every few years', 'alle paar Jahre'] },
    4: { label: ['Likely', 'Häufig'], definition: ['about yearly', 'etwa jährlich'] },
    5: { label: ['Almost certain', 'Sehr häufig'], definition: ['several times a year', 'mehrmals im Jahr'] },
  },
  impact: {
    1: {
      label: ['Negligible', 'Unbedeutend'],
      definition: ['handled in daily work', 'im Tagesgeschäft zu bewältigen'],
    },
    2: { label: ['Minor', 'Gering'], definition: ['brief, local disruption', 'kurze, örtliche Störung'] },
    3: { label: ['Moderate', 'Spürbar'], definition: ['customers notice', 'Kunden sind betroffen'] },
    4: {
      label: ['Major', 'Beträchtlich'],
      definition: ['lasting harm or breach of law', 'Dauerschaden, Rechtsverstoß'],
    },
    5: {
      label: ['Severe', 'Existenzbedrohend'],
      definition: ['threatens the organisation', 'gefährdet den Fortbestand'],
    },
  },
  need: {
    1: { label: ['Low', 'Gering'] },
    2: { label: ['Normal', 'Normal'] },
    3: { label: ['High', 'Hoch'] },
    4: { label: ['Very high', 'Sehr hoch'] },
  },
} satisfies Texts;
