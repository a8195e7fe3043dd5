import type { Generated, Kysely } from 'kysely';

import type { AccountLogEntry } from '@/domain/api/accounts';

import type { Account, Guesses, Organisation, Rejection, Revocation, Session, Version } from '../model';

type Owned<Row> = Row & { organisationId: string };

export interface Schema {
  organisations: Organisation;
  accounts: Account;
  sessions: Session;
  guesses: Guesses;
  revocations: Revocation;
  versions: Owned<Version>;
  rejections: Owned<Rejection>;
  attachments: Owned<{ hash: string; bytes: Uint8Array<ArrayBuffer> }>;
  moveParts: Owned<{ index: number; lines: string }>;
  events: Owned<AccountLogEntry & { number: Generated<number> }>;
}

export type Database = Kysely<Schema>;
