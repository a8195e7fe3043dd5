import { cached, present } from '@/domain/collections';
import { describe } from '@/domain/records/descriptions';
import type { Fields } from '@/domain/records/fields';
import type { Problem } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';
import { refOf, titleOf } from '@/domain/records/titles';
import type { Kind, RecordOf } from '@/domain/records/types';
import type { Language, TextGroup } from '@/locales';

import { createFormats } from './formats';
import { createTranslator } from './translate';

/** A framework's fields are labelled among its own texts. */
function topicOf(kind: Kind, path: string): string {
  const fields: Fields = describe(kind).fields;
  const framework = fields[path.split('.')[0] ?? '']?.framework;
  return framework ? `frameworks.${framework}` : kind;
}

function createWording(language: Language) {
  const { t, find } = createTranslator(language);
  const title = <K extends Kind>(kind: K, record: RecordOf<K>, records: Records) =>
    titleOf(kind, record, records) || `${t(`${kind}.one`)} ${refOf(record)}`.trim();

  return {
    language,
    t,
    ...createFormats(language),
    title,
    /** Number and title, as a record is named away from its own list. */
    label: <K extends Kind>(kind: K, record: RecordOf<K>, records: Records) => {
      const [ref, own] = [refOf(record), titleOf(kind, record, records)];
      return present([ref, own !== ref && own]).join(' ') || title(kind, record, records);
    },
    /** A kind's own label for a field, or else the common one. Parts of rows and groups go by `field.part`. */
    field: (kind: Kind, path: string) =>
      find(`${topicOf(kind, path)}.fields.${path}`) || find(`fields.${path.split('.').pop()}`),
    hint: (kind: Kind, path: string) => find(`${topicOf(kind, path)}.hints.${path}`),
    option: (labels: TextGroup, option: string) => find(`${labels}.${option}`),
    problem: ({ code, values }: Problem) => t(`problems.${code}`, values),
  };
}

/** Everything needed to put records into one language, for screens, reports and exports alike. */
export type Wording = ReturnType<typeof createWording>;

const wordings = new Map<Language, Wording>();

export const wordingFor = (language: Language): Wording => cached(wordings, language, createWording);
