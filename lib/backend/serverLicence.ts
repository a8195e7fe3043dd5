import { Failure } from '@/domain/failure';
import { tidyKey } from '@/domain/licence/licence';
import type { LicenceStatus } from '@/domain/licence/standing';
import type { Clock } from '@/lib/clock';
import type { LicenceService } from '@/lib/licence/LicenceService';
import type { Database } from '@/lib/storage/Database';

import { type Backend, failedWith } from './Backend';

function explain(error: unknown): never {
  const refusal = failedWith(error, 'keyRefused') && error.reply?.refusal;
  throw refusal ? new Failure(`licence.refusals.${refusal}`) : error;
}

/** The organisation's trial and licence. The last answer is kept, and decides while the server cannot be asked. */
export function createServerLicence(backend: Backend, database: Database, clock: Clock): LicenceService {
  const now = () => clock.now().toISOString();

  async function keep(answer: LicenceStatus): Promise<LicenceStatus> {
    // The days of grace are counted on the device's clock, so they start on it too.
    const known = { ...answer, confirmedAt: answer.confirmedAt && now() };
    await database.setItem('licence', JSON.stringify(known));
    return known;
  }

  return {
    async status() {
      const text = await database.getItem('licence');
      return text ? (JSON.parse(text) as LicenceStatus) : keep({ trialStart: now() });
    },
    activate: (key) => backend.call('POST /licence/activate', { key: tidyKey(key) }).then(keep, explain),
    check: () => backend.call('POST /licence/check').then(keep),
  };
}
