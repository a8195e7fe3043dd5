import type { Texts } from './pair';

export const approvals = {
  one: ['Approval', 'Freigabe'],
  many: ['Approvals', 'Freigaben'],
  fields: {
    subjectKind: ['Kind', 'Art'],
    subjectId: ['Subject', 'Gegenstand'],
    approvedBy: ['Approved by', 'Freigegeben von'],
    approvedAt: ['Approved on', 'Freigegeben am'],
    digest: ['Checksum', 'Prüfsumme'],
    snapshot: ['Snapshot', 'Eingefrorener Stand'],
    keptFiles: ['Files', 'Dateien'],
  },
  subjects: {
    scope: ['Context & scope', 'Kontext & Geltungsbereich'],
    criteria: ['Risk criteria', 'Risikokriterien'],
    controls: ['Statement of applicability', 'Erklärung zur Anwendbarkeit'],
    documents: ['Document', 'Dokument'],
    audits: ['Audit report', 'Auditbericht'],
    reviews: ['Review minutes', 'Protokoll der Managementbewertung'],
  },
  standings: {
    none: ['Not approved', 'Nicht freigegeben'],
    approved: ['Approved', 'Freigegeben'],
    changed: ['Changed since approval', 'Seit Freigabe geändert'],
  },
  errors: {
    damaged: [
      'The snapshot of this version is damaged.',
      'Der eingefrorene Stand dieser Version ist beschädigt.',
    ],
    newer: [
      'This version was approved in a newer Bergfried. Update the app to open it.',
      'Diese Version wurde mit einem neueren Bergfried freigegeben. Aktualisieren Sie die App, um sie zu öffnen.',
    ],
  },
} satisfies Texts;
