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

/** The real parts, for the server and the operator's commands. A failure never repeats the password. */
export async function openParts(): Promise<Parts> {
  const url = env.DATABASE_URL;
  if (!url) throw new Error('DATABASE_URL is not set. It looks like postgres://user:password@host/database.');
  const store = await openPostgres(url).catch((error: unknown) => {
    const cause = causeOf(error instanceof AggregateError ? error.errors[0] : error);
    throw new Error(`Cannot use the database in DATABASE_URL: ${cause}`);
  });
  return { store, judgeKey: async (key, today) => judgeKey(key, env.EXPO_PUBLIC_LICENCE_PUBLIC_KEY, today) };
}

export async function withDatabase<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
  const parts = await openParts();
  return work(createContext(parts)).finally(parts.store.close);
}
