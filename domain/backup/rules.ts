import { dayOf, daysBetween, type Instant } from '@/domain/calendar';
import type { Actor } from '@/domain/permissions/actor';
import type { Isms, Records } from '@/domain/records/Records';

import { isUntouched } from './contents';

const reminderDays = 30;

/** `since` is the last backup, or the workspace's creation if there has been none. */
export const isBackupDue = (since: Instant, { records, today }: Isms): boolean =>
  daysBetween(dayOf(since), today) > reminderDays && !isUntouched(records);

/** Why a backup may not replace these records. */
export function restoreObstacle(actor: Actor, records: Records): 'shared' | 'readOnly' | undefined {
  if (actor.mode === 'server') return 'shared';
  return actor.readOnly && !isUntouched(records) ? 'readOnly' : undefined;
}
