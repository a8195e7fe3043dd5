import { inBatches } from '@/domain/sync/batches';
import { pause } from '@/lib/pause';

/** One at a time and in order. Each batch is written while the one before it is under way. */
export async function sendInBatches<Item extends object>(
  items: Item[],
  send: (batch: Item[]) => Promise<void>,
) {
  let underWay: Promise<void> | undefined;
  for (const batch of inBatches(items)) {
    await underWay;
    underWay = send(batch);
    await Promise.race([underWay, pause()]);
  }
  await underWay;
}
