import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';

/** A calendar date as `YYYY-MM-DD`. It never passes through UTC, and compares as a string. */
export type Day = string;

/** A moment in UTC, as `Date.toISOString` writes it. */
export type Instant = string;

export const dayOf = (moment: Date | Instant): Day => formatISO(moment, { representation: 'date' });

/** Local midnight of the day. */
export const dateOf = (day: Day): Date => parseISO(day);

export const daysLater = (day: Day, days: number): Day => dayOf(addDays(dateOf(day), days));

export const monthsLater = (day: Day, months: number): Day => dayOf(addMonths(dateOf(day), months));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(dateOf(to), dateOf(from));

export function isDay(text: string): boolean {
  const match = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

/** The local time of day, as `HH:mm`. */
export const timeOf = (moment: Instant): string => formatISO(moment, { representation: 'time' }).slice(0, 5);

export const minuteOf = (moment: Date | Instant): Instant => startOfMinute(moment).toISOString();

/** Takes 9, 930, 9.30 and 09:30. */
export function readTime(typed: string): string | undefined {
  const [, hours, minutes = '00'] = /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))?$/.exec(typed.trim()) ?? [];
  return hours && `${hours.padStart(2, '0')}:${minutes}`;
}

/** The moment of a local day and `HH:mm`, if both are that. */
export const instantAt = (day: string, time: string): Instant | undefined =>
  isDay(day) && readTime(time) === time ? parseISO(`${day}T${time}`).toISOString() : undefined;

export const isInstant = (text: string): boolean =>
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/.test(text) && !Number.isNaN(Date.parse(text));
