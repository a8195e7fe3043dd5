import { present } from '@/domain/collections';
import { causeOf } from '@/domain/failure';
import { judgeKey } from '@/domain/licence/key';

import { type Context, createContext, type Parts } from './context';
import { openPostgres } from './storage/postgres/openPostgres';

const { env } = process;

const listIn = (text = '') => present(text.split(',').map((item) => item.trim()));

export const settings = {
  host: env.HOST || '127.0.0.1',
  port: Number(env.PORT || 8080),
  origins: listIn(env.CORS_ORIGINS),
  proxies: listIn(env.TRUSTED_PROXIES),
};

function keyIn(text: string): Uint8Array {
  if (/^[\da-f]{64}$/i.test(text)) return Buffer.from(text, 'hex');
  throw new Error('Each of SECOND_FACTOR_KEYS has 64 hexadecimal digits. `openssl rand -hex 32` makes one.');
}

/** The real parts, for the server and the operator's commands. A failure never repeats the password. */
export async function openParts(): Promise<Parts> {
  const url = env.DATABASE_URL;
  if (!url) throw new Error('DATABASE_URL is not set. It looks like postgres://user:password@host/database.');
  const secondFactorKeys = listIn(env.SECOND_FACTOR_KEYS).map(keyIn);
  const store = await openPostgres(url).catch((error: unknown) => {
    const cause = causeOf(error instanceof AggregateError ? error.errors[0] : error);
    throw new Error(`Cannot use the database in DATABASE_URL: ${cause}`);
  });
  return {
    store,
    secondFactorKeys,
    judgeKey: async (key, today) => judgeKey(key, env.EXPO_PUBLIC_LICENCE_PUBLIC_KEY, today),
  };
}

export async function withDatabase<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
  const parts = await openParts();
  return work(createContext(parts)).finally(parts.store.close);
}
