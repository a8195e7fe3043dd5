import type { StarterMeasure } from '../starter';

export const organisationalMeasures = {
  policy: {
    title: [
      'Adopt a security policy and review it yearly',
      'Sicherheitsleitlinie verabschieden und jährlich prüfen',
    ],
    description: [
      'Management signs it, and everyone knows where to find it.',
      'Die Geschäftsführung gibt sie frei, und alle wissen, wo sie steht.',
    ],
    annexA: ['A.5.1', 'A.5.4', 'A.5.36'],
  },
  roles: {
    title: [
      'Name who is responsible for each security task',
      'Zuständige für jede Sicherheitsaufgabe benennen',
    ],
    description: [
      'Give each task one person, and the time to do it.',
      'Jede Aufgabe erhält eine Person und die nötige Zeit.',
    ],
    annexA: ['A.5.2'],
  },
  fourEyes: {
    title: [
      'Have a second person approve critical steps',
      'Kritische Schritte von einer zweiten Person freigeben lassen',
    ],
    description: [
      'Start with payments, changed bank details and new rights.',
      'Beginnen Sie mit Zahlungen, geänderten Bankdaten und neuen Rechten.',
    ],
    annexA: ['A.5.3'],
  },
  warnings: {
    title: [
      'Follow security warnings for the products in use',
      'Sicherheitswarnungen zu den eingesetzten Produkten verfolgen',
    ],
    description: [
      'Someone reads makers’ and CERT notices each working day.',
      'Jemand liest werktäglich die Meldungen von Herstellern und CERTs.',
    ],
    annexA: ['A.5.6', 'A.5.7'],
  },
  projects: {
    title: [
      'Settle security needs at the start of each project',
      'Sicherheitsanforderungen zu Beginn jedes Projekts klären',
    ],
    description: [
      'Go through a short checklist before anything is bought or built.',
      'Vor Kauf oder Entwicklung wird eine kurze Checkliste abgearbeitet.',
    ],
    annexA: ['A.5.8', 'A.8.26'],
  },
  inventory: {
    title: [
      'Keep a list of devices, software and services',
      'Geräte, Software und Dienste in einem Verzeichnis führen',
    ],
    description: [
      'Compare it with the network and the invoices twice a year.',
      'Gleichen Sie es halbjährlich mit Netz und Rechnungen ab.',
    ],
    annexA: ['A.5.9'],
  },
  usageRules: {
    title: [
      'Agree rules for using IT with all staff',
      'Regeln zur IT-Nutzung mit allen Beschäftigten vereinbaren',
    ],
    description: [
      'Cover private use, outside services and what follows a breach.',
      'Regeln Sie private Nutzung, fremde Dienste und die Folgen von Verstößen.',
    ],
    annexA: ['A.5.10', 'A.6.2', 'A.6.4'],
  },
  classify: {
    title: [
      'Classify information and mark what is confidential',
      'Informationen einstufen und Vertrauliches kennzeichnen',
    ],
    description: [
      'Use a few classes, each with rules for storing and sharing.',
      'Wenige Klassen genügen, jeweils mit Regeln für Ablage und Weitergabe.',
    ],
    annexA: ['A.5.12', 'A.5.13'],
  },
  transfer: {
    title: [
      'Provide a safe way to send confidential files',
      'Einen sicheren Weg für vertrauliche Dateien bereitstellen',
    ],
    description: [
      'Offer encrypted links that expire, and warn of outside recipients.',
      'Bieten Sie verschlüsselte, befristete Links an und warnen Sie vor externen Empfängern.',
    ],
    annexA: ['A.5.14', 'A.8.12'],
  },
  leastRights: {
    title: ['Grant rights by role, and only as needed', 'Rechte nach Rollen und nur bei Bedarf vergeben'],
    description: [
      'The asset’s owner approves each request.',
      'Wer den Wert verantwortet, genehmigt jeden Antrag.',
    ],
    annexA: ['A.5.15', 'A.8.3'],
  },
  leavers: {
    title: [
      'Use a checklist when people join, move or leave',
      'Checkliste für Eintritt, Wechsel und Austritt nutzen',
    ],
    description: [
      'Lock accounts and collect keys and devices on the last day.',
      'Am letzten Tag werden Konten gesperrt, Schlüssel und Geräte eingezogen.',
    ],
    annexA: ['A.5.11', 'A.5.16', 'A.6.5'],
  },
  reviewRights: {
    title: ['Review access rights twice a year', 'Zugriffsrechte halbjährlich überprüfen'],
    description: [
      'Owners confirm each right, and the rest is withdrawn.',
      'Die Verantwortlichen bestätigen jedes Recht, der Rest wird entzogen.',
    ],
    annexA: ['A.5.18'],
  },
  vetSuppliers: {
    title: [
      'Check a supplier’s security before ordering',
      'Sicherheit von Lieferanten vor der Beauftragung prüfen',
    ],
    description: [
      'Ask for evidence, and for the subcontractors that they rely on.',
      'Fragen Sie nach Nachweisen und nach den eingesetzten Unterauftragnehmern.',
    ],
    annexA: ['A.5.19', 'A.5.21'],
  },
  contracts: {
    title: [
      'Put security duties into supplier contracts',
      'Sicherheitspflichten in Lieferantenverträge aufnehmen',
    ],
    description: [
      'Include secrecy, service levels, incident notices and a right to audit.',
      'Dazu gehören Verschwiegenheit, Leistungszusagen, Vorfallmeldungen und Prüfrechte.',
    ],
    annexA: ['A.5.20', 'A.6.6', 'A.8.30'],
  },
  reviewSuppliers: {
    title: ['Review important suppliers every year', 'Wichtige Lieferanten jährlich bewerten'],
    description: [
      'Look at outages, incidents, changes and fresh certificates.',
      'Betrachten Sie Ausfälle, Vorfälle, Änderungen und aktuelle Zertifikate.',
    ],
    annexA: ['A.5.22'],
  },
  cloudRules: {
    title: [
      'Approve cloud services and check their settings',
      'Cloud-Dienste freigeben und ihre Einstellungen prüfen',
    ],
    description: [
      'Know where the data lies, and turn public sharing off by default.',
      'Klären Sie den Speicherort und schalten Sie öffentliche Freigaben standardmäßig ab.',
    ],
    annexA: ['A.5.23'],
  },
  exitPlan: {
    title: [
      'Plan how to replace each critical provider',
      'Den Wechsel jedes kritischen Dienstleisters planen',
    ],
    description: [
      'Name an alternative, and try exporting your data.',
      'Benennen Sie eine Alternative und erproben Sie den Export Ihrer Daten.',
    ],
    annexA: ['A.5.22', 'A.5.23', 'A.5.30'],
  },
  incidentPlan: {
    title: [
      'Write an incident plan and rehearse it',
      'Einen Plan für Sicherheitsvorfälle erstellen und üben',
    ],
    description: [
      'Say who decides, who helps and who must be told. Keep it on paper.',
      'Legen Sie fest, wer entscheidet, wer hilft und wer zu informieren ist, auch auf Papier.',
    ],
    annexA: ['A.5.5', 'A.5.24', 'A.5.25', 'A.5.26'],
  },
  lessons: {
    title: [
      'Secure evidence and learn from each incident',
      'Nach jedem Vorfall Spuren sichern und Lehren ziehen',
    ],
    description: [
      'Copy logs before cleaning up, and look back within two weeks.',
      'Sichern Sie Protokolle vor dem Aufräumen und werten Sie binnen zwei Wochen aus.',
    ],
    annexA: ['A.5.27', 'A.5.28'],
  },
  continuity: {
    title: ['Write an emergency plan and test it yearly', 'Einen Notfallplan erstellen und jährlich testen'],
    description: [
      'Set the order of recovery, and how to work in the meantime.',
      'Bestimmen Sie die Reihenfolge des Wiederanlaufs und den Notbetrieb.',
    ],
    annexA: ['A.5.29', 'A.5.30'],
  },
  legalRegister: {
    title: [
      'Keep a register of legal and contractual duties',
      'Ein Kataster rechtlicher und vertraglicher Pflichten führen',
    ],
    description: [
      'Give each duty an owner, software licences included.',
      'Jede Pflicht erhält eine zuständige Person, auch bei Softwarelizenzen.',
    ],
    annexA: ['A.5.31', 'A.5.32'],
  },
  retention: {
    title: [
      'Set retention periods and delete on time',
      'Aufbewahrungsfristen festlegen und fristgerecht löschen',
    ],
    description: [
      'Remember copies in mailboxes, exports and backups.',
      'Denken Sie an Kopien in Postfächern, Exporten und Sicherungen.',
    ],
    annexA: ['A.5.33', 'A.8.10'],
  },
  privacy: {
    title: [
      'Record why personal data is processed, and limit it',
      'Verarbeitung personenbezogener Daten erfassen und begrenzen',
    ],
    description: [
      'Involve the data protection officer before any new use.',
      'Beziehen Sie vor jeder neuen Nutzung die Datenschutzbeauftragten ein.',
    ],
    annexA: ['A.5.34'],
  },
  runbooks: {
    title: ['Write down routine operating tasks', 'Wiederkehrende Betriebsaufgaben dokumentieren'],
    description: [
      'A colleague should manage with the text alone.',
      'Eine Vertretung soll allein mit der Anleitung zurechtkommen.',
    ],
    annexA: ['A.5.37'],
  },
  deputies: {
    title: ['Train a deputy for each key person', 'Für jede Schlüsselperson eine Vertretung einarbeiten'],
    description: [
      'Let the deputy do the job at least once a year.',
      'Die Vertretung übernimmt die Aufgabe mindestens einmal im Jahr.',
    ],
    annexA: ['A.5.2', 'A.5.29'],
  },
  screening: {
    title: ['Check applicants for positions of trust', 'Bewerbende für Vertrauensstellungen überprüfen'],
    description: [
      'Verify identity and references, as far as the law allows.',
      'Prüfen Sie Identität und Referenzen, soweit rechtlich zulässig.',
    ],
    annexA: ['A.6.1'],
  },
  training: {
    title: [
      'Train all staff on joining and every year',
      'Alle Beschäftigten beim Eintritt und jährlich schulen',
    ],
    description: [
      'Practise with phishing and fraud attempts from your own field.',
      'Üben Sie mit Phishing- und Betrugsversuchen aus Ihrer Branche.',
    ],
    annexA: ['A.6.3'],
  },
  remoteWork: {
    title: ['Set rules for working at home and on the road', 'Regeln für Homeoffice und Reisen festlegen'],
    description: [
      'Cover onlookers, public networks and where devices may be left.',
      'Regeln Sie Sichtschutz, öffentliche Netze und die Aufbewahrung von Geräten.',
    ],
    annexA: ['A.6.7', 'A.7.9'],
  },
  reporting: {
    title: [
      'Give staff one place to report anything suspicious',
      'Eine Meldestelle für Verdächtiges einrichten',
    ],
    description: [
      'Answer quickly, and blame nobody for a false alarm.',
      'Antworten Sie schnell und werfen Sie niemandem einen Fehlalarm vor.',
    ],
    annexA: ['A.6.8'],
  },
} satisfies Record<string, StarterMeasure>;
