import { type Day, daysLater, type Instant } from '@/domain/calendar';
import { present } from '@/domain/collections';
import { nameOf } from '@/domain/organisation/user';
import type { Records } from '@/domain/records/Records';
import type { Wording } from '@/domain/wording/wording';

import { taskCaption, taskTitle } from './inWords';
import type { Task } from './task';

const maxLineBytes = 75;

const asText = (text: string) =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

const asDate = (day: Day) => day.replaceAll('-', '');
const asTime = (instant: Instant) => instant.replace(/[-:]|\.\d+/g, '');

const utf8Length = (codePoint = 0) =>
  1 + Number(codePoint > 0x7f) + Number(codePoint > 0x7ff) + Number(codePoint > 0xffff);

/** A long line goes on after a break and a space, and never in the middle of a character. */
function folded(line: string): string {
  let bytes = 0;
  return line.replace(/./gu, (character) => {
    const size = utf8Length(character.codePointAt(0));
    bytes += size;
    if (bytes <= maxLineBytes) return character;
    bytes = 1 + size;
    return `\r\n ${character}`;
  });
}

function timeOf(task: Task, due: Day): string[] {
  if (task.type === 'report' && task.deadline.dueAt) return [`DTSTART:${asTime(task.deadline.dueAt)}`];
  return [`DTSTART;VALUE=DATE:${asDate(due)}`, `DTEND;VALUE=DATE:${asDate(daysLater(due, 1))}`];
}

/** The dated tasks as RFC 5545 events: a reporting deadline at its time, and the others for their whole day. */
export function icalendarOf(
  tasks: readonly Task[],
  records: Records,
  now: Instant,
  wording: Wording,
): string {
  const events = tasks.flatMap((task) => {
    if (task.due === null) return [];
    const person = nameOf(task.personId, records);
    return present([
      'BEGIN:VEVENT',
      `UID:${task.key}@bergfried`,
      `DTSTAMP:${asTime(now)}`,
      ...timeOf(task, task.due),
      `SUMMARY:${asText(`${taskTitle(task, records, wording)} (${taskCaption(task, wording)})`)}`,
      person && `DESCRIPTION:${asText(`${wording.t('list.responsible')}: ${person}`)}`,
      'TRANSP:TRANSPARENT',
      'END:VEVENT',
    ]);
  });
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Bergfried//My work//EN',
    ...events,
    'END:VCALENDAR',
    '',
  ]
    .map(folded)
    .join('\r\n');
}
