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
    snapshot: ['Snapshot', 'Festgeschriebener Stand'],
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
    checking: ['Comparing…', 'Wird verglichen …'],
    none: ['Not approved', 'Nicht freigegeben'],
    approved: ['Approved', 'Freigegeben'],
    changed: ['Changed since approval', 'Seit Freigabe geändert'],
  },
  purposes: {
    scope: [
      'Management approves the saved scope. That version can always be printed as it was signed.',
      'Die Geschäftsführung gibt den gespeicherten Geltungsbereich frei. Diese Version lässt sich jederzeit so drucken, wie sie unterzeichnet wurde.',
    ],
    criteria: [
      'Management approves the criteria. That version can always be printed as your risk method.',
      'Die Geschäftsführung gibt die Kriterien frei. Diese Version lässt sich jederzeit als Ihre Risikomethode drucken.',
    ],
    controls: [
      'Management approves the whole table as a numbered version. You can go on editing: that version always prints as it was signed, and you see here what has changed since.',
      'Die Geschäftsführung gibt die ganze Tabelle als nummerierte Version frei. Sie können weiterarbeiten: Die Version wird immer so gedruckt, wie sie unterzeichnet wurde, und Sie sehen hier, was sich seither geändert hat.',
    ],
    documents: [
      'An approval keeps the files as they are now, even when you replace them later.',
      'Eine Freigabe bewahrt die Dateien im jetzigen Stand auf, auch wenn Sie sie später ersetzen.',
    ],
    audits: [
      'Once the audit is done, the auditor or management approves its report with the findings.',
      'Sobald das Audit durchgeführt ist, geben Auditor(in) oder Geschäftsführung den Bericht mit den Feststellungen frei.',
    ],
    reviews: [
      'Once the review is finalised, management approves its minutes.',
      'Sobald die Bewertung abgeschlossen ist, gibt die Geschäftsführung das Protokoll frei.',
    ],
  },
  approve: ['Approve', 'Freigeben'],
  approveAgain: ['Approve again', 'Erneut freigeben'],
  approveVersion: ['Approve version {{version}}', 'Version {{version}} freigeben'],
  sign: ['Sign and approve', 'Verbindlich freigeben'],
  noteHint: [
    'Optional, e.g. Decided at the board meeting',
    'Optional, z. B. In der Leitungsrunde beschlossen',
  ],
  final: [
    'Your name, role and the time are recorded with a snapshot. An approval cannot be changed or deleted.',
    'Name, Rolle und Zeitpunkt werden mit dem jetzigen Stand festgehalten. Eine Freigabe lässt sich weder ändern noch löschen.',
  ],
  actAsManagement: ['Act as management', 'Als Geschäftsführung handeln'],
  undecided_one: ['One control is still undecided.', 'Ein Control ist noch offen.'],
  undecided_other: [
    '{{count, number}} controls are still undecided.',
    '{{count, number}} Controls sind noch offen.',
  ],
  versionOf: ['Version {{version}} of {{date}}', 'Version {{version}} vom {{date}}'],
  changedSince: ['Changed since version {{version}}', 'Geändert seit Version {{version}}'],
  errors: {
    missing: [
      'The snapshot of this version is not on this device. Sync, or restore a backup that holds it.',
      'Der festgeschriebene Stand dieser Version liegt nicht auf diesem Gerät. Synchronisieren Sie, oder stellen Sie eine Sicherung wieder her, die ihn enthält.',
    ],
    damaged: [
      'The snapshot of this version is damaged.',
      'Der festgeschriebene Stand dieser Version ist beschädigt.',
    ],
    newer: [
      'This version was approved in a newer Bergfried. Update the app to open it.',
      'Diese Version wurde mit einem neueren Bergfried freigegeben. Aktualisieren Sie die App, um sie zu öffnen.',
    ],
  },
} satisfies Texts;
