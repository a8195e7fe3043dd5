import { useEffect, useState } from 'react';

import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { type ImportRequest, type Preview, previewImport } from '@/domain/import/preview';
import type { Records } from '@/domain/records/Records';
import { useIsms } from '@/hooks/useIsms';
import { pause } from '@/lib/pause';

const sliceMs = 40;

interface Result {
  request: ImportRequest;
  records: Records;
  preview?: Preview;
  error?: unknown;
}

/** Works the preview out in slices, anew whenever a choice or a record changes. The last one stays meanwhile. */
export function usePreview(request: ImportRequest) {
  const { writer } = useWorkspace();
  const { records } = useIsms();
  const wording = useWording();
  const [result, setResult] = useState<Result>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    let isWanted = true;
    async function work() {
      const steps = previewImport(request, { ...writer.context(), records }, wording);
      for (await pause(); isWanted; await pause()) {
        const until = performance.now() + sliceMs;
        let step = steps.next();
        while (!step.done && performance.now() < until) step = steps.next();
        setProgress(step.done ? 0 : step.value);
        if (step.done) return setResult({ request, records, preview: step.value });
      }
    }
    work().catch((error: unknown) => setResult({ request, records, error }));
    return () => {
      isWanted = false;
    };
  }, [request, records, writer, wording]);

  return { ...result, progress, isCurrent: result?.request === request && result.records === records };
}
