import type { Texts } from './pair';

export const licence = {
  title: ['Licence', 'Lizenz'],
  key: ['Licence key', 'Lizenzschlüssel'],
  enter: ['Enter licence key', 'Lizenzschlüssel eingeben'],
  activate: ['Activate', 'Aktivieren'],
  activated: ['Licence activated', 'Lizenz aktiviert'],
  officerOnly: [
    'The ISMS officer enters the key for the whole organisation.',
    'Den Schlüssel gibt die oder der ISB für die ganze Organisation ein.',
  ],
  tags: {
    licensed: ['Licensed', 'Lizenziert'],
    trial: ['Trial', 'Testphase'],
    readOnly: ['Read-only', 'Schreibgeschützt'],
  },
  standings: {
    licensed: ['Licensed to {{licensee}} until {{until}}.', 'Lizenziert für {{licensee}} bis {{until}}.'],
    trial_one: [
      'This is the last day of your trial. Your records stay readable and exportable afterwards.',
      'Dies ist der letzte Tag Ihrer Testphase. Ihre Daten bleiben danach lesbar und exportierbar.',
    ],
    trial_other: [
      '{{count}} days left in your trial. Your records stay readable and exportable afterwards.',
      'Ihre Testphase läuft noch {{count}} Tage. Ihre Daten bleiben danach lesbar und exportierbar.',
    ],
    trialOver: ['Your trial has ended.', 'Ihre Testphase ist beendet.'],
    expired: ['Your licence ended on {{until}}.', 'Ihre Lizenz ist am {{until}} abgelaufen.'],
    unconfirmed: [
      'The server has not confirmed the licence for more than 14 days. Connect to it to go on editing.',
      'Der Server hat die Lizenz seit mehr als 14 Tagen nicht bestätigt. Verbinden Sie sich mit ihm, um weiterzuarbeiten.',
    ],
    revoked: ['Your licence has been revoked.', 'Ihre Lizenz wurde widerrufen.'],
  },
  readOnly: [
    'The app is read-only: viewing and export still work.',
    'Die App ist schreibgeschützt: Ansehen und Exportieren funktionieren weiterhin.',
  ],
  refusals: {
    invalid: [
      'This is not a valid key. Check that you copied all of it.',
      'Dieser Schlüssel ist ungültig. Prüfen Sie, ob Sie ihn vollständig kopiert haben.',
    ],
    expired: ['This key has expired.', 'Dieser Schlüssel ist abgelaufen.'],
    revoked: ['This key has been revoked.', 'Dieser Schlüssel wurde widerrufen.'],
    noPublicKey: [
      'This installation accepts no keys, because it was set up without the maker’s public key.',
      'Diese Installation nimmt keine Schlüssel an, weil sie ohne den öffentlichen Schlüssel des Herstellers eingerichtet wurde.',
    ],
  },
} satisfies Texts;
