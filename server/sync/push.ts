import type { PushReply, PushRequest } from '@/domain/api/sync';
import { cached } from '@/domain/collections';

import type { Caller } from '../access';
import { Serialised } from '../endpoint';
import { writeFor } from '../transactions';
import { type Answer, refusalsIn } from './answers';
import { apply, type Push } from './apply';

/** Pushes that wait for the same lock. They share one transaction, so a backlog costs less the longer it is. */
export interface PushGroup {
  pushes: Push[];
  answers: Promise<Answer[][]>;
}

function startGroup(caller: Caller): PushGroup {
  const { organisationId } = caller.account;
  const pushes: Push[] = [];
  function close() {
    if (caller.pushGroups.get(organisationId)?.pushes === pushes) caller.pushGroups.delete(organisationId);
    return pushes;
  }
  return { pushes, answers: writeFor(caller, (locked) => apply(locked, close())).finally(close) };
}

async function answersTo(own: Push): Promise<Answer[] | undefined> {
  const { caller } = own;
  const { organisationId } = caller.account;
  const { pushes, answers } = cached(caller.pushGroups, organisationId, () => startGroup(caller));
  const place = pushes.push(own) - 1;
  try {
    return (await answers)[place];
  } catch (error) {
    if (pushes.length === 1) throw error;
    // Nobody fails for another's fault. A push can always be repeated.
    return (await writeFor(caller, (locked) => apply(locked, [own])))[0];
  }
}

export async function push(caller: Caller, request: PushRequest) {
  const answers = (await answersTo({ caller, request })) ?? [];
  return new Serialised<PushReply>(
    `{"results":[${answers.map(({ result }) => result).join()}]}`,
    answers.some(({ outcome }) => outcome === 'conflict') ? 409 : 200,
    refusalsIn(answers),
  );
}
