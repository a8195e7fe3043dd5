/** Work that can be paused. It yields how far it has come, from 0 to 1. */
export type Steps<Result> = Generator<number, Result>;

/** The part of the whole that some work makes up. */
export type Stretch = readonly [from: number, to: number];

export const itemsPerStep = 100;

/** Like `map`. A short list is done without a pause. */
export function* inSteps<Item, Result>(
  items: readonly Item[],
  [from, to]: Stretch,
  handle: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(handle(item, index));
    if (results.length % itemsPerStep === 0) yield from + ((to - from) * index) / items.length;
  }
  return results;
}

/** Makes some work a part of a larger whole. */
export function* within<Result>([from, to]: Stretch, steps: Steps<Result>): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

export function atOnce<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
