import type { Instant } from '@/domain/calendar';
import type { Signature } from '@/domain/organisation/signature';
import { nameOf } from '@/domain/organisation/user';
import { blankValues, describe } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import type { Entry } from '@/domain/records/types';
import type { Wording } from '@/domain/wording/wording';

import type { Comparison } from './differences';
import type { HistoryEntry, HistoryEvent } from './entry';
import { comparisonOf, recordAt } from './past';

/** Something that someone did to a record: an edit, or a signature on it. */
export interface TimelineItem {
  key: string;
  at: Instant;
  who: Signature;
  event: HistoryEvent | 'signed';
  label: string;
  note?: string;
  comparison?: Comparison;
}

/** Moving an asset in the tree changes no field that a reader sees. */
const tellsSomething = ({ event, fields }: HistoryEntry) =>
  event !== 'changed' || Object.keys(fields).length > 0;

/** Newest first. */
export function timelineOf(
  { kind, record }: Entry,
  history: readonly HistoryEntry[],
  records: Records,
  { t }: Wording,
): TimelineItem[] {
  const { id } = record;
  // Before its first save, a record that exists once was in force with its built-in values.
  const changesOf = (entry: HistoryEntry): Comparison =>
    entry.event === 'created' && describe(kind).lifetime === 'single'
      ? {
          ...comparisonOf(entry),
          before: blankValues(kind),
          after: recordAt(entry.at, record, history) ?? record,
        }
      : comparisonOf(entry);
  const signed = (who: Signature & { id: string }, at: Instant | null, label: string, note: string) =>
    ({ key: who.id, at: at ?? '', who, event: 'signed', label, note }) as const;

  const items: TimelineItem[] = [
    ...history.filter(tellsSomething).map((entry, index) => ({
      key: String(index),
      at: entry.at,
      who: {
        signerName: nameOf(entry.by, records) || t('history.unknownPerson'),
        signerRole: entry.role,
        recordedBeforeMove: false,
      },
      event: entry.event,
      label: t(`history.events.${entry.event}`),
      comparison: changesOf(entry),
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
