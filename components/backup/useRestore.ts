import { useEffect, useEffectEvent, useState } from 'react';

import { useServices, useStores } from '@/context/app';
import { Failure } from '@/domain/failure';
import type { PickedFile } from '@/lib/files/Files';
import type { Restore } from '@/store/backup/prepareRestore';

import { useProgress } from './useProgress';

type Step =
  | { name: 'checking' }
  | { name: 'locked'; wasWrong: boolean }
  | { name: 'refused'; error: unknown }
  | { name: 'ready'; restore: Restore };

function stepAfter(error: unknown): Step {
  const key = error instanceof Failure && error.key;
  const wasWrong = key === 'backup.errors.wrongPassphrase';
  return wasWrong || key === 'backup.errors.needsPassphrase'
    ? { name: 'locked', wasWrong }
    : { name: 'refused', error };
}

/** Checks a picked backup, and leaves nothing of it behind unless it is applied. */
export function useRestore(file: PickedFile) {
  const { prepareRestore } = useStores().backups.getState();
  const { files } = useServices();
  const { share, onProgress } = useProgress();
  const [attempt, setAttempt] = useState({ passphrase: '' });
  const [step, setStep] = useState<Step>({ name: 'checking' });

  const prepare = useEffectEvent((passphrase: string) => prepareRestore(file, { passphrase, onProgress }));
  useEffect(() => {
    const outcome = prepare(attempt.passphrase).then(
      (restore): Step => ({ name: 'ready', restore }),
      stepAfter,
    );
    void outcome.then(setStep);
    return () =>
      void outcome.then((reached) => (reached.name === 'ready' ? reached.restore.discard() : undefined));
  }, [attempt]);
  useEffect(() => () => files.removeCopies(), [files]);

  function unlock(passphrase: string) {
    setStep({ name: 'checking' });
    setAttempt({ passphrase });
  }
  return { step, share, unlock };
}
