import type { Texts } from './pair';

export const signIn = {
  address: ['Server URL', 'Server-URL'],
  addressExample: ['https://isms.example.org', 'https://isms.example.org'],
  username: ['User name', 'Benutzername'],
  password: ['Password', 'Passwort'],
  showPassword: ['Show password', 'Passwort anzeigen'],
  hidePassword: ['Hide password', 'Passwort verbergen'],
  code: ['Code', 'Code'],
  submit: ['Sign in', 'Anmelden'],
  hint: [
    'Your ISMS officer gives you the address and your account.',
    'Adresse und Konto erhalten Sie von Ihrer oder Ihrem ISB.',
  ],
  expired: [
    'Please sign in again. Your pending edits are kept on this device.',
    'Bitte melden Sie sich erneut an. Ihre ausstehenden Änderungen bleiben auf diesem Gerät erhalten.',
  ],
  notAnAddress: [
    'Enter an address such as https://isms.example.org.',
    'Geben Sie eine Adresse wie https://isms.example.org ein.',
  ],
  plainHttp: [
    'Use an https:// address. Plain HTTP would send your password and records unencrypted.',
    'Verwenden Sie eine https://-Adresse. Über HTTP würden Passwort und Daten unverschlüsselt gesendet.',
  ],
  noAnswer: [
    'No server answers at this address. Check its spelling. In a browser, open the app from the server’s own address.',
    'Unter dieser Adresse antwortet kein Server. Prüfen Sie die Schreibweise. Im Browser öffnen Sie die App über die Adresse des Servers.',
  ],
  noConnection: [
    'This device has no connection. Connect to a network and try again.',
    'Dieses Gerät hat keine Verbindung. Verbinden Sie es mit einem Netzwerk und versuchen Sie es erneut.',
  ],
} satisfies Texts;

export const account = {
  title: ['Your account', 'Ihr Konto'],
  changePassword: ['Change password', 'Passwort ändern'],
  currentPassword: ['Current password', 'Bisheriges Passwort'],
  newPassword: ['New password', 'Neues Passwort'],
  passwordRule: [
    'At least {{min}} characters. A few unrelated words make a good one.',
    'Mindestens {{min}} Zeichen. Mehrere zusammenhanglose Wörter eignen sich gut.',
  ],
  passwordChanged: ['Password changed', 'Passwort geändert'],
  othersSignedOut: ['Your other devices are signed out.', 'Ihre anderen Geräte wurden abgemeldet.'],
  steps: {
    passwordChangeRequired: [
      'Your password was set by somebody else. Choose your own before you go on.',
      'Ihr Passwort wurde von jemand anderem festgelegt. Wählen Sie ein eigenes, bevor Sie fortfahren.',
    ],
    secondFactorRequired: [
      'Your organisation requires a second factor. Set it up before you go on.',
      'Ihre Organisation verlangt einen zweiten Faktor. Richten Sie ihn ein, bevor Sie fortfahren.',
    ],
  },
} satisfies Texts;

export const signOut = {
  here: ['Sign out', 'Abmelden'],
  everywhere: ['Sign out everywhere', 'Überall abmelden'],
  erase: ['Sign out and erase', 'Abmelden und Daten löschen'],
  eraseCopy: ['Erase this device’s copy', 'Kopie auf diesem Gerät löschen'],
  anyUnsentLost: [
    'Any change that has not reached the server will be lost.',
    'Änderungen, die den Server nicht erreicht haben, gehen verloren.',
  ],
  hints: {
    here: [
      'This device keeps its copy of the records for your next sign-in. On a shared device, choose “Sign out and erase”.',
      'Dieses Gerät behält seine Kopie der Daten für Ihre nächste Anmeldung. Wählen Sie auf einem gemeinsam genutzten Gerät „Abmelden und Daten löschen“.',
    ],
    everywhere: [
      'Every device on which you are signed in has to sign in again, this one too. Their pending edits are kept.',
      'Sie müssen sich auf allen Geräten neu anmelden, auch auf diesem. Ausstehende Änderungen bleiben erhalten.',
    ],
    erase: [
      'The organisation’s records and files, and what you typed without saving, are erased from this device. The server keeps what it has.',
      'Die Einträge und Dateien der Organisation sowie ungespeicherte Eingaben werden von diesem Gerät gelöscht. Auf dem Server bleibt alles erhalten.',
    ],
  },
  unsentKept_one: [
    '1 change has not reached the server. It waits here until you sign in to this account again.',
    '1 Änderung hat den Server nicht erreicht. Sie wartet hier, bis Sie sich wieder mit diesem Konto anmelden.',
  ],
  unsentKept_other: [
    '{{count, number}} changes have not reached the server. They wait here until you sign in to this account again.',
    '{{count, number}} Änderungen haben den Server nicht erreicht. Sie warten hier, bis Sie sich wieder mit diesem Konto anmelden.',
  ],
  unsentLost_one: [
    '1 change has not reached the server and will be lost.',
    '1 Änderung hat den Server nicht erreicht und geht verloren.',
  ],
  unsentLost_other: [
    '{{count, number}} changes have not reached the server and will be lost.',
    '{{count, number}} Änderungen haben den Server nicht erreicht und gehen verloren.',
  ],
} satisfies Texts;

