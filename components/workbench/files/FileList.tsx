import { ActivityIndicator, View } from 'react-native';

import { useShowDialog } from '@/components/ui/DialogHost';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ShortList } from '@/components/ui/ShortList';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/app';
import { useColors, useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import type { StoredFile } from '@/domain/records/files';
import { fileSize } from '@/domain/wording/fileSize';
import { useBusy } from '@/hooks/useBusy';
import { useToast } from '@/hooks/useToast';
import { type Attachment, readAttachment } from '@/lib/files/attachments';

import { ImageSheet } from './ImageSheet';

interface Props {
  files: readonly StoredFile[];
  onRemove?: (file: StoredFile) => void;
}

const isImage = ({ mime }: { mime: string }) => mime.startsWith('image/');
const outgoing = ({ bytes, ...file }: Attachment) => ({ ...file, parts: [bytes] });

function FileLine({ file, onRemove }: { file: StoredFile } & Pick<Props, 'onRemove'>) {
  const wording = useWording();
  const { t } = wording;
  const { files } = useServices();
  const { blobs } = useWorkspace();
  const { showError } = useToast();
  const showDialog = useShowDialog();
  const colors = useColors();
  const { name } = file;

  const [withBytes, busy] = useBusy((use: (attachment: Attachment) => unknown) =>
    readAttachment(file, blobs)
      .then(use)
      .catch((error: unknown) => showError(t('files.notOpened'), error)),
  );
  const saveCopy = () => withBytes((attachment) => files.save(outgoing(attachment)));
  const show = (attachment: Attachment) =>
    isImage(attachment)
      ? showDialog((close) => <ImageSheet image={attachment} onSaveCopy={saveCopy} onClose={close} />)
      : files.view(outgoing(attachment));

  return (
    <View className="flex-row items-center">
      <Tap
        aria-label={t('files.open', { name })}
        aria-busy={busy}
        onPress={() => withBytes(show)}
        className="flex-1 flex-row items-center gap-3 rounded-lg py-2"
      >
        <IconTile name={isImage(file) ? 'image-outline' : 'document-text-outline'} />
        <View className="flex-1">
          <Text numberOfLines={2}>{name}</Text>
          <Text variant="caption">{fileSize(file.size, wording)}</Text>
        </View>
        {busy && <ActivityIndicator aria-hidden color={colors.accent} />}
      </Tap>
      <IconButton icon="download-outline" label={t('files.saveCopyOf', { name })} onPress={saveCopy} />
      {onRemove && (
        <IconButton icon="close" label={t('common.remove', { name })} onPress={() => onRemove(file)} />
      )}
    </View>
  );
}

/** Attachments that open on a tap: an image in the app, a PDF in the system's viewer. */
export function FileList({ files, onRemove }: Props) {
  return (
    <View className="-my-2">
      <ShortList
        items={files}
        keyOf={({ hash }) => hash}
        renderItem={(file) => <FileLine file={file} onRemove={onRemove} />}
      />
    </View>
  );
}
