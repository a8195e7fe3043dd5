import type { Texts } from './pair';

/** Why a call to the server failed. The names are the API's error codes, and the ways of getting no answer. */
export const serverErrors = {
  unreachable: [
    'The server cannot be reached. Check your connection and try again.',
    'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  ],
  timeout: ['The server did not answer in time.', 'Der Server hat nicht rechtzeitig geantwortet.'],
  notBergfried: [
    'What answers at this address is not a Bergfried server.',
    'Unter dieser Adresse antwortet kein Bergfried-Server.',
  ],
  unavailable: [
    'The server is not available at the moment. Try again shortly.',
    'Der Server ist zurzeit nicht verfügbar. Versuchen Sie es in Kürze erneut.',
  ],
  internal: [
    'The server ran into a problem. If it lasts, tell its operator.',
    'Auf dem Server ist ein Fehler aufgetreten. Hält er an, informieren Sie den Betreiber.',
  ],
  badRequest: ['The server did not understand the request.', 'Der Server hat die Anfrage nicht verstanden.'],
  unsupportedProtocol: [
    'This app and the server are of releases that do not work together. Update the older one.',
    'Die Versionen von App und Server passen nicht zusammen. Aktualisieren Sie die ältere.',
  ],
  notFound: ['The server does not have this.', 'Auf dem Server nicht vorhanden.'],
  unknownAnchor: [
    'The server was restored from a backup. The next sync catches up with that.',
    'Der Server wurde aus einer Sicherung wiederhergestellt. Die nächste Synchronisierung gleicht das aus.',
  ],
  tooLarge: ['This is more than the server takes.', 'Das ist mehr, als der Server annimmt.'],
  tooManyRequests: [
    'The server is getting too many requests. Try again in {{minutes}} min.',
    'Der Server erhält zu viele Anfragen. Versuchen Sie es in {{minutes}} Min. erneut.',
  ],

  signedOut: ['Please sign in again.', 'Bitte melden Sie sich erneut an.'],
  wrongCredentials: ['The user name or the password is wrong.', 'Benutzername oder Passwort ist falsch.'],
  otpRequired: [
    'Enter the code from your authenticator app, or a recovery code.',
    'Geben Sie den Code aus Ihrer Authenticator-App oder einen Wiederherstellungscode ein.',
  ],
  wrongOtp: ['This code is wrong or has been used.', 'Dieser Code ist falsch oder bereits verwendet.'],
  wrongCode: [
    'This code is wrong or has been used. Check that the device with your authenticator app has the right time.',
    'Dieser Code ist falsch oder bereits verwendet. Prüfen Sie die Uhrzeit des Geräts mit Ihrer Authenticator-App.',
  ],
  firstPasswordExpired: [
    'This first password has expired. Ask whoever gave it to you for a new one.',
    'Dieses erste Passwort ist abgelaufen. Bitten Sie die Person, von der Sie es haben, um ein neues.',
  ],
  secondFactorKeyMissing: [
    'The server lacks the key for checking this code. Use a recovery code, and tell its operator.',
    'Dem Server fehlt der Schlüssel, um diesen Code zu prüfen. Verwenden Sie einen Wiederherstellungscode und informieren Sie den Betreiber.',
  ],
  secondFactorUnavailable: [
    'A second factor cannot be set up or required until the server’s operator has set a key in SECOND_FACTOR_KEYS.',
    'Ein zweiter Faktor lässt sich erst einrichten oder verlangen, wenn der Serverbetreiber in SECOND_FACTOR_KEYS einen Schlüssel hinterlegt hat.',
  ],
  secondFactorMustStay: [
    'Your organisation requires a second factor. You can replace yours, but not remove it.',
    'Ihre Organisation verlangt einen zweiten Faktor. Sie können Ihren ersetzen, aber nicht entfernen.',
  ],
  wrongPassword: ['This password is wrong.', 'Dieses Passwort ist falsch.'],
  tooManyAttempts: [
    'There were too many failed attempts. Try again in {{minutes}} min.',
    'Es gab zu viele Fehlversuche. Versuchen Sie es in {{minutes}} Min. erneut.',
  ],
  passwordChangeRequired: ['Choose your own password first.', 'Wählen Sie zuerst ein eigenes Passwort.'],
  secondFactorRequired: [
    'Your organisation requires a second factor.',
    'Ihre Organisation verlangt einen zweiten Faktor.',
  ],
  passwordTooShort: ['Use at least {{min}} characters.', 'Verwenden Sie mindestens {{min}} Zeichen.'],
  passwordTooLong: ['Use at most {{max}} characters.', 'Verwenden Sie höchstens {{max}} Zeichen.'],
  passwordTooCommon: [
    'This password is too easy to guess. Try a few unrelated words.',
    'Dieses Passwort ist zu leicht zu erraten. Versuchen Sie es mit mehreren zusammenhanglosen Wörtern.',
  ],
  passwordUnchanged: [
    'The new password has to differ from the current one.',
    'Das neue Passwort muss sich vom bisherigen unterscheiden.',
  ],

  officerOnly: ['Only the ISMS officer can do this.', 'Das kann nur die oder der ISB.'],
  ownAccount: [
    'Another ISMS officer has to make this change to your account.',
    'Diese Änderung an Ihrem Konto muss eine andere Person mit der Rolle ISB vornehmen.',
  ],
  invalidUsername: [
    'Use 2 to 100 letters, digits or . _ @ + -, and start with a letter or digit.',
    'Verwenden Sie 2 bis 100 Buchstaben, Ziffern oder . _ @ + -, beginnend mit Buchstabe oder Ziffer.',
  ],
  usernameTaken: ['This user name is taken.', 'Dieser Benutzername ist bereits vergeben.'],
  nameRequired: ['Choose a person.', 'Wählen Sie eine Person.'],
  hasAccount: ['This person already has an account.', 'Diese Person hat bereits ein Konto.'],
  readOnly: [
    'The organisation is read-only until a valid licence is entered.',
    'Ohne gültige Lizenz ist die Organisation schreibgeschützt.',
  ],
  keyRefused: ['The server does not accept this key.', 'Der Server nimmt diesen Schlüssel nicht an.'],

  hashMismatch: ['The file was damaged on its way.', 'Die Datei wurde bei der Übertragung beschädigt.'],
  unsupportedFile: [
    'The server does not take this kind of file.',
    'Der Server nimmt diesen Dateityp nicht an.',
  ],
  organisationNotEmpty: [
    'The organisation already has records, so nothing was moved in.',
    'Die Organisation enthält bereits Einträge. Es wurde nichts übertragen.',
  ],
  moveIncomplete: [
    'Not all of the workspace reached the server, so nothing was moved in. Try again.',
    'Der Arbeitsbereich kam nicht vollständig an. Es wurde nichts übertragen. Versuchen Sie es erneut.',
  ],
  moveInvalid: [
    'The server refused one of the records, so nothing was moved in.',
    'Der Server hat einen Eintrag abgelehnt. Es wurde nichts übertragen.',
  ],
} satisfies Texts;
