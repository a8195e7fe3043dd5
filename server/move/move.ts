import { isUnused, type MoveFinishRequest, moveLimits, type MovePart } from '@/domain/api/move';
import { linksTo } from '@/domain/records/links';
import { edit } from '@/domain/writing/edit';

import type { Caller } from '../access';
import { logEvent } from '../accounts/events';
import { ApiError } from '../ApiError';
import { profileOf } from '../auth/profile';
import { refuseIfReadOnly } from '../licence';
import type { Ledger } from '../sync/Ledger';
import { type Locked, writeAs } from '../transactions';
import { carryIn, parsePart } from './records';
import { linesOf, stagedIn } from './staging';

function refuseIfUsed({ records }: Ledger) {
  if (!isUnused(records)) throw new ApiError('organisationNotEmpty');
}

function moveOf({ organisation: { move } }: Locked, moveId: string) {
  if (move?.id !== moveId) throw new ApiError('notFound');
  return move;
}

export const startMove = (caller: Caller) =>
  writeAs(caller, async (locked) => {
    await locked.ledgers.open(locked, refuseIfUsed);
    await refuseIfReadOnly(locked);
    const moveId = locked.newId();
    await locked.own.moveParts.clear();
    await locked.own.update({ move: { id: moveId, finished: false } });
    return { moveId };
  });

export async function addPart(
  caller: Caller,
  part: MovePart,
  { moveId, index }: Record<'moveId' | 'index', string>,
) {
  if (!/^\d+$/.test(index) || Number(index) >= moveLimits.parts) throw new ApiError('notFound');
  const lines = linesOf(parsePart(part));
  await writeAs(caller, async (locked) => {
    if (moveOf(locked, moveId).finished) throw new ApiError('organisationNotEmpty');
    await locked.own.moveParts.set(Number(index), lines);
    if ((await locked.own.moveParts.total()).bytes > moveLimits.bytes) throw new ApiError('tooLarge');
  });
}

async function allParts({ own: { moveParts } }: Locked, count: number): Promise<string[]> {
  if ((await moveParts.total()).parts !== count) throw new ApiError('moveIncomplete');
  const parts = await moveParts.before(count);
  if (parts.length !== count) throw new ApiError('moveIncomplete');
  return parts;
}

/** Removes the person that was made for the officer's account, once their own has moved in. */
function replacePerson(ledger: Ledger, oldId: string, newId: string): boolean {
  const old = ledger.records.find(oldId);
  if (!old || !ledger.records.get('users', newId) || linksTo(old, ledger.records).length > 0) return false;
  ledger.write([edit('users', oldId, { deleted: true })], newId);
  return true;
}

export const finishMove = (
  caller: Caller,
  request: MoveFinishRequest,
  { moveId }: Record<'moveId', string>,
) =>
  writeAs(caller, async (locked, account) => {
    const { own, tables } = locked;
    if (moveOf(locked, moveId).finished) return profileOf(locked, own, account);

    const workspace = await allParts(locked, request.parts).then(stagedIn);
    const { userId: wanted = account.userId } = request;
    const isFree = (await own.accounts()).every((each) => each.userId !== wanted);
    const userId = await locked.ledgers.open(locked, async (ledger) => {
      refuseIfUsed(ledger);
      await carryIn(ledger, workspace, own.log);
      return isFree && replacePerson(ledger, account.userId, wanted) ? wanted : account.userId;
    });
    if (userId !== account.userId) {
      await tables.accounts.update(account.username, { userId });
      await tables.sessions.removeAll(account.username, caller.tokenHash);
    }
    await own.moveParts.clear();
    await own.update({ move: { id: moveId, finished: true } });
    await logEvent(locked, 'movedIn', account);
    return profileOf(locked, own, { ...account, userId });
  });
