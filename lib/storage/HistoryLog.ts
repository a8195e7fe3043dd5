import { groupBy } from '@/domain/collections';
import type { HistoryEntry } from '@/domain/history/entry';

import type { Database, Staged } from './Database';

const bucketCount = 64;
const pageLength = 128_000;

function bucketOf(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return hash % bucketCount;
}

const keyOf = (bucket: number, page: number) => `history/${bucket}/${page}`;

const parse = (line: string) => JSON.parse(line) as HistoryEntry;

export type History = Pick<HistoryLog, 'of' | 'all'>;

/**
 * Who changed what, as pages of JSON lines under `history/<bucket>/<page>`. Nothing is read at the start,
 * and one record's history lies in one bucket.
 */
export class HistoryLog {
  private readonly lastPages = new Map<number, number>();

  constructor(
    private readonly database: Database,
    allKeys: readonly string[],
  ) {
    for (const [name, bucket, page] of allKeys.map((key) => key.split('/'))) {
      if (name === 'history')
        this.lastPages.set(Number(bucket), Math.max(Number(page), this.lastPageOf(Number(bucket))));
    }
  }

  async stage(additions: readonly HistoryEntry[]): Promise<Staged> {
    const buckets = groupBy(additions, (entry) => bucketOf(entry.id));
    const tails = await this.database.getMany(
      [...buckets.keys()].map((bucket) => keyOf(bucket, this.lastPageOf(bucket))),
    );
    const entries: Record<string, string> = {};
    const lastPages = new Map<number, number>();

    for (const [bucket, added] of buckets) {
      let page = this.lastPageOf(bucket);
      let text = tails[keyOf(bucket, page)] ?? '';
      for (const entry of added) {
        if (text.length > pageLength) [page, text] = [page + 1, ''];
        text += `${JSON.stringify(entry)}\n`;
        entries[keyOf(bucket, page)] = text;
      }
      lastPages.set(bucket, page);
    }
    return { entries, stored: () => lastPages.forEach((page, bucket) => this.lastPages.set(bucket, page)) };
  }

  /** Oldest first. */
  async of(id: string): Promise<HistoryEntry[]> {
    const lines = await this.linesIn(bucketOf(id));
    return lines
      .filter((line) => line.includes(id))
      .map(parse)
      .filter((entry) => entry.id === id);
  }

  /** Everything, a bucket at a time. Each record's entries come together, oldest first. */
  async *all(): AsyncGenerator<HistoryEntry[]> {
    for (const bucket of [...this.lastPages.keys()]) yield (await this.linesIn(bucket)).map(parse);
  }

  private async linesIn(bucket: number): Promise<string[]> {
    const keys = Array.from({ length: this.lastPageOf(bucket) + 1 }, (_, page) => keyOf(bucket, page));
    const pages = await this.database.getMany(keys);
    return keys.flatMap((key) => pages[key]?.split('\n').slice(0, -1) ?? []);
  }

  private lastPageOf(bucket: number): number {
    return this.lastPages.get(bucket) ?? 0;
  }
}
