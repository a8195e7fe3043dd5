import type { Texts } from './pair';

export const iso31000 = {
  brings: [
    'Adds the objective that a risk affects, money bands for the impact steps in the risk criteria, two checks and a summary for management.',
    'Ergänzt das betroffene Ziel je Risiko, Geldbeträge zu den Schadensstufen in den Risikokriterien, zwei Prüfpunkte und eine Übersicht für die Geschäftsführung.',
  ],
  fields: {
    objectiveId: ['Objective affected', 'Betroffenes Ziel'],
    lossUpTo1: ['Impact 1: loss up to', 'Stufe 1: Schaden bis'],
    lossUpTo2: ['Impact 2: loss up to', 'Stufe 2: Schaden bis'],
    lossUpTo3: ['Impact 3: loss up to', 'Stufe 3: Schaden bis'],
    lossUpTo4: ['Impact 4: loss up to', 'Stufe 4: Schaden bis'],
    currency: ['Currency', 'Währung'],
  },
  hints: { lossUpTo4: ['Anything above is impact 5', 'Alles darüber ist Stufe 5'] },
  bands: {
    upTo: ['up to {{to}} {{currency}}', 'bis {{to}} {{currency}}'],
    between: ['over {{from}} up to {{to}} {{currency}}', 'über {{from}} bis {{to}} {{currency}}'],
    over: ['over {{from}} {{currency}}', 'über {{from}} {{currency}}'],
    meaning: ['Impact {{step}} means a loss of {{band}}.', 'Stufe {{step}} bedeutet einen Schaden {{band}}.'],
  },
  checks: {
    bands: ['The impact steps have rising money bands', 'Die Schadensstufen haben steigende Geldbeträge'],
    objectives: [
      'Every risk above the threshold names the objective that it affects',
      'Jedes Risiko über der Schwelle nennt das betroffene Ziel',
    ],
  },
  report: {
    title: ['Risk summary for management', 'Risikoübersicht für die Geschäftsführung'],
    purpose: [
      'The ten highest risks, how they have moved, and what remains after treatment.',
      'Die zehn höchsten Risiken, ihre Entwicklung und was nach der Behandlung bleibt.',
    ],
    open: ['Risks not closed', 'Offene Risiken'],
    highest: ['The highest risks', 'Die höchsten Risiken'],
    movement: ['Movement', 'Entwicklung'],
    movements: {
      rose: ['up from {{score}}', 'gestiegen von {{score}}'],
      fell: ['down from {{score}}', 'gesunken von {{score}}'],
      same: ['unchanged', 'unverändert'],
      new: ['new', 'neu'],
    },
    legend: [
      'Movement compares the score with that of {{date}}, or with a newer risk’s first one. Closed risks are left out.',
      'Verglichen wird mit dem Risikowert vom {{date}}, bei neueren Risiken mit ihrer ersten Bewertung. Geschlossene Risiken sind nicht aufgeführt.',
    ],
    noHistory: [
      'The history could not be read, so no movement is shown.',
      'Der Verlauf konnte nicht gelesen werden, daher fehlt die Entwicklung.',
    ],
    loss: ['Loss', 'Schaden'],
  },
} satisfies Texts;
