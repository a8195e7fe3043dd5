import { present } from '@/domain/collections';
import { signatureOf } from '@/domain/organisation/signature';
import type { StoredFile } from '@/domain/records/files';
import { filesOf } from '@/domain/records/links';
import type { Records } from '@/domain/records/Records';
import { latestScopeVersion } from '@/domain/scope/scope';
import { type Edit, edit, type WriteContext } from '@/domain/writing/edit';

import type { Subject } from './approval';
import { digestOf } from './digest';
import { latestApproval } from './standing';

/** An approved scope bears the number of its saved version, so that "version 3" means one thing. */
export const nextVersion = (subject: Subject, records: Records): number =>
  Math.max(
    (latestApproval(subject, records)?.version ?? 0) + 1,
    subject.kind === 'scope' ? latestScopeVersion(records) : 0,
  );

/** `snapshot` names the stored bytes of `writeSnapshot`, made from the same records as the context holds. */
export function approve(
  subject: Subject,
  note: string,
  snapshot: Pick<StoredFile, 'hash' | 'size'>,
  { records, actor, now, newId }: WriteContext,
): Edit {
  return edit('approvals', newId(), {
    subjectKind: subject.kind,
    subjectId: subject.id,
    version: nextVersion(subject, records),
    approvedBy: actor.id,
    approvedAt: now,
    note,
    ...signatureOf(actor, records),
    digest: digestOf(subject, records),
    snapshot: [{ name: 'snapshot.json', mime: 'application/json', ...snapshot }],
    keptFiles: present([records.find(subject.kind === 'documents' ? subject.id : 'organisation')]).flatMap(
      filesOf,
    ),
  });
}
