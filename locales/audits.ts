import type { Texts } from './pair';

export const audits = {
  one: ['Audit', 'Audit'],
  many: ['Audits', 'Audits'],
  count_one: ['1 audit', '1 Audit'],
  count_other: ['{{count, number}} audits', '{{count, number}} Audits'],
  new: ['New audit', 'Neues Audit'],
  search: ['Search audits', 'Audits durchsuchen'],
  empty: ['No audits yet', 'Noch keine Audits'],
  purpose: [
    'An audit checks whether the ISMS works as described, and records what it finds.',
    'Ein Audit prüft, ob das ISMS wie beschrieben funktioniert, und hält die Feststellungen fest.',
  ],
  fields: {
    scope: ['Scope', 'Umfang'],
    auditorId: ['Auditor', 'Auditor(in)'],
    criteria: ['Criteria', 'Auditkriterien'],
    clauses: ['Clauses covered', 'Geprüfte Normabschnitte'],
    conclusion: ['Conclusion', 'Fazit'],
    independenceNote: ['Note on impartiality', 'Hinweis zur Unparteilichkeit'],
  },
  kinds: {
    internal: ['Internal', 'Intern'],
    certification: ['Certification', 'Zertifizierung'],
    surveillance: ['Surveillance', 'Überwachung'],
    supplier: ['Supplier', 'Lieferant'],
    authority: ['Authority', 'Behörde'],
  },
  statuses: {
    planned: ['Planned', 'Geplant'],
    done: ['Done', 'Durchgeführt'],
    overdue: ['Overdue', 'Überfällig'],
  },
  year: ['Year', 'Jahr'],
} satisfies Texts;

export const findings = {
  one: ['Finding', 'Feststellung'],
  many: ['Findings', 'Feststellungen'],
  count_one: ['1 finding', '1 Feststellung'],
  count_other: ['{{count, number}} findings', '{{count, number}} Feststellungen'],
  new: ['New finding', 'Neue Feststellung'],
  search: ['Search findings', 'Feststellungen durchsuchen'],
  empty: ['No findings yet', 'Noch keine Feststellungen'],
  purpose: [
    'A finding is a nonconformity, an observation or an opportunity from an audit.',
    'Eine Feststellung ist eine Nichtkonformität, eine Beobachtung oder ein Verbesserungspotenzial aus einem Audit.',
  ],
  fields: {
    auditId: ['Audit', 'Audit'],
    grade: ['Grade', 'Einstufung'],
    text: ['Finding', 'Feststellung'],
    requirement: ['Requirement', 'Anforderung'],
  },
  types: {
    nonconformity: ['Nonconformity', 'Nichtkonformität'],
    observation: ['Observation', 'Beobachtung'],
    opportunity: ['Opportunity', 'Verbesserungspotenzial'],
  },
  grades: { major: ['Major', 'Hauptabweichung'], minor: ['Minor', 'Nebenabweichung'] },
  states: {
    needsAction: ['Needs an action', 'Maßnahme fehlt'],
    open: ['Open', 'Offen'],
    closed: ['Closed', 'Geschlossen'],
    noted: ['Noted', 'Vermerkt'],
  },
} satisfies Texts;

/** What each clause is about, in our own words. */
export const clauses = {
  '4.1': ['4.1 Our situation', '4.1 Unser Umfeld'],
  '4.2': ['4.2 Who expects what', '4.2 Wer was erwartet'],
  '4.3': ['4.3 What is covered', '4.3 Was dazugehört'],
  '4.4': ['4.4 Running the ISMS', '4.4 Das ISMS betreiben'],
  '5.1': ['5.1 Management’s part', '5.1 Beitrag der Leitung'],
  '5.2': ['5.2 The guiding policy', '5.2 Die Leitlinie'],
  '5.3': ['5.3 Who does what', '5.3 Wer was tut'],
  '6.1': ['6.1 Dealing with risks', '6.1 Umgang mit Risiken'],
  '6.2': ['6.2 Setting objectives', '6.2 Ziele setzen'],
  '6.3': ['6.3 Changing the ISMS', '6.3 Das ISMS ändern'],
  '7.1': ['7.1 People and budget', '7.1 Personal und Budget'],
  '7.2': ['7.2 Skills', '7.2 Fähigkeiten'],
  '7.3': ['7.3 Keeping staff aware', '7.3 Sensibilisierung'],
  '7.4': ['7.4 Who is told what', '7.4 Wer was erfährt'],
  '7.5': ['7.5 Keeping documents', '7.5 Dokumentenlenkung'],
  '8.1': ['8.1 Daily operation', '8.1 Laufender Betrieb'],
  '8.2': ['8.2 Assessing risks regularly', '8.2 Risiken regelmäßig beurteilen'],
  '8.3': ['8.3 Carrying out treatment', '8.3 Behandlung umsetzen'],
  '9.1': ['9.1 Measuring results', '9.1 Ergebnisse messen'],
  '9.2': ['9.2 Auditing ourselves', '9.2 Sich selbst auditieren'],
  '9.3': ['9.3 Review by management', '9.3 Bewertung durch die Leitung'],
  '10.1': ['10.1 Getting better', '10.1 Besser werden'],
  '10.2': ['10.2 Putting faults right', '10.2 Abweichungen beheben'],
  'A.5': ['Annex A.5', 'Anhang A.5'],
  'A.6': ['Annex A.6', 'Anhang A.6'],
  'A.7': ['Annex A.7', 'Anhang A.7'],
  'A.8': ['Annex A.8', 'Anhang A.8'],
} satisfies Texts;
