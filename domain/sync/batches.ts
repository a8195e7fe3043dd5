import { asciiJson, type Measured } from '@/domain/api/json';
import { pushLimits } from '@/domain/api/sync';

/** The items in their order, cut to what one call may carry. One that exceeds a call travels alone. */
export function* inBatches<Item extends object>(
  items: Iterable<Item>,
  mostBytes = pushLimits.bytes,
): Generator<Measured<Item>> {
  const batch: Item[] = [];
  const texts: string[] = [];
  let bytes = 0;
  function cut() {
    bytes = 0;
    return Object.assign(batch.splice(0), { json: `[${texts.splice(0).join()}]` });
  }

  for (const item of items) {
    const text = asciiJson(item);
    if (batch.length === pushLimits.changes || (batch.length > 0 && bytes + text.length >= mostBytes))
      yield cut();
    batch.push(item);
    texts.push(text);
    bytes += text.length + 1;
  }
  if (batch.length > 0) yield cut();
}
