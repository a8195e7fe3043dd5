import type { Texts } from './pair';

export const workflow = {
  summary: ['{{done}} of {{total}} steps done', '{{done}} von {{total}} Schritten erledigt'],
  intro: [
    'These steps take you once through building and running an ISMS. Work in any order: each state follows from your records, and falls back when something goes out of date.',
    'Diese Schritte führen einmal durch Aufbau und Betrieb eines ISMS. Die Reihenfolge ist frei: Jeder Status ergibt sich aus Ihren Einträgen und fällt zurück, wenn etwas veraltet.',
  ],
  states: {
    notStarted: ['Not started', 'Nicht begonnen'],
    inProgress: ['In progress', 'In Arbeit'],
    done: ['Done', 'Erledigt'],
  },
  next: ['Next step', 'Nächster Schritt'],
  go: ['Go', 'Los'],
  goTo: ['Go: {{name}}', 'Los: {{name}}'],
  steps: {
    scope: ['Scope', 'Geltungs\u00ADbereich'],
    assets: ['Assets', 'Werte'],
    threats: ['Threats & vulnerabilities', 'Bedrohungen & Schwachstellen'],
    assessment: ['Risk assessment', 'Risiko\u00ADbeurteilung'],
    treatment: ['Treatment', 'Risiko\u00ADbehandlung'],
    acceptance: ['Acceptance', 'Risiko\u00ADakzeptanz'],
    soa: ['SoA', 'SoA'],
    objectives: ['Objectives', 'Ziele'],
    audit: ['Audit', 'Audit'],
    review: ['Review', 'Management\u00ADbewertung'],
    improvement: ['Improvement', 'Verbesserung'],
  },
  purposes: {
    scope: [
      'Say which sites, teams and services your ISMS covers, and who expects what of it. Everything after this is limited to what you name here.',
      'Legen Sie fest, welche Standorte, Bereiche und Dienste Ihr ISMS umfasst und wer was davon erwartet. Alles Weitere beschränkt sich auf das, was Sie hier nennen.',
    ],
    assets: [
      'List the information worth protecting, then the systems, sites, people and suppliers that it depends on. These inherit how much protection that information needs.',
      'Erfassen Sie schützenswerte Informationen und dann die Systeme, Standorte, Personen und Lieferanten, von denen sie abhängen. Diese erben den Schutzbedarf der Informationen.',
    ],
    threats: [
      'A threat is what could cause harm, and a vulnerability is the weakness that lets it. Pick those that fit from the starter lists or write your own, and link them to assets.',
      'Eine Bedrohung kann Schaden anrichten, eine Schwachstelle macht das möglich. Wählen Sie passende aus den Vorschlägen oder erfassen Sie eigene, und verknüpfen Sie sie mit Werten.',
    ],
    assessment: [
      'A risk is a threat to an asset, rated by how likely it is and how much harm it would do. The scores show where effort pays off first.',
      'Ein Risiko ist eine Bedrohung für einen Wert, bewertet nach Wahrscheinlichkeit und Schadensausmaß. Die Risikowerte zeigen, wo sich Aufwand zuerst lohnt.',
    ],
    treatment: [
      'Decide for each risk whether to reduce, avoid, share or retain it, and plan the measures that this takes. Then rate the residual risk that will be left.',
      'Entscheiden Sie je Risiko, ob Sie es reduzieren, vermeiden, teilen oder beibehalten, und planen Sie die Maßnahmen dazu. Bewerten Sie dann das verbleibende Restrisiko.',
    ],
    acceptance: [
      'Someone signs that the organisation can live with each residual risk. Above the threshold, only a risk owner or management may do so.',
      'Jemand unterzeichnet, dass die Organisation das jeweilige Restrisiko tragen kann. Über der Akzeptanzschwelle dürfen das nur Risikoeigentümer oder die Geschäftsführung.',
    ],
    soa: [
      'The statement of applicability lists the safeguards of a standard, called controls, and says which apply to you and why. It is among the first things an auditor asks for.',
      'Die Erklärung zur Anwendbarkeit nennt die Schutzvorkehrungen einer Norm, die Controls, und sagt, welche für Sie gelten und warum. Im Audit wird sie mit als Erstes verlangt.',
    ],
    objectives: [
      'Set a few objectives that can be measured, such as the share of staff trained. Their values over time show whether the ISMS works.',
      'Setzen Sie wenige messbare Ziele, etwa den Anteil geschulter Beschäftigter. Der Verlauf der Messwerte zeigt, ob das ISMS wirkt.',
    ],
    audit: [
      'Have someone impartial check whether you do what you wrote down. They record findings, and each nonconformity gets an action.',
      'Lassen Sie unparteiisch prüfen, ob Sie tun, was Sie festgelegt haben. Feststellungen werden erfasst, und jede Nichtkonformität erhält eine Korrekturmaßnahme.',
    ],
    review: [
      'Management looks at how the ISMS has done and decides what should change. The facts for the meeting come from your records.',
      'Die Geschäftsführung bewertet, wie sich das ISMS bewährt hat, und beschließt Änderungen. Die Fakten für die Sitzung stammen aus Ihren Einträgen.',
    ],
    improvement: [
      'Actions remove the causes of faults and make good things better. Check afterwards whether each one worked, and the cycle begins again.',
      'Korrekturmaßnahmen beseitigen Fehlerursachen, Verbesserungen entwickeln das ISMS weiter. Prüfen Sie danach die Wirksamkeit, dann beginnt der Kreislauf von vorn.',
    ],
  },
  needs: {
    statementWritten: ['Write the scope statement', 'Geltungsbereich beschreiben'],
    issuesNamed: ['Describe internal and external issues', 'Interne und externe Themen beschreiben'],
    partiesNamed: [
      'List interested parties and their requirements',
      'Interessierte Parteien mit Anforderungen erfassen',
    ],
    frameworkChosen: ['Choose a framework', 'Ein Regelwerk wählen'],
    scopeExclusionsJustified: ['Justify any exclusions', 'Etwaige Ausschlüsse begründen'],
    primaryAdded: [
      'Add a primary asset, such as customer data',
      'Einen Informationswert anlegen, etwa Kundendaten',
    ],
    secondaryAdded: [
      'Add a secondary asset, such as a server',
      'Einen unterstützenden Wert anlegen, etwa einen Server',
    ],
    assetsLinked: [
      'Link each secondary asset to a primary one',
      'Jeden unterstützenden Wert einem Informationswert zuordnen',
    ],
    assetsOwned: ['Give each asset an owner', 'Für jeden Wert Verantwortliche benennen'],
    threatLinked: ['Link a threat to an asset', 'Eine Bedrohung mit einem Wert verknüpfen'],
    vulnerabilityLinked: ['Link a vulnerability to an asset', 'Eine Schwachstelle mit einem Wert verknüpfen'],
    primariesThreatened: [
      'Name a threat for each primary asset',
      'Jedem Informationswert eine Bedrohung zuordnen',
    ],
    riskAdded: ['Add a risk', 'Ein Risiko anlegen'],
    assessmentsCurrent: ['Give each risk a current rating', 'Jedes Risiko aktuell bewerten'],
    risksOwned: ['Give each risk an owner', 'Risikoeigentümer benennen'],
    risksHaveOptions: ['Choose each risk’s treatment', 'Je Risiko die Behandlung wählen'],
    treatmentsHaveMeasures: [
      'Link a measure to each risk that is not retained',
      'Maßnahmen verknüpfen, außer bei „Beibehalten“',
    ],
    residualsRated: ['Rate each residual risk', 'Jedes Restrisiko bewerten'],
    risksAccepted: ['Have each residual risk accepted', 'Jedes Restrisiko akzeptieren lassen'],
    controlsAdded: ['Create or import controls', 'Controls anlegen oder importieren'],
    controlsDecided: ['Decide whether each control applies', 'Je Control die Anwendbarkeit entscheiden'],
    controlsJustified: ['Justify each control', 'Jedes Control begründen'],
    objectivesMeasurable: [
      'Set objectives with a metric, target, date and owner',
      'Ziele mit Kennzahl, Zielwert, Termin und Zuständigkeit setzen',
    ],
    measurementsLogged: ['Log a measurement for each objective', 'Je Ziel einen Messwert erfassen'],
    auditDone: ['Carry out an internal audit', 'Ein internes Audit durchführen'],
    nonconformitiesActedOn: [
      'Raise an action for any nonconformity',
      'Zu Nichtkonformitäten Korrekturmaßnahmen anlegen',
    ],
    reviewHeld: [
      'Hold a review with all ten inputs and a decision',
      'Eine Bewertung mit allen zehn Eingaben und einem Beschluss abhalten',
    ],
    actionEffective: [
      'Finish an action and verify that it worked',
      'Eine Korrektur oder Verbesserung als wirksam bestätigen',
    ],
    actionsOnTime: ['Leave no action overdue', 'Nichts überfällig lassen'],
  },
} satisfies Texts;
