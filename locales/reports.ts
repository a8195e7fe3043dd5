import type { Texts } from './pair';

export const reports = {
  many: ['Reports', 'Berichte'],
  formats: { pdf: ['PDF', 'PDF'], xlsx: ['Excel', 'Excel'] },
  inFormat: ['{{title}} as {{format}}', '{{title}} als {{format}}'],
  language: ['Language of the reports', 'Sprache der Berichte'],
  exportPdf: ['Export PDF', 'PDF exportieren'],
  exported: ['Report created', 'Bericht erstellt'],
  notExported: ['The report could not be created', 'Der Bericht konnte nicht erstellt werden'],

  asOf: ['As of', 'Stand'],
  draft: ['Draft', 'Entwurf'],
  drafts: {
    extract: [
      'Extract from the live records, which has no version number',
      'Auszug aus den laufenden Aufzeichnungen, ohne Versionsnummer',
    ],
    unapproved: ['Not approved yet', 'Noch nicht freigegeben'],
    changed: [
      'Changed since version {{version}} was approved',
      'Seit der Freigabe von Version {{version}} geändert',
    ],
    unreadable: [
      'Version {{version}} stands, but could not be read on this device',
      'Version {{version}} gilt, war auf diesem Gerät aber nicht lesbar',
    ],
  },
  approvedBy: ['Approved by', 'Freigegeben von'],
  approvedAt: ['Approved on', 'Freigegeben am'],
  filter: ['Filter', 'Filter'],
  filtered: ['filtered', 'gefiltert'],
  since: ['Since {{date}}', 'Seit {{date}}'],
  page: ['Page {{page}} of {{pages}}', 'Seite {{page}} von {{pages}}'],
  continued: ['{{section}} (continued)', '{{section}} (Fortsetzung)'],
  noEntries: ['No entries.', 'Keine Einträge.'],
  evidence: ['Evidence', 'Nachweise'],
  clause: ['Clause', 'Normabschnitt'],
  total: ['In total', 'Insgesamt'],

  logo: {
    title: ['Logo on reports', 'Logo auf Berichten'],
    hint: [
      'A PNG or JPEG image for the cover of every report.',
      'Ein PNG- oder JPEG-Bild für das Deckblatt jedes Berichts.',
    ],
    choose: ['Choose logo', 'Logo wählen'],
    remove: ['Remove logo', 'Logo entfernen'],
    saved: ['Logo saved', 'Logo gespeichert'],
    removed: ['Logo removed', 'Logo entfernt'],
    tooLarge: [
      '“{{name}}” is larger than {{maxMegabytes}} MB.',
      '„{{name}}“ ist größer als {{maxMegabytes}} MB.',
    ],
    wrongType: ['“{{name}}” is not a PNG or JPEG image.', '„{{name}}“ ist kein PNG- oder JPEG-Bild.'],
    damaged: [
      'The logo’s file is damaged. Choose another one in the settings.',
      'Die Logodatei ist beschädigt. Wählen Sie in den Einstellungen eine andere.',
    ],
  },

  soa: {
    purpose: [
      'Which controls apply, why, and how far they are implemented.',
      'Welche Controls aus welchem Grund gelten und wie weit sie umgesetzt sind.',
    ],
  },
  scope: {
    title: ['Context and scope', 'Kontext und Geltungsbereich'],
    purpose: [
      'What the ISMS covers, what it leaves out, and who expects what of it.',
      'Was das ISMS umfasst, was es ausnimmt und wer was von ihm erwartet.',
    ],
  },
  method: {
    title: ['Risk method', 'Risikomethodik'],
    purpose: [
      'How risks are rated, and who may accept them.',
      'Wie Risiken bewertet werden und wer sie akzeptieren darf.',
    ],
    step: ['Step', 'Stufe'],
    meaning: ['Meaning', 'Bedeutung'],
    levels: ['Risk levels', 'Risikostufen'],
    scoring: [
      'The score is likelihood times impact. Each risk is rated before treatment, and again for what remains after it.',
      'Der Risikowert ist das Produkt aus Eintrittswahrscheinlichkeit und Schadensausmaß. Jedes Risiko wird als Ausgangsrisiko und als Restrisiko bewertet.',
    ],
    within: ['Residual score up to {{threshold}}', 'Restrisikowert bis {{threshold}}'],
    above: ['Residual score above {{threshold}}', 'Restrisikowert über {{threshold}}'],
    signersWithin: [
      'The risk owner, the ISMS officer or management may accept.',
      'Risikoeigentümer, ISB oder Geschäftsführung dürfen akzeptieren.',
    ],
    signersAbove: [
      'Only the risk owner or management may accept.',
      'Nur Risikoeigentümer oder Geschäftsführung dürfen akzeptieren.',
    ],
    interval: ['Review interval', 'Prüfintervall'],
    months_one: ['1 month', '1 Monat'],
    months_other: ['{{count}} months', '{{count}} Monate'],
    validity: [
      'An acceptance needs a justification and holds for the review interval. It ends when the risk’s ratings, treatment, assets, threat, vulnerability or owner change.',
      'Eine Akzeptanz braucht eine Begründung und gilt für das Prüfintervall. Sie endet, wenn sich Bewertung, Behandlung, Werte, Bedrohung, Schwachstelle oder Eigentümer des Risikos ändern.',
    ],
  },
  assets: {
    title: ['Asset inventory', 'Werteverzeichnis'],
    purpose: [
      'Every asset with its owner and its protection needs, and where those come from.',
      'Alle Werte mit Zuständigkeit, Schutzbedarf und dessen Herkunft.',
    ],
    primary: ['Primary assets', 'Informationswerte'],
    secondary: ['Secondary assets', 'Unterstützende Werte'],
    origin: ['Origin of the need', 'Herkunft des Schutzbedarfs'],
    origins: {
      own: ['rated directly', 'direkt eingestuft'],
      inherited: ['from {{from}}', 'geerbt von {{from}}'],
      override: ['override ({{reason}})', 'abweichend ({{reason}})'],
    },
    legend: [
      'C: confidentiality, I: integrity, A: availability. 1 is low, 2 normal, 3 high and 4 very high.',
      'C: Vertraulichkeit, I: Integrität, A: Verfügbarkeit. 1 steht für gering, 2 für normal, 3 für hoch und 4 für sehr hoch.',
    ],
  },
  risks: {
    title: ['Risk register', 'Risikoregister'],
    purpose: [
      'Every risk before and after treatment, with both heat maps.',
      'Alle Risiken vor und nach der Behandlung, mit beiden Risikomatrizen.',
    ],
    legend: [
      'The heat maps count risks and leave out closed ones. A rating is likelihood × impact. The acceptance threshold is {{threshold}}.',
      'Die Matrizen zeigen die Anzahl der nicht geschlossenen Risiken. Der Risikowert ist Eintrittswahrscheinlichkeit × Schadensausmaß. Die Akzeptanzschwelle liegt bei {{threshold}}.',
    ],
  },
  treatment: {
    title: ['Risk treatment plan', 'Risikobehandlungsplan'],
    purpose: [
      'What is done about each risk, by whom and by when.',
      'Was gegen jedes Risiko getan wird, von wem und bis wann.',
    ],
    legend: [
      'Closed risks are left out. A measure that treats several risks is counted once.',
      'Geschlossene Risiken sind nicht aufgeführt. Eine Maßnahme für mehrere Risiken zählt einmal.',
    ],
  },
  measures: {
    title: ['Measure plan', 'Maßnahmenplan'],
    purpose: [
      'Every measure with its risks, controls, due date and status.',
      'Alle Maßnahmen mit Risiken, Controls, Termin und Status.',
    ],
  },
  acceptances: {
    title: ['Acceptance log', 'Protokoll der Risikoakzeptanzen'],
    purpose: [
      'Who accepted which residual risk, when and why, and whether that still holds.',
      'Wer welches Restrisiko wann und warum akzeptiert hat und ob das noch gilt.',
    ],
    threshold: ['Threshold', 'Schwelle'],
    above: ['Accepted above the threshold', 'Über der Schwelle akzeptiert'],
    riskDeleted: ['The risk has been deleted', 'Das Risiko wurde gelöscht'],
  },
  objectives: {
    title: ['Security objectives', 'Informationssicherheitsziele'],
    purpose: [
      'Each objective’s target, latest value and trend.',
      'Zielwert, letzter Messwert und Trend jedes Ziels.',
    ],
    latest: ['Latest value', 'Letzter Messwert'],
    measuredOn: ['Measured on', 'Gemessen am'],
    trend: ['Trend', 'Trend'],
  },
  programme: {
    title: ['Audit programme', 'Auditprogramm'],
    purpose: [
      'The audits planned and done, and the clauses that they cover in each year.',
      'Geplante und durchgeführte Audits und die Normabschnitte, die sie je Jahr abdecken.',
    ],
    coverage: ['Coverage by year', 'Abdeckung je Jahr'],
    legend: [
      'Only internal audits count towards the coverage.',
      'Für die Abdeckung zählen nur interne Audits.',
    ],
  },
  audit: {
    title: ['Audit report', 'Auditbericht'],
    purpose: [
      'What was audited against which criteria, what was found, and the conclusion.',
      'Umfang, Kriterien, Feststellungen und Fazit des Audits.',
    ],
    state: ['Status and action', 'Status und Maßnahme'],
    legend: [
      'Each status is that of {{date}}. The action log follows the actions from there.',
      'Angegeben ist der Status am {{date}}. Den weiteren Verlauf zeigt der Bericht „Korrektur- und Verbesserungsmaßnahmen“.',
    ],
    types: {
      nonconformity: ['Nonconformities', 'Nichtkonformitäten'],
      observation: ['Observations', 'Beobachtungen'],
      opportunity: ['Opportunities', 'Verbesserungspotenziale'],
    },
  },
  minutes: {
    title: ['Review minutes', 'Protokoll der Managementbewertung'],
    purpose: [
      'Who attended the management review, what they looked at, and what they decided.',
      'Wer teilgenommen hat, was betrachtet und was beschlossen wurde.',
    ],
    period: ['Period reviewed', 'Betrachteter Zeitraum'],
    firstPeriod: ['From the start to {{date}}', 'Von Beginn an bis {{date}}'],
    current: ['This review', 'Diese Bewertung'],
    previous: ['Previous review', 'Vorige Bewertung'],
  },
  actions: {
    title: ['Action log', 'Korrektur- und Verbesserungsmaßnahmen'],
    purpose: [
      'Corrective and improvement actions, from their cause to the check of their effect.',
      'Jede Maßnahme von der Ursache bis zur Wirksamkeitsprüfung.',
    ],
  },
  documents: {
    title: ['Document list', 'Dokumentenverzeichnis'],
    purpose: [
      'Every document with its version, owner, approval and next review.',
      'Alle Dokumente mit Version, Zuständigkeit, Freigabe und nächster Prüfung.',
    ],
    approval: ['Approval', 'Freigabe'],
  },
  incidents: {
    title: ['Incident register', 'Vorfallregister'],
    purpose: [
      'What happened, which reports were due and sent, and what was learned.',
      'Alle Vorfälle mit Hergang, fälligen und gesendeten Meldungen sowie den Erkenntnissen.',
    ],
    recipient: ['To', 'An'],
    legend: [
      'The deadlines follow the statutes as of {{date}}.',
      'Die Fristen folgen dem Rechtsstand vom {{date}}.',
    ],
  },
  changes: {
    title: ['Changes', 'Änderungen'],
    purpose: [
      'Who changed what since a date, with the old and the new value.',
      'Wer seit einem Stichtag was geändert hat, mit altem und neuem Wert.',
    ],
    since: ['Since', 'Seit'],
    when: ['When', 'Zeitpunkt'],
    record: ['Record', 'Eintrag'],
    what: ['Change', 'Änderung'],
    who: ['By', 'Von'],
  },
} satisfies Texts;
