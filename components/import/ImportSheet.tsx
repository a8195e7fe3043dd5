import { useState } from 'react';

import { useWording } from '@/context/appearance';
import type { ImportRequest } from '@/domain/import/preview';
import type { Kind } from '@/domain/records/types';

import { ReviewSheet } from './ReviewSheet';
import { SourceSheet } from './SourceSheet';

/** The one import flow: pick or paste, then review and confirm. */
export function ImportSheet({ kind, onClose }: { kind: Kind; onClose: () => void }) {
  const { t } = useWording();
  const [pasted, setPasted] = useState('');
  const [request, setRequest] = useState<ImportRequest>();
  const sheet = { title: t('importing.title', { register: t(`${kind}.many`) }), onClose };

  return request ? (
    <ReviewSheet {...sheet} request={request} onChange={setRequest} onBack={() => setRequest(undefined)} />
  ) : (
    <SourceSheet {...sheet} kind={kind} pasted={pasted} onPaste={setPasted} onRead={setRequest} />
  );
}
