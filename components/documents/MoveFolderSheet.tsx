import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useWording } from '@/context/appearance';
import { moveFolder } from '@/domain/documents/folders';
import { useWrite } from '@/hooks/useWrite';

import { FolderInput } from './FolderInput';

export function MoveFolderSheet({ path, onClose }: { path: string; onClose: () => void }) {
  const { t } = useWording();
  const write = useWrite();
  const [target, setTarget] = useState(path);

  async function move() {
    if (await write(({ records }) => moveFolder(path, target, records), t('folders.moved'))) onClose();
  }

  return (
    <Sheet
      title={t('folders.move')}
      subtitle={path}
      size="small"
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button variant="primary" label={t('common.save')} disabled={target === path} onPress={move} />
        </>
      }
    >
      <FolderInput
        label={t('documents.fields.folder')}
        note={t('folders.moveHint')}
        autoFocus
        value={target}
        onChange={setTarget}
        onSubmitEditing={move}
      />
    </Sheet>
  );
}
