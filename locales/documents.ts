import type { Texts } from './pair';

export const documents = {
  one: ['Document', 'Dokument'],
  many: ['Documents', 'Dokumente'],
  count_one: ['1 document', '1 Dokument'],
  count_other: ['{{count, number}} documents', '{{count, number}} Dokumente'],
  new: ['New document', 'Neues Dokument'],
  search: ['Search documents', 'Dokumente durchsuchen'],
  empty: ['No documents yet', 'Noch keine Dokumente'],
  purpose: [
    'Keep your policies and the evidence that you follow them, each with its owner and review date.',
    'Hier liegen Ihre Richtlinien und die Nachweise, dass Sie sie einhalten, jeweils mit Zuständigkeit und Prüfdatum.',
  ],
  fields: {
    folder: ['Folder', 'Ordner'],
    reviewDate: ['Review date', 'Nächste Prüfung'],
    classification: ['Classification', 'Klassifizierung'],
    address: ['External address', 'Externe Adresse'],
    attachments: ['Attachments', 'Anhänge'],
    linkedIds: ['Evidence for', 'Nachweis für'],
  },
  review: ['Review', 'Prüfung'],
  reviewStates: {
    overdue: ['Past review', 'Prüfung überfällig'],
    soon: ['Within 30 days', 'In den nächsten 30 Tagen'],
    later: ['Later', 'Später'],
  },
  kinds: {
    policy: ['Security policy', 'Leitlinie'],
    topicPolicy: ['Topic policy', 'Richtlinie'],
    procedure: ['Procedure', 'Verfahrensanweisung'],
    riskMethod: ['Risk method', 'Risikomethodik'],
    competence: ['Competence', 'Kompetenz'],
    awareness: ['Awareness', 'Sensibilisierung'],
    evidence: ['Evidence', 'Nachweis'],
    other: ['Other', 'Sonstiges'],
  },
  classifications: {
    public: ['Public', 'Öffentlich'],
    internal: ['Internal', 'Intern'],
    confidential: ['Confidential', 'Vertraulich'],
    secret: ['Strictly confidential', 'Streng vertraulich'],
  },
} satisfies Texts;
