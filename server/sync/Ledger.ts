import type { Row } from '@/domain/api/sync';
import { dayOf, type Instant } from '@/domain/calendar';
import { type HistoryEntry, historyEntry } from '@/domain/history/entry';
import { Records } from '@/domain/records/Records';
import { type Entry, entryOf } from '@/domain/records/types';
import type { Edit } from '@/domain/writing/edit';
import { planOrRefuse } from '@/domain/writing/plan';

import type { StoredRow, Version } from '../storage/model';

export interface Sources {
  now: () => Date;
  newId: () => string;
}

/** An organisation's current records, as its log gives them up to `tip`, and the versions to be appended. */
export class Ledger {
  records = new Records();
  tip: StoredRow = { stamp: 0, row: '' };
  /** The length of all rows seen: an upper estimate of what it holds. */
  size = 1;
  readonly unsaved: Version[] = [];
  private readonly revs = new Map<string, string>();

  constructor(private readonly sources: Sources) {}

  read(stored: readonly StoredRow[]): void {
    const entries = stored.map((version) => {
      const { collection, id, rev, data } = JSON.parse(version.row) as Row;
      this.advance(version, id, rev);
      return entryOf(collection, data);
    });
    this.records = this.records.with(entries);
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

  /** Takes a record that carries the `nextStamp`. It is for the caller to put it into `records`. */
  append({ kind, record }: Entry, history: readonly HistoryEntry[], changeId: string | null = null): Row {
    const row = { collection: kind, id: record.id, rev: this.sources.newId(), data: record };
    const version = {
      stamp: Date.parse(record.updatedAt),
      recordId: row.id,
      rev: row.rev,
      changeId,
      row: JSON.stringify(row),
      history: JSON.stringify(history),
    };
    this.unsaved.push(version);
    this.advance(version, row.id, row.rev);
    return row;
  }

  /** Stamps and adds records that have been checked. */
  add(entries: readonly Entry[], historyOf: (stamped: Entry) => readonly HistoryEntry[]): void {
    const added = entries.map(({ kind, record }) => {
      const stamped = entryOf(kind, { ...record, updatedAt: this.nextStamp() });
      this.append(stamped, historyOf(stamped));
      return stamped;
    });
    this.records = this.records.with(added);
  }

  /** The server's own edits, with an officer's rights. */
  write(edits: readonly Edit[], by: string): void {
    const { records, sources } = this;
    const { changes } = planOrRefuse(edits, {
      records,
      actor: { id: by, role: 'officer', mode: 'server', readOnly: false },
      now: this.nextStamp(),
      today: dayOf(sources.now()),
      newId: sources.newId,
    });
    for (const change of changes)
      this.add([entryOf(change.kind, change.after)], ({ record }) => [
        historyEntry({ ...change, after: record }, 'officer'),
      ]);
  }

  private advance({ stamp, row }: StoredRow, id: string, rev: string) {
    this.revs.set(id, rev);
    this.tip = { stamp, row };
    this.size += row.length;
  }
}
