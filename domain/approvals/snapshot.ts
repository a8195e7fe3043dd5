import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

import { pick } from '@/domain/collections';
import { Failure } from '@/domain/failure';
import { filledValues } from '@/domain/history/differences';
import { blankValues, fieldsOf, isKind } from '@/domain/records/descriptions';
import { Records } from '@/domain/records/Records';
import { type Entry, entryOf } from '@/domain/records/types';

import type { Approval, Subject } from './approval';
import { snapshotContents } from './contents';

const snapshotVersion = 1;

interface Snapshot {
  version: number;
  /** The entries as JSON, in gzip and Base64, so that the largest SoA stays far below the limit for a file. */
  gzip: string;
}

export function writeSnapshot(subject: Subject, records: Records): Uint8Array<ArrayBuffer> {
  const entries = snapshotContents(subject, records).map(({ kind, record }) => ({
    kind,
    record: {
      ...pick(record, ['id', 'updatedAt', 'updatedBy', 'deleted']),
      ...filledValues(fieldsOf(kind), record),
    },
  }));
  const gzip = toBase64(gzipSync(strToU8(JSON.stringify(entries)), { level: 1, mtime: 0 }));
  return new Uint8Array(strToU8(JSON.stringify({ version: snapshotVersion, gzip } satisfies Snapshot)));
}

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
