import type { Subject } from '@/domain/approvals/approval';
import { approve } from '@/domain/approvals/approve';
import { writeSnapshot } from '@/domain/approvals/snapshot';
import { type Day, dayOf } from '@/domain/calendar';
import { type HistoryEntry, historyEntry } from '@/domain/history/entry';
import type { Actor } from '@/domain/permissions/actor';
import { kinds } from '@/domain/records/descriptions';
import { type Isms, Records } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import { type Change, edit, type EditValues, type WriteContext } from '@/domain/writing/edit';
import { planOrRefuse } from '@/domain/writing/plan';
import type { Bytes } from '@/lib/blobs/BlobStore';
import type { Edits } from '@/store/writer';

import { hashOf } from './memoryStorage';

/** Builds a workspace's records through the real rules, with a clock and an actor that can be set. */
export class Scenario {
  records = new Records();
  readonly history: HistoryEntry[] = [];
  /** Attachments and snapshots, by their hash. */
  readonly files = new Map<string, Bytes>();
  actor: Actor;
  now: Date;
  private idCount = 0;

  constructor({ today = '2027-01-08', organisation = 'Example Utilities', user = 'Erika Example' } = {}) {
    this.now = morningOf(today);
    this.actor = { id: this.newId(), role: 'officer', mode: 'standalone', readOnly: false };
    this.write([
      edit('organisation', 'organisation', { name: organisation }),
      edit('users', this.actor.id, { displayName: user, role: 'officer' }),
    ]);
  }

  /** Shaped like a UUID, and the same in every run. */
  readonly newId = (): string => {
    const count = ++this.idCount;
    const hex = (value: number, length: number) => value.toString(16).padStart(length, '0');
    return `${hex(Math.imul(count, 0x9e3779b1) >>> 0, 8)}-0000-4000-8000-${hex(count, 12)}`;
  };

  get context(): WriteContext {
    return { ...this.isms, actor: this.actor, now: this.now.toISOString(), newId: this.newId };
  }

  get isms(): Isms {
    return { records: this.records, today: dayOf(this.now) };
  }

  get entries(): Entry[] {
    return kinds.flatMap((kind) => this.records.stored(kind).stored.map((record) => entryOf(kind, record)));
  }

  on(day: Day): this {
    this.now = morningOf(day);
    return this;
  }

  as(actor: Partial<Actor>): this {
    this.actor = { ...this.actor, ...actor };
    return this;
  }

  write(edits: Edits): Change[] {
    const { context } = this;
    const { records, changes } = planOrRefuse(typeof edits === 'function' ? edits(context) : edits, context);
    this.records = records;
    for (const change of changes) this.history.push(historyEntry(change, this.actor.role));
    this.now = new Date(this.now.getTime() + 1_000);
    return changes;
  }

  add<K extends Kind>(kind: K, values: EditValues<K> = {}): RecordOf<K> {
    return this.set(kind, this.newId(), values);
  }

  set<K extends Kind>(kind: K, id: string, values: EditValues<K>): RecordOf<K> {
    this.write([edit(kind, id, values)]);
    return this.get(kind, id);
  }

  /** Stores the bytes, and answers with what a record says of them. */
  keep(bytes: Bytes) {
    const hash = hashOf(bytes);
    this.files.set(hash, bytes);
    return { hash, size: bytes.length };
  }

  approve(subject: Subject, note = ''): void {
    const snapshot = this.keep(writeSnapshot(subject, this.records));
    this.write((context) => [approve(subject, note, snapshot, context)]);
  }

  get<K extends Kind>(kind: K, id: string): RecordOf<K> {
    const record = this.records.stored(kind).get(id);
    if (!record) throw new Error(`There is no ${id} in ${kind}`);
    return record;
  }
}

const morningOf = (day: Day) => new Date(`${day}T09:00:00`);
