import type { Texts } from './pair';

export const sync = {
  offline: ['Offline', 'Offline'],
  failed: ['Sync failed', 'Synchronisierung gestört'],
  syncing: ['Syncing', 'Wird synchronisiert'],
  allSynced: ['All changes synced', 'Alle Änderungen synchronisiert'],
  pending: ['{{count, number}} pending', '{{count, number}} ausstehend'],
  conflict_one: ['1 conflict', '1 Konflikt'],
  conflict_other: ['{{count, number}} conflicts', '{{count, number}} Konflikte'],
  refused_one: ['1 change refused', '1 Änderung abgelehnt'],
  refused_other: ['{{count, number}} changes refused', '{{count, number}} Änderungen abgelehnt'],
  sending: ['Sending a file, {{percent}} %', 'Datei wird gesendet, {{percent}} %'],
  fetching: ['Fetching a file, {{percent}} %', 'Datei wird geladen, {{percent}} %'],
  now: ['Sync now', 'Jetzt synchronisieren'],
  resolve: ['Resolve', 'Lösen'],
  review: ['Review', 'Ansehen'],
  later: ['It will sync when you are online.', 'Wird synchronisiert, sobald Sie online sind.'],
  states: {
    pending: ['Pending', 'Ausstehend'],
    conflict: ['Conflict', 'Konflikt'],
    refused: ['Refused', 'Abgelehnt'],
  },
  first: ['Fetching the workspace of {{name}}', 'Der Arbeitsbereich von {{name}} wird geladen'],
  received: ['{{count, number}} records so far', 'Bisher {{count, number}} Einträge'],
  closed: ['This workspace is no longer open.', 'Dieser Arbeitsbereich ist nicht mehr geöffnet.'],
} satisfies Texts;

export const conflicts = {
  title: ['Resolve conflict', 'Konflikt lösen'],
  changedBy: [
    '{{name}} changed this on {{at}}, and so did you. Choose what to keep for each field.',
    '{{name}} hat diesen Eintrag am {{at}} geändert, Sie ebenfalls. Wählen Sie je Feld, was gelten soll.',
  ],
  deletedBy: [
    '{{name}} deleted this on {{at}}, and you changed it. Choose what to keep.',
    '{{name}} hat diesen Eintrag am {{at}} gelöscht, Sie haben ihn geändert. Wählen Sie, was gelten soll.',
  ],
  somebody: ['Somebody', 'Jemand'],
  sides: { mine: ['Mine', 'Meine Fassung'], theirs: ['Server', 'Server'], both: ['Both', 'Beide'] },
  all: { mine: ['All mine', 'Überall meine'], theirs: ['All the server’s', 'Überall Server'] },
  contested: ['Changed on both sides', 'Beidseitig geändert'],
  empty: ['Empty', 'Leer'],
  deleted: ['Deleted', 'Gelöscht'],
  kept: ['Kept', 'Bleibt erhalten'],
  later: ['Later', 'Später'],
  keep: ['Keep chosen values', 'Auswahl übernehmen'],
  resolved: ['Conflict resolved', 'Konflikt gelöst'],
  changedAgain: [
    'The record has changed again. Please look at it once more.',
    'Der Eintrag wurde erneut geändert. Bitte prüfen Sie ihn noch einmal.',
  ],
} satisfies Texts;

export const refused = {
  title: ['Refused changes', 'Abgelehnte Änderungen'],
  hint: [
    'The server did not take these, so only you see them. Mend the record, try again, or discard your change.',
    'Der Server hat diese Änderungen nicht angenommen, daher sind sie nur für Sie sichtbar. Korrigieren Sie den Eintrag, versuchen Sie es erneut oder verwerfen Sie Ihre Änderung.',
  ],
  none: ['No change is refused.', 'Keine Änderung ist abgelehnt.'],
  open: ['Open', 'Öffnen'],
  retryAll: ['Try all again', 'Alle erneut versuchen'],
  discardAll: ['Discard all', 'Alle verwerfen'],
  discard_one: ['Discard this change?', 'Diese Änderung verwerfen?'],
  discard_other: ['Discard {{count, number}} changes?', '{{count, number}} Änderungen verwerfen?'],
  discardHint: [
    'The server’s version comes back, and a record that it never had is removed. This cannot be undone.',
    'Es gilt wieder die Fassung des Servers. Ein Eintrag, den er nie hatte, wird entfernt. Das lässt sich nicht rückgängig machen.',
  ],
} satisfies Texts;