export const secondFactor = {
  on: ['Second factor on', 'Zweiter Faktor aktiv'],
  off: ['No second factor', 'Kein zweiter Faktor'],
  setUp: ['Set up second factor', 'Zweiten Faktor einrichten'],
  replace: ['Replace second factor', 'Zweiten Faktor ersetzen'],
  remove: ['Remove second factor', 'Zweiten Faktor entfernen'],
  replaceHint: [
    'Your present second factor and its recovery codes hold until you have confirmed the new one.',
    'Ihr bisheriger zweiter Faktor und seine Wiederherstellungscodes gelten, bis Sie den neuen bestätigt haben.',
  ],
  removeHint: [
    'Your password alone then opens your account.',
    'Ihr Konto ist dann nur noch durch das Passwort geschützt.',
  ],
  hint: [
    'Signing in then also takes a code from an authenticator app.',
    'Zur Anmeldung brauchen Sie dann zusätzlich einen Code aus einer Authenticator-App.',
  ],
  scan: [
    'Scan this with your authenticator app, or type the key into it. Then enter the code that it shows.',
    'Scannen Sie den QR-Code mit Ihrer Authenticator-App oder tippen Sie dort den Schlüssel ein. Geben Sie dann den angezeigten Code ein.',
  ],
  qrCode: ['QR code', 'QR-Code'],
  confirm: ['Confirm', 'Bestätigen'],
  recoveryCodes: ['Recovery codes', 'Wiederherstellungscodes'],
  recoveryHint: [
    'These are your recovery codes. If you lose your authenticator, each signs you in once. Keep them in a safe place: they are not shown again.',
    'Dies sind Ihre Wiederherstellungscodes. Mit jedem können Sie sich einmal ohne Authenticator-App anmelden. Bewahren Sie die Codes sicher auf, denn sie werden nicht erneut angezeigt.',
  ],
  saveCodes: ['Save as a file', 'Als Datei speichern'],
  codesKept: ['I have kept the codes', 'Ich habe die Codes gesichert'],
  codesLeft_one: ['1 recovery code left', 'Noch 1 Wiederherstellungscode'],
  codesLeft_other: ['{{count}} recovery codes left', 'Noch {{count}} Wiederherstellungscodes'],
} satisfies Texts;

export const accounts = {
  title: ['Accounts', 'Konten'],
  add: ['Add account', 'Konto anlegen'],
  added: ['Account added', 'Konto angelegt'],
  changed: ['Account changed', 'Konto geändert'],
  actions: ['Actions for {{name}}', 'Aktionen für {{name}}'],
  firstPassword: ['First password', 'Erstes Passwort'],
  firstPasswordHint: [
    'At least {{min}} characters. Pass it on in person. It holds for {{days}} days, and has to be changed at the first sign-in.',
    'Mindestens {{min}} Zeichen. Geben Sie es persönlich weiter. Es gilt {{days}} Tage und muss bei der ersten Anmeldung geändert werden.',
  ],
  reset: ['Reset password', 'Passwort zurücksetzen'],
  wasReset: ['Password reset', 'Passwort zurückgesetzt'],
  resetSecondFactor: ['Also remove the second factor', 'Auch den zweiten Faktor entfernen'],
  deactivate: ['Deactivate', 'Deaktivieren'],
  reactivate: ['Reactivate', 'Wieder aktivieren'],
  inactive: ['Deactivated', 'Deaktiviert'],
  signedOut: ['{{name}} is signed out on every device.', '{{name}} wurde auf allen Geräten abgemeldet.'],
  createdBy: ['Created {{at}} by {{name}}', 'Angelegt am {{at}} durch {{name}}'],
  resetBy: ['Reset {{at}} by {{name}}', 'Zurückgesetzt am {{at}} durch {{name}}'],
  by: ['by {{name}}', 'durch {{name}}'],
  operator: ['the server’s operator', 'den Serverbetreiber'],
  require: ['Require a second factor of everyone', 'Zweiten Faktor von allen verlangen'],
  requireHint: [
    'Whoever has none, you included, has to set one up before they can go on working.',
    'Wer keinen hat, muss ihn einrichten, um weiterzuarbeiten. Das gilt auch für Sie.',
  ],
  requireConfirm: ['Require it', 'Verlangen'],
  log: ['Sign-ins and changes', 'Anmeldungen und Änderungen'],
  older: ['Show older entries', 'Ältere Einträge anzeigen'],
  events: {
    signedIn: ['Signed in', 'Angemeldet'],
    signInFailed: ['Sign-in failed', 'Anmeldung fehlgeschlagen'],
    recoveryCodeUsed: ['Recovery code used', 'Wiederherstellungscode verwendet'],
    signedOut: ['Signed out', 'Abgemeldet'],
    signedOutEverywhere: ['Signed out everywhere', 'Überall abgemeldet'],
    passwordChanged: ['Password changed', 'Passwort geändert'],
    secondFactorAdded: ['Second factor set up', 'Zweiter Faktor eingerichtet'],
    secondFactorRemoved: ['Second factor removed', 'Zweiter Faktor entfernt'],
    created: ['Account created as {{role}}', 'Konto als {{role}} angelegt'],
    reset: ['Password reset', 'Passwort zurückgesetzt'],
    roleChanged: ['Role changed to {{role}}', 'Rolle in {{role}} geändert'],
    deactivated: ['Account deactivated', 'Konto deaktiviert'],
    reactivated: ['Account reactivated', 'Konto wieder aktiviert'],
    secondFactorRequired: ['Second factor required of everyone', 'Zweiter Faktor von allen verlangt'],
    secondFactorOptional: ['Second factor made optional', 'Zweiter Faktor nicht mehr verlangt'],
    licenceEntered: ['Licence key entered', 'Lizenzschlüssel eingegeben'],
    movedIn: ['Workspace moved in', 'Arbeitsbereich übertragen'],
  },
} satisfies Texts;
