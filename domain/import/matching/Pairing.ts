import { groupBy } from '@/domain/collections';
import type { RecordOf } from '@/domain/records/types';

import type { Item } from '../job';

interface Pass<Candidate> {
  /** An empty key pairs with nothing. */
  key(values: object): string;
  /** Where a record is known by something else than a row. */
  recordKey?(record: Candidate): string;
  fits?(item: Item, record: Candidate): boolean;
}

/** Pairs rows with the records that they update, the surest signs first. No record is paired twice. */
export class Pairing {
  private readonly claimed = new Set<string>();

  constructor(private readonly items: readonly Item[]) {}

  readonly isFree = (record: RecordOf): boolean => !this.claimed.has(record.id);

  pair<Candidate extends RecordOf>(
    candidates: readonly Candidate[],
    { key, recordKey = key, fits }: Pass<Candidate>,
  ): void {
    const open = candidates.length > 0 ? this.items.filter((item) => !item.existing) : [];
    const groups = groupBy(open.length > 0 ? candidates.filter(this.isFree) : [], recordKey);
    groups.delete('');
    for (const item of groups.size > 0 ? open : []) {
      const group = groups.get(key(item.values)) ?? [];
      const index = group.findIndex((record) => fits?.(item, record) ?? true);
      if (index >= 0) [item.existing] = group.splice(index, 1);
      if (item.existing) this.claimed.add(item.existing.id);
    }
  }
}
