import { ApprovalTag } from '@/components/approvals/ApprovalTag';
import { DueDate } from '@/components/ui/DueDate';
import { Tag } from '@/components/ui/Tag';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { documentList, isPastReview } from '@/domain/documents/list';
import { folderNames } from '@/domain/documents/path';
import { useIsms } from '@/hooks/useIsms';

import { DocumentForm } from './DocumentForm';
import { FolderTree } from './FolderTree';
import { Indented } from './Indented';

function DocumentStatus({ record }: RecordProps<'documents'>) {
  const { t } = useWording();
  if (!isPastReview(record, useIsms().today)) return <ApprovalTag subject={record} quiet />;
  return <Tag tone="danger" label={t('documents.reviewStates.overdue')} />;
}

function DocumentRow({ record }: RecordProps<'documents'>) {
  const { ref, title, folder, kind, version, ownerId, reviewDate, attachments } = record;
  const { t } = useWording();
  const { today } = useIsms();
  const caption = [
    ref,
    t(`documents.kinds.${kind}`),
    version.replace(/^\d/, 'v$&'),
    attachments.length > 0 && t('files.count', { count: attachments.length }),
  ];
  return (
    <Indented depth={folderNames(folder).length}>
      <RowText title={title} caption={caption} personId={ownerId}>
        {reviewDate !== null && (
          <>
            <DocumentStatus record={record} />
            <DueDate day={reviewDate} today={today} />
          </>
        )}
      </RowText>
    </Indented>
  );
}

export const documentRegister: Register<'documents'> = {
  list: documentList,
  List: FolderTree,
  Row: DocumentRow,
  rowHeight: 72,
  Form: DocumentForm,
  Status: DocumentStatus,
};
