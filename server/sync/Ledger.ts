import type { Row } from '@/domain/api/sync';
import { dayOf, type Instant } from '@/domain/calendar';
import { type HistoryEntry, historyEntry } from '@/domain/history/entry';
import type { Role } from '@/domain/permissions/actor';
import { Records } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import type { Edit } from '@/domain/writing/edit';
import { planOrRefuse } from '@/domain/writing/plan';

import type { Version } from '../storage/model';
import type { Stamped } from './pages';
import { WorkingTable } from './WorkingTable';

export interface Sources {
  now: () => Date;
  newId: () => string;
}

/** An organisation's current records, as its log gives them up to `tip`, and the versions to be appended. */
export class Ledger {
  tip = { stamp: 0, rev: '' };
  /** The length of all rows seen: an upper estimate of what it holds. */
  size = 1;
  readonly unsaved: Version[] = [];
  private readonly tables = new Map<Kind, WorkingTable>();
  private readonly revs = new Map<string, string>();
  private readonly seen = new Set<string>();

  constructor(private readonly sources: Sources) {}

  /** A new object each time, so that nothing which was derived from an earlier state is used again. */
  get records(): Records {
    return new Records(this.tables);
  }

  put(kind: Kind, id: string, record: RecordOf | undefined): void {
    this.tables.set(kind, (this.tables.get(kind) ?? new WorkingTable()).put(id, record));
  }

  read(stored: readonly Stamped[]): void {
    for (const version of stored) {
      const { collection, id, data } = JSON.parse(version.text) as Row;
      this.put(collection, id, data);
      this.advance(id, version);
    }
  }

  /** The log may hold more: versions that were superseded before the ledger first read it. */
  hasSeen(rev = ''): boolean {
    return this.seen.has(rev);
  }

  rowOf(id: string): Row | undefined {
    const rev = this.revs.get(id);
    const entry = rev ? this.records.findStored(id) : undefined;
    return rev && entry ? { collection: entry.kind, id, rev, data: entry.record } : undefined;
  }

  /** Later than every stamp before it, whatever the clock does. */
  nextStamp(): Instant {
    return new Date(Math.max(this.sources.now().getTime(), this.tip.stamp + 1)).toISOString();
  }

  /** Takes a record that has been `put` and carries the `nextStamp`. */
  append({ kind, record }: Entry, history: readonly HistoryEntry[], changeId: string | null = null): Version {
    const row: Row = { collection: kind, id: record.id, rev: this.sources.newId(), data: record };
    const version = {
      stamp: Date.parse(record.updatedAt),
      recordId: row.id,
      rev: row.rev,
      changeId,
      row: JSON.stringify(row),
      history: JSON.stringify(history),
    };
    this.unsaved.push(version);
    this.advance(row.id, { stamp: version.stamp, rev: row.rev, text: version.row });
    return version;
  }

  /** Stamps and adds a record that has been checked. */
  add({ kind, record }: Entry, history: readonly HistoryEntry[]): void {
    const stamped = { ...record, updatedAt: this.nextStamp() };
    this.put(kind, record.id, stamped);
    this.append(entryOf(kind, stamped), history);
  }

  /** The server's own edits, with an officer's rights. The history names `by` in `role`. */
  write(edits: readonly Edit[], by: string, role: Role = 'officer'): void {
    const { changes } = planOrRefuse(edits, {
      records: this.records,
      actor: { id: by, role: 'officer', mode: 'server', readOnly: false },
      now: this.nextStamp(),
      today: dayOf(this.sources.now()),
      newId: this.sources.newId,
    });
    for (const change of changes) this.add(entryOf(change.kind, change.after), [historyEntry(change, role)]);
  }

  private advance(id: string, { stamp, rev, text }: Stamped) {
    this.revs.set(id, rev);
    this.seen.add(rev);
    this.tip = { stamp, rev };
    this.size += text.length;
  }
}
