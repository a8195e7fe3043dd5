import type { AccountLogEntry } from '@/domain/api/accounts';
import type { Instant } from '@/domain/calendar';

import type {
  Account,
  Guesses,
  LoggedEvent,
  Organisation,
  Recollection,
  Rejection,
  Revocation,
  Session,
  SignedInAccount,
  Stretch,
  Version,
} from './model';

/** Up to `rows` versions after the stamp `since`. It ends with the one that takes it to `bytes`. */
export interface Range {
  since: number;
  rows: number;
  bytes: number;
  /** A rev that the reader has seen. A log that lacks it was restored from a backup. */
  anchor?: string;
}

/** The change feed, the history, and the memory of what each change was answered. */
export interface Log {
  append(versions: readonly Version[]): Promise<unknown>;
  rows(range: Range, which: 'all' | 'current'): Promise<Stretch>;
  history(range: Range, recordId?: string): Promise<Stretch>;
  current(recordId: string): Promise<string | undefined>;
  reject(rejections: readonly Rejection[]): Promise<unknown>;
  recall(changeIds: readonly string[], anchors: readonly string[]): Promise<Recollection>;
}

/** What one organisation holds. Nothing here can reach another's. */
export interface OrganisationTables {
  read(): Promise<Organisation | undefined>;
  /** Reads, and keeps every other writer of the organisation waiting until the transaction ends. */
  lock(): Promise<Organisation | undefined>;
  update(values: Partial<Organisation>): Promise<unknown>;
  accounts(): Promise<Account[]>;
  log: Log;
  attachments: {
    add(hash: string, bytes: Uint8Array<ArrayBuffer>): Promise<unknown>;
    get(hash: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
    among(hashes: readonly string[]): Promise<string[]>;
  };
  moveParts: {
    set(index: number, lines: string): Promise<unknown>;
    /** In the order of their indexes. */
    before(index: number): Promise<string[]>;
    total(): Promise<{ parts: number; bytes: number }>;
    clear(): Promise<unknown>;
  };
  events: {
    add(entry: AccountLogEntry): Promise<unknown>;
    /** Newest first. */
    before(number: number, limit: number): Promise<LoggedEvent[]>;
  };
}

export interface Tables {
  addOrganisation(organisation: Organisation): Promise<unknown>;
  organisation(id: string): OrganisationTables;
  accounts: {
    /** False if the user name is taken. */
    add(account: Account): Promise<boolean>;
    get(username: string): Promise<Account | undefined>;
    all(): Promise<readonly Account[]>;
    update(username: string, values: Partial<Account>): Promise<unknown>;
  };
  sessions: {
    add(session: Session): Promise<unknown>;
    accountOf(tokenHash: string, now: Instant): Promise<SignedInAccount | undefined>;
    remove(tokenHash: string): Promise<unknown>;
    removeAll(username: string, keptHash?: string): Promise<unknown>;
  };
  guesses: {
    /** Adds one in a single step. A count that has run out starts anew. */
    count(first: Omit<Guesses, 'count'>, now: Instant): Promise<Guesses>;
    takeBack(subject: string, source: string): Promise<unknown>;
    clear(subject: string): Promise<unknown>;
  };
  revocations: {
    add(revocation: Revocation): Promise<unknown>;
    get(licenceId: string): Promise<Revocation | undefined>;
  };
  /** Sessions and counts of guesses. */
  removeExpired(now: Instant): Promise<unknown>;
  ping(): Promise<unknown>;
}

export type Work<Result> = (tables: Tables) => Promise<Result>;

/** All that the server keeps. Work must not start other work, since each may hold a connection. */
export interface Store {
  run<Result>(work: Work<Result>): Promise<Result>;
  /** All or nothing. */
  transaction<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}
