import { groupBy, present } from '@/domain/collections';
import type { HistoryEntry } from '@/domain/history/entry';
import type { Steps } from '@/domain/steps';

import type { Database, Staged } from './Database';

const bucketCount = 64;
const pageLength = 128_000;

function bucketOf(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return hash % bucketCount;
}

const keyOf = (bucket: number, page: number) => `history/${bucket}/${page}`;

function parse(line: string): HistoryEntry | undefined {
  try {
    const entry = JSON.parse(line) as HistoryEntry;
    return entry.id && entry.fields ? entry : undefined;
  } catch {
    return undefined;
  }
}

/** A line added to such a page would run into its broken end and be lost with it. */
const isCutOff = (page: string) => page !== '' && !page.endsWith('\n');

export interface History extends Pick<HistoryLog, 'of'> {
  /** With `onGap`, a server that is out of reach is no error: it is called, and what the device has is given. */
  all(onGap?: () => void): ReturnType<HistoryLog['all']>;
}

/**
 * Who changed what, as pages of JSON lines under `history/<bucket>/<page>`. Nothing is read at the start,
 * and one record's history lies in one bucket.
 */
export class HistoryLog {
  /** Pages that were found to hold something unreadable. Their other lines still count. */
  readonly damaged = new Set<string>();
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

  /** Reads the last page of each bucket that grows, and answers with the work of adding to them. */
  async stage(additions: readonly HistoryEntry[]): Promise<Steps<Staged>> {
    const buckets = groupBy(additions, ({ id }) => bucketOf(id));
    const keys = [...buckets.keys()].map((bucket) => keyOf(bucket, this.lastPageOf(bucket)));
    return this.append(buckets, keys.length > 0 ? await this.database.getMany(keys) : {});
  }

  private *append(
    buckets: ReadonlyMap<number, HistoryEntry[]>,
    tails: Record<string, string | null>,
  ): Steps<Staged> {
    const entries: Record<string, string> = {};
    const lastPages = new Map<number, number>();

    for (const [bucket, added] of buckets) {
      if (lastPages.size > 0) yield lastPages.size / buckets.size;
      let page = this.lastPageOf(bucket);
      let text = tails[keyOf(bucket, page)] ?? '';
      if (isCutOff(text)) [page, text] = [page + 1, ''];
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
    return (await this.entriesIn(bucketOf(id), id)).filter((entry) => entry.id === id);
  }

  /** Everything, a bucket at a time. Each record's entries come together, oldest first. */
  async *all(): AsyncGenerator<HistoryEntry[]> {
    for (const bucket of [...this.lastPages.keys()]) yield await this.entriesIn(bucket);
  }

  private async entriesIn(bucket: number, mentioning = ''): Promise<HistoryEntry[]> {
    const keys = Array.from({ length: this.lastPageOf(bucket) + 1 }, (_, page) => keyOf(bucket, page));
    const pages = await this.database.getMany(keys);
    return keys.flatMap((key) => {
      const page = pages[key] ?? '';
      const entries = page
        .split('\n')
        .filter((line) => line !== '' && line.includes(mentioning))
        .map(parse);
      if (isCutOff(page) || entries.includes(undefined)) this.damaged.add(key);
      return present(entries);
    });
  }

  private lastPageOf(bucket: number): number {
    return this.lastPages.get(bucket) ?? 0;
  }
}
