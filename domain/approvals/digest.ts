import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'fast-json-stable-stringify';

import { cached, derived } from '@/domain/collections';
import { filledValues } from '@/domain/history/differences';
import type { Records } from '@/domain/records/Records';
import { inSteps, type Steps, type Stretch } from '@/domain/steps';

import type { Subject } from './approval';
import { approvedParts, type Part } from './parts';

/** Blank values are left out, so that a field added by a later version of the app ends no approval. */
const hashOf = derived(({ id, fields, values }: Part) => {
  const text = stringify([id, filledValues(fields, values)]);
  return BigInt(`0x${bytesToHex(sha256(utf8ToBytes(text)))}`);
});

/** Does the slow part of `digestOf` beforehand, for those who must not hold up the screen. */
export const hashAhead = (subject: Subject, records: Records, stretch: Stretch = [0, 1]): Steps<unknown> =>
  inSteps(approvedParts(subject, records), stretch, hashOf);

const digestsIn = derived((_records: Records) => new Map<string, string>());

/** The sum of the parts' hashes: their order does not matter, and a save hashes only the part that it changed. */
export const digestOf = (subject: Subject, records: Records): string =>
  cached(digestsIn(records), subject.id, () =>
    approvedParts(subject, records)
      .reduce((sum, part) => sum + hashOf(part), 0n)
      .toString(16),
  );
