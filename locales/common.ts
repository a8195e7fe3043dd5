import type { Texts } from './pair';

export const common = {
  appName: ['Bergfried', 'Bergfried'],
  add: ['Add', 'Hinzufügen'],
  back: ['Back', 'Zurück'],
  cancel: ['Cancel', 'Abbrechen'],
  clear: ['Clear', 'Leeren'],
  close: ['Close', 'Schließen'],
  continue: ['Continue', 'Weiter'],
  delete: ['Delete', 'Löschen'],
  discard: ['Discard', 'Verwerfen'],
  dismiss: ['Dismiss', 'Ausblenden'],
  done: ['Done', 'Fertig'],
  language: ['Language', 'Sprache'],
  languages: { en: ['English', 'English'], de: ['Deutsch', 'Deutsch'] },
  loading: ['Loading', 'Wird geladen'],
  more: ['More', 'Mehr'],
  new: ['New', 'Neu'],
  none: ['None', 'Ohne'],
  remove: ['Remove {{name}}', '{{name}} entfernen'],
  retry: ['Try again', 'Erneut versuchen'],
  save: ['Save', 'Speichern'],
  search: ['Search', 'Suchen'],
  undo: ['Undo', 'Rückgängig'],
  viewAll: ['View all', 'Alle anzeigen'],
  showMore: ['Show more ({{count, number}})', 'Weitere anzeigen ({{count, number}})'],
  pickDate: ['Open calendar', 'Kalender öffnen'],
  dateFormat: ['DD/MM/YYYY', 'TT.MM.JJJJ'],
  time: ['Time', 'Uhrzeit'],
  timeFormat: ['hh:mm', 'hh:mm'],
  now: ['Now', 'Jetzt'],
} satisfies Texts;

export const answers = {
  yes: ['Yes', 'Ja'],
  no: ['No', 'Nein'],
  undecided: ['Undecided', 'Offen'],
} satisfies Texts;

export const days = {
  today: ['Today', 'Heute'],
  tomorrow: ['Tomorrow', 'Morgen'],
  yesterday: ['Yesterday', 'Gestern'],
  ago: ['{{count, number}} days ago', 'vor {{count, number}} Tagen'],
} satisfies Texts;

/** Labels for every kind that has none of its own for the field. */
export const fields = {
  ref: ['Number', 'Nummer'],
  title: ['Title', 'Titel'],
  name: ['Name', 'Name'],
  value: ['Value', 'Wert'],
  description: ['Description', 'Beschreibung'],
  kind: ['Kind', 'Art'],
  type: ['Type', 'Typ'],
  status: ['Status', 'Status'],
  date: ['Date', 'Datum'],
  note: ['Note', 'Notiz'],
  version: ['Version', 'Version'],
  ownerId: ['Owner', 'Verantwortliche(r)'],
  responsibleId: ['Responsible person', 'Verantwortliche(r)'],
  due: ['Due date', 'Fällig am'],
  completedOn: ['Date completed', 'Erledigt am'],
  justification: ['Justification', 'Begründung'],
  assetIds: ['Assets', 'Werte'],
  controlIds: ['Controls', 'Controls'],
  measureIds: ['Measures', 'Maßnahmen'],
  clauses: ['Clauses', 'Normabschnitte'],
  signerName: ['Signed by', 'Unterzeichnet von'],
  signerRole: ['Role', 'Rolle'],
  recordedBeforeMove: ['Recorded before the move to the server', 'Vor dem Umzug auf den Server erfasst'],
} satisfies Texts;

export const errors = {
  unexpected: ['Something went wrong: {{cause}}', 'Etwas ist schiefgegangen: {{cause}}'],
  notSaved: ['Not saved', 'Nicht gespeichert'],
  notLoaded: [
    'A part of the app could not be loaded. Check the connection and try again, or reload the page.',
    'Ein Teil der App konnte nicht geladen werden. Prüfen Sie die Verbindung und versuchen Sie es erneut, oder laden Sie die Seite neu.',
  ],
  storageWrite: [
    'The device could not store the change ({{cause}}). Your input is still here: free some space and try again.',
    'Das Gerät konnte die Änderung nicht speichern ({{cause}}). Ihre Eingaben bleiben erhalten: Schaffen Sie Platz und versuchen Sie es erneut.',
  ],
  storageNewer: [
    'This workspace was stored by a newer version of Bergfried. Update the app to open it.',
    'Dieser Arbeitsbereich wurde mit einer neueren Version von Bergfried gespeichert. Aktualisieren Sie die App, um ihn zu öffnen.',
  ],
  storageUnreadable: [
    'What is stored here cannot be read. This happens on a device that was set up from another one, since the key stays behind. Import a backup to go on.',
    'Die gespeicherten Daten sind nicht lesbar. Das passiert, wenn ein Gerät von einem anderen übernommen wurde, denn der Schlüssel bleibt dort. Importieren Sie eine Sicherung, um weiterzuarbeiten.',
  ],
  fileUnreadable: [
    '“{{name}}” could not be read. It may have been moved, or access was denied.',
    '„{{name}}“ konnte nicht gelesen werden. Die Datei wurde verschoben oder der Zugriff verweigert.',
  ],
} satisfies Texts;
