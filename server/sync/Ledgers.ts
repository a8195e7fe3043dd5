import { LRUCache } from 'lru-cache';

import type { Organisation } from '../storage/model';
import type { Log, OrganisationTables } from '../storage/Store';
import { Ledger, type Sources } from './Ledger';
import { pageAfter } from './pages';

const cacheSize = 200_000_000;
const batchLength = 5_000;

/**
 * Checking a change needs the organisation's records, so those in use are kept at hand. They are held
 * against the log each time, which makes another server's writes, a rollback and a restore all harmless.
 */
export class Ledgers {
  private readonly cache = new LRUCache<string, Ledger>({
    maxSize: cacheSize,
    sizeCalculation: (ledger) => ledger.size,
  });

  constructor(private readonly sources: Sources) {}

  /** Needs the organisation's lock. Appends to the log what `work` added to the ledger. */
  async open<Result>(
    { organisation, own: { log } }: { organisation: Organisation; own: OrganisationTables },
    work: (ledger: Ledger) => Result | Promise<Result>,
  ): Promise<Result> {
    const kept = this.cache.get(organisation.id);
    // It stays out of the cache while in use, so that a failure leaves no half-changed one behind.
    this.cache.delete(organisation.id);
    const ledger = (kept && (await caughtUp(kept, log))) ?? (await readRest(new Ledger(this.sources), log));

    const result = await work(ledger);
    while (ledger.unsaved.length > 0) await log.append(ledger.unsaved.splice(0, batchLength));
    this.cache.set(organisation.id, ledger);
    return result;
  }
}

/** Revs are random, so a log that holds the ledger's last row also holds all before it. */
async function caughtUp(ledger: Ledger, log: Log): Promise<Ledger | undefined> {
  const { items, more } = await pageAfter(ledger.tip.stamp - 1, (range) => log.rows(range, 'all'));
  if (items[0]?.rev !== ledger.tip.rev) return undefined;
  ledger.read(items.slice(1));
  return more ? readRest(ledger, log) : ledger;
}

async function readRest(ledger: Ledger, log: Log): Promise<Ledger> {
  const { items, more } = await pageAfter(ledger.tip.stamp, (range) => log.rows(range, 'current'));
  ledger.read(items);
  return more ? readRest(ledger, log) : ledger;
}
