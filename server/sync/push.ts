import { pushLimits, type PushReply, type PushRequest } from '@/domain/api/sync';

import type { Caller } from '../access';
import { Serialised } from '../endpoint';
import { writeFor } from '../transactions';
import { type Answer, refusalsIn } from './answers';
import { apply, changesIn, type Push } from './apply';

/**
 * Pushes that wait for the same lock. They share one transaction, so each costs less the longer the backlog is.
 * Together they keep to the limits of one.
 */
export interface PushGroup {
  pushes: Push[];
  answers: Promise<Answer[][]>;
}

function startGroup(caller: Caller): PushGroup {
  const { pushGroups, account } = caller;
  const pushes: Push[] = [];
  function close() {
    if (pushGroups.get(account.organisationId)?.pushes === pushes) pushGroups.delete(account.organisationId);
    return pushes;
  }
  const group = { pushes, answers: writeFor(caller, (locked) => apply(locked, close())).finally(close) };
  pushGroups.set(account.organisationId, group);
  return group;
}

async function answersTo(own: Push): Promise<Answer[]> {
  const { caller } = own;
  const open = caller.pushGroups.get(caller.account.organisationId);
  const hasRoom = open && changesIn([...open.pushes, own]).length <= pushLimits.changes;
  const { pushes, answers } = hasRoom ? open : startGroup(caller);
  const place = pushes.push(own) - 1;
  try {
    return (await answers)[place] ?? [];
  } catch (error) {
    if (pushes.length === 1) throw error;
    // Nobody fails for another's fault. A push can always be repeated.
    return (await writeFor(caller, (locked) => apply(locked, [own]))).flat();
  }
}

export async function push(caller: Caller, request: PushRequest) {
  const answers = await answersTo({ caller, request });
  return new Serialised<PushReply>(
    `{"results":[${answers.map(({ result }) => result).join()}]}`,
    answers.some(({ outcome }) => outcome === 'conflict') ? 409 : 200,
    refusalsIn(answers),
  );
}
