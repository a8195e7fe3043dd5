import { pushLimits } from '@/domain/api/sync';

/** At least its length in UTF-8, and far quicker to find. */
const bytesIn = (text: string) => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);

/** The items in their order, cut to what one call may carry. One that exceeds a call travels alone. */
export function* inBatches<Item extends object>(
  items: Iterable<Item>,
  mostBytes = pushLimits.bytes,
): Generator<Item[]> {
  let batch: Item[] = [];
  let bytes = 0;
  for (const item of items) {
    const size = bytesIn(JSON.stringify(item)) + 1;
    if (batch.length === pushLimits.changes || (batch.length > 0 && bytes + size > mostBytes)) {
      yield batch;
      [batch, bytes] = [[], 0];
    }
    batch.push(item);
    bytes += size;
  }
  if (batch.length > 0) yield batch;
}
