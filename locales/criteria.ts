import type { Texts } from './pair';

export const criteria = {
  one: ['Risk criteria', 'Risikokriterien'],
  many: ['Risk criteria', 'Risikokriterien'],
  fields: {
    acceptThreshold: ['Risk acceptance threshold', 'Akzeptanzschwelle'],
    reviewMonths: ['Review interval in months', 'Prüfintervall in Monaten'],
    likelihood: ['Likelihood', 'Eintrittswahrscheinlichkeit'],
    impact: ['Impact', 'Schadensausmaß'],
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
      definition: ['lasting harm or breach of law', 'bleibender Schaden oder Rechtsverstoß'],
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
