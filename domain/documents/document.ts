import type { Description } from '@/domain/records/description';
import { choice, date, internal, line, link, links, preset, required, text } from '@/domain/records/fields';
import { files } from '@/domain/records/files';
import type { RecordOf } from '@/domain/records/types';

import { tidyPath } from './path';

const documentKinds = [
  'policy',
  'topicPolicy',
  'procedure',
  'riskMethod',
  'competence',
  'awareness',
  'evidence',
  'other',
] as const;

export const documentFields = {
  ref: line(),
  title: required(line()),
  /** A path with slashes. A folder exists for as long as a document lies in it. */
  folder: line(),
  kind: preset(choice('documents.kinds', documentKinds), 'evidence'),
  version: line(),
  ownerId: link('users'),
  reviewDate: date(),
  classification: choice('documents.classifications', ['public', 'internal', 'confidential', 'secret']),
  address: line(),
  attachments: files(),
  linkedIds: links(),
  /** The records that an import named before they existed, one to a line. */
  awaitedLinks: internal(text()),
};

export type Document = RecordOf<'documents'>;

export const documents: Description<'documents'> = {
  fields: documentFields,
  numbering: { field: 'ref', prefix: 'D' },
  titleField: 'title',
  ownerField: 'ownerId',
  settle: ({ after }) => ({ folder: tidyPath(after.folder) }),
};
