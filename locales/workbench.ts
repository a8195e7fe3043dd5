import type { Texts } from './pair';

export const list = {
  filtered: ['{{shown, number}} of {{total, number}}', '{{shown, number}} von {{total, number}}'],
  actions: ['List actions', 'Listenaktionen'],
  sortBy: ['Sort', 'Sortierung'],
  sorts: {
    number: ['by number', 'nach Nummer'],
    title: ['by title', 'nach Titel'],
    changed: ['last changed first', 'zuletzt geänderte zuerst'],
    due: ['next due first', 'nach Termin'],
    newest: ['newest first', 'neueste zuerst'],
  },
  owner: ['Owner', 'Verantwortlich'],
  responsible: ['Responsible', 'Verantwortlich'],
  flag: ['Flag', 'Hinweis'],
  moreFilters: ['More filters', 'Weitere Filter'],
  clearFilter: ['Show all', 'Alle anzeigen'],
  clearFilters: ['Clear search and filters', 'Suche und Filter zurücksetzen'],
  noMatch: ['Nothing matches', 'Keine Treffer'],
  noMatchHint: ['Try other words or fewer filters.', 'Versuchen Sie andere Wörter oder weniger Filter.'],
  draft: ['Draft', 'Entwurf'],
  resumeDraft: ['Not saved yet. Tap to continue.', 'Noch nicht gespeichert. Zum Fortsetzen antippen.'],
} satisfies Texts;

export const detail = {
  details: ['Details', 'Details'],
  actions: ['Record actions', 'Aktionen zum Eintrag'],
  nothingSelected: ['Nothing selected', 'Nichts ausgewählt'],
  selectHint: ['Choose a record from the list.', 'Wählen Sie einen Eintrag aus der Liste.'],
  selectOrCreateHint: [
    'Choose a record from the list, or create a new one.',
    'Wählen Sie einen Eintrag aus der Liste oder legen Sie einen neuen an.',
  ],
  nextNumber: ['Leave empty for the next number', 'Ohne Eingabe: die nächste Nummer'],
  gone: ['This record is no longer here', 'Diesen Eintrag gibt es nicht mehr'],
  goneHint: [
    'It was deleted, or the link belongs to another workspace.',
    'Er wurde gelöscht, oder der Link gehört zu einem anderen Arbeitsbereich.',
  ],
  changedToday: ['Changed today', 'Heute geändert'],
  changedOn: ['Changed {{date}}', 'Geändert am {{date}}'],
  changedBy: ['{{when}} by {{name}}', '{{when}} von {{name}}'],
  notSavedYet: ['Not saved yet', 'Noch nicht gespeichert'],
  unsaved: ['Unsaved changes', 'Nicht gespeichert'],
  needsLicence: ['Editing needs a licence', 'Bearbeiten nur mit Lizenz'],
  viewOnly: ['View only', 'Nur Ansicht'],
  saved: ['{{kind}} saved', '{{kind}} gespeichert'],
  deleted: ['{{kind}} deleted', '{{kind}} gelöscht'],
  discarded: ['Changes discarded', 'Änderungen verworfen'],
  undoing: ['Undoing…', 'Wird rückgängig gemacht …'],
  undone: ['Undone', 'Rückgängig gemacht'],
  keptOnUndo: [
    'Changed since, and left as it is: {{fields}}',
    'Inzwischen geändert und daher beibehalten: {{fields}}',
  ],
  addRow: ['Add row', 'Zeile hinzufügen'],
  row: ['row {{number}}', 'Zeile {{number}}'],
} satisfies Texts;

export const deletion = {
  title: ['Delete “{{title}}”?', '„{{title}}“ löschen?'],
  unreferenced: [
    'Nothing refers to it. You can undo this.',
    'Nichts verweist darauf. Sie können das rückgängig machen.',
  ],
  referenced_one: [
    'One record refers to it and will lose the link. You can undo this.',
    'Ein Eintrag verweist darauf und verliert die Verknüpfung. Sie können das rückgängig machen.',
  ],
  referenced_other: [
    '{{count, number}} records refer to it and will lose the link. You can undo this.',
    '{{count, number}} Einträge verweisen darauf und verlieren die Verknüpfung. Sie können das rückgängig machen.',
  ],
} satisfies Texts;

export const picker = {
  choose: ['Choose', 'Auswählen'],
  link: ['Link or create', 'Verknüpfen'],
  linkNamed: ['Link or create: {{name}}', 'Verknüpfen: {{name}}'],
  unlink: ['Unlink {{name}}', 'Verknüpfung mit {{name}} lösen'],
  nothingLinked: ['Nothing linked yet.', 'Noch nichts verknüpft.'],
  searchOrCreate: ['Search, or type a new name', 'Suchen oder neu anlegen'],
  create: ['Create “{{title}}”', '„{{title}}“ anlegen'],
  typeToCreate: [
    'There is none yet. Type a name to create the first.',
    'Es gibt noch keinen Eintrag. Geben Sie einen Namen ein, um den ersten anzulegen.',
  ],
  clear: ['Clear selection', 'Auswahl entfernen'],
  selected: ['{{count, number}} selected', '{{count, number}} ausgewählt'],
} satisfies Texts;
