import type { PushedChange } from '@/domain/api/sync';
import { signatureFields } from '@/domain/organisation/signature';
import { describe } from '@/domain/records/descriptions';
import type { StoredFile } from '@/domain/records/files';
import { filesOf } from '@/domain/records/links';
import { entryOf, type Kind, valueAt } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';

import { type Copy, sameContent, type SyncState, syncStateOf, withdrawn } from './copy';

const isSigned = (kind: Kind) => Object.keys(signatureFields).every((name) => name in describe(kind).fields);

/** A signature waits until the server has what was signed, unless that was refused. */
export function isDue({ kind, record, queued }: Copy, stateOf: (id: string) => SyncState): boolean {
  if (syncStateOf(queued) !== 'pending') return false;
  const { parentField } = describe(kind);
  if (queued?.sent || !parentField || !isSigned(kind)) return true;
  return idsIn(valueAt(record, parentField)).every((id) => ['synced', 'refused'].includes(stateOf(id)));
}

/** Marks a draft as sent. One that is under way keeps its id, so the server knows it again. */
export function dispatched(copy: Copy, userId: string, changeId: string): Copy {
  const { kind, record, queued: { base, sent } = {} } = copy;
  if (sent) return copy;
  if (base && sameContent(kind, base, record)) return withdrawn(copy) ?? copy;
  return isSigned(kind) && record.updatedBy !== userId
    ? { ...copy, queued: { base, refusal: { code: 'awaitsSigner' } } }
    : { ...copy, queued: { base, sent: { changeId } } };
}

/** A change as it travels, with the files that have to be on the server before it. */
export interface Parcel {
  change: PushedChange;
  files: StoredFile[];
}

export function parcelOf({ kind, record, rev, queued: { base, sent } = {} }: Copy): Parcel | undefined {
  if (!sent) return undefined;
  const { changeId, data = record } = sent;
  const change = { changeId, collection: kind, id: record.id, baseRev: rev, data };
  const had = base ? filesOf(entryOf(kind, base)) : [];
  return {
    change,
    files: filesOf(entryOf(kind, data)).filter((file) => !had.some(({ hash }) => hash === file.hash)),
  };
}
