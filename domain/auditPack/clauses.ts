import type { Clause } from '@/domain/audits/clauses';
import { present } from '@/domain/collections';
import type { Document } from '@/domain/documents/document';
import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';

const byDocumentKind: Partial<Record<Document['kind'], Clause>> = {
  policy: '5.2',
  riskMethod: '6.1',
  competence: '7.2',
  awareness: '7.3',
  topicPolicy: '7.5',
  procedure: '8.1',
};

const byLinkedKind: Partial<Record<Kind, Clause>> = {
  scope: '4.3',
  users: '5.3',
  criteria: '6.1',
  objectives: '6.2',
  risks: '8.2',
  measures: '8.3',
  incidents: '9.1',
  audits: '9.2',
  findings: '9.2',
  reviews: '9.3',
  actions: '10.2',
};

/** The clauses that a document is evidence for, by what it is and by what it is linked to. */
export const clausesShownBy = (document: Document, records: Records): Clause[] =>
  present([
    byDocumentKind[document.kind],
    ...present(document.linkedIds.map((id) => records.find(id))).map(({ kind }) => byLinkedKind[kind]),
  ]);