export const mode = {
  title: ['Mode and server', 'Modus und Server'],
  label: ['Mode', 'Modus'],
  standalone: ['Standalone', 'Einzelplatz'],
  server: ['Server', 'Server'],
  standaloneHint: [
    'Your records are on this device alone. On a server, your team works on them together, each in their role.',
    'Ihre Daten liegen nur auf diesem Gerät. Auf einem Server arbeitet Ihr Team gemeinsam daran, alle in ihrer Rolle.',
  ],
  connect: ['Connect to a server', 'Mit einem Server verbinden'],
  connectHint: [
    'Your standalone workspace stays on this device. If the organisation is still empty, its ISMS officer can move the workspace in afterwards.',
    'Ihr Einzelplatz-Arbeitsbereich bleibt auf diesem Gerät. Ist die Organisation noch leer, kann ihn die oder der ISB anschließend dorthin übertragen.',
  ],
  change: ['Change server', 'Server wechseln'],
  changeHint: [
    'Each server and account has its own copy on this device. Nothing is carried over from this one.',
    'Jeder Server und jedes Konto hat auf diesem Gerät eine eigene Kopie. Aus der jetzigen wird nichts übernommen.',
  ],
  kept: [
    'This device holds a standalone workspace.',
    'Auf diesem Gerät liegt ein Einzelplatz-Arbeitsbereich.',
  ],
  reopen: ['Open standalone workspace', 'Einzelplatz öffnen'],
  reopenHint: [
    'You are signed out of the server, and go on with the standalone workspace on this device.',
    'Sie werden vom Server abgemeldet und arbeiten mit dem Einzelplatz-Arbeitsbereich dieses Geräts weiter.',
  ],
  copy: ['Copy to standalone', 'Als Einzelplatz kopieren'],
  copyHint: [
    'All records, their history and their files are copied to this device, and you are signed out. The copy is not synced, and the server keeps everything.',
    'Alle Einträge werden mit Verlauf und Dateien auf dieses Gerät kopiert, und Sie werden abgemeldet. Die Kopie wird nicht synchronisiert, auf dem Server bleibt alles erhalten.',
  ],
  copyReplaces: [
    'The standalone workspace that this device holds is erased and replaced. To keep it, open it and export a backup first.',
    'Der bisherige Einzelplatz-Arbeitsbereich dieses Geräts wird gelöscht und ersetzt. Um ihn zu behalten, öffnen Sie ihn und exportieren Sie zuerst eine Sicherung.',
  ],
  copied: ['Copied to standalone', 'Als Einzelplatz kopiert'],
  empty: [
    'This organisation has no records yet. Until it has, you can move a workspace in.',
    'Diese Organisation hat noch keine Einträge. Solange das so ist, können Sie einen Arbeitsbereich übertragen.',
  ],
  move: ['Move workspace in', 'Arbeitsbereich übertragen'],
  moveBackup: ['Move a backup in', 'Sicherung übertragen'],
  moveHint: [
    'All records of “{{source}}” go to “{{target}}” at {{address}}, with their history and files. Everyone with an account there can read them. This cannot be undone.',
    'Alle Einträge von „{{source}}“ werden mit Verlauf und Dateien in „{{target}}“ auf {{address}} übertragen. Alle mit einem Konto dort können sie lesen. Das lässt sich nicht rückgängig machen.',
  ],
  moveSignatures: [
    'Acceptances and approvals are marked as recorded before the move.',
    'Akzeptanzen und Freigaben werden als vor dem Umzug erfasst gekennzeichnet.',
  ],
  moveErases: [
    'The standalone workspace is then removed from this device.',
    'Der Einzelplatz-Arbeitsbereich wird danach von diesem Gerät entfernt.',
  ],
  sameAs: ['I am {{name}} in that workspace', 'Ich bin in diesem Arbeitsbereich {{name}}'],
  moved: ['Workspace moved in', 'Arbeitsbereich übertragen'],
} satisfies Texts;
