import { createInstance } from 'i18next';

import { cached } from '@/domain/collections';
import { type Language, type TextKey, textsIn, type TextValues } from '@/locales';

type Translate = (key: TextKey, values?: TextValues) => string;

export function createTranslator(language: Language) {
  const i18n = createInstance({
    lng: language,
    resources: { [language]: { translation: textsIn(language) } },
    keySeparator: false,
    nsSeparator: false,
    initAsync: false,
    // React Native draws text as text, and each report renderer escapes for its own format.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  const plain = new Map<string, string>();
  const lookUp = (key: string) => i18n.t(key, { defaultValue: '' });

  /** For keys that are put together at run time. Empty if there is no such text. */
  const find = (key: string): string => cached(plain, key, lookUp);
  const t: Translate = (key, values) =>
    values ? i18n.t(key, { count: values.count, replace: values }) : find(key);
  return { t, find };
}
