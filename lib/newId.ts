import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const idBytes = 16;
const pool = new Uint8Array(64 * idBytes);
let used = pool.length;

/** A random UUID. An import needs thousands, and asking the system for each one apart is ten times slower. */
export function newId(): string {
  if (used === pool.length) {
    getRandomValues(pool);
    used = 0;
  }
  return v4({ random: pool.subarray(used, (used += idBytes)) });
}
