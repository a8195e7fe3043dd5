import type { Texts } from './pair';

export const bulk = {
  start: ['Select several', 'Mehrere auswählen'],
  stop: ['Stop selecting', 'Auswahl beenden'],
  all: ['All {{count, number}} shown', 'Alle {{count, number}}'],
  edit_zero: ['Edit', 'Bearbeiten'],
  edit_one: ['Edit 1', '1 bearbeiten'],
  edit_other: ['Edit {{count, number}}', '{{count, number}} bearbeiten'],
  set: ['Set for all', 'Für alle festlegen'],
  link: ['Link all to', 'Alle verknüpfen mit'],
  empty: ['Empty this field on all', 'Dieses Feld bei allen leeren'],
  emptied: ['This field will be empty on all of them.', 'Dieses Feld wird bei allen geleert.'],
  oneReason: [
    'One text for all. Left empty, each keeps its own, unless a yes or no is reversed.',
    'Ein Text für alle. Ohne Eingabe bleibt der bisherige, außer ein Ja oder Nein wird umgekehrt.',
  ],
  linksStay: ['Existing links stay as they are.', 'Bestehende Verknüpfungen bleiben erhalten.'],
  oneStep: [
    'This is one step, and you can undo it.',
    'Das ist ein Schritt, den Sie rückgängig machen können.',
  ],
  nothingToChange: ['This would change nothing.', 'Das würde nichts ändern.'],
  change: {
    confirm_zero: ['Change', 'Ändern'],
    confirm_one: ['Change 1 record', '1 Eintrag ändern'],
    confirm_other: ['Change {{count, number}} records', '{{count, number}} Einträge ändern'],
    done_one: ['1 record changed', '1 Eintrag geändert'],
    done_other: ['{{count, number}} records changed', '{{count, number}} Einträge geändert'],
  },
  delete: {
    confirm_one: ['Delete 1 record', '1 Eintrag löschen'],
    confirm_other: ['Delete {{count, number}} records', '{{count, number}} Einträge löschen'],
    done_one: ['1 record deleted', '1 Eintrag gelöscht'],
    done_other: ['{{count, number}} records deleted', '{{count, number}} Einträge gelöscht'],
  },
  refused_one: ['One record will be left as it is:', 'Ein Eintrag bleibt unverändert:'],
  refused_other: [
    '{{count, number}} records will be left as they are:',
    '{{count, number}} Einträge bleiben unverändert:',
  ],
  unaccepted_one: [
    'This ends the acceptance of one risk. It must be signed again, even if you undo.',
    'Damit endet die Akzeptanz eines Risikos. Es muss neu unterzeichnet werden, auch nach „Rückgängig“.',
  ],
  unaccepted_other: [
    'This ends the acceptance of {{count, number}} risks. They must be signed again, even if you undo.',
    'Damit endet die Akzeptanz von {{count, number}} Risiken. Sie müssen neu unterzeichnet werden, auch nach „Rückgängig“.',
  ],
  unlinked_one: ['One record will lose a link:', 'Ein Eintrag verliert eine Verknüpfung:'],
  unlinked_other: [
    '{{count, number}} records will lose a link:',
    '{{count, number}} Einträge verlieren eine Verknüpfung:',
  ],
  duplicate: ['Duplicate', 'Duplizieren'],
  copyOf: ['{{title}} (copy)', '{{title}} (Kopie)'],
  notCopied: ['Nothing copied', 'Nichts übernommen'],
  draftFirst: ['Save or discard this draft first.', 'Speichern oder verwerfen Sie zuerst diesen Entwurf.'],
} satisfies Texts;
