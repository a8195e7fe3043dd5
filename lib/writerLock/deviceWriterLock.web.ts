import { Failure } from '@/domain/failure';

import type { WriterLock } from './WriterLock';

/** After a reload, the page that went before may hold the lock for a moment longer. */
const patienceMs = 1_000;

let held = false;

export const deviceWriterLock: WriterLock = {
  acquire: ({ takeOver, onLost }) =>
    new Promise((resolve) => {
      // Over plain HTTP, a browser offers neither locks nor cryptography.
      if (!isSecureContext) throw new Failure('shell.needsHttps');
      if (held) return resolve(true);
      const holdUntilTaken = () => {
        held = true;
        resolve(true);
        return new Promise<never>(() => undefined);
      };
      navigator.locks
        .request(
          'bergfried-writer',
          takeOver ? { steal: true } : { signal: AbortSignal.timeout(patienceMs) },
          holdUntilTaken,
        )
        .catch(() => {
          if (held) onLost();
          held = false;
          resolve(false);
        });
    }),
};
