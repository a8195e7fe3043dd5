import type { Texts } from './pair';

export const history = {
  tab: ['History', 'Verlauf'],
  none: ['No changes are on record.', 'Es sind keine Änderungen verzeichnet.'],
  unknownPerson: ['Unknown person', 'Unbekannte Person'],
  events: {
    created: ['Created', 'Angelegt'],
    changed: ['Changed', 'Geändert'],
    deleted: ['Deleted', 'Gelöscht'],
    restored: ['Restored', 'Wiederhergestellt'],
  },
  accepted: ['Residual score {{score}} accepted', 'Restrisiko {{score}} akzeptiert'],
  approved: ['Version {{version}} approved', 'Version {{version}} freigegeben'],
  sides: {
    before: ['Before', 'Vorher'],
    after: ['After', 'Nachher'],
    removed: ['Removed', 'Entfernt'],
    added: ['Added', 'Ergänzt'],
  },
  empty: ['empty', 'leer'],
  reordered: ['Only the order changed.', 'Nur die Reihenfolge hat sich geändert.'],
  atEndOf: ['Show as it was at the end of', 'Stand zum Monatsende anzeigen'],
  showAsOf: ['Show as it was on {{when}}', 'Stand vom {{when}} anzeigen'],
  asOf: ['As it was on {{when}}', 'Stand vom {{when}}'],
  otherDay: ['Show another day', 'Anderen Tag anzeigen'],
  notYet: ['The record did not exist yet.', 'Diesen Eintrag gab es noch nicht.'],
  wasDeleted: ['The record was deleted at that time.', 'Der Eintrag war zu dieser Zeit gelöscht.'],
  notAccepted: ['No acceptance stood at that time.', 'Zu dieser Zeit bestand keine Risikoakzeptanz.'],
  deleted: {
    title: ['Deleted records', 'Gelöschte Einträge'],
    search: ['Search deleted records', 'Gelöschte Einträge durchsuchen'],
    everywhere: ['All modules', 'Alle Module'],
    none: ['Nothing has been deleted', 'Nichts wurde gelöscht'],
    purpose: [
      'A deleted record stays here, and comes back with its links when you restore it.',
      'Ein gelöschter Eintrag bleibt hier und kehrt beim Wiederherstellen mit seinen Verknüpfungen zurück.',
    ],
    by: ['{{kind}} · deleted {{when}} by {{name}}', '{{kind}} · am {{when}} gelöscht von {{name}}'],
    restore: ['Restore', 'Wiederherstellen'],
    restoreNamed: ['Restore {{name}}', '{{name}} wiederherstellen'],
  },
} satisfies Texts;

export const connections = {
  tab: ['Connections', 'Bezüge'],
  chain: ['From cause to evidence', 'Von der Ursache zum Nachweis'],
  outgoing: ['Links to', 'Verweist auf'],
  incoming: ['{{kind}} that link here', '{{kind}}, die hierher verweisen'],
  none: ['No connections yet', 'Noch keine Bezüge'],
  purpose: [
    'What this record links to, and what links to it, appears here.',
    'Hier erscheint, worauf dieser Eintrag verweist und was auf ihn verweist.',
  ],
  more: ['{{count, number}} more', '{{count, number}} weitere'],
  evidenceFor: ['for {{refs}}', 'für {{refs}}'],
  stages: {
    causes: ['Assets, threats and vulnerabilities', 'Werte, Bedrohungen und Schwachstellen'],
    risks: ['Risks', 'Risiken'],
    measures: ['Measures', 'Maßnahmen'],
    controls: ['Controls', 'Controls'],
    evidence: ['Evidence', 'Nachweise'],
  },
  gaps: {
    causes: ['No asset, threat or vulnerability', 'Kein Wert, keine Bedrohung oder Schwachstelle'],
    risks: ['No risk', 'Kein Risiko'],
    measures: ['No measure', 'Keine Maßnahme'],
    controls: ['No control', 'Kein Control'],
    evidence: ['No evidence', 'Kein Nachweis'],
  },
} satisfies Texts;
