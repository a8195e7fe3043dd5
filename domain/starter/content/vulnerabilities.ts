import type { StarterVulnerability } from '../starter';
import type { MeasureKey } from './measures';

export const vulnerabilities = {
  noSecondFactor: {
    title: ['A password alone is enough to sign in', 'Ein Passwort allein genügt zur Anmeldung'],
    types: ['application', 'cloud', 'server', 'network', 'information', 'device', 'people'],
    measures: ['mfa', 'logging'],
  },
  weakPasswords: {
    title: [
      'Weak, reused or preset passwords',
      'Schwache, mehrfach genutzte oder voreingestellte Passwörter',
    ],
    types: ['application', 'cloud', 'server', 'network', 'device', 'ot', 'people'],
    measures: ['passwords', 'mfa'],
  },
  sharedAccounts: {
    title: ['Several people share one account', 'Mehrere Personen teilen sich ein Konto'],
    types: ['application', 'cloud', 'server', 'network', 'ot', 'process', 'information'],
    measures: ['passwords', 'logging'],
  },
  broadRights: {
    title: ['People have more rights than their work needs', 'Mehr Rechte, als die Arbeit erfordert'],
    types: ['information', 'application', 'cloud', 'server', 'people', 'process'],
    measures: ['leastRights', 'reviewRights'],
  },
  staleAccounts: {
    title: ['Accounts stay open after people leave', 'Konten bleiben nach dem Austritt aktiv'],
    types: ['application', 'cloud', 'server', 'people', 'supplier'],
    measures: ['leavers', 'reviewRights'],
  },
  dailyAdmin: {
    title: ['Daily work is done with administrator rights', 'Tägliche Arbeit mit Administrationsrechten'],
    types: ['device', 'server', 'network'],
    measures: ['adminAccounts', 'approvedSoftware'],
  },
  unpatched: {
    title: ['Security updates are installed late', 'Sicherheitsupdates werden verspätet eingespielt'],
    types: ['application', 'server', 'device', 'network', 'ot'],
    measures: ['patching', 'warnings'],
  },
  unsupported: {
    title: ['The maker no longer supports the product', 'Der Hersteller unterstützt das Produkt nicht mehr'],
    types: ['application', 'server', 'device', 'network', 'ot'],
    measures: ['maintenance', 'segmentation', 'inventory'],
  },
  defaultSettings: {
    title: [
      'Unsafe default settings and needless services',
      'Unsichere Standardeinstellungen und unnötige Dienste',
    ],
    types: ['application', 'server', 'device', 'network', 'ot'],
    measures: ['hardening', 'securityTests'],
  },
  openCloud: {
    title: ['Cloud storage is shared too widely', 'Cloud-Speicher ist zu weit freigegeben'],
    types: ['cloud', 'information'],
    measures: ['cloudRules', 'reviewRights'],
  },
  noMalwareProtection: {
    title: ['Malware protection is missing or out of date', 'Schadsoftwareschutz fehlt oder ist veraltet'],
    types: ['device', 'server', 'ot'],
    measures: ['antiMalware', 'approvedSoftware'],
  },
  flatNetwork: {
    title: ['Every device can reach every other', 'Jedes Gerät erreicht jedes andere'],
    types: ['network', 'server', 'ot'],
    measures: ['segmentation', 'logging'],
  },
  openRemoteAccess: {
    title: ['Remote maintenance is always open', 'Fernwartung steht dauerhaft offen'],
    types: ['network', 'server', 'ot', 'supplier'],
    measures: ['remoteMaintenance', 'mfa'],
  },
  noFloodProtection: {
    title: ['Nothing filters a flood of requests', 'Massenhafte Anfragen werden nicht gefiltert'],
    types: ['application', 'network', 'cloud', 'server'],
    measures: ['floodProtection', 'redundancy'],
  },
  plainTransfer: {
    title: ['Data travels unencrypted', 'Daten werden unverschlüsselt übertragen'],
    types: ['information', 'network', 'application', 'ot'],
    measures: ['encryption', 'transfer'],
  },
  plainStorage: {
    title: ['Drives and media are not encrypted', 'Laufwerke und Datenträger sind nicht verschlüsselt'],
    types: ['device', 'media', 'server'],
    measures: ['encryption', 'manageDevices'],
  },
  unmanagedDevices: {
    title: ['Devices are not managed centrally', 'Geräte werden nicht zentral verwaltet'],
    types: ['device'],
    measures: ['manageDevices', 'inventory'],
  },
  weakBackup: {
    title: [
      'There is no backup out of an attacker’s reach',
      'Keine Datensicherung außer Reichweite von Angreifern',
    ],
    types: ['information', 'application', 'cloud', 'server', 'device', 'ot', 'process'],
    measures: ['backup', 'restoreTest'],
  },
  untestedRestore: {
    title: ['Restoring has never been tried', 'Die Wiederherstellung wurde nie erprobt'],
    types: ['information', 'application', 'cloud', 'server'],
    measures: ['restoreTest', 'runbooks'],
  },
  noLogs: {
    title: ['Nobody looks at the logs', 'Niemand wertet die Protokolle aus'],
    types: ['information', 'application', 'cloud', 'server', 'network', 'ot', 'process'],
    measures: ['logging', 'lessons'],
  },
  singlePoint: {
    title: ['One part or line has no substitute', 'Eine Komponente oder Leitung hat keinen Ersatz'],
    types: ['application', 'server', 'network', 'ot', 'site', 'process', 'cloud'],
    measures: ['redundancy', 'continuity'],
  },
  noHeadroom: {
    title: ['Load and free space are not watched', 'Auslastung und Speicher werden nicht überwacht'],
    types: ['application', 'server', 'network', 'cloud'],
    measures: ['capacity', 'redundancy'],
  },
  unsafeCode: {
    title: ['Code is released without security checks', 'Code wird ohne Sicherheitsprüfung freigegeben'],
    types: ['application'],
    measures: ['secureCoding', 'securityTests'],
  },
  realTestData: {
    title: ['Real data is used for tests', 'Echtdaten werden zum Testen verwendet'],
    types: ['application', 'information'],
    measures: ['testSystem', 'privacy'],
  },
  untestedChanges: {
    title: ['Changes go live untested', 'Änderungen gehen ungetestet in Betrieb'],
    types: ['application', 'cloud', 'server', 'network', 'ot'],
    measures: ['changes', 'testSystem'],
  },
  shadowIt: {
    title: [
      'Staff choose software and services on their own',
      'Beschäftigte wählen Software und Dienste selbst',
    ],
    types: ['device', 'cloud', 'information', 'people', 'application'],
    measures: ['approvedSoftware', 'usageRules', 'cloudRules'],
  },
  noInventory: {
    title: ['Nobody knows exactly what is in use', 'Niemand weiß genau, was im Einsatz ist'],
    types: ['device', 'server', 'network', 'ot', 'media'],
    measures: ['inventory', 'roles'],
  },
  untrained: {
    title: ['Staff are not trained to spot attacks', 'Beschäftigte erkennen Angriffe mangels Schulung nicht'],
    types: ['people', 'information', 'process', 'device', 'cloud'],
    measures: ['training', 'reporting'],
  },
  keyPerson: {
    title: ['Only one person has the knowledge', 'Nur eine Person hat das nötige Wissen'],
    types: ['people', 'process'],
    measures: ['deputies', 'runbooks'],
  },
  noInstructions: {
    title: ['Routine tasks are not written down', 'Routineaufgaben sind nicht dokumentiert'],
    types: ['process', 'people', 'application', 'server', 'network', 'ot'],
    measures: ['runbooks', 'training'],
  },
  noSecondCheck: {
    title: [
      'One person can complete a critical step alone',
      'Eine Person kann kritische Schritte allein ausführen',
    ],
    types: ['process', 'information', 'people', 'application'],
    measures: ['fourEyes', 'logging'],
  },
  unvetted: {
    title: ['Positions of trust are filled without checks', 'Vertrauensstellungen werden ungeprüft besetzt'],
    types: ['people', 'supplier'],
    measures: ['screening', 'leastRights'],
  },
  unclearDuties: {
    title: ['Security duties are not assigned', 'Sicherheitsaufgaben sind niemandem zugewiesen'],
    types: ['process', 'people'],
    measures: ['roles', 'policy', 'projects'],
  },
  unclassified: {
    title: ['Confidential information is not marked', 'Vertrauliches ist nicht gekennzeichnet'],
    types: ['information', 'media', 'people'],
    measures: ['classify', 'transfer'],
  },
  keptForever: {
    title: ['Data is kept longer than needed', 'Daten werden länger als nötig aufbewahrt'],
    types: ['information', 'media', 'application', 'cloud'],
    measures: ['retention', 'privacy'],
  },
  unknownDuties: {
    title: [
      'Legal and contractual duties are not tracked',
      'Rechtliche und vertragliche Pflichten werden nicht verfolgt',
    ],
    types: ['process', 'information', 'cloud', 'supplier', 'media'],
    measures: ['legalRegister', 'privacy'],
  },
  noIncidentPlan: {
    title: ['Nobody knows what to do in an incident', 'Niemand weiß, was bei einem Vorfall zu tun ist'],
    types: ['process', 'supplier', 'network', 'ot'],
    measures: ['incidentPlan', 'reporting', 'lessons'],
  },
  noEmergencyPlan: {
    title: ['There is no tested emergency plan', 'Es gibt keinen erprobten Notfallplan'],
    types: ['process', 'site', 'people', 'supplier'],
    measures: ['continuity', 'remoteWork'],
  },
  publicWork: {
    title: ['Work in public places follows no rules', 'Für die Arbeit unterwegs gibt es keine Regeln'],
    types: ['device', 'people', 'media'],
    measures: ['remoteWork', 'clearDesk'],
  },
  lockIn: {
    title: ['One provider cannot be replaced quickly', 'Ein Dienstleister ist nicht kurzfristig ersetzbar'],
    types: ['supplier', 'cloud', 'process'],
    measures: ['exitPlan', 'reviewSuppliers'],
  },
  weakContract: {
    title: ['The contract says nothing about security', 'Der Vertrag regelt die Sicherheit nicht'],
    types: ['supplier', 'cloud'],
    measures: ['contracts', 'reviewSuppliers'],
  },
  uncheckedSupplier: {
    title: ['The supplier’s security is never checked', 'Die Sicherheit des Lieferanten wird nie geprüft'],
    types: ['supplier', 'cloud', 'application', 'ot'],
    measures: ['vetSuppliers', 'reviewSuppliers'],
  },
  openDoors: {
    title: ['Strangers can walk in unnoticed', 'Fremde gelangen unbemerkt hinein'],
    types: ['site', 'server', 'ot', 'network', 'media'],
    measures: ['entry', 'visitors', 'alarm'],
  },
  papersInView: {
    title: ['Papers and screens are left in view', 'Unterlagen und Bildschirme sind offen einsehbar'],
    types: ['media', 'site', 'information'],
    measures: ['clearDesk', 'classify'],
  },
  carelessDisposal: {
    title: ['Media are thrown away without being wiped', 'Datenträger werden ungelöscht entsorgt'],
    types: ['media', 'device'],
    measures: ['disposal', 'retention'],
  },
  noFireProtection: {
    title: ['A fire would be noticed late', 'Ein Brand würde spät bemerkt'],
    types: ['site', 'media', 'server'],
    measures: ['fireProtection', 'continuity'],
  },
  exposedPlace: {
    title: [
      'Equipment or files stand in an exposed place',
      'Technik oder Akten stehen an gefährdeter Stelle',
    ],
    types: ['site', 'media', 'server', 'ot'],
    measures: ['siting', 'continuity'],
  },
  noEmergencyPower: {
    title: ['There is no emergency power', 'Es gibt keine Notstromversorgung'],
    types: ['site', 'server', 'network', 'ot'],
    measures: ['power', 'redundancy'],
  },
  weakCooling: {
    title: ['Cooling is weak or not monitored', 'Die Kühlung ist zu schwach oder wird nicht überwacht'],
    types: ['site', 'server', 'ot'],
    measures: ['cooling', 'maintenance'],
  },
  openCables: {
    title: ['Cables and cabinets are unprotected', 'Kabel und Verteiler sind ungeschützt'],
    types: ['network', 'site', 'ot'],
    measures: ['cabling', 'entry'],
  },
} satisfies Record<string, StarterVulnerability<MeasureKey>>;

export type VulnerabilityKey = keyof typeof vulnerabilities;
