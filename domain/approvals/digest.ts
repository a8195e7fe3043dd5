import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import stringify from 'fast-json-stable-stringify';

import { cached, derived } from '@/domain/collections';
import { filledValues } from '@/domain/history/differences';
import type { Records } from '@/domain/records/Records';
import { inSteps, type Steps } from '@/domain/steps';

import type { Subject } from './approval';
import { approvedParts, type Part, soaParts } from './parts';

const encoder = new TextEncoder();

/** Blank values are left out, so that a field added by a later version of the app ends no approval. */
const hashOf = derived(({ id, fields, values }: Part) => {
  const text = stringify([id, filledValues(fields, values)]);
  return BigInt(`0x${bytesToHex(sha256(encoder.encode(text)))}`);
});

const sums = new WeakMap<readonly Part[], string>();

const sumOf = (parts: readonly Part[]) => parts.reduce((sum, part) => sum + hashOf(part), 0n).toString(16);

/** Does the slow part of `digestOf` beforehand, for those who must not hold up the screen. */
export function* hashAhead(subject: Subject, records: Records): Steps<void> {
  if (subject.kind === 'controls') yield* soaParts.inSteps({ records });
  const parts = approvedParts(subject, records);
  if (!sums.has(parts)) yield* inSteps(parts, [0, 1], hashOf);
}

const digestsIn = derived((_records: Records) => new Map<string, string>());

/** The sum of the parts' hashes: their order does not matter, and a save hashes only the part that it changed. */
export const digestOf = (subject: Subject, records: Records): string =>
  cached(digestsIn(records), subject.id, () => cached(sums, approvedParts(subject, records), sumOf));
