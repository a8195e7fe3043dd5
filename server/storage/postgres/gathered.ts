import { setTimeout as sleep } from 'node:timers/promises';

import pLimit from 'p-limit';

/** A connection that has silently died must not hold up those who ask later. */
const longestTurnMs = 500;

/**
 * Lets those who ask while others wait for the database share one query, and hands each of them all its rows.
 * Nobody joins a query that has begun, so no answer is older than its question.
 */
export function gathered<Key, Rows>(query: (keys: Key[]) => Promise<Rows>) {
  const inTurn = pLimit(2);
  let keys: Key[] = [];
  let next: Promise<Rows> | undefined;
  return (key: Key): Promise<Rows> => {
    keys.push(key);
    return (next ??= inTurn(async () => {
      const asked = keys;
      [keys, next] = [[], undefined];
      const rows = query(asked);
      await Promise.race([rows, sleep(longestTurnMs, undefined, { ref: false })]);
      return { rows };
    }).then(({ rows }) => rows));
  };
}
