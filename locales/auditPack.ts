import type { Texts } from './pair';

export const auditPack = {
  title: ['Audit pack', 'Auditpaket'],
  purpose: [
    'One ZIP file for the auditor: every report, the approved versions, your evidence in its folders, an index by clause and control, and checksums.',
    'Eine ZIP-Datei für das Audit: alle Berichte, die freigegebenen Versionen, Ihre Nachweise in ihren Ordnern, ein Verzeichnis nach Normabschnitt und Control sowie Prüfsummen.',
  ],
  create: ['Create audit pack', 'Auditpaket erstellen'],
  done: ['Audit pack created', 'Auditpaket erstellt'],
  failed: ['The audit pack could not be created', 'Das Auditpaket konnte nicht erstellt werden'],
  cancelled: ['It was cancelled.', 'Der Vorgang wurde abgebrochen.'],
  tooLarge: [
    'An audit pack holds at most {{files, number}} files and {{gigabytes, number}} GB of attachments.',
    'Ein Auditpaket fasst höchstens {{files, number}} Dateien und {{gigabytes, number}} GB an Anhängen.',
  ],
  lacks_one: [
    '1 file could not be read on this device. The pack’s index names it.',
    '1 Datei war auf diesem Gerät nicht lesbar. Das Verzeichnis im Paket nennt sie.',
  ],
  lacks_other: [
    '{{count, number}} files could not be read on this device. The pack’s index names them all.',
    '{{count, number}} Dateien waren auf diesem Gerät nicht lesbar. Das Verzeichnis im Paket nennt sie alle.',
  ],
  parts: {
    reports: ['Reports', 'Berichte'],
    approved: ['Approved versions', 'Freigegebene Versionen'],
    evidence: ['Evidence', 'Nachweise'],
  },
  guide: [
    'Unpack the whole ZIP file so that the links work. SHA256SUMS.txt holds the checksum of every file.',
    'Entpacken Sie die ganze ZIP-Datei, damit die Links funktionieren. SHA256SUMS.txt enthält die Prüfsumme jeder Datei.',
  ],
  editions: [
    'A report with a version number shows the records as they were approved. All others show them as of this pack’s date, and are marked “Draft”.',
    'Ein Bericht mit Versionsnummer zeigt den freigegebenen Stand. Alle anderen zeigen den Stand dieses Pakets und tragen den Vermerk „Entwurf“.',
  ],
  keptElsewhere: ['Evidence kept elsewhere', 'Nachweise an anderer Stelle'],
  missing: ['missing', 'fehlt'],
  missingFiles: ['Missing from this pack', 'Fehlt in diesem Paket'],
} satisfies Texts;
