import type { Texts } from './pair';

export const backup = {
  title: ['Backup', 'Sicherung'],
  purpose: [
    'One JSON file with every record, the history and all attachments.',
    'Eine JSON-Datei mit allen Einträgen, dem Verlauf und sämtlichen Anhängen.',
  ],
  last: ['Last backup: {{time}}', 'Letzte Sicherung: {{time}}'],
  never: ['No backup yet', 'Noch keine Sicherung'],
  reminder: [
    'Your last backup is from {{date}}. Everything since then exists only on this device.',
    'Ihre letzte Sicherung stammt vom {{date}}. Alles Neuere liegt nur auf diesem Gerät.',
  ],
  firstReminder: [
    'You have no backup yet. Your records exist only on this device.',
    'Sie haben noch keine Sicherung. Ihre Daten liegen nur auf diesem Gerät.',
  ],

  export: ['Export backup', 'Sicherung exportieren'],
  exportHint: [
    'The file lists your risks and weaknesses. Without a passphrase, anyone who gets hold of it can read them.',
    'Die Datei enthält Ihre Risiken und Schwachstellen. Ohne Passphrase kann sie lesen, wer sie in die Hände bekommt.',
  ],
  protect: ['Protect with a passphrase', 'Mit einer Passphrase schützen'],
  passphrase: ['Passphrase', 'Passphrase'],
  repeatPassphrase: ['Repeat passphrase', 'Passphrase wiederholen'],
  passphraseHint: [
    'Keep the passphrase safe. Without it nobody can restore this backup.',
    'Bewahren Sie die Passphrase gut auf. Ohne sie kann niemand diese Sicherung wiederherstellen.',
  ],
  passphraseShort: [
    'Use at least {{minLength}} characters.',
    'Verwenden Sie mindestens {{minLength}} Zeichen.',
  ],
  passphraseDiffers: ['The two passphrases differ.', 'Die beiden Passphrasen stimmen nicht überein.'],
  startExport: ['Export', 'Exportieren'],
  exporting: ['Writing the backup', 'Sicherung wird geschrieben'],
  exported: ['Backup exported', 'Sicherung exportiert'],
  keepElsewhere: ['Keep it away from this device.', 'Bewahren Sie sie getrennt von diesem Gerät auf.'],
  exportedWithGaps: ['Backup exported, with gaps', 'Sicherung mit Lücken exportiert'],
  missing_one: [
    'This attachment is missing from the backup. Its record is included.',
    'Dieser Anhang fehlt in der Sicherung. Sein Eintrag ist enthalten.',
  ],
  missing_other: [
    'These {{count, number}} attachments are missing from the backup. Their records are included.',
    'Diese {{count, number}} Anhänge fehlen in der Sicherung. Ihre Einträge sind enthalten.',
  ],
  serverOutOfReach: [
    'The server could not be reached, so the backup holds only what this device has. Export again once you are connected.',
    'Der Server war nicht erreichbar, daher enthält die Sicherung nur, was auf diesem Gerät liegt. Exportieren Sie erneut, sobald die Verbindung steht.',
  ],
  unreadable_one: [
    'One entry was damaged when the backup was made, and cannot be restored.',
    'Ein Eintrag war beim Sichern beschädigt und lässt sich nicht wiederherstellen.',
  ],
  unreadable_other: [
    '{{count, number}} entries were damaged when the backup was made, and cannot be restored.',
    '{{count, number}} Einträge waren beim Sichern beschädigt und lassen sich nicht wiederherstellen.',
  ],

  restore: ['Import backup', 'Sicherung importieren'],
  checking: ['Checking the backup', 'Sicherung wird geprüft'],
  madeOn: ['Backup of {{time}}', 'Sicherung vom {{time}}'],
  contents: ['Contents', 'Inhalt'],
  now: ['Now', 'Jetzt'],
  files: ['Files', 'Dateien'],
  replaceWarning: [
    'This replaces all data of “{{name}}” on this device and cannot be undone.',
    'Das ersetzt alle Daten von „{{name}}“ auf diesem Gerät und lässt sich nicht rückgängig machen.',
  ],
  startRestore: ['Restore', 'Wiederherstellen'],
  replace: ['Replace everything', 'Alles ersetzen'],
  restored: ['Backup restored', 'Sicherung wiederhergestellt'],
  notRestored: ['Not restored', 'Nicht wiederhergestellt'],
  nothingChanged: ['Nothing on this device was changed.', 'Auf diesem Gerät wurde nichts verändert.'],
  obstacles: {
    shared: [
      'An import would overwrite your colleagues’ work. While an organisation has no records, its officer can move a backup in from the dashboard.',
      'Ein Import würde die Arbeit der anderen überschreiben. Solange eine Organisation keine Einträge hat, können ISB auf der Übersicht eine Sicherung übertragen.',
    ],
    readOnly: [
      'Without a licence, a backup can only be imported into an empty app.',
      'Ohne Lizenz lässt sich eine Sicherung nur in eine leere App importieren.',
    ],
  },
  errors: {
    notABackup: ['This file is not a Bergfried backup.', 'Diese Datei ist keine Bergfried-Sicherung.'],
    newer: [
      'This backup was made by a newer version of Bergfried. Update the app to import it.',
      'Diese Sicherung stammt aus einer neueren Version von Bergfried. Aktualisieren Sie die App, um sie zu importieren.',
    ],
    truncated: [
      'This backup is incomplete: the file ends too early. Copy or download it again.',
      'Diese Sicherung ist unvollständig: Die Datei endet zu früh. Kopieren oder laden Sie sie erneut.',
    ],
    damaged: ['This backup is damaged (near {{place}}).', 'Diese Sicherung ist beschädigt (bei {{place}}).'],
    tooMany: [
      'This backup holds more than {{limit, number}} records, which is the limit.',
      'Diese Sicherung enthält mehr als die möglichen {{limit, number}} Einträge.',
    ],
    notStored: [
      'The device could not store the backup ({{cause}}). Free some space and try again.',
      'Das Gerät konnte die Sicherung nicht speichern ({{cause}}). Schaffen Sie Platz und versuchen Sie es erneut.',
    ],
    needsPassphrase: [
      'This backup is protected with a passphrase.',
      'Diese Sicherung ist mit einer Passphrase geschützt.',
    ],
    wrongPassphrase: [
      'The passphrase is wrong, or the file was changed.',
      'Die Passphrase ist falsch, oder die Datei wurde verändert.',
    ],
    cancelled: ['Cancelled.', 'Abgebrochen.'],
  },

  reset: ['Reset app', 'App zurücksetzen'],
  resetTitle: ['Reset the app?', 'App zurücksetzen?'],
  resetWarning: [
    'Every record, the history and all attachments on this device will be erased. Only a backup brings them back.',
    'Alle Einträge, der Verlauf und sämtliche Anhänge auf diesem Gerät werden gelöscht. Nur eine Sicherung bringt sie zurück.',
  ],
  erase: ['Erase everything', 'Alles löschen'],
  notReset: ['The reset did not finish', 'Das Zurücksetzen wurde nicht abgeschlossen'],
} satisfies Texts;

export const damage = {
  notice: [
    'Part of the stored data is damaged and left out: {{names}}. The rest works, and the damaged bytes are kept. An earlier backup brings the missing part back.',
    'Ein Teil der gespeicherten Daten ist beschädigt und fehlt: {{names}}. Der Rest funktioniert, und die beschädigten Bytes bleiben erhalten. Eine frühere Sicherung bringt den fehlenden Teil zurück.',
  ],
  history: ['History', 'Verlauf'],
  queue: [
    'Edits that were waiting to be sent are damaged and did not reach the server. Check your latest changes and enter again what is missing.',
    'Ausstehende Änderungen sind beschädigt und haben den Server nicht erreicht. Prüfen Sie Ihre letzten Änderungen und tragen Sie Fehlendes erneut ein.',
  ],
  save: ['Save damaged data', 'Beschädigte Daten speichern'],
} satisfies Texts;
