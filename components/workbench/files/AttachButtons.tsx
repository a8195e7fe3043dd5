import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { extensionOf } from '@/domain/documents/evidence';
import type { StoredFile } from '@/domain/records/files';
import { errorInWords } from '@/domain/wording/errors';
import { useToast } from '@/hooks/useToast';
import { storeAttachment } from '@/lib/files/attachments';
import type { PickedFile } from '@/lib/files/Files';

interface Props {
  onStored: (files: StoredFile[]) => unknown;
  /** Adding a file is the pane's main action. */
  primary?: boolean;
  disabled?: boolean;
}

/** The two ways in for a file. Of several files the good ones are kept, and each refused one is named. */
export function AttachButtons({ onStored, primary, disabled }: Props) {
  const wording = useWording();
  const { t } = wording;
  const { files, clock } = useServices();
  const { blobs } = useWorkspace();
  const toast = useToast();

  async function attach(picking: Promise<PickedFile[]>) {
    const stored: StoredFile[] = [];
    const refusals: string[] = [];
    const refuse = (error: unknown) => void refusals.push(errorInWords(error, wording));
    for (const file of (await picking.catch(refuse)) ?? [])
      await storeAttachment(file, blobs).then((each) => stored.push(each), refuse);
    files.removeCopies();
    if (stored.length > 0) await onStored(stored);
    if (refusals.length > 0)
      toast.show({ tone: 'danger', title: t('files.notAttached'), detail: refusals.join(' ') });
  }

  async function takePhoto() {
    const photos = await files.takePhoto();
    const name = t('files.photoName', { time: wording.instant(clock.now().toISOString()) });
    return photos.map((photo) => ({ ...photo, name: name + extensionOf(photo.name) }));
  }

  return (
    <>
      <Button
        variant={primary ? 'primary' : 'outlined'}
        icon="attach"
        label={t('files.add')}
        disabled={disabled}
        onPress={() => attach(files.pick({ types: ['application/pdf', 'image/*'], multiple: true }))}
      />
      <Button
        icon="camera-outline"
        label={t('files.takePhoto')}
        disabled={disabled}
        onPress={() => attach(takePhoto())}
      />
    </>
  );
}
