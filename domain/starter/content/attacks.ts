import type { StarterThreat } from '../starter';
import type { VulnerabilityKey } from './vulnerabilities';

export const attacks = {
  emanation: {
    ref: 'G 0.13',
    title: ['Stray signals are picked up', 'Abstrahlung wird mitgelesen'],
    description: [
      'A receiver nearby rebuilds what screens or cables carry.',
      'Ein Empfänger in der Nähe rekonstruiert Bildschirm- oder Leitungsinhalte.',
    ],
    vulnerabilities: ['openCables'],
  },
  spying: {
    ref: 'G 0.14',
    title: ['Espionage', 'Ausspähung'],
    description: [
      'A competitor or a state gathers your secrets over time.',
      'Konkurrenz oder ein Staat sammelt über längere Zeit Ihre Geheimnisse.',
    ],
    vulnerabilities: ['broadRights', 'papersInView', 'publicWork'],
  },
  eavesdropping: {
    ref: 'G 0.15',
    title: ['Someone listens in', 'Jemand hört oder liest mit'],
    description: [
      'Calls or data are recorded on their way.',
      'Gespräche oder Daten werden unterwegs aufgezeichnet.',
    ],
    vulnerabilities: ['plainTransfer', 'publicWork'],
  },
  theft: {
    ref: 'G 0.16',
    title: ['A device or file is stolen', 'Ein Gerät oder eine Akte wird gestohlen'],
    description: [
      'The thief gains the data and any stored access too.',
      'Mit der Beute gehen auch Daten und gespeicherte Zugänge verloren.',
    ],
    vulnerabilities: ['plainStorage', 'openDoors', 'unmanagedDevices'],
  },
  dubiousSource: {
    ref: 'G 0.20',
    title: ['Software or data from a dubious source', 'Software oder Daten zweifelhafter Herkunft'],
    description: [
      'Something forged or tainted is trusted and used.',
      'Gefälschtes oder Verseuchtes wird für echt gehalten und genutzt.',
    ],
    vulnerabilities: ['shadowIt', 'uncheckedSupplier'],
  },
  tampering: {
    ref: 'G 0.21',
    title: ['A system is tampered with', 'Ein System wird manipuliert'],
    description: [
      'Someone secretly adds a part or alters a program.',
      'Jemand baut heimlich ein Teil ein oder verändert ein Programm.',
    ],
    vulnerabilities: ['openDoors', 'defaultSettings'],
  },
  falsified: {
    ref: 'G 0.22',
    title: ['Records are falsified', 'Daten werden gezielt verfälscht'],
    description: [
      'Someone alters amounts, accounts or readings for gain.',
      'Jemand ändert Beträge, Konten oder Messwerte zum eigenen Vorteil.',
    ],
    vulnerabilities: ['noSecondCheck', 'broadRights'],
  },
  intrusion: {
    ref: 'G 0.23',
    title: ['An attacker breaks in over the network', 'Angreifer dringen über das Netz ein'],
    description: [
      'From one foothold they work their way to other systems.',
      'Von einem Einstieg aus arbeiten sie sich zu weiteren Systemen vor.',
    ],
    vulnerabilities: ['unpatched', 'noSecondFactor', 'openRemoteAccess', 'defaultSettings', 'flatNetwork'],
  },
  exploit: {
    ref: 'G 0.28',
    title: ['A software flaw is exploited', 'Eine Softwarelücke wird ausgenutzt'],
    description: [
      'A programming error lets outsiders read data or run commands.',
      'Ein Programmierfehler lässt Fremde Daten lesen oder Befehle ausführen.',
    ],
    vulnerabilities: ['unsafeCode', 'unpatched', 'unsupported'],
  },
  unauthorisedUse: {
    ref: 'G 0.30',
    title: ['Access is used without permission', 'Ein Zugang wird unerlaubt genutzt'],
    description: [
      'Former staff or contractors still get in.',
      'Ehemalige Beschäftigte oder Dienstleister kommen weiterhin hinein.',
    ],
    vulnerabilities: ['openRemoteAccess', 'staleAccounts', 'sharedAccounts'],
  },
  insider: {
    ref: 'G 0.32',
    title: ['Insiders abuse their rights', 'Innentäter missbrauchen ihre Rechte'],
    description: [
      'Access given for work is used to snoop, copy or harm.',
      'Dienstliche Zugriffe dienen zum Schnüffeln, Kopieren oder Schaden.',
    ],
    vulnerabilities: ['broadRights', 'unvetted', 'noLogs'],
  },
  violence: {
    ref: 'G 0.34',
    title: ['Violent attack', 'Gewalttat'],
    description: [
      'Arson or explosives are aimed at people or buildings.',
      'Brandstiftung oder Sprengstoff richtet sich gegen Menschen oder Gebäude.',
    ],
    vulnerabilities: ['openDoors', 'noEmergencyPlan'],
  },
  bribery: {
    ref: 'G 0.35',
    title: [
      'Staff are bribed or put under pressure',
      'Beschäftigte werden bestochen oder unter Druck gesetzt',
    ],
    description: [
      'They hand over data or skip a check.',
      'Sie geben Daten heraus oder lassen eine Prüfung aus.',
    ],
    vulnerabilities: ['noSecondCheck', 'unvetted'],
  },
  accountTakeover: {
    ref: 'G 0.36',
    title: ['An account is taken over', 'Ein Konto wird übernommen'],
    description: [
      'A stranger acts in a colleague’s name.',
      'Fremde handeln im Namen einer Kollegin oder eines Kollegen.',
    ],
    vulnerabilities: ['noSecondFactor', 'weakPasswords'],
  },
  denial: {
    ref: 'G 0.37',
    title: ['Nobody can prove who did what', 'Handlungen lassen sich nicht nachweisen'],
    description: [
      'An order or an approval is disputed afterwards.',
      'Ein Auftrag oder eine Freigabe wird nachträglich bestritten.',
    ],
    vulnerabilities: ['sharedAccounts', 'noLogs'],
  },
  privacyBreach: {
    ref: 'G 0.38',
    title: ['Personal data is used for another purpose', 'Personendaten werden zweckentfremdet'],
    description: [
      'It is analysed or passed on without a legal basis.',
      'Sie werden ohne Rechtsgrundlage ausgewertet oder weitergegeben.',
    ],
    vulnerabilities: ['keptForever', 'realTestData'],
  },
  malware: {
    ref: 'G 0.39',
    title: ['Malware', 'Schadsoftware'],
    description: [
      'A program spies, steals passwords or opens a back door.',
      'Ein Programm spioniert, stiehlt Passwörter oder öffnet eine Hintertür.',
    ],
    vulnerabilities: ['noMalwareProtection', 'dailyAdmin', 'flatNetwork', 'unpatched'],
  },
  flood: {
    ref: 'G 0.40',
    title: ['A service is flooded with requests', 'Ein Dienst wird mit Anfragen überflutet'],
    description: ['Real users no longer get through.', 'Berechtigte kommen nicht mehr durch.'],
    vulnerabilities: ['noFloodProtection', 'noHeadroom'],
  },
  sabotage: {
    ref: 'G 0.41',
    title: ['Deliberate damage to operations', 'Mutwillige Störung des Betriebs'],
    description: [
      'Someone cuts lines or disables equipment.',
      'Jemand durchtrennt Leitungen oder legt Anlagen lahm.',
    ],
    vulnerabilities: ['openDoors', 'openCables'],
  },
  phishing: {
    ref: 'G 0.42',
    title: ['Phishing and other deception', 'Phishing und andere Täuschung'],
    description: [
      'A credible message or call coaxes out passwords or data.',
      'Eine glaubwürdige Nachricht oder ein Anruf entlockt Passwörter oder Daten.',
    ],
    vulnerabilities: ['untrained', 'noSecondFactor'],
  },
  forgedMessages: {
    ref: 'G 0.43',
    title: ['Forged commands or messages', 'Gefälschte Befehle oder Nachrichten'],
    description: [
      'A system obeys traffic that was made up or recorded earlier.',
      'Ein System folgt erfundenem oder zuvor aufgezeichnetem Datenverkehr.',
    ],
    vulnerabilities: ['plainTransfer', 'flatNetwork'],
  },
  burglary: {
    ref: 'G 0.44',
    title: ['Break-in or trespass', 'Einbruch oder unbefugter Zutritt'],
    description: [
      'A stranger reaches offices, files or technical rooms.',
      'Fremde erreichen Büros, Akten oder Technikräume.',
    ],
    vulnerabilities: ['openDoors', 'papersInView'],
  },
  collateral: {
    ref: 'G 0.47',
    title: ['An attack on others spills over', 'Ein Angriff auf Dritte greift über'],
    description: [
      'You are hit although you were not the target.',
      'Sie werden getroffen, obwohl Sie nicht das Ziel waren.',
    ],
    vulnerabilities: ['noIncidentPlan', 'flatNetwork'],
  },
  ransomware: {
    title: ['Ransomware', 'Ransomware'],
    description: [
      'Criminals copy and encrypt data, then demand money.',
      'Kriminelle kopieren und verschlüsseln Daten und fordern dann Geld.',
    ],
    vulnerabilities: ['weakBackup', 'unpatched', 'flatNetwork', 'noIncidentPlan'],
  },
  paymentFraud: {
    title: ['Payment fraud', 'Zahlungsbetrug'],
    description: [
      'A supposed manager or supplier has money sent to a new account.',
      'Angebliche Vorgesetzte oder Lieferanten lassen Geld auf ein neues Konto überweisen.',
    ],
    vulnerabilities: ['noSecondCheck', 'untrained'],
  },
  supplyChain: {
    title: ['An attack comes through a supplier', 'Ein Angriff kommt über einen Lieferanten'],
    description: [
      'Their updates or their access carry it into your systems.',
      'Dessen Updates oder Zugänge tragen ihn in Ihre Systeme.',
    ],
    vulnerabilities: ['uncheckedSupplier', 'openRemoteAccess'],
  },
} satisfies Record<string, StarterThreat<VulnerabilityKey>>;
