import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { gunzipSync, Gzip, strFromU8, strToU8 } from 'fflate';

import { withoutEmptyFields } from '@/domain/backup/format';
import { Failure } from '@/domain/failure';
import { blankValues, isKind } from '@/domain/records/descriptions';
import { Records } from '@/domain/records/Records';
import { type Entry, entryOf } from '@/domain/records/types';
import { atOnce, type Steps } from '@/domain/steps';

import type { Approval, Subject } from './approval';
import { snapshotContents } from './contents';

const snapshotVersion = 1;

interface Snapshot {
  version: number;
  /** The entries as JSON, in gzip and Base64, so that the largest SoA stays far below the limit for a file. */
  gzip: string;
}

const entriesPerStep = 500;

export function* snapshotInSteps(subject: Subject, records: Records): Steps<Uint8Array<ArrayBuffer>> {
  const entries = snapshotContents(subject, records);
  const packed: Uint8Array[] = [];
  const packer = new Gzip({ level: 1, mtime: 0 }, (part) => packed.push(part));
  packer.push(strToU8('['));
  for (let start = 0; start < entries.length; start += entriesPerStep) {
    const lines = entries
      .slice(start, start + entriesPerStep)
      .map(({ kind, record }) => JSON.stringify({ kind, record: withoutEmptyFields(kind, record) }));
    packer.push(strToU8((start > 0 ? ',' : '') + lines.join()));
    yield start / entries.length;
  }
  packer.push(strToU8(']'), true);
  const gzip = toBase64(concatBytes(...packed));
  return new Uint8Array(strToU8(JSON.stringify({ version: snapshotVersion, gzip } satisfies Snapshot)));
}

export const writeSnapshot = (subject: Subject, records: Records) =>
  atOnce(snapshotInSteps(subject, records));

/** The records as they were approved, with that approval as their only and standing one. */
export function readSnapshot(bytes: Uint8Array, approval: Approval): Records {
  try {
    const { version, gzip } = JSON.parse(strFromU8(bytes)) as Snapshot;
    if (version > snapshotVersion) throw new Failure('approvals.errors.newer');
    const entries = JSON.parse(strFromU8(gunzipSync(fromBase64(gzip)))) as Entry[];
    return new Records().with([
      ...entries
        .filter(({ kind }) => isKind(kind))
        .map(({ kind, record }) => entryOf(kind, { ...blankValues(kind), ...record })),
      entryOf('approvals', approval),
    ]);
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('approvals.errors.damaged', {}, { cause: error });
  }
}
