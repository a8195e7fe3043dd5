import pLimit from 'p-limit';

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
    return (next ??= inTurn(() => {
      const asked = keys;
      [keys, next] = [[], undefined];
      return query(asked);
    }));
  };
}
