import type { PushResult } from '@/domain/api/sync';

import type { OrganisationTables } from '../storage/Store';

/** A `PushResult` as JSON. */
export type Answer = Pick<PushResult, 'changeId' | 'outcome'> & { result: string };

export const applied = (changeId: string, row: string): Answer => ({
  changeId,
  outcome: 'applied',
  result: `{"changeId":${JSON.stringify(changeId)},"outcome":"applied","row":${row}}`,
});

export const rejected = (result: PushResult): Answer => ({
  changeId: result.changeId,
  outcome: result.outcome,
  result: JSON.stringify(result),
});

export const firstAnswers = async ({ log, rejections }: OrganisationTables, changeIds: string[]) => [
  ...(await log.madeBy(changeIds)).map(({ changeId, row }) => applied(changeId, row)),
  ...(await rejections.of(changeIds)).map(({ result }) => rejected(JSON.parse(result) as PushResult)),
];

/** The log itself remembers the changes that were applied. */
export async function remember({ rejections }: OrganisationTables, answers: readonly Answer[]) {
  const others = answers.filter(({ outcome }) => outcome !== 'applied');
  if (others.length > 0) await rejections.add(others.map(({ changeId, result }) => ({ changeId, result })));
}
