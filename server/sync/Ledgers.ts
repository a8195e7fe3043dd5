import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { pageLimits } from '@/domain/api/sync';

import type { Caller } from '../access';
import type { Organisation } from '../storage/model';
import type { Log, OrganisationTables } from '../storage/Store';
import { writeFor } from '../transactions';
import { Ledger, type Sources } from './Ledger';

const cacheSize = 200_000_000;

/**
 * Checking a change needs the organisation's records, so those in use are kept at hand. They are held
 * against the log each time, which makes another server's writes, a rollback and a restore all harmless.
 */
export class Ledgers {
  private readonly cache = new LRUCache<string, Ledger>({
    maxSize: cacheSize,
    sizeCalculation: (ledger) => ledger.size,
  });
  private readonly expected = new Set<string>();
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly sources: Sources) {}

  /**
   * Reads the records of the caller's organisation in the background, so that its first push need not.
   * That happens once, and never crowds out others. Should it fail, the push reads them.
   */
  expectPush(caller: Caller): void {
    const { organisationId } = caller.account;
    if (this.expected.has(organisationId)) return;
    this.expected.add(organisationId);
    this.oneAtATime(async () => {
      if (this.cache.has(organisationId) || this.cache.calculatedSize > cacheSize / 2) return;
      await writeFor(caller, (locked) => this.open(locked, () => undefined));
    }).catch(() => undefined);
  }

  /**
   * Needs the organisation's lock. Appends to the log what `work` added to the ledger.
   * A caller who has read the log's `newestRev` under that lock saves a query by naming it.
   */
  async open<Result>(
    { organisation, own: { log } }: { organisation: Organisation; own: OrganisationTables },
    work: (ledger: Ledger) => Result | Promise<Result>,
    newestRev?: string,
  ): Promise<Result> {
    const kept = this.cache.get(organisation.id);
    // It stays out of the cache while in use, so that a failure leaves no half-changed one behind.
    this.cache.delete(organisation.id);
    const ledger = newestRev && kept?.tip?.rev === newestRev ? kept : await this.caughtUp(log, kept);

    try {
      const result = await work(ledger);
      await ledger.startSaving(log);
      this.cache.set(organisation.id, ledger);
      return result;
    } finally {
      await ledger.saved;
    }
  }

  /** Revs are random, so a log that holds the ledger's last row also holds all before it. */
  private async caughtUp(log: Log, ledger = new Ledger(this.sources)): Promise<Ledger> {
    const range = { ...pageLimits, since: ledger.tip?.stamp ?? 0, anchor: ledger.tip?.rev };
    for (;;) {
      const { items, next, more, isAnchored } = await log.rows(range, 'current');
      if (!isAnchored) return this.caughtUp(log);
      ledger.read(items);
      if (!more || next === null) return ledger;
      range.since = next;
    }
  }
}
