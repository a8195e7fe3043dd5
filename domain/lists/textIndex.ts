import { cached, derived } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import { perRecordOfAnyKind } from '@/domain/records/remembered';
import type { Kind, RecordOf } from '@/domain/records/types';
import type { Steps } from '@/domain/steps';

import { holdsAll } from './words';

const textsPerBlock = 500;

/** Many texts in one, since a pattern runs through that several times quicker than through each of them. */
class Block {
  private readonly joined: string;
  private readonly ends: readonly number[];

  /** The latest list of which it is known to be a part. */
  partOf?: readonly string[];

  constructor(private readonly texts: readonly string[]) {
    let end = -1;
    this.joined = texts.join('\n');
    this.ends = texts.map(({ length }) => (end += length + 1));
  }

  isMadeOf(texts: readonly string[]): boolean {
    return texts.length === this.texts.length && texts.every((text, at) => Object.is(text, this.texts[at]));
  }

  holding(scanner: RegExp, otherWords: readonly RegExp[], onFound: (at: number) => void): void {
    const endOf = (at: number) => this.ends[at] ?? Infinity;
    for (let at = 0; scanner.test(this.joined); scanner.lastIndex = endOf(at) + 1) {
      while (endOf(at) < scanner.lastIndex) at++;
      if (holdsAll(otherWords, this.texts[at] ?? '')) onFound(at);
    }
  }
}

/** Makes one text of each record searchable. A save renews only the block that it touches. */
export function textIndex(textOf: (kind: Kind, record: RecordOf, records: Records) => string) {
  const textsOf = perRecordOfAnyKind(textOf);
  const blocksIn = derived((_lineage: object) => new Map<Kind, Block[]>());

  function* blocksOf(kind: Kind, records: Records): Generator<[start: number, Block]> {
    const texts = textsOf(kind, records);
    const blocks = cached(blocksIn(records.lineage), kind, () => []);
    for (let at = 0, start = 0; start < texts.length; at++, start += textsPerBlock) {
      let block = blocks[at];
      if (block?.partOf !== texts) {
        const part = texts.slice(start, start + textsPerBlock);
        if (!block?.isMadeOf(part)) block = blocks[at] = new Block(part);
        block.partOf = texts;
      }
      yield [start, block];
    }
  }

  return {
    textsOf,
    *readAhead(kind: Kind, records: Records): Steps<void> {
      const { length } = yield* textsOf.inSteps(kind, records);
      for (const [start] of blocksOf(kind, records)) yield start / length;
    },
    /** The positions in `records.all` of those whose text holds every word. */
    holding([first = /^/, ...others]: readonly RegExp[], kind: Kind, records: Records): number[] {
      const scanner = new RegExp(first.source, 'gim');
      const found: number[] = [];
      for (const [start, block] of blocksOf(kind, records))
        block.holding(scanner, others, (at) => found.push(start + at));
      return found;
    },
  };
}
