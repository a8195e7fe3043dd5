import { present } from '@/domain/collections';
import { signatureOf } from '@/domain/organisation/signature';
import type { StoredFile } from '@/domain/records/files';
import { filesOf } from '@/domain/records/links';
import { type Edit, edit, type WriteContext } from '@/domain/writing/edit';

import type { Subject } from './approval';
import { digestOf } from './digest';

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
    approvedBy: actor.id,
    approvedAt: now,
    note,
    ...signatureOf(actor, records),
    digest: digestOf(subject, records),
    snapshot: [{ name: 'snapshot.json.gz', mime: 'application/gzip', ...snapshot }],
    keptFiles: present([records.find(subject.id), records.find('organisation')]).flatMap(filesOf),
  });
}
