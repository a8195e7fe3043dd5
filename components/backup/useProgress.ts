import { useCallback, useEffect, useRef, useState } from 'react';

import { Failure } from '@/domain/failure';

/** The progress of long work that a sheet shows. Closing the sheet stops the work at its next report. */
export function useProgress() {
  const [share, setShare] = useState(0);
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  const onProgress = useCallback((done: number) => {
    if (!isShown.current) throw new Failure('backup.errors.cancelled');
    setShare(done);
  }, []);
  return { share, onProgress };
}
