import { setImmediate as nextTurn } from 'node:timers/promises';

import { asciiJson } from '@/domain/api/json';
import type { Row } from '@/domain/api/sync';
import { dayOf, type Instant } from '@/domain/calendar';
import { cached, shallowCopy } from '@/domain/collections';
import { historyEntry } from '@/domain/history/entry';
import type { Role } from '@/domain/permissions/actor';
import { withBlanks } from '@/domain/records/blanks';
import { Records } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import type { Edit } from '@/domain/writing/edit';
import { planOrRefuse } from '@/domain/writing/plan';

import type { Tip, Version } from '../storage/model';
import type { Log } from '../storage/Store';
import { WorkingTable } from './WorkingTable';

/** Few enough that other calls take their turn in between, and that a push hardly waits for its last batch. */
const batchLength = 200;

export interface Sources {
  now: () => Date;
  newId: () => string;
}

/** An organisation's current records, as its log gives them up to `tip`, and the versions to be appended. */
export class Ledger {
  tip?: Tip;
  /** The length of all rows seen: an upper estimate of what it holds. */
  size = 1;
  /** Settles once the log has all that it was handed. */
  saved: Promise<unknown> = Promise.resolve();
  private readonly unsaved: Version[] = [];
  private readonly tables = new Map<Kind, WorkingTable>();
  private readonly revs = new Map<string, string>();

  constructor(private readonly sources: Sources) {}

  /** A new object each time, so that nothing which was derived from an earlier state is used again. */
  get records(): Records {
    this.tables.forEach((table, kind) => table.isChanged && this.tables.set(kind, table.renewed()));
    return new Records(this.tables);
  }

  put(kind: Kind, id: string, record: RecordOf | undefined): void {
    cached(this.tables, kind, () => new WorkingTable()).put(id, record);
  }

  /** Takes the `items` of a stretch of the log. */
  read(items: string): void {
    for (const row of JSON.parse(`[${items}]`) as Row[]) {
      this.put(row.collection, row.id, withBlanks(row.collection, row.data));
      this.advance(row);
    }
    this.size += items.length;
  }

  /** Hands the log what has been added. More can be checked and added while the database stores that. */
  async startSaving(log: Log): Promise<void> {
    await this.saved;
    if (this.unsaved.length === 0) return;
    this.saved = log.append(this.unsaved.splice(0));
    await Promise.race([this.saved, nextTurn()]);
  }

  /** Works through many items, while the database stores what the earlier ones have added. */
  async mapWhileSaving<Item, Result>(log: Log, items: readonly Item[], work: (item: Item) => Result) {
    const results: Result[] = [];
    for (const item of items) {
      if (this.unsaved.length >= batchLength) await this.startSaving(log);
      results.push(work(item));
    }
    return results;
  }

  rowOf(id: string): Row | undefined {
    const rev = this.revs.get(id);
    const entry = rev ? this.records.findStored(id) : undefined;
    return rev && entry ? { collection: entry.kind, id, rev, data: entry.record } : undefined;
  }

  /** Later than every stamp before it, whatever the clock does. */
  nextStamp(): Instant {
    return new Date(Math.max(this.sources.now().getTime(), (this.tip?.stamp ?? 0) + 1)).toISOString();
  }

  /** Takes a record that has been `put` and carries the `nextStamp`, and its history entries as JSON. */
  append(
    { kind, record }: Entry,
    history: readonly string[],
    changeId: string | null,
    json = asciiJson(record),
  ): Version {
    const { id } = record;
    const { stamp, rev } = this.advance({ collection: kind, id, rev: this.sources.newId(), data: record });
    // Kinds and ids hold nothing that JSON would escape.
    const row = `{"collection":"${kind}","id":"${id}","rev":"${rev}","data":${json}}`;
    const version = { stamp, recordId: id, rev, changeId, row, history: `[${history.join()}]` };
    this.unsaved.push(version);
    this.size += row.length;
    return version;
  }

  /** Stamps and adds a record that has been checked. */
  add({ kind, record }: Entry, history: readonly string[], jsonOf?: (stamped: RecordOf) => string): Entry {
    const stamped = entryOf(kind, Object.assign(shallowCopy(record), { updatedAt: this.nextStamp() }));
    this.put(kind, record.id, stamped.record);
    this.append(stamped, history, null, jsonOf?.(stamped.record));
    return stamped;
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
    for (const change of changes)
      this.add(entryOf(change.kind, change.after), [JSON.stringify(historyEntry(change, role))]);
  }

  private advance({ id, rev, data }: Row): Tip {
    this.revs.set(id, rev);
    return (this.tip = { stamp: Date.parse(data.updatedAt), rev });
  }
}
