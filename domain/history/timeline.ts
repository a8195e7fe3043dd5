import type { Instant } from '@/domain/calendar';
import type { Signature } from '@/domain/organisation/signature';
import { nameOf } from '@/domain/organisation/user';
import type { Records } from '@/domain/records/Records';
import type { Wording } from '@/domain/wording/wording';

import type { HistoryEntry, HistoryEvent } from './entry';

/** Something that someone did to a record: an edit, or a signature on it. */
export interface TimelineItem {
  key: string;
  at: Instant;
  who: Signature;
  event: HistoryEvent | 'signed';
  label: string;
  note?: string;
  entry?: HistoryEntry;
}

/** Newest first. */
export function timelineOf(
  id: string,
  history: readonly HistoryEntry[],
  records: Records,
  { t }: Wording,
): TimelineItem[] {
  const signed = (who: Signature & { id: string }, at: Instant | null, label: string, note: string) =>
    ({ key: who.id, at: at ?? '', who, event: 'signed', label, note }) as const;

  const items: TimelineItem[] = [
    ...history.map((entry, index) => ({
      key: String(index),
      at: entry.at,
      who: {
        signerName: nameOf(entry.by, records) || t('history.unknownPerson'),
        signerRole: entry.role,
        recordedBeforeMove: false,
      },
      event: entry.event,
      label: t(`history.events.${entry.event}`),
      entry,
    })),
    ...records
      .where('acceptances', 'riskId', id)
      .map((each) =>
        signed(
          each,
          each.acceptedAt,
          t('history.accepted', { score: each.residualScore }),
          each.justification,
        ),
      ),
    ...records
      .where('approvals', 'subjectId', id)
      .map((each) =>
        signed(each, each.approvedAt, t('history.approved', { version: each.version ?? '' }), each.note),
      ),
  ];
  return items.reverse().sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
}
