import type { Approval, Subject } from '@/domain/approvals/approval';
import { approve } from '@/domain/approvals/approve';
import { hashAhead } from '@/domain/approvals/digest';
import { readSnapshot, snapshotInSteps } from '@/domain/approvals/snapshot';
import { causeOf, Failure } from '@/domain/failure';
import type { Records } from '@/domain/records/Records';
import type { BlobStore } from '@/lib/blobs/BlobStore';
import { inSlices } from '@/lib/pause';

import type { Edits } from './writer';

/** Stores the snapshot, and answers with the edit that signs it. What arrives meanwhile is no part of either. */
export async function prepareApproval(
  subject: Subject,
  note: string,
  records: Records,
  blobs: Pick<BlobStore, 'put'>,
): Promise<Edits> {
  const bytes = await inSlices(snapshotInSteps(subject, records));
  await inSlices(hashAhead(subject, records));
  const hash = await blobs.put(bytes).catch((error: unknown) => {
    throw new Failure('errors.storageWrite', { cause: causeOf(error) }, { cause: error });
  });
  return (context) => [approve(subject, note, { hash, size: bytes.length }, { ...context, records })];
}

export async function approvedRecords(approval: Approval, blobs: Pick<BlobStore, 'get'>): Promise<Records> {
  const bytes = await blobs.get(approval.snapshot[0]?.hash ?? '');
  if (!bytes) throw new Failure('approvals.errors.missing');
  return readSnapshot(bytes, approval);
}
