import { lightFormat } from 'date-fns/lightFormat';

import { type Day, dayOf, type Instant } from '@/domain/calendar';

/** Spreadsheets know no time zones, so a time is the local one, as `HH:mm`. */
export interface DateCell {
  day: Day;
  time?: string;
}

export type Cell = string | number | DateCell | null;

export interface Sheet {
  name: string;
  /** Lines above the header, such as a report's title and date. */
  titles?: readonly string[];
  header: readonly string[];
  rows: readonly (readonly Cell[])[];
}

export const isoText = ({ day, time }: DateCell): string => (time ? `${day} ${time}` : day);

export const instantCell = (instant: Instant): DateCell => ({
  day: dayOf(instant),
  time: lightFormat(instant, 'HH:mm'),
});
