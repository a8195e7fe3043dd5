import { toBase64 } from '@exodus/bytes/base64.js';
import { useMemo, useState } from 'react';
import { Image } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useWording } from '@/context/appearance';
import type { Attachment } from '@/lib/files/attachments';

interface Props {
  image: Attachment;
  onSaveCopy: () => void;
  onClose: () => void;
}

export function ImageSheet({ image: { name, mime, bytes }, onSaveCopy, onClose }: Props) {
  const { t } = useWording();
  const [failed, setFailed] = useState(false);
  const source = useMemo(() => ({ uri: `data:${mime};base64,${toBase64(bytes)}` }), [mime, bytes]);
  return (
    <Sheet
      title={name}
      size="large"
      fill
      light
      onClose={onClose}
      footer={<Button icon="download-outline" label={t('files.saveCopy')} onPress={onSaveCopy} />}
    >
      {failed ? (
        <EmptyState
          icon="image-outline"
          tone="neutral"
          title={t('files.notShown')}
          text={t('files.notShownHint')}
        />
      ) : (
        <Image
          aria-label={name}
          source={source}
          resizeMode="contain"
          onError={() => setFailed(true)}
          className="flex-1 bg-field"
        />
      )}
    </Sheet>
  );
}
