import type { StarterMeasure } from '../starter';

export const technicalMeasures = {
  mfa: {
    title: ['Require a second factor for signing in', 'Einen zweiten Faktor für die Anmeldung verlangen'],
    description: [
      'Start with remote access, mail and administrators.',
      'Beginnen Sie mit Fernzugriff, E-Mail und Administration.',
    ],
    annexA: ['A.5.17', 'A.8.5'],
  },
  passwords: {
    title: [
      'Give everyone their own account and a password manager',
      'Allen ein eigenes Konto und einen Passwortmanager geben',
    ],
    description: [
      'Change every preset password before first use.',
      'Ändern Sie jedes voreingestellte Passwort vor der ersten Nutzung.',
    ],
    annexA: ['A.5.16', 'A.5.17'],
  },
  manageDevices: {
    title: ['Manage laptops and phones centrally', 'Laptops und Mobilgeräte zentral verwalten'],
    description: [
      'Enforce a lock and updates, and be able to wipe a lost device.',
      'Erzwingen Sie Sperre und Updates und löschen Sie verlorene Geräte aus der Ferne.',
    ],
    annexA: ['A.8.1'],
  },
  adminAccounts: {
    title: [
      'Keep administrator accounts apart from daily work',
      'Administrationskonten von der täglichen Arbeit trennen',
    ],
    description: [
      'Nobody reads mail or browses with raised rights.',
      'Niemand liest E-Mails oder surft mit erhöhten Rechten.',
    ],
    annexA: ['A.8.2', 'A.8.18'],
  },
  capacity: {
    title: [
      'Watch load and free space, and plan ahead',
      'Auslastung und Speicher überwachen und vorausplanen',
    ],
    description: [
      'Set warnings early enough to order more.',
      'Setzen Sie Warnschwellen so, dass Zeit zum Nachrüsten bleibt.',
    ],
    annexA: ['A.8.6'],
  },
  antiMalware: {
    title: [
      'Run malware protection and filter mail and web',
      'Schadsoftwareschutz betreiben, E-Mail und Web filtern',
    ],
    description: [
      'Block macros from outside, and send alerts to one place.',
      'Blockieren Sie fremde Makros und sammeln Sie Alarme an einer Stelle.',
    ],
    annexA: ['A.8.7', 'A.8.23'],
  },
  patching: {
    title: [
      'Install security updates within fixed deadlines',
      'Sicherheitsupdates innerhalb fester Fristen einspielen',
    ],
    description: [
      'Whatever faces the internet comes first.',
      'Was aus dem Internet erreichbar ist, kommt zuerst.',
    ],
    annexA: ['A.8.8'],
  },
  securityTests: {
    title: [
      'Have exposed systems tested for weaknesses',
      'Exponierte Systeme auf Schwachstellen testen lassen',
    ],
    description: [
      'Agree scope and time beforehand, and follow up each finding.',
      'Stimmen Sie Umfang und Zeit vorher ab und verfolgen Sie jeden Befund.',
    ],
    annexA: ['A.5.35', 'A.8.8', 'A.8.29', 'A.8.34'],
  },
  hardening: {
    title: ['Set up systems from a hardened standard', 'Systeme nach einem gehärteten Standard einrichten'],
    description: [
      'Turn off what is not needed, and check for drift.',
      'Schalten Sie Unnötiges ab und prüfen Sie auf Abweichungen.',
    ],
    annexA: ['A.8.9'],
  },
  backup: {
    title: ['Back up daily, with one copy offline', 'Täglich sichern, mit einer Kopie offline'],
    description: [
      'Keep that copy in another place, out of an attacker’s reach.',
      'Lagern Sie diese Kopie an einem anderen Ort, unerreichbar für Angreifer.',
    ],
    annexA: ['A.8.13'],
  },
  restoreTest: {
    title: [
      'Try a full restore every quarter',
      'Vierteljährlich eine vollständige Wiederherstellung erproben',
    ],
    description: [
      'Note how long it takes, and compare that with what you can bear.',
      'Messen Sie die Dauer und vergleichen Sie sie mit der tragbaren Ausfallzeit.',
    ],
    annexA: ['A.5.30', 'A.8.13'],
  },
  redundancy: {
    title: [
      'Keep a spare for each critical part and line',
      'Kritische Komponenten und Leitungen doppelt auslegen',
    ],
    description: ['Try switching over once a year.', 'Erproben Sie die Umschaltung einmal im Jahr.'],
    annexA: ['A.8.14'],
  },
  logging: {
    title: [
      'Collect logs centrally and alert on anomalies',
      'Protokolle zentral sammeln und bei Auffälligkeiten alarmieren',
    ],
    description: [
      'Use one time source, and protect the logs from change.',
      'Nutzen Sie eine gemeinsame Zeitquelle und schützen Sie Protokolle vor Änderung.',
    ],
    annexA: ['A.8.15', 'A.8.16', 'A.8.17'],
  },
  approvedSoftware: {
    title: [
      'Allow only approved software from known sources',
      'Nur freigegebene Software aus bekannten Quellen zulassen',
    ],
    description: [
      'Check signatures, and make asking for a new tool easy.',
      'Prüfen Sie Signaturen und machen Sie Anträge auf neue Werkzeuge einfach.',
    ],
    annexA: ['A.8.19'],
  },
  segmentation: {
    title: ['Divide the network into zones with firewalls', 'Das Netz mit Firewalls in Zonen teilen'],
    description: [
      'Keep office, servers, guests and control systems apart.',
      'Trennen Sie Büro, Server, Gäste und Leittechnik.',
    ],
    annexA: ['A.8.20', 'A.8.22'],
  },
  floodProtection: {
    title: ['Arrange protection against traffic floods', 'Schutz vor Überlastangriffen vereinbaren'],
    description: [
      'Know whom to call at your provider, at any hour.',
      'Klären Sie, wen Sie beim Anbieter rund um die Uhr erreichen.',
    ],
    annexA: ['A.8.6', 'A.8.21'],
  },
  remoteMaintenance: {
    title: [
      'Open remote maintenance only on request, and record it',
      'Fernwartung nur auf Anfrage öffnen und aufzeichnen',
    ],
    description: [
      'Lead it through one gateway, with named accounts.',
      'Führen Sie sie über einen zentralen Zugang mit persönlichen Konten.',
    ],
    annexA: ['A.5.19', 'A.8.20', 'A.8.21'],
  },
  encryption: {
    title: ['Encrypt drives and connections', 'Datenträger und Verbindungen verschlüsseln'],
    description: [
      'Keep recovery keys safe, and watch when certificates expire.',
      'Verwahren Sie Wiederherstellungsschlüssel sicher und überwachen Sie Zertifikatsfristen.',
    ],
    annexA: ['A.8.24'],
  },
  secureCoding: {
    title: ['Review and test code before each release', 'Code vor jeder Freigabe prüfen und testen'],
    description: [
      'Protect the repository, and scan the libraries that you use.',
      'Schützen Sie das Repository und prüfen Sie die verwendeten Bibliotheken.',
    ],
    annexA: ['A.8.4', 'A.8.25', 'A.8.27', 'A.8.28'],
  },
  testSystem: {
    title: [
      'Test in a separate system without real data',
      'In einem getrennten System ohne Echtdaten testen',
    ],
    description: [
      'Mask or invent personal data for tests.',
      'Maskieren oder erfinden Sie personenbezogene Daten für Tests.',
    ],
    annexA: ['A.8.11', 'A.8.31', 'A.8.33'],
  },
  changes: {
    title: ['Plan and approve changes, with a way back', 'Änderungen planen und freigeben, mit Rückweg'],
    description: [
      'Note who changed what, also in an emergency.',
      'Halten Sie fest, wer was geändert hat, auch im Notfall.',
    ],
    annexA: ['A.8.32'],
  },
} satisfies Record<string, StarterMeasure>;
