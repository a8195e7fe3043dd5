import type { Texts } from './pair';

export const actions = {
  one: ['Action', 'Korrekturmaßnahme'],
  many: ['Actions', 'Korrektur & Verbesserung'],
  count_one: ['1 action', '1 Maßnahme'],
  count_other: ['{{count, number}} actions', '{{count, number}} Maßnahmen'],
  new: ['New action', 'Neue Korrekturmaßnahme'],
  search: ['Search actions', 'Maßnahmen durchsuchen'],
  empty: ['No actions yet', 'Noch keine Korrekturen oder Verbesserungen'],
  purpose: [
    'An action removes the cause of a fault or improves the ISMS, and is checked for its effect afterwards.',
    'Eine Korrektur- oder Verbesserungsmaßnahme beseitigt eine Ursache oder bringt das ISMS voran und wird danach auf Wirksamkeit geprüft.',
  ],
  fields: {
    text: ['Action', 'Maßnahme'],
    source: ['Source', 'Quelle'],
    sourceId: ['Raised from', 'Ausgelöst durch'],
    correction: ['Immediate correction', 'Sofortmaßnahme'],
    rootCause: ['Root cause', 'Ursache'],
    raisedOn: ['Date raised', 'Angelegt am'],
    verifyOn: ['Check effectiveness on', 'Wirksamkeit prüfen am'],
    effective: ['Effective', 'Wirksam'],
    verifiedBy: ['Verified by', 'Geprüft von'],
    verifiedOn: ['Date verified', 'Geprüft am'],
    followsActionId: ['Follows up', 'Folgemaßnahme zu'],
  },
  kinds: { corrective: ['Corrective', 'Korrekturmaßnahme'], improvement: ['Improvement', 'Verbesserung'] },
  sources: {
    audit: ['Audit', 'Audit'],
    review: ['Review', 'Managementbewertung'],
    incident: ['Incident', 'Vorfall'],
    other: ['Other', 'Sonstiges'],
  },
  statuses: {
    open: ['Open', 'Offen'],
    done: ['Done', 'Erledigt'],
    verified: ['Verified', 'Geprüft'],
    overdue: ['Overdue', 'Überfällig'],
    ineffective: ['Ineffective', 'Unwirksam'],
  },
  unfinished: ['Unfinished', 'Nicht abgeschlossen'],
  flags: {
    checkLate: ['Check is late', 'Prüfung überfällig'],
    noFollowUp: ['Needs a follow-up', 'Folgemaßnahme fehlt'],
  },
  hints: {
    text: ['What will be done?', 'Was wird getan?'],
    rootCause: [
      'Why did it happen? Could it happen elsewhere?',
      'Warum ist es passiert? Kann es auch anderswo passieren?',
    ],
    correction: ['What was done at once to fix the case?', 'Was wurde sofort getan, um den Fall zu beheben?'],
    note: [
      'How is the effect checked, and what was seen?',
      'Wie wird die Wirkung geprüft, und was hat sich gezeigt?',
    ],
  },
  raise: ['Raise action', 'Maßnahme anlegen'],
  raised: ['Action raised', 'Maßnahme angelegt'],
  check: ['Effectiveness check', 'Wirksamkeitsprüfung'],
  checkHint: [
    'Plan the check now. Once the action is done, record here whether it worked.',
    'Planen Sie die Prüfung schon jetzt. Sobald die Maßnahme erledigt ist, halten Sie hier fest, ob sie gewirkt hat.',
  ],
  followUps: ['Followed up by', 'Folgemaßnahmen'],
  needsFollowUp: [
    'The action did not work. It stays unfinished until another takes it up.',
    'Die Maßnahme hat nicht gewirkt. Sie bleibt offen, bis eine Folgemaßnahme sie aufgreift.',
  ],
  raiseFollowUp: ['Raise follow-up', 'Folgemaßnahme'],
} satisfies Texts;
