import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ShortList } from '@/components/ui/ShortList';
import { AttachButtons } from '@/components/workbench/files/AttachButtons';
import { FileList } from '@/components/workbench/files/FileList';
import { LinkPicker } from '@/components/workbench/links/LinkPicker';
import { RecordLine } from '@/components/workbench/RecordLine';
import type { DetailTab } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import type { Document } from '@/domain/documents/document';
import { addEvidence, evidenceFor, toggleEvidence } from '@/domain/documents/evidence';
import { mayAdd, mayEdit } from '@/domain/permissions/grants';
import { type Entry, entryOf } from '@/domain/records/types';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

const documentsOnly = ['documents'] as const;

function LinkedDocument({ document, onUnlink }: { document: Document; onUnlink?: () => void }) {
  const { t } = useWording();
  return (
    <>
      <RecordLine
        entry={entryOf('documents', document)}
        note={document.folder}
        trailing={
          onUnlink && (
            <IconButton
              icon="close"
              label={t('picker.unlink', { name: document.title })}
              onPress={onUnlink}
            />
          )
        }
      />
      {document.attachments.length > 0 && (
        <View className="pb-3">
          <FileList files={document.attachments} />
        </View>
      )}
    </>
  );
}

function Evidence({ entry }: { entry: Entry }) {
  const { id } = entry.record;
  const { t } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const [picking, setPicking] = useState(false);

  const documents = evidenceFor(id, records);
  const folder = `${t('evidence.title')}/${t(`${entry.kind}.many`)}`;
  const mayLink = (document: Entry) => mayEdit(actor, entry, records) || mayEdit(actor, document, records);
  const unlink = (document: Document) => write(toggleEvidence(id, document.id), t('evidence.unlinked'));
  const disabled = !mayAdd(actor, 'documents');

  return (
    <>
      <ButtonRow>
        <AttachButtons
          primary
          disabled={disabled}
          onStored={(files) =>
            write(addEvidence(id, files, folder), t('evidence.added'), t('evidence.filedIn', { folder }))
          }
        />
        <Button
          icon="link-outline"
          label={t('evidence.link')}
          disabled={disabled}
          onPress={() => setPicking(true)}
        />
      </ButtonRow>
      {documents.length === 0 ? (
        <EmptyState icon="document-attach-outline" title={t('evidence.empty')} text={t('evidence.purpose')} />
      ) : (
        <Card className="!py-1">
          <ShortList
            items={documents}
            first={20}
            keyOf={(document) => document.id}
            renderItem={(document) => (
              <LinkedDocument
                document={document}
                onUnlink={mayLink(entryOf('documents', document)) ? () => unlink(document) : undefined}
              />
            )}
          />
        </Card>
      )}
      {picking && (
        <LinkPicker
          multiple
          title={t('evidence.link')}
          targets={documentsOnly}
          offers={(document) => document.record.id !== id && mayLink(document)}
          createWith={{ folder, ownerId: actor.id }}
          chosen={documents.map((document) => document.id)}
          onPick={(documentId) => write(toggleEvidence(id, documentId))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export const evidenceTab: DetailTab = {
  name: 'evidence',
  label: 'evidence.title',
  count: ({ record }, records) => evidenceFor(record.id, records).length,
  Content: Evidence,
};
