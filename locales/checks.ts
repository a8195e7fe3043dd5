import type { Texts } from './pair';

export const checks = {
  issuesNamed: ['Internal and external issues are described', 'Interne und externe Themen sind beschrieben'],
  climateDecided: [
    'It is decided whether climate change is relevant',
    'Es ist entschieden, ob der Klimawandel relevant ist',
  ],
  partiesNamed: [
    'Interested parties are listed, each with a requirement',
    'Interessierte Parteien sind mit ihren Anforderungen erfasst',
  ],
  scopeStated: [
    'The scope and its interfaces are described',
    'Geltungsbereich und Schnittstellen sind beschrieben',
  ],
  scopeExclusionsJustified: [
    'Exclusions from the scope have a reason',
    'Ausschlüsse vom Geltungsbereich sind begründet',
  ],
  scopeApproved: ['The latest scope is approved', 'Der aktuelle Geltungsbereich ist freigegeben'],
  policyApproved: [
    'A policy is approved by management and not past its review',
    'Eine Leitlinie ist von der Geschäftsführung freigegeben, ihre Überprüfung nicht überfällig',
  ],
  rolesNamed: [
    'An ISMS officer and a member of management are named',
    'ISB und ein Mitglied der Geschäftsführung sind benannt',
  ],
  nothingWithLeavers: [
    'No open record belongs to someone who has left',
    'Kein offener Eintrag gehört einer ausgeschiedenen Person',
  ],
  criteriaApproved: [
    'The risk criteria are defined and approved',
    'Die Risikokriterien sind festgelegt und freigegeben',
  ],
  risksOwned: ['Every risk has an owner', 'Jedes Risiko hat einen Risikoeigentümer'],
  risksRated: ['Every risk is rated', 'Jedes Risiko ist bewertet'],
  keyAssetsAssessed: [
    'Every asset with a high or very high protection need has a risk, itself or through a linked asset',
    'Jeder Wert mit hohem oder sehr hohem Schutzbedarf hat ein Risiko, selbst oder über einen verknüpften Wert',
  ],
  optionsChosen: [
    'Every risk above the threshold has a treatment option',
    'Jedes Risiko über der Akzeptanzschwelle hat eine Behandlungsoption',
  ],
  treatmentsHaveMeasures: [
    'Every treatment but “Retain” has a measure',
    'Jede Behandlung außer „Beibehalten“ hat eine Maßnahme',
  ],
  measuresPlanned: [
    'Open measures have a person and a due date',
    'Offene Maßnahmen haben Zuständigkeit und Termin',
  ],
  residualsPlausible: [
    'No residual risk is lower without a measure, or higher than before treatment',
    'Kein Restrisiko liegt über dem Ausgangsrisiko oder ohne Maßnahme darunter',
  ],
  risksAccepted: ['Every risk has a valid acceptance', 'Jedes Risiko hat eine gültige Risikoakzeptanz'],
  closedRisksAccepted: [
    'No risk above the threshold was closed without acceptance, unless it was avoided',
    'Geschlossene Risiken über der Akzeptanzschwelle wurden akzeptiert oder vermieden',
  ],
  annexADecided: [
    'All 93 controls of Annex A are present and decided',
    'Alle 93 Controls aus Anhang A sind erfasst und entschieden',
  ],
  exclusionsJustified: ['Excluded controls are justified', 'Ausgeschlossene Controls sind begründet'],
  inclusionsJustified: ['Applicable controls are justified', 'Anwendbare Controls sind begründet'],
  exclusionsUnused: [
    'No excluded control treats an open risk',
    'Kein ausgeschlossenes Control behandelt ein offenes Risiko',
  ],
  controlsHaveMeasures: ['Applicable controls have a measure', 'Anwendbare Controls haben eine Maßnahme'],
  implementationShown: [
    'Implemented controls have a finished measure or evidence',
    'Umgesetzte Controls haben eine erledigte Maßnahme oder einen Nachweis',
  ],
  soaReleased: [
    'The SoA is approved and has not changed since',
    'Die SoA ist freigegeben und seitdem unverändert',
  ],
  objectivesPlanned: [
    'Objectives have a metric, target, date, owner and plan',
    'Ziele haben Kennzahl, Zielwert, Termin, Zuständigkeit und Plan',
  ],
  competenceShown: [
    'There is current evidence of competence, with a file or address',
    'Es gibt einen aktuellen Kompetenznachweis mit Datei oder Adresse',
  ],
  awarenessShown: [
    'There is current evidence of awareness, with a file or address',
    'Es gibt einen aktuellen Nachweis der Sensibilisierung mit Datei oder Adresse',
  ],
  documentsControlled: [
    'Policies, procedures and the risk method have a version, owner, approval and a file or address',
    'Vorgabedokumente haben Version, Zuständigkeit, Freigabe und eine Datei oder Adresse',
  ],
  documentsReviewed: [
    'No policy, procedure or risk method is past its review',
    'Bei keinem Vorgabedokument ist die Überprüfung überfällig',
  ],
  assessmentsCurrent: [
    'Every risk was assessed within the review interval',
    'Jedes Risiko wurde im Prüfintervall beurteilt',
  ],
  measuresOnTime: ['No measure is overdue', 'Keine Maßnahme ist überfällig'],
  measuresDated: [
    'Finished measures have a date of completion',
    'Erledigte Maßnahmen haben ein Erledigungsdatum',
  ],
  objectivesMeasured: [
    'Every objective has a current measurement',
    'Jedes Ziel hat einen aktuellen Messwert',
  ],
  auditConcluded: [
    'A current internal audit is done, with criteria and a conclusion',
    'Ein aktuelles internes Audit ist durchgeführt, mit Kriterien und Fazit',
  ],
  clausesAudited: [
    'The internal audits of the last three years cover clauses 4 to 10',
    'Die internen Audits der letzten drei Jahre decken die Abschnitte 4 bis 10 ab',
  ],
  auditorImpartial: [
    'Someone other than the ISMS officer audits, or a note says why not',
    'Es auditiert jemand anderes als die oder der ISB, oder ein Hinweis nennt den Grund',
  ],
  reviewFinalised: [
    'A current review is finalised, with management present, all ten inputs and a decision',
    'Eine aktuelle Managementbewertung ist abgeschlossen, mit Geschäftsführung, allen zehn Eingaben und einem Beschluss',
  ],
  improvementRaised: [
    'An improvement was raised within the review interval',
    'Im Prüfintervall wurde eine Verbesserung angestoßen',
  ],
  nonconformitiesActedOn: [
    'Every nonconformity has an action',
    'Jede Nichtkonformität hat eine Korrekturmaßnahme',
  ],
  causesNamed: [
    'Finished corrective actions name their root cause',
    'Erledigte Korrekturmaßnahmen nennen die Ursache',
  ],
  effectivenessChecked: ['No effectiveness check is late', 'Keine Wirksamkeitsprüfung ist überfällig'],
  failuresFollowedUp: [
    'Ineffective actions have a follow-up',
    'Unwirksame Korrekturmaßnahmen haben eine Folgemaßnahme',
  ],
} satisfies Texts;
