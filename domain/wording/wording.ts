import { cached, present } from '@/domain/collections';
import type { Problem } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';
import { refOf, titleOf } from '@/domain/records/titles';
import type { Kind, RecordOf } from '@/domain/records/types';
import type { Language, TextGroup } from '@/locales';

import { createFormats } from './formats';
import { createTranslator } from './translate';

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
      find(`${kind}.fields.${path}`) || find(`fields.${path.split('.').pop()}`),
    hint: (kind: Kind, path: string) => find(`${kind}.hints.${path}`),
    option: (labels: TextGroup, option: string) => find(`${labels}.${option}`),
    problem: ({ code, values }: Problem) => t(`problems.${code}`, values),
  };
}

/** Everything needed to put records into one language, for screens, reports and exports alike. */
export type Wording = ReturnType<typeof createWording>;

const wordings = new Map<Language, Wording>();

export const wordingFor = (language: Language): Wording => cached(wordings, language, createWording);
