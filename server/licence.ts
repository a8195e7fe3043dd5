import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import type { LicenceKeyRequest, LicenceReply } from '@/domain/api/licence';
import { dateOf, dayOf } from '@/domain/calendar';
import { present } from '@/domain/collections';
import { tidyKey } from '@/domain/licence/licence';
import { graceDays, isReadOnly, standingOf, trialDays } from '@/domain/licence/standing';

import type { Caller } from './access';
import { logEvent } from './accounts/events';
import { ApiError } from './ApiError';
import type { Context } from './context';
import type { Organisation } from './storage/model';
import type { Tables } from './storage/Store';
import { type Locked, runAs, writeAs } from './transactions';

/** For how long after editing has ended the server still takes edits that were queued before. */
const queueDays = 30;

async function statusOf(
  { revocations }: Tables,
  organisation: Organisation | undefined,
  now: Date,
): Promise<LicenceReply> {
  const trialStart = organisation?.trialStart ?? now.toISOString();
  const licence = organisation?.licence;
  if (!licence) return { trialStart };
  return (await revocations.get(licence.id))
    ? { trialStart, licence, revoked: true }
    : { trialStart, licence, confirmedAt: now.toISOString() };
}

export const checkLicence = (caller: Caller) =>
  runAs(caller, async (own, tables) => statusOf(tables, await own.read(), caller.now()));

export async function activateLicence(caller: Caller, { key }: LicenceKeyRequest) {
  const { licence, refusal } = await caller.judgeKey(tidyKey(key), dayOf(caller.now()));
  if (refusal) throw new ApiError('keyRefused', { refusal });
  return writeAs(caller, async (locked, account) => {
    const status = await statusOf(locked.tables, { ...locked.organisation, licence }, caller.now());
    if (status.revoked) throw new ApiError('keyRefused', { refusal: 'revoked' });
    await locked.own.update({ licence });
    await logEvent(locked, 'licenceEntered', account);
    return status;
  });
}

export const revokeLicence = ({ store, now }: Context, licenceId: string) =>
  store.run(({ revocations }) => revocations.add({ licenceId, revokedAt: now().toISOString() }));

/** The last moment at which some device may rightly have let its user edit. */
async function endOfEditing({ tables, organisation: { trialStart, licence }, now }: Locked): Promise<Date> {
  const trialEnd = addHours(trialStart ?? now(), trialDays * 24);
  if (!licence) return trialEnd;
  const revocation = await tables.revocations.get(licence.id);
  // A day more, since the licence's last day ends by the device's time zone.
  const ends = [
    addDays(dateOf(licence.validUntil), 2),
    revocation && addDays(revocation.revokedAt, graceDays + 1),
  ];
  return max([trialEnd, min(present(ends))]);
}

/**
 * Read-only still allows pushing what was already queued. Only the device knows when an edit was made,
 * so its word counts, but not for ever.
 */
export async function lateEditTest(locked: Locked): Promise<(madeAt: unknown) => boolean> {
  const end = await endOfEditing(locked);
  const now = locked.now();
  if (now < end) return () => false;
  if (now >= addDays(end, queueDays)) return () => true;
  return (madeAt) => !(typeof madeAt === 'string' && new Date(madeAt) < end);
}

export async function refuseIfReadOnly({ tables, organisation, now }: Locked) {
  if (isReadOnly(standingOf(await statusOf(tables, organisation, now()), now())))
    throw new ApiError('readOnly');
}
