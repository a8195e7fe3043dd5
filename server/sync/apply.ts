import type { PushedChange, PushRequest } from '@/domain/api/sync';
import { groupBy, present } from '@/domain/collections';

import type { Caller } from '../access';
import { ApiError } from '../ApiError';
import { lateEditTest } from '../licence';
import type { Account } from '../storage/model';
import { accountUnder, type Locked } from '../transactions';
import { type Answer, firstAnswer, remember } from './answers';
import { createJudge } from './judge';
import type { Ledger } from './Ledger';

export interface Push {
  caller: Caller;
  request: PushRequest;
}

export const changesIn = (pushes: readonly Push[]) => pushes.flatMap(({ request }) => request.changes);

type Budget = (answer: Answer) => Answer;

/** A small push can ask for a large record a thousand times over. */
function replyBudget(): Budget {
  let left = 64_000_000;
  return (answer) => {
    left -= answer.result.length;
    if (left < 0) throw new ApiError('tooLarge');
    return answer;
  };
}

/** With each change once, and none that has its answer. */
function unanswered(request: PushRequest, answers: ReadonlyMap<string, Answer>): PushRequest {
  const byId = groupBy(request.changes, ({ changeId }) => changeId);
  const changes = present([...byId].map(([changeId, [first]]) => !answers.has(changeId) && first));
  return { ...request, changes };
}

async function judgeAll(
  locked: Locked,
  ledger: Ledger,
  { userId, role }: Account,
  request: PushRequest,
  spend: Budget,
) {
  const { changes } = request;
  const isLate = await lateEditTest(locked);
  const accounts = changes.some(({ data }) => data?.deleted) ? await locked.own.accounts() : [];
  const judge = createJudge(ledger, new Set(accounts.map((account) => account.userId)), request);
  const answerTo = (change: PushedChange) =>
    judge(change, { id: userId, role, mode: 'server', readOnly: isLate(change.data?.updatedAt) });

  const firstRound = await ledger.mapWhileSaving(locked.own.log, changes, (change) => ({
    change,
    first: spend(answerTo(change)),
  }));
  // A queue holds one change for each record, so an early one can rest on a later one: it gets a second try.
  const lastApplied = firstRound.findLastIndex(({ first }) => first.outcome === 'applied');
  return firstRound.map(({ change, first }, index) => {
    const second = first.outcome === 'refused' && index < lastApplied ? answerTo(change) : first;
    return second.outcome === 'applied' ? second : first;
  });
}

/** Answers one organisation's pushes in their order, each under its own sender's name and rights. */
export async function apply(locked: Locked, pushes: readonly Push[]): Promise<Answer[][]> {
  const { log } = locked.own;
  const admitted = await Promise.all(
    pushes.map(async ({ caller, request }) => ({ account: await accountUnder(locked, caller), request })),
  );
  const { known, newest, isAnchored } = await log.recall(
    changesIn(pushes).map(({ changeId }) => changeId),
    present(pushes.map(({ request }) => request.anchor)),
  );
  if (!isAnchored) throw new ApiError('unknownAnchor');
  const answers = new Map(known.map((change) => [change.changeId, firstAnswer(change)]));
  const [knownCount, spend] = [answers.size, replyBudget()];

  async function judgeEach(ledger: Ledger) {
    for (const { account, request } of admitted) {
      const judged = await judgeAll(locked, ledger, account, unanswered(request, answers), spend);
      for (const answer of judged) answers.set(answer.changeId, answer);
    }
  }
  await locked.ledgers.open(locked, judgeEach, newest?.rev);
  await remember(log, [...answers.values()].slice(knownCount));
  return pushes.map(({ request }) =>
    present(request.changes.map(({ changeId }) => answers.get(changeId))).map(replyBudget()),
  );
}
