import type { PushResult, Receipt } from '@/domain/api/sync';
import { unique } from '@/domain/collections';

import type { KnownChange } from '../storage/model';
import type { Log } from '../storage/Store';

/** A `PushResult` as JSON. */
export type Answer = Pick<PushResult, 'changeId' | 'outcome'> & { result: string };

export const applied = (changeId: string, row: string): Answer => ({
  changeId,
  outcome: 'applied',
  result: `{"changeId":${JSON.stringify(changeId)},"outcome":"applied","row":${row}}`,
});

export const answerOf = (result: PushResult | Receipt): Answer => ({
  changeId: result.changeId,
  outcome: result.outcome,
  result: JSON.stringify(result),
});

export const firstAnswer = ({ changeId, isApplied, json }: KnownChange): Answer =>
  isApplied ? applied(changeId, json) : answerOf(JSON.parse(json) as PushResult);

/** Each code once. */
export const refusalsIn = (answers: readonly Answer[]): string[] =>
  unique(
    answers
      .filter(({ outcome }) => outcome === 'refused')
      .map(({ result }) => (JSON.parse(result) as Extract<PushResult, { outcome: 'refused' }>).reason.code),
  );

/** A change that was applied is remembered by its version. */
export async function remember(log: Log, answers: readonly Answer[]) {
  const others = answers.filter(({ outcome }) => outcome !== 'applied');
  if (others.length > 0) await log.reject(others.map(({ changeId, result }) => ({ changeId, result })));
}
