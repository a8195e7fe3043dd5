import type { PushedChange, PushReply, PushRequest } from '@/domain/api/sync';
import { groupBy, present } from '@/domain/collections';

import type { Caller } from '../access';
import { ApiError } from '../ApiError';
import { Serialised } from '../endpoint';
import { lateEditTest } from '../licence';
import type { Account } from '../storage/model';
import { type Locked, writeAs } from '../transactions';
import { type Answer, firstAnswer, refusalsIn, remember } from './answers';
import { createJudge } from './judge';
import type { Ledger } from './Ledger';

/** A small push can ask for a large record a thousand times over. */
function replyBudget() {
  let left = 64_000_000;
  return (answer: Answer) => {
    left -= answer.result.length;
    if (left < 0) throw new ApiError('tooLarge');
    return answer;
  };
}

async function judgeAll(locked: Locked, ledger: Ledger, { userId, role }: Account, changes: PushedChange[]) {
  const isLate = await lateEditTest(locked);
  const accounts = changes.some(({ data }) => data?.deleted) ? await locked.own.accounts() : [];
  const judge = createJudge(ledger, new Set(accounts.map((account) => account.userId)));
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

export const push = (caller: Caller, { anchor, changes }: PushRequest) =>
  writeAs(caller, async (locked, account) => {
    const { log } = locked.own;
    const waiting = groupBy(changes, ({ changeId }) => changeId);
    const { known, newest } = await log.recall([...waiting.keys()]);
    for (const { changeId } of known) waiting.delete(changeId);

    async function judgeWaiting(ledger: Ledger) {
      if (anchor && !ledger.hasSeen(anchor) && !(await log.has(anchor))) throw new ApiError('unknownAnchor');
      return judgeAll(locked, ledger, account, present([...waiting.values()].map(([first]) => first)));
    }
    const judged = await locked.ledgers.open(locked, judgeWaiting, newest?.rev);
    await remember(log, judged);

    const byId = groupBy([...known.map(firstAnswer), ...judged], ({ changeId }) => changeId);
    const answers = changes.flatMap(({ changeId }) => byId.get(changeId) ?? []).map(replyBudget());
    return new Serialised<PushReply>(
      `{"results":[${answers.map(({ result }) => result).join()}]}`,
      answers.some(({ outcome }) => outcome === 'conflict') ? 409 : 200,
      refusalsIn(answers),
    );
  });
