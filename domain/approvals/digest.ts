import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'fast-json-stable-stringify';

import { cached, derived } from '@/domain/collections';
import { filledValues } from '@/domain/history/differences';
import type { Records } from '@/domain/records/Records';

import type { Subject } from './approval';
import { approvedParts, type Part } from './parts';

const hashOf = (text: string) => bytesToHex(sha256(utf8ToBytes(text)));

const hashesOfRecord = derived((_record: object) => new Map<string, string>());
const digestsIn = derived((_records: Records) => new Map<string, string>());

/** Blank values are left out, so that a field added by a later version of the app ends no approval. */
function partDigest({ kind, id, fields, values }: Part, records: Records): string {
  const text = stringify([id, filledValues(fields, values)]);
  return cached(hashesOfRecord(records.get(kind, id) ?? values), text, hashOf);
}

/** The same for the same approved values, on every device and in whatever order they were stored. */
export const digestOf = (subject: Subject, records: Records): string =>
  cached(digestsIn(records), subject.id, () =>
    hashOf(
      approvedParts(subject, records)
        .map((part) => partDigest(part, records))
        .sort()
        .join(''),
    ),
  );
