import { cached } from '@/domain/collections';
import type { Steps } from '@/domain/steps';

import type { Database, Staged } from './Database';

const itemsPerShard = 250;

/** Android reads at most 2 MB at once, and a character takes up to three bytes. */
const maxShardLength = 500_000;

type Shard<Item> = Map<string, Item>;

const hasId = (item: unknown) => typeof item === 'object' && item !== null && 'id' in item;

/** A set of items kept under keys `name/0`, `name/1` and so on, so that a write touches only its own part. */
export class Shards<Item extends { id: string }> {
  /** Keys that could not be read. They are never written again, so their bytes stay for a rescue. */
  readonly damaged: string[] = [];
  private readonly shards = new Map<number, Shard<Item>>();
  private readonly homes = new Map<string, number>();
  private nextNumber = 0;

  private constructor(private readonly name: string) {}

  static async open<Item extends { id: string }>(
    database: Database,
    allKeys: readonly string[],
    name: string,
    revive: (stored: Item) => Item = (stored) => stored,
  ): Promise<Shards<Item>> {
    const opened = new Shards<Item>(name);
    const numbers = allKeys
      .filter((key) => key.startsWith(`${name}/`))
      .map((key) => Number(key.slice(name.length + 1)))
      .sort((one, other) => one - other);
    const texts =
      numbers.length > 0 ? await database.getMany(numbers.map((number) => opened.keyOf(number))) : {};
    for (const number of numbers) {
      const key = opened.keyOf(number);
      opened.nextNumber = number + 1;
      try {
        const items = JSON.parse(texts[key] ?? '') as Item[];
        if (!items.every(hasId)) throw new Error('An item has no id');
        opened.adopt(number, new Map(items.map((item) => [item.id, revive(item)])));
      } catch {
        opened.damaged.push(key);
      }
    }
    return opened;
  }

  get(id: string): Item | undefined {
    return this.shards.get(this.homes.get(id) ?? -1)?.get(id);
  }

  items(): Item[] {
    const items: Item[] = [];
    for (const shard of this.shards.values()) items.push(...shard.values());
    return items;
  }

  /** Changes nothing here until the entries are stored, so a failed write leaves no trace. */
  *stage(items: Iterable<Item>, removedIds: Iterable<string> = []): Steps<Staged> {
    const touched = new Map<number, Shard<Item>>();
    const copyOf = (number: number) => cached(touched, number, () => new Map(this.shards.get(number)));
    const sizeOf = (number: number) => (touched.get(number) ?? this.shards.get(number))?.size ?? Infinity;
    let last = this.nextNumber - 1;

    for (const id of removedIds) {
      const home = this.homes.get(id);
      if (home !== undefined) copyOf(home).delete(id);
    }
    for (const item of items) {
      const home = this.homes.get(item.id) ?? (sizeOf(last) < itemsPerShard ? last : ++last);
      copyOf(home).set(item.id, item);
    }

    const entries: Record<string, string> = {};
    const serialise = (number: number, shard: Shard<Item>) => {
      const text = JSON.stringify([...shard.values()]);
      if (text.length <= maxShardLength || shard.size === 1) {
        entries[this.keyOf(number)] = text;
        touched.set(number, shard);
      } else {
        serialise(number, new Map([...shard].slice(0, shard.size >> 1)));
        serialise(++last, new Map([...shard].slice(shard.size >> 1)));
      }
    };
    const due = [...touched];
    for (const [index, [number, shard]] of due.entries()) {
      if (index > 0) yield index / due.length;
      serialise(number, shard);
    }

    return { entries, stored: () => touched.forEach((shard, number) => this.adopt(number, shard)) };
  }

  private adopt(number: number, shard: Shard<Item>): void {
    this.shards.set(number, shard);
    this.nextNumber = Math.max(this.nextNumber, number + 1);
    for (const id of shard.keys()) this.homes.set(id, number);
  }

  private keyOf(number: number): string {
    return `${this.name}/${number}`;
  }
}
