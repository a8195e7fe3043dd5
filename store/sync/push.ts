import { protocol, type PushedChange, type PushResult, resultOf } from '@/domain/api/sync';
import { present } from '@/domain/collections';
import type { Problem } from '@/domain/records/problem';
import { answered, type Copy, retried } from '@/domain/sync/copy';
import { anchorAfter, type Cursor } from '@/domain/sync/cursor';
import { dispatched, isDue, type Parcel, parcelOf } from '@/domain/sync/sending';
import { failedWith, ServerFailure } from '@/lib/backend/Backend';

import type { SyncParts } from './parts';
import { readable } from './pull';
import { sendInBatches } from './sendInBatches';

/** Answers are stored a round at a time, so that a long queue redraws the screen seldom. */
const changesPerRound = 5_000;

type Answer = [PushedChange, PushResult];

const rowsIn = (answers: Answer[]) => answers.flatMap(([, result]) => ('row' in result ? [result.row] : []));

const refusal = (change: PushedChange, reason: Problem): Answer => [
  change,
  { changeId: change.changeId, outcome: 'refused', reason },
];

async function send(parts: SyncParts, changes: PushedChange[], anchor: Cursor['anchor']): Promise<Answer[]> {
  const [first] = changes;
  if (!first) return [];
  try {
    const { results } = await parts.backend.call('POST /sync/push', {
      protocol,
      anchor: anchor?.rev,
      receipts: true,
      changes,
    });
    return changes.map((change, index) => {
      const answer = results[index];
      if (answer?.changeId !== change.changeId) throw new ServerFailure('notBergfried');
      const result = resultOf(change, answer);
      return [change, 'row' in result ? { ...result, row: readable(result.row) } : result];
    });
  } catch (error) {
    if (!failedWith(error, 'tooLarge')) throw error;
    if (changes.length === 1) return [refusal(first, { code: 'tooLargeToSend' })];
    // A proxy may take less than the server does, and the same batch would then fail for ever.
    const half = changes.length >> 1;
    const answers = await send(parts, changes.slice(0, half), anchor);
    return answers.concat(await send(parts, changes.slice(half), anchorAfter(anchor, rowsIn(answers))));
  }
}

/** Sends the files, and refuses each change with one that the server would not take. */
async function sendFiles({ blobs }: SyncParts, parcels: Parcel[]): Promise<Map<PushedChange, PushResult>> {
  const refusedHashes = await blobs.send(parcels.flatMap(({ files }) => files.map(({ hash }) => hash)));
  const refusals = parcels.map(({ change, files }) => {
    const file = files.find(({ hash }) => refusedHashes.has(hash));
    return file && refusal(change, { code: 'fileRefused', values: { name: file.name } });
  });
  return new Map(present(refusals));
}

function nextRound({ replica, context }: SyncParts): Copy[] {
  const { actor, newId } = context();
  const round: Copy[] = [];
  const roundId = newId();
  for (const id of replica.ledger.queue.keys()) {
    const copy = replica.queuedCopy(id);
    if (copy && isDue(copy, replica.stateOf))
      round.push(dispatched(copy, actor.id, `${roundId}.${round.length}`));
    if (round.length === changesPerRound) break;
  }
  return round;
}

async function pushRound(parts: SyncParts, round: Copy[]): Promise<Answer[]> {
  const { replica } = parts;
  const answers: Answer[] = [];
  let { anchor } = replica.ledger.position.cursor;
  const settle = ([{ id }, result]: Answer) => {
    const copy = replica.queuedCopy(id);
    return copy && answered(copy, result);
  };
  try {
    const parcels = present(round.map(parcelOf));
    const changes = parcels.map(({ change }) => change);
    await sendInBatches(changes, async (batch) => {
      const refused = await sendFiles(parts, parcels.splice(0, batch.length));
      const ready = refused.size === 0 ? batch : batch.filter((change) => !refused.has(change));
      const delivered = [...refused, ...(await send(parts, ready, anchor))];
      anchor = anchorAfter(anchor, rowsIn(delivered));
      answers.push(...delivered);
    });
  } finally {
    if (answers.length > 0)
      await replica.update(() => ({ copies: present(answers.map(settle)), cursor: { anchor } }));
  }
  return answers;
}

export const retry = ({ replica, context }: SyncParts, ids: readonly string[]) =>
  replica.update(() => ({ copies: replica.queuedCopies(ids).map((copy) => retried(copy, context())) }));

/** Sends the queue, oldest first. Each change is stored as sent before it leaves. */
export async function push(parts: SyncParts, isSecondTry = false): Promise<void> {
  const { replica } = parts;
  const refusedIds: string[] = [];
  let anyApplied = false;
  for (;;) {
    const round = await replica.update(() => ({ copies: nextRound(parts) }));
    if (round.length === 0) break;
    for (const [{ id }, { outcome }] of await pushRound(parts, round)) {
      anyApplied ||= outcome === 'applied';
      if (outcome === 'refused') refusedIds.push(id);
    }
  }
  if (refusedIds.length === 0 || (isSecondTry && !anyApplied)) return;

  // A record keeps its place when it is edited again, so it may have relied on one behind it.
  await retry(parts, refusedIds);
  await push(parts, true);
}
