import { useEffect, useState } from 'react';

import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { type ImportRequest, type Preview, previewImport } from '@/domain/import/preview';
import type { Records } from '@/domain/records/Records';
import { useIsms } from '@/hooks/useIsms';
import { inSlices, type OnProgress, pause } from '@/lib/pause';

interface Result {
  request: ImportRequest;
  records: Records;
  preview?: Preview;
  error?: unknown;
}

/** Works the preview out in slices, anew whenever a choice or a record changes. The last one stays meanwhile. */
export function usePreview(request: ImportRequest, setProgress: OnProgress, isSaving: boolean) {
  const { writer } = useWorkspace();
  const { records } = useIsms();
  const wording = useWording();
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    if (isSaving) return;
    let isWanted = true;
    function onProgress(share: number) {
      if (!isWanted) throw new Error('A newer preview is wanted');
      setProgress(share);
    }
    function finish(outcome: Pick<Result, 'preview' | 'error'>) {
      if (!isWanted) return;
      setProgress(0);
      setResult({ request, records, ...outcome });
    }
    pause()
      .then(() => inSlices(previewImport(request, { ...writer.context(), records }, wording), onProgress))
      .then(
        (preview) => finish({ preview }),
        (error: unknown) => finish({ error }),
      );
    return () => {
      isWanted = false;
    };
  }, [request, records, writer, wording, setProgress, isSaving]);

  return { ...result, isCurrent: result?.request === request && result.records === records };
}
