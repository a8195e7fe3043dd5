import { type Day, daysLater, type Instant, isDay, monthsLater } from '@/domain/calendar';

import { monthNamed } from '../vocabulary/values';

type DateOrder = 'dayFirst' | 'monthFirst';

const timeOfDay = /(?:T|,? )(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(am|pm|uhr)? ?(Z|UTC|[+-]\d\d:\d\d)?$/i;
const weekday = /^(?:mo|di|mi|do|fr|sa|so|tu|we|th|su)[a-z]*\.?,? /i;
const longestDate = 60;

/** Days since 30 December 1899, as a spreadsheet shows a date that lost its format. These span 1982 to 2091. */
const serial = /^([3-6]\d{4})(?:[.,](\d+))?$/;

const twoDigits = (part: string | number) => String(part).padStart(2, '0');

function dayFrom(year: string, month: string, day: string): Day | undefined {
  const iso = `${year.length === 2 ? `20${year}` : year}-${twoDigits(Number(month) || monthNamed(month))}-${twoDigits(day)}`;
  return isDay(iso) ? iso : undefined;
}

const partsOf = (text: string) =>
  text
    .replace(timeOfDay, '')
    .replace(weekday, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s.,/-]+/);

/** Only numbers parted by slashes or dashes depend on the order. With dots, the day comes first. */
export function dayWith(order: DateOrder, text: string): Day | undefined {
  if (text.length > longestDate) return undefined;
  const [, days] = serial.exec(text) ?? [];
  if (days) return daysLater('1899-12-30', Number(days));
  const [first = '', second = '', third, ...rest] = partsOf(text);
  if (!third || rest.length > 0) return undefined;
  if (/^\d{4}$/.test(first)) return dayFrom(first, second, third);
  const isMonthFirst = /^\d+[/-]\d/.test(text.replace(weekday, ''))
    ? order === 'monthFirst'
    : /^\D/.test(first);
  return isMonthFirst ? dayFrom(third, first, second) : dayFrom(third, second, first);
}

/** The first and last day of "Q2 2027", "06/2027", "Juni 2027" or "2027". */
export function periodIn(text: string): { first: Day; last: Day } | undefined {
  const parts = text.length > longestDate ? [] : partsOf(text);
  const year = parts.find((part) => /^20\d\d$/.test(part));
  const [name, ...rest] = parts.filter((part) => part !== year);
  if (!year || rest.length > 0) return undefined;
  const [, unit, count] = /^([QH])([1-4])$/i.exec(name ?? '') ?? [];
  const months = unit ? (unit.toUpperCase() === 'Q' ? 3 : 6) : name ? 1 : 12;
  const first = dayFrom(year, unit ? String((Number(count) - 1) * months + 1) : (name ?? '1'), '1');
  return first ? { first, last: daysLater(monthsLater(first, months), -1) } : undefined;
}

/** The moment on that day which the text names. Without a zone it is local time, and without a time midnight. */
export function instantOn(day: Day, text: string): Instant | undefined {
  const [, hour = '0', minute = '00', second = '00', half = '', zone = ''] = timeOfDay.exec(text) ?? [];
  const hours = /m/i.test(half) ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  const moment = new Date(`${day}T${twoDigits(hours)}:${minute}:${second}${zone.replace(/utc|z/i, 'Z')}`);
  const [, , fraction] = serial.exec(text) ?? [];
  if (fraction) moment.setMinutes(Math.round(Number(`0.${fraction}`) * 24 * 60));
  return Number.isNaN(moment.getTime()) ? undefined : moment.toISOString();
}
