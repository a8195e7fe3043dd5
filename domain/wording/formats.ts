import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import { dateOf, type Day, type Instant, isDay } from '@/domain/calendar';
import { cached } from '@/domain/collections';
import type { Language } from '@/locales';

const conventions = {
  en: {
    locale: enGB,
    date: 'd MMM yyyy',
    longDate: 'EEEE, d MMMM yyyy',
    grouped: /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/,
    mark: ',',
  },
  de: {
    locale: de,
    date: 'dd.MM.yyyy',
    longDate: 'EEEE, d. MMMM yyyy',
    grouped: /^-?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/,
    mark: '.',
  },
};

/** How dates and numbers are written in a language, and read back from a form. */
export function createFormats(language: Language) {
  const { locale, grouped, mark, ...patterns } = conventions[language];
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 10 });
  const dates = new Map<Day, string>();
  const formatDay = (day: Day, pattern: string) => format(dateOf(day), pattern, { locale });
  const monthNumber = (name: string) =>
    Number(name) || (locale.match.month(name, { width: 'abbreviated' })?.value ?? -1) + 1;

  return {
    formatDay,
    date: (day: Day) => cached(dates, day, () => formatDay(day, patterns.date)),
    longDate: (day: Day) => formatDay(day, patterns.longDate),
    instant: (instant: Instant) => format(instant, `${patterns.date}, HH:mm`, { locale }),
    number: (value: number) => numbers.format(value),

    /** Takes ISO dates, and day, month and year in that order. */
    readDate(typed: string): Day | undefined {
      const text = typed.trim();
      const [, day, month = '', year = ''] =
        /^(\d{1,2})[./ -]+([^./ -]+)[./ -]+(\d\d|\d{4})$/.exec(text) ?? [];
      const twoDigits = (part: string | number) => String(part).padStart(2, '0');
      const iso = day ? `${year.padStart(4, '20')}-${twoDigits(monthNumber(month))}-${twoDigits(day)}` : text;
      return isDay(iso) ? iso : undefined;
    },

    /** Takes a decimal comma or point, and thousands as the language groups them. */
    readNumber(typed: string): number | undefined {
      const text = typed.replace(/\s/g, '');
      const plain = (grouped.test(text) ? text.replaceAll(mark, '') : text).replace(',', '.');
      return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : undefined;
    },
  };
}
