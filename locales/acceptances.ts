import type { Texts } from './pair';

export const acceptances = {
  one: ['Acceptance', 'Risikoakzeptanz'],
  many: ['Acceptances', 'Risikoakzeptanzen'],
  fields: {
    riskId: ['Risk', 'Risiko'],
    acceptedBy: ['Accepted by', 'Akzeptiert von'],
    acceptedAt: ['Accepted on', 'Akzeptiert am'],
    validUntil: ['Valid until', 'Gültig bis'],
    residualScore: ['Residual score', 'Restrisikowert'],
    threshold: ['Threshold', 'Akzeptanzschwelle'],
    riskTitle: ['Risk as titled', 'Titel des Risikos'],
    assessment: ['Values as signed', 'Stand bei Unterzeichnung'],
  },
  action: ['Accept residual risk', 'Restrisiko akzeptieren'],
  renew: ['Renew acceptance', 'Akzeptanz erneuern'],
  sign: ['Sign and accept', 'Unterzeichnen'],
  done: ['Residual risk accepted', 'Restrisiko akzeptiert'],
  why: ['Why can the organisation live with this risk?', 'Warum kann die Organisation dieses Risiko tragen?'],
  final: [
    'Your name, role and the time are recorded with these values. The record cannot be changed or deleted.',
    'Ihr Name, Ihre Rolle und der Zeitpunkt werden mit dieser Bewertung festgehalten. Der Eintrag kann weder geändert noch gelöscht werden.',
  ],
  switchRole: [
    'If you hold one of these roles, choose it under “Acting as” at the foot of the menu.',
    'Wenn Sie eine dieser Rollen innehaben, wählen Sie sie unten im Menü unter „Handeln als“.',
  ],
  asSigned: [
    'Residual {{likelihood}} × {{impact}} = {{score}} · threshold {{threshold}} · valid until {{until}}',
    'Restrisiko {{likelihood}} × {{impact}} = {{score}} · Schwelle {{threshold}} · gültig bis {{until}}',
  ],
  standing: {
    valid: ['In force', 'Gültig'],
    renew: ['Renewal due', 'Wiedervorlage'],
    none: ['Superseded', 'Überholt'],
  },
  renewalReasons: {
    expired: [
      'The acceptance is past its review interval and should be renewed.',
      'Die Akzeptanz hat das Prüfintervall überschritten und sollte erneuert werden.',
    ],
    thresholdLowered: [
      'The threshold is now below the accepted score. The acceptance should be renewed.',
      'Die Akzeptanzschwelle liegt jetzt unter dem akzeptierten Restrisiko. Die Akzeptanz sollte erneuert werden.',
    ],
    measureGone: [
      'A measure that the acceptance relied on is no longer linked. It should be renewed.',
      'Eine Maßnahme, auf der die Akzeptanz beruht, ist nicht mehr verknüpft. Die Akzeptanz sollte erneuert werden.',
    ],
  },
} satisfies Texts;
