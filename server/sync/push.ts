import type { PushedChange, PushReply, PushRequest, PushResult, Row } from '@/domain/api/sync';
import { groupBy, present } from '@/domain/collections';

import type { Caller } from '../access';
import { lateEditTest } from '../licence';
import type { Account } from '../storage/model';
import type { OrganisationTables } from '../storage/Store';
import { type Locked, writeAs } from '../transactions';
import { createJudge } from './judge';
import { checkAnchor } from './pull';

const idOf = ({ changeId }: { changeId: string }) => changeId;

async function firstAnswers(
  { log, rejections }: OrganisationTables,
  changeIds: string[],
): Promise<PushResult[]> {
  const applied = await log.madeBy(changeIds);
  const rejected = await rejections.of(changeIds);
  return [
    ...applied.map(({ changeId, row }) => ({
      changeId,
      outcome: 'applied' as const,
      row: JSON.parse(row) as Row,
    })),
    ...rejected.map(({ result }) => JSON.parse(result) as PushResult),
  ];
}

async function judgeAll(locked: Locked, { userId, role }: Account, changes: PushedChange[]) {
  const isLate = await lateEditTest(locked);
  const accounts = changes.some(({ data }) => data?.deleted) ? await locked.own.accounts() : [];

  return locked.ledgers.open(locked, (ledger) => {
    const judge = createJudge(ledger, new Set(accounts.map((account) => account.userId)));
    const answer = (change: PushedChange) =>
      judge(change, { id: userId, role, mode: 'server', readOnly: isLate(change.data?.updatedAt) });
    const firstRound = changes.map((change) => ({ change, result: answer(change) }));
    // A queue holds one change for each record, so an early one can rest on a later one: it gets a second try.
    const lastApplied = firstRound.findLastIndex(({ result }) => result.outcome === 'applied');
    return firstRound.map(({ change, result }, index) => {
      const second = result.outcome === 'refused' && index < lastApplied ? answer(change) : result;
      return second.outcome === 'applied' ? second : result;
    });
  });
}

export const push = (caller: Caller, { anchor, changes }: PushRequest): Promise<PushReply> =>
  writeAs(caller, async (locked, account) => {
    await checkAnchor(locked.own, anchor);
    const waiting = groupBy(changes, idOf);
    const known = await firstAnswers(locked.own, [...waiting.keys()]);
    for (const { changeId } of known) waiting.delete(changeId);

    const judged = await judgeAll(locked, account, present([...waiting.values()].map(([first]) => first)));
    const rejections = judged
      .filter(({ outcome }) => outcome !== 'applied')
      .map((result) => ({ changeId: result.changeId, result: JSON.stringify(result) }));
    if (rejections.length > 0) await locked.own.rejections.add(rejections);

    const answers = groupBy([...known, ...judged], idOf);
    return { results: changes.flatMap(({ changeId }) => answers.get(changeId) ?? []) };
  });

export const pushStatus = ({ results }: PushReply) =>
  results.some(({ outcome }) => outcome === 'conflict') ? 409 : 200;
