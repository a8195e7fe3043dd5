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
  hints: {
    title: ['e.g. Password policy', 'z. B. Passwortrichtlinie'],
    folder: ['e.g. Policies/IT', 'z. B. Richtlinien/IT'],
    version: ['e.g. 1.0', 'z. B. 1.0'],
    address: ['If it is kept elsewhere', 'Falls es anderswo liegt'],
  },
  openAddress: ['Open the address', 'Adresse öffnen'],
  addressFailed: ['The address cannot be opened', 'Die Adresse lässt sich nicht öffnen'],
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

export const folders = {
  choose: ['Choose a folder', 'Ordner auswählen'],
  actions: ['Actions for folder {{name}}', 'Aktionen zum Ordner {{name}}'],
  newDocument: ['New document here', 'Neues Dokument hier'],
  move: ['Rename or move', 'Umbenennen oder verschieben'],
  moveHint: [
    'A slash makes a subfolder. Everything in the folder goes along.',
    'Ein Schrägstrich erzeugt einen Unterordner. Der gesamte Inhalt zieht mit um.',
  ],
  moved: ['Folder changed', 'Ordner geändert'],
} satisfies Texts;

export const evidence = {
  title: ['Evidence', 'Nachweise'],
  link: ['Link document', 'Dokument verknüpfen'],
  empty: ['No evidence yet', 'Noch keine Nachweise'],
  purpose: [
    'Add what you would show an auditor: a PDF or an image of up to 25 MB, or a document that you already keep here.',
    'Fügen Sie hinzu, was Sie im Audit vorlegen würden: ein PDF oder Bild mit bis zu 25 MB oder ein Dokument, das Sie hier bereits führen.',
  ],
  added: ['Evidence added', 'Nachweis hinzugefügt'],
  filedIn: ['Filed under {{folder}}', 'Abgelegt unter {{folder}}'],
  unlinked: ['Link removed. The document stays.', 'Verknüpfung gelöst. Das Dokument bleibt.'],
} satisfies Texts;
