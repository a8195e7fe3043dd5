import type { StarterThreat } from '../starter';
import type { VulnerabilityKey } from './vulnerabilities';

export const mishaps = {
  fire: {
    ref: 'G 0.1',
    title: ['Fire', 'Brand'],
    description: [
      'Flames, smoke or the water that puts them out ruin rooms and equipment.',
      'Flammen, Rauch oder Löschwasser zerstören Räume und Technik.',
    ],
    vulnerabilities: ['noFireProtection', 'noEmergencyPlan'],
  },
  heat: {
    ref: 'G 0.2',
    title: ['Heat, frost or damp', 'Hitze, Frost oder Feuchte'],
    description: [
      'Equipment runs outside the conditions it was built for.',
      'Technik läuft außerhalb der Bedingungen, für die sie gebaut ist.',
    ],
    vulnerabilities: ['weakCooling'],
  },
  water: {
    ref: 'G 0.3',
    title: ['Water damage', 'Wasserschaden'],
    description: [
      'A burst pipe or heavy rain reaches equipment or files.',
      'Ein Rohrbruch oder Starkregen erreicht Technik oder Akten.',
    ],
    vulnerabilities: ['exposedPlace'],
  },
  dirt: {
    ref: 'G 0.4',
    title: ['Dirt and rust', 'Schmutz und Rost'],
    description: [
      'Deposits clog fans and eat at contacts.',
      'Ablagerungen verstopfen Lüfter und greifen Kontakte an.',
    ],
    vulnerabilities: ['exposedPlace'],
  },
  storm: {
    ref: 'G 0.5',
    title: ['Storm, flood or earthquake', 'Sturm, Hochwasser oder Erdbeben'],
    description: [
      'A force of nature puts a site out of use for days.',
      'Eine Naturgewalt macht einen Standort tagelang unbenutzbar.',
    ],
    vulnerabilities: ['noEmergencyPlan', 'exposedPlace'],
  },
  accidentNearby: {
    ref: 'G 0.6',
    title: ['Serious accident nearby', 'Schwerer Unfall in der Nachbarschaft'],
    description: [
      'The area is cleared, and nobody may enter the building.',
      'Die Gegend wird geräumt, und niemand darf das Gebäude betreten.',
    ],
    vulnerabilities: ['noEmergencyPlan'],
  },
  crowds: {
    ref: 'G 0.7',
    title: ['Crowds block the site', 'Menschenmengen blockieren den Standort'],
    description: [
      'A festival, march or strike keeps staff and deliveries out.',
      'Ein Fest, eine Kundgebung oder ein Streik hält Personal und Lieferungen fern.',
    ],
    vulnerabilities: ['noEmergencyPlan'],
  },
  powerCut: {
    ref: 'G 0.8',
    title: ['Power cut', 'Stromausfall'],
    description: [
      'Systems stop without warning and may not start again cleanly.',
      'Systeme stoppen ohne Vorwarnung und laufen womöglich nicht sauber wieder an.',
    ],
    vulnerabilities: ['noEmergencyPower'],
  },
  lineDown: {
    ref: 'G 0.9',
    title: ['Internet or telephone goes down', 'Internet oder Telefon fällt aus'],
    description: [
      'Sites, customers and online services cannot be reached.',
      'Standorte, Kundschaft und Online-Dienste sind nicht erreichbar.',
    ],
    vulnerabilities: ['singlePoint', 'openCables'],
  },
  utilitiesDown: {
    ref: 'G 0.10',
    title: ['Cooling, heating or water supply fails', 'Kühlung, Heizung oder Wasserversorgung fällt aus'],
    description: [
      'Rooms become unfit for people or machines.',
      'Räume werden für Menschen oder Maschinen unbrauchbar.',
    ],
    vulnerabilities: ['weakCooling', 'singlePoint'],
  },
  providerFails: {
    ref: 'G 0.11',
    title: ['A provider fails to deliver', 'Ein Dienstleister liefert nicht'],
    description: [
      'An outage, a dispute or insolvency ends a service that you need.',
      'Eine Störung, ein Streit oder eine Insolvenz beendet eine benötigte Leistung.',
    ],
    vulnerabilities: ['lockIn', 'weakContract'],
  },
  interference: {
    ref: 'G 0.12',
    title: ['Radio or electrical interference', 'Funk- oder elektrische Störungen'],
    description: [
      'Motors or transmitters disturb signals and readings.',
      'Motoren oder Sender stören Signale und Messwerte.',
    ],
    vulnerabilities: ['openCables'],
  },
  lost: {
    ref: 'G 0.17',
    title: ['A device or file is left behind', 'Ein Gerät oder eine Akte bleibt liegen'],
    description: ['Whoever finds it can read what it holds.', 'Wer es findet, kann den Inhalt lesen.'],
    vulnerabilities: ['plainStorage', 'publicWork', 'unmanagedDevices'],
  },
  poorPlanning: {
    ref: 'G 0.18',
    title: ['Security is left out of plans', 'Sicherheit wird nicht mitgeplant'],
    description: [
      'The organisation changes, and its safeguards do not keep up.',
      'Die Organisation ändert sich, und ihr Schutz hält nicht Schritt.',
    ],
    vulnerabilities: ['unclearDuties', 'unsupported', 'noInventory'],
  },
  leak: {
    ref: 'G 0.19',
    title: ['Confidential data gets out', 'Vertrauliche Daten fließen ab'],
    description: [
      'A wrong recipient, an open share or a bin gives it to outsiders.',
      'Ein falscher Empfänger, eine offene Freigabe oder der Müll gibt sie preis.',
    ],
    vulnerabilities: ['unclassified', 'openCloud', 'broadRights', 'weakContract', 'carelessDisposal'],
  },
  destroyed: {
    ref: 'G 0.24',
    title: ['Equipment is broken beyond repair', 'Technik wird irreparabel beschädigt'],
    description: [
      'A fall, a spill or rough handling ends its life.',
      'Ein Sturz, Flüssigkeit oder grobe Behandlung macht sie unbrauchbar.',
    ],
    vulnerabilities: ['exposedPlace', 'weakBackup'],
  },
  breakdown: {
    ref: 'G 0.25',
    title: ['A system breaks down', 'Ein System fällt aus'],
    description: [
      'A defect stops the work that depends on it.',
      'Ein Defekt stoppt die Arbeit, die davon abhängt.',
    ],
    vulnerabilities: ['singlePoint', 'unsupported', 'untestedRestore'],
  },
  malfunction: {
    ref: 'G 0.26',
    title: ['A system gives wrong results', 'Ein System liefert falsche Ergebnisse'],
    description: [
      'It keeps running, so the fault is noticed late.',
      'Es läuft weiter, sodass der Fehler spät auffällt.',
    ],
    vulnerabilities: ['untestedChanges', 'noLogs'],
  },
  shortage: {
    ref: 'G 0.27',
    title: ['Capacity runs out', 'Kapazitäten reichen nicht aus'],
    description: [
      'There is too little storage, bandwidth, time or staff.',
      'Es fehlt an Speicher, Bandbreite, Zeit oder Personal.',
    ],
    vulnerabilities: ['noHeadroom', 'keyPerson'],
  },
  lawBroken: {
    ref: 'G 0.29',
    title: ['A law or contract is breached', 'Ein Gesetz oder Vertrag wird verletzt'],
    description: [
      'A missed duty leads to fines, claims or a lost customer.',
      'Eine versäumte Pflicht führt zu Bußgeld, Forderungen oder Kundenverlust.',
    ],
    vulnerabilities: ['unknownDuties', 'keptForever'],
  },
  mistake: {
    ref: 'G 0.31',
    title: ['A user or administrator makes a mistake', 'Bedien- oder Administrationsfehler'],
    description: [
      'One wrong step deletes data, opens access or stops a service.',
      'Ein falscher Schritt löscht Daten, öffnet Zugänge oder stoppt einen Dienst.',
    ],
    vulnerabilities: ['untestedChanges', 'noInstructions', 'broadRights'],
  },
  absence: {
    ref: 'G 0.33',
    title: ['Key people are unavailable', 'Schlüsselpersonen fehlen'],
    description: [
      'Illness or resignation leaves tasks that nobody else can do.',
      'Krankheit oder Kündigung hinterlässt Aufgaben, die sonst niemand beherrscht.',
    ],
    vulnerabilities: ['keyPerson', 'noEmergencyPlan'],
  },
  dataLoss: {
    ref: 'G 0.45',
    title: ['Data is gone for good', 'Daten sind unwiederbringlich weg'],
    description: [
      'It was deleted or became unreadable, and no copy works.',
      'Sie wurden gelöscht oder unlesbar, und keine Kopie funktioniert.',
    ],
    vulnerabilities: ['untestedRestore', 'weakBackup'],
  },
  corruption: {
    ref: 'G 0.46',
    title: ['Data becomes wrong unnoticed', 'Daten werden unbemerkt falsch'],
    description: [
      'A faulty transfer or migration spoils what decisions rest on.',
      'Eine fehlerhafte Übertragung oder Migration verfälscht Entscheidungsgrundlagen.',
    ],
    vulnerabilities: ['noLogs', 'untestedChanges'],
  },
  outsideTools: {
    title: [
      'Data is fed into unapproved AI or online tools',
      'Daten landen in nicht freigegebenen KI- oder Online-Diensten',
    ],
    description: [
      'The operator keeps it, and you cannot call it back.',
      'Der Betreiber behält sie, und Sie können sie nicht zurückholen.',
    ],
    vulnerabilities: ['shadowIt', 'unclassified'],
  },
} satisfies Record<string, StarterThreat<VulnerabilityKey>>;
