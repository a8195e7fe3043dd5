import { type Day, dayOf } from '@/domain/calendar';
import { Failure } from '@/domain/failure';
import { type KeyVerdict, tidyKey } from '@/domain/licence/licence';
import type { LicenceStatus } from '@/domain/licence/standing';
import type { Clock } from '@/lib/clock';
import type { OpenDatabase } from '@/lib/storage/Database';

import type { LicenceService } from './LicenceService';

export type JudgeKey = (key: string, today: Day) => Promise<KeyVerdict>;

type Stored = LicenceStatus & { key?: string };

export const judgeSignedKey =
  (publicKey: string | undefined): JudgeKey =>
  async (key, today) =>
    (await import('@/domain/licence/key')).judgeKey(key, publicKey, today);

/**
 * Trial and licence in standalone mode. They are judged on the device, and kept apart from the
 * workspace, so that neither a reset nor a restore changes them.
 */
export function createDeviceLicence(
  { openDatabase, clock }: { openDatabase: OpenDatabase; clock: Clock },
  judge: JudgeKey,
): LicenceService {
  const database = openDatabase('bergfried');

  async function keep(stored: Stored) {
    await database.setItem('licence', JSON.stringify(stored));
    return stored;
  }

  async function status(): Promise<Stored> {
    const text = await database.getItem('licence');
    try {
      return JSON.parse(text ?? '') as Stored;
    } catch {
      // Absent at the first launch, and undecryptable on a device that was set up from another's system backup.
      return keep({ trialStart: clock.now().toISOString() });
    }
  }

  return {
    status,
    async activate(typed) {
      const key = tidyKey(typed);
      const { licence, refusal } = await judge(key, dayOf(clock.now()));
      if (refusal) throw new Failure(`licence.refusals.${refusal}`);
      return keep({ ...(await status()), key, licence });
    },
    async check() {
      const stored = await status();
      return {
        ...stored,
        licence: stored.key ? (await judge(stored.key, dayOf(clock.now()))).licence : undefined,
      };
    },
  };
}
