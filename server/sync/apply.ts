import type { PushedChange, PushRequest } from '@/domain/api/sync';
import { groupBy, present } from '@/domain/collections';

import type { Caller } from '../access';
import { ApiError } from '../ApiError';
import { lateEditTest } from '../licence';
import { accountUnder, type Locked } from '../transactions';
import { type Answer, firstAnswer, remember } from './answers';
import { createJudge } from './judge';
import type { Ledger } from './Ledger';

export interface Push {
  caller: Caller;
  request: PushRequest;
}

/** By `changeId`. */
type Answers = Map<string, Answer>;

/** A small push can ask for a large record a thousand times over. */
function replyBudget() {
  let left = 64_000_000;
  return (answer: Answer) => {
    left -= answer.result.length;
    if (left < 0) throw new ApiError('tooLarge');
    return answer;
  };
}

function unanswered(changes: readonly PushedChange[], answers: Answers): PushedChange[] {
  const byId = groupBy(changes, ({ changeId }) => changeId);
  return present([...byId].map(([changeId, [first]]) => !answers.has(changeId) && first));
}

async function judgeAll(locked: Locked, ledger: Ledger, { caller, request }: Push, answers: Answers) {
  const { userId, role } = await accountUnder(locked, caller);
  const changes = unanswered(request.changes, answers);
  const isLate = await lateEditTest(locked);
  const accounts = changes.some(({ data }) => data?.deleted) ? await locked.own.accounts() : [];
  const judge = createJudge(ledger, new Set(accounts.map((account) => account.userId)), request);
  const answerTo = (change: PushedChange) =>
    judge(change, { id: userId, role, mode: 'server', readOnly: isLate(change.data?.updatedAt) });

  const spend = replyBudget();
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
  const { known, newest, isAnchored } = await log.recall(
    pushes.flatMap(({ request }) => request.changes.map(({ changeId }) => changeId)),
    present(pushes.map(({ request }) => request.anchor)),
  );
  if (!isAnchored) throw new ApiError('unknownAnchor');
  const answers: Answers = new Map(known.map((change) => [change.changeId, firstAnswer(change)]));
  const knownCount = answers.size;

  async function judgeEach(ledger: Ledger) {
    for (const push of pushes)
      for (const answer of await judgeAll(locked, ledger, push, answers))
        answers.set(answer.changeId, answer);
  }
  await locked.ledgers.open(locked, judgeEach, newest?.rev);
  await remember(log, [...answers.values()].slice(knownCount));
  return pushes.map(({ request }) =>
    present(request.changes.map(({ changeId }) => answers.get(changeId))).map(replyBudget()),
  );
}
