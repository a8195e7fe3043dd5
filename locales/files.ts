import type { Texts } from './pair';

export const files = {
  add: ['Add file', 'Datei hinzufügen'],
  takePhoto: ['Take photo', 'Foto aufnehmen'],
  photoName: ['Photo {{time}}', 'Foto {{time}}'],
  accepted: ['PDFs and images of up to 25 MB each.', 'PDFs und Bilder mit jeweils bis zu 25 MB.'],
  count_one: ['1 file', '1 Datei'],
  count_other: ['{{count, number}} files', '{{count, number}} Dateien'],
  open: ['Open {{name}}', '{{name}} öffnen'],
  saveCopy: ['Save a copy', 'Kopie speichern'],
  saveCopyOf: ['Save a copy of {{name}}', 'Kopie von {{name}} speichern'],
  notAttached: ['Not attached', 'Nicht angehängt'],
  notOpened: ['The file cannot be opened', 'Die Datei lässt sich nicht öffnen'],
  notShown: ['This image cannot be shown here', 'Dieses Bild lässt sich hier nicht anzeigen'],
  notShownHint: [
    'Save a copy to open it in another app.',
    'Speichern Sie eine Kopie, um es in einer anderen App zu öffnen.',
  ],
  tooLarge: ['“{{name}}” is larger than 25 MB.', '„{{name}}“ ist größer als 25 MB.'],
  wrongType: [
    '“{{name}}” is neither a PDF nor a supported image, such as a PNG or JPEG.',
    '„{{name}}“ ist weder ein PDF noch ein unterstütztes Bild wie PNG oder JPEG.',
  ],
  notStored: [
    'The device could not store “{{name}}” ({{cause}}). Free some space and try again.',
    'Das Gerät konnte „{{name}}“ nicht speichern ({{cause}}). Schaffen Sie Platz und versuchen Sie es erneut.',
  ],
  missing: [
    '“{{name}}” is missing from storage. The record is unchanged: add the file again.',
    '„{{name}}“ fehlt im Speicher. Der Eintrag bleibt unverändert: Fügen Sie die Datei erneut hinzu.',
  ],
  accessDenied: [
    'The file could not be fetched. It may have been moved, or access was denied.',
    'Die Datei konnte nicht abgerufen werden. Sie wurde verschoben oder der Zugriff verweigert.',
  ],
  cameraDenied: [
    'Bergfried may not use the camera. Allow it in the settings of your device.',
    'Bergfried darf die Kamera nicht verwenden. Erlauben Sie es in den Einstellungen Ihres Geräts.',
  ],
  removed: {
    title: ['Erase removed files', 'Entfernte Dateien löschen'],
    warning: [
      'A file that you remove from a record is kept, so that its history can still open it. Erasing cannot be undone.',
      'Eine aus einem Eintrag entfernte Datei bleibt erhalten, damit sie sich im Verlauf noch öffnen lässt. Das Löschen lässt sich nicht rückgängig machen.',
    ],
    none: ['There are no removed files.', 'Es gibt keine entfernten Dateien.'],
    neverSaved_one: [
      '1 file that was added and never saved is not listed here, and will be erased.',
      '1 Datei, die hinzugefügt und nie gespeichert wurde, ist hier nicht aufgeführt und wird gelöscht.',
    ],
    neverSaved_other: [
      '{{count, number}} files that were added and never saved are not listed here, and will be erased.',
      '{{count, number}} Dateien, die hinzugefügt und nie gespeichert wurden, sind hier nicht aufgeführt und werden gelöscht.',
    ],
    damaged: [
      'No file is erased while the storage is damaged, since an unreadable record may still need it.',
      'Solange der Speicher beschädigt ist, wird keine Datei gelöscht, weil ein unlesbarer Eintrag sie noch brauchen könnte.',
    ],
    erase: ['Erase for good', 'Endgültig löschen'],
    erased_one: ['1 file erased', '1 Datei gelöscht'],
    erased_other: ['{{count, number}} files erased', '{{count, number}} Dateien gelöscht'],
    notErased: ['Not erased', 'Nicht gelöscht'],
  },
} satisfies Texts;
