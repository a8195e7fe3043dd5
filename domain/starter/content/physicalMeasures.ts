import type { StarterMeasure } from '../starter';

export const physicalMeasures = {
  entry: {
    title: [
      'Lock sensitive areas and track the keys',
      'Sensible Bereiche verschließen und Schlüssel nachhalten',
    ],
    description: [
      'Only those who work there get a key or a badge.',
      'Schlüssel oder Ausweis erhält nur, wer dort arbeitet.',
    ],
    annexA: ['A.7.1', 'A.7.2', 'A.7.3'],
  },
  visitors: {
    title: ['Register and accompany visitors', 'Besuch anmelden und begleiten'],
    description: [
      'This includes tradespeople and cleaners in technical rooms.',
      'Das gilt auch für Handwerk und Reinigung in Technikräumen.',
    ],
    annexA: ['A.7.2', 'A.7.6'],
  },
  alarm: {
    title: [
      'Fit an intruder alarm that reaches someone',
      'Eine Einbruchmeldeanlage mit Aufschaltung einrichten',
    ],
    description: [
      'Agree who comes at night and at weekends.',
      'Vereinbaren Sie, wer nachts und am Wochenende kommt.',
    ],
    annexA: ['A.7.4'],
  },
  fireProtection: {
    title: [
      'Fit fire detection and extinguishers in technical rooms',
      'Technikräume mit Brandmeldern und Löschmitteln ausstatten',
    ],
    description: [
      'Seal cable ducts, and store nothing there that burns.',
      'Schotten Sie Kabeltrassen ab und lagern Sie dort nichts Brennbares.',
    ],
    annexA: ['A.7.5'],
  },
  siting: {
    title: [
      'Place equipment away from water, dust and passers-by',
      'Technik fern von Wasser, Staub und Publikum aufstellen',
    ],
    description: [
      'Raise it off the floor, and put leak sensors under pipes.',
      'Stellen Sie sie erhöht auf und setzen Sie Wassermelder unter Leitungen.',
    ],
    annexA: ['A.7.5', 'A.7.8'],
  },
  clearDesk: {
    title: ['Lock screens, and lock papers away', 'Bildschirme sperren und Unterlagen wegschließen'],
    description: [
      'Provide cabinets, and let screens lock by themselves.',
      'Stellen Sie Schränke bereit und lassen Sie Bildschirme automatisch sperren.',
    ],
    annexA: ['A.7.7'],
  },
  disposal: {
    title: [
      'Wipe or destroy media before disposal',
      'Datenträger vor der Entsorgung löschen oder vernichten',
    ],
    description: [
      'Include paper, printers and phones, and keep the receipts.',
      'Beziehen Sie Papier, Drucker und Telefone ein und bewahren Sie die Belege auf.',
    ],
    annexA: ['A.7.10', 'A.7.14'],
  },
  power: {
    title: ['Provide emergency power and test it under load', 'Notstrom vorhalten und unter Last testen'],
    description: [
      'It should last at least until systems have shut down cleanly.',
      'Er muss mindestens für ein geordnetes Herunterfahren reichen.',
    ],
    annexA: ['A.7.11'],
  },
  cooling: {
    title: [
      'Cool technical rooms and watch the temperature',
      'Technikräume kühlen und die Temperatur überwachen',
    ],
    description: [
      'An alarm should come well before equipment switches off.',
      'Ein Alarm soll deutlich vor der Abschaltung der Geräte kommen.',
    ],
    annexA: ['A.7.8', 'A.7.11'],
  },
  cabling: {
    title: [
      'Protect and label cables and distribution cabinets',
      'Kabel und Verteiler schützen und beschriften',
    ],
    description: [
      'Lock the cabinets, and keep data lines apart from power lines.',
      'Verschließen Sie Verteiler und führen Sie Daten- und Stromleitungen getrennt.',
    ],
    annexA: ['A.7.12'],
  },
  maintenance: {
    title: [
      'Service equipment and replace it before support ends',
      'Geräte warten und vor dem Supportende ersetzen',
    ],
    description: [
      'Note the end dates, and budget for them a year ahead.',
      'Notieren Sie die Endtermine und planen Sie das Budget ein Jahr vorher.',
    ],
    annexA: ['A.7.13'],
  },
} satisfies Record<string, StarterMeasure>;
