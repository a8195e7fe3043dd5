import type { Description } from '@/domain/records/description';
import { line, links, required, text } from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

/** Threats and vulnerabilities have the same fields. */
export const threatFields = {
  ref: line(),
  title: required(line()),
  description: text(),
  assetIds: links('assets'),
};

export type Threat = RecordOf<'threats'>;

export const threats: Description<'threats'> = {
  fields: threatFields,
  numbering: { field: 'ref', prefix: 'T' },
  titleField: 'title',
};

export const vulnerabilities: Description<'vulnerabilities'> = {
  fields: threatFields,
  numbering: { field: 'ref', prefix: 'V' },
  titleField: 'title',
};
