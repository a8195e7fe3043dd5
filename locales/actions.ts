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
  kinds: { corrective: ['Corrective', 'Korrektur'], improvement: ['Improvement', 'Verbesserung'] },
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
} satisfies Texts;
