import { describe } from './descriptions';
import type { Records } from './Records';
import { type Kind, type RecordOf, valueAt } from './types';

const textAt = (record: object, name: string | undefined) => {
  const value = name && valueAt(record, name);
  return typeof value === 'string' ? value : '';
};

/** The readable number or identifier, such as R-012 or A.5.1. Empty for kinds without one. */
export const refOf = (record: object): string => textAt(record, 'ref');

/** The title that the records themselves give. `Wording.title` names the kind where this is empty. */
export function titleOf<K extends Kind>(kind: K, record: RecordOf<K>, records: Records): string {
  const description = describe(kind);
  return textAt(record, description.titleField) || (description.defaultTitle?.(record, records) ?? '');
}
